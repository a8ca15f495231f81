import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../core/connectivity';
import { tones } from '../../core/theme';
import { t } from '../../i18n';
import { Line } from './Layout';
import { Text } from './Text';

export function OfflineStrip(): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <Line aria-live="polite" style={styles.strip}>
      <WifiOff size={14} color={tones.warning.ink} />
      <Text variant="tinyStrong" color={tones.warning.ink}>
        {t('common.offline')}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingVertical: 6, backgroundColor: tones.warning.tint },
});
