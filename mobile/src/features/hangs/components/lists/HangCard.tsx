import type { HangSummary } from '@stoopside/contract';
import { memo, type ReactElement } from 'react';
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
import { isMe } from '../../../../core/signIn';
import { colors, hangIcon, space } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { dayAndTime } from '../../../../utils/time';
import { dotted } from '../../../../utils/words';
import { describeHeadcount, describeWhereabouts, isOver } from '../../wording';
import { InvitationAnswers } from '../InvitationAnswers';
import { cardBadges } from './cardBadges';

interface HangCardProps {
  hang: HangSummary;
  now: Date;
  /** Adds the place, and the answers to an invitation. */
  detailed?: boolean;
}

export const HangCard = memo(function HangCard({
  hang,
  now,
  detailed,
}: HangCardProps): ReactElement {
  const stack = useStack();
  const hostName = isMe(hang.hostId) ? t('common.you') : hang.host.displayName;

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
            {dayAndTime(hang.startsAt, now)}
          </Text>
          <Text variant="caption" color={colors.textTertiary}>
            {dotted(hostName, describeWhereabouts(hang))}
          </Text>
          {detailed && hang.placeText !== null && (
            <Text variant="caption" color={colors.textSecondary}>
              {hang.placeText}
            </Text>
          )}
          <HStack wrap style={styles.people}>
            <AvatarStack people={hang.participants} />
            <Text variant="caption" color={colors.textSecondary} style={styles.headcount}>
              {describeHeadcount(hang)}
            </Text>
            {cardBadges(hang).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </HStack>
        </VStack>
      </Tappable>
      {detailed && hang.can.accept && <InvitationAnswers key={hang.id} hangId={hang.id} small />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  people: { marginTop: 6 },
  headcount: { flexGrow: 1 },
});
