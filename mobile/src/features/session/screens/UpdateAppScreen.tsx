import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { showFailure } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { useStoreUrl } from '../hooks/useStoreUrl';

export function UpdateAppScreen(): ReactElement {
  const { device } = useServices();
  const storeUrl = useStoreUrl();
  const action = storeUrl
    ? {
        label: t('common.openStore'),
        onPress: () => void device.openUrl(storeUrl).catch(showFailure),
      }
    : undefined;

  return (
    <View style={styles.screen}>
      <EmptyState
        icon={CircleArrowUp}
        title={t('common.updateApp')}
        message={t('common.updateAppHint')}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.canvas },
});
