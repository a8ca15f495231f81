import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../../core/theme';
import { t } from '../../../i18n';
import { RoundPin } from './RoundPin';

interface Cluster {
  id: number;
  geometry: { coordinates: [longitude: number, latitude: number] };
  properties: { point_count: number };
  /** Zooms in on the cluster's pins. */
  onPress: () => void;
}

/** Stands in for the library's own cluster marker, which has no name for screen readers. */
export function renderCluster({ id, geometry, properties, onPress }: Cluster): ReactElement {
  const [longitude, latitude] = geometry.coordinates;
  const count = properties.point_count;

  return (
    <RoundPin
      key={`cluster ${id} ${count}`}
      coordinate={{ latitude, longitude }}
      label={t('device.map.cluster', { count })}
      color={colors.text}
      onPress={onPress}
    >
      <Text allowFontScaling={false} style={styles.count}>
        {count}
      </Text>
    </RoundPin>
  );
}

const styles = StyleSheet.create({
  count: { ...typography.label, color: colors.onPrimary },
});
