import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, HStack, Text } from '../../../components/ui';
import { colors, space } from '../../../core/theme';
import { t } from '../../../i18n';
import type { LoadableHistory } from '../hooks/useHistory';

interface HistoryStartProps {
  history: LoadableHistory;
  earlierMessagesHidden: boolean;
}

/** What stands above the oldest message that the phone has. */
export function HistoryStart({
  history,
  earlierMessagesHidden,
}: HistoryStartProps): ReactElement | null {
  if (!history.data?.hasOlder) {
    if (!earlierMessagesHidden) return null;
    return (
      <Text variant="caption" color={colors.textTertiary} centered style={styles.note}>
        {t('chat.startsAtJoining')}
      </Text>
    );
  }

  if (!history.hasOlderFailed) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.note}
      />
    );
  }
  return (
    <HStack gap="xs" style={styles.failure}>
      <Text variant="caption" color={colors.textSecondary}>
        {t('chat.olderNotLoaded')}
      </Text>
      <Button small variant="link" label={t('common.retry')} onPress={history.loadOlder} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md },
  failure: { justifyContent: 'center' },
});
