import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../core/connectivity';
import { tones } from '../../core/theme';
import { t } from '../../i18n';
import { HStack } from './Layout';
import { Text } from './Text';

export function OfflineStrip(): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <HStack aria-live="polite" style={styles.strip}>
      <WifiOff size={14} color={tones.warning.ink} />
      <Text variant="tinyStrong" color={tones.warning.ink}>
        {t('common.offline')}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingVertical: 6, backgroundColor: tones.warning.tint },
});
