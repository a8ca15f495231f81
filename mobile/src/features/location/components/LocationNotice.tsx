import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { askForLocation, useLocation } from '../store/location';

/** Asks for location with a reason or, once it has been denied, links to the phone's settings. */
export function LocationNotice({ reason }: { reason: string }): ReactElement | null {
  const { device } = useServices();
  const access = useLocation((state) => state.access);

  async function turnOn(): Promise<void> {
    // Android reports a lapsed "Only this time" as denied, and will still prompt for it.
    if (!(await askForLocation())) await device.openSettings();
  }

  if (access === 'undecided') {
    const allow = { label: t('location.allow'), onPress: () => void askForLocation() };
    return <Notice tone="warm" icon={MapPin} message={reason} action={allow} />;
  }
  if (access === 'denied') {
    const openSettings = { label: t('common.openSettings'), onPress: () => void turnOn() };
    return (
      <Notice icon={MapPinOff} title={t('location.off')} message={reason} action={openSettings} />
    );
  }
  return null;
}
