import type { ReactElement } from 'react';
import { VStack, Group, SwitchRow } from '../../../components/ui';
import { t } from '../../../i18n';
import { LocationNotice, useLocation } from '../../location';
import { useSwitchVisibility } from '../hooks/useSwitchVisibility';
import { useIsVisible } from '../store/visibility';

export function VisibilitySwitch(): ReactElement {
  const isVisible = useIsVisible();
  const isDenied = useLocation((location) => location.access === 'denied');
  const switching = useSwitchVisibility();

  return (
    <VStack gap="sm">
      <Group>
        <SwitchRow
          title={t('map.showMe')}
          detail={isVisible ? t('map.visible') : t('map.hidden')}
          value={isVisible}
          disabled={isDenied || switching.isPending}
          onChange={switching.mutate}
        />
      </Group>
      <LocationNotice reason={t('location.forMap')} />
    </VStack>
  );
}
