import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../../core/errors';
import type { Loadable } from '../../core/loadable';
import { space } from '../../core/theme';
import { t } from '../../i18n';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface NotLoadedProps {
  source: Loadable<unknown>;
  /** Inside something that has gutters of its own. */
  inline?: boolean;
}

/** What shows in place of data that is not here: a skeleton, a refusal, or a failure with Retry. */
export function NotLoaded({ source, inline }: NotLoadedProps): ReactElement {
  const { error, isPaused, refetch } = source;

  if (error && isRefusal(error)) return <EmptyState icon={EyeOff} title={error.message} />;
  if (error || isPaused) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('common.notLoaded')}
        message={error?.message ?? t('common.unreachable')}
        action={{ label: t('common.retry'), variant: 'secondary', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <View style={!inline && styles.gutters}>
      <Skeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  gutters: { padding: space.lg },
});
