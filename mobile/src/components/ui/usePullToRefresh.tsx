import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useConnectivity } from '../../core/connectivity';
import { colors } from '../../core/theme';

/** Spins for a pull only, and not for the refreshes that live events cause. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isPulled, setIsPulled] = useState(false);
  const hasNetwork = useConnectivity((state) => state.hasNetwork);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      refreshing={isPulled && hasNetwork}
      onRefresh={() => {
        setIsPulled(true);
        void refresh().finally(() => setIsPulled(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
