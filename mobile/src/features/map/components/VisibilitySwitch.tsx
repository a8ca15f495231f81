import type { ReactElement } from 'react';
import { Group, SwitchRow, VStack } from '../../../components/ui';
import { useIsOffline } from '../../../core/connectivity';
import { t } from '../../../i18n';
import { LocationNotice, useLocation } from '../../location';
import { useMyPresence } from '../hooks/useMapData';
import { useSwitchVisibility } from '../hooks/useSwitchVisibility';
import { useVisibilityStatus } from '../store/visibility';

type Summary = 'starting' | 'visible' | 'visibleElsewhere' | 'ending' | 'offHere' | 'hidden';

/** It is `hidden` only when the server says so, since another phone may be showing the user. */
function useSummary(isSwitchingOn: boolean): Summary {
  const status = useVisibilityStatus();
  const isOffline = useIsOffline();
  const { data } = useMyPresence();

  if (status === 'on') return 'visible';
  if (isSwitchingOn) return 'starting';
  if (status === 'ending') return 'ending';
  if (isOffline || !data) return 'offHere';
  return data.presence ? 'visibleElsewhere' : 'hidden';
}

export function VisibilitySwitch(): ReactElement {
  const switching = useSwitchVisibility();
  const summary = useSummary(switching.isPending && switching.variables);
  const isOn = summary === 'visible' || summary === 'visibleElsewhere';
  const isDenied = useLocation((location) => location.access === 'denied');

  return (
    <VStack gap="sm">
      <Group>
        <SwitchRow
          title={t('map.showMe')}
          detail={t(`map.${summary}`)}
          value={isOn}
          disabled={(isDenied && !isOn) || switching.isPending}
          onChange={switching.mutate}
        />
      </Group>
      <LocationNotice reason={t('location.forMap')} />
    </VStack>
  );
}
