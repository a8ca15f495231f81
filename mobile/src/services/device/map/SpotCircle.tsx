/** A community's centre, and the circle within which people can join at the place. */
import type { Position } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Circle, Marker } from 'react-native-maps';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { toCoordinate } from './geometry';

interface SpotCircleProps {
  centre: Position;
  radiusM: number;
}

export function SpotCircle({ centre, radiusM }: SpotCircleProps): ReactElement {
  const coordinate = toCoordinate(centre);

  return (
    <>
      <Circle
        center={coordinate}
        radius={radiusM}
        fillColor={colors.decorationFaint}
        strokeColor={colors.decoration}
        strokeWidth={2}
      />
      <Marker
        accessibilityLabel={t('device.map.spot')}
        title={t('device.map.spot')}
        coordinate={coordinate}
        pinColor={colors.primary}
        stopPropagation
      />
    </>
  );
}
