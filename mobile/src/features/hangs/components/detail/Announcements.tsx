import type { Hang } from '@stoopside/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Group, HStack, LinkedText, Text, VStack } from '../../../../components/ui';
import { colors, space } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { useServices } from '../../../../services';
import { rowStamp } from '../../../../utils/time';
import { dotted } from '../../../../utils/words';
import { nameOf } from '../../wording';

const SHOWN_AT_FIRST = 2;

/** What the host has written in "Tell guests", latest first. */
export function Announcements({ hang, now }: { hang: Hang; now: Date }): ReactElement | null {
  const { openUrl } = useServices().device;
  const [showsAll, setShowsAll] = useState(false);
  const all = [...(hang.announcements ?? [])].reverse();
  const shown = showsAll ? all : all.slice(0, SHOWN_AT_FIRST);
  if (all.length === 0) return null;

  return (
    <Group>
      {shown.map(({ id, text, createdAt }) => (
        <HStack key={id} gap="md" style={styles.announcement}>
          <Megaphone size={18} color={colors.primary} />
          <VStack fill>
            <LinkedText openUrl={openUrl}>{text}</LinkedText>
            <Text variant="caption" color={colors.textTertiary}>
              {dotted(nameOf(hang.host), rowStamp(createdAt, now))}
            </Text>
          </VStack>
        </HStack>
      ))}
      {shown.length < all.length && (
        <Button
          small
          variant="link"
          label={t('hangs.showEarlier')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  announcement: { paddingVertical: space.md },
});
