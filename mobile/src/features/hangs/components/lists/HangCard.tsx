import type { HangSummary } from '@stoopside/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AvatarStack,
  Badge,
  VStack,
  IconTile,
  HStack,
  Panel,
  Tappable,
  Text,
} from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { colors, hangIcon, space } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { dotted } from '../../../../utils/words';
import { isOver } from '../../status';
import { describeHeadcount, describeLocation, describeWhen, nameOf } from '../../wording';
import { cardBadges } from './cardBadges';

interface HangCardProps {
  hang: HangSummary;
  now: Date;
  showsPlace?: boolean;
  /** Controls at the foot of the card. */
  children?: ReactNode;
}

export const HangCard = memo(function HangCard({
  hang,
  now,
  showsPlace,
  children,
}: HangCardProps): ReactElement {
  const stack = useStack();

  return (
    <Panel>
      <Tappable
        hitSlop={space.sm}
        onPress={() => stack.navigate('Hang', { hangId: hang.id })}
        style={styles.card}
      >
        <IconTile {...hangIcon(hang.type)} />
        <VStack fill>
          <Text variant="row">{hang.title}</Text>
          <Text variant="smallStrong" color={isOver(hang) ? colors.textTertiary : colors.primary}>
            {describeWhen(hang, now)}
          </Text>
          <Text variant="caption" color={colors.textTertiary}>
            {dotted(
              nameOf(hang.host),
              hang.inviteOnly ? t('hangs.private') : describeLocation(hang),
            )}
          </Text>
          {showsPlace && hang.placeText !== null && (
            <Text variant="caption" color={colors.textSecondary}>
              {hang.placeText}
            </Text>
          )}
          <HStack wrap style={styles.people}>
            <AvatarStack people={hang.participants} />
            <Text variant="caption" color={colors.textSecondary} style={styles.headcount}>
              {describeHeadcount(hang)}
            </Text>
            {cardBadges(hang, now).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </HStack>
        </VStack>
      </Tappable>
      {children}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  people: { marginTop: 6 },
  headcount: { flexGrow: 1 },
});
