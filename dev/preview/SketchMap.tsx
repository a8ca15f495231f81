/** Pins on a plain ground, at a fixed zoom: enough to choose one. */
import { toRadians, wrapLongitude, type Position } from '@stoopside/contract';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Avatar, IconTile, Tappable, Text } from '../../mobile/src/components/ui';
import { colors, placeIcon } from '../../mobile/src/core/theme';
import type { MapCanvasProps } from '../../mobile/src/services/device/types';
import { MAPLE_COURT_POSITION } from '../server/sample/position';

const POINTS_PER_DEGREE = 40_000;
const HALF_SPAN_DEGREES = 0.01;

export function SketchMap({
  focus,
  communities = [],
  people = [],
  spot,
  onAreaChange,
  onCommunityPress,
  onPersonPress,
  onMapPress,
}: MapCanvasProps): ReactElement {
  const { lat, lng } = focus ?? MAPLE_COURT_POSITION;

  useEffect(() => {
    onAreaChange?.({
      north: lat + HALF_SPAN_DEGREES,
      south: lat - HALF_SPAN_DEGREES,
      east: wrapLongitude(lng + HALF_SPAN_DEGREES),
      west: wrapLongitude(lng - HALF_SPAN_DEGREES),
    });
  }, [lat, lng, onAreaChange]);

  function at(position: Position): ViewStyle {
    const translateX = (position.lng - lng) * Math.cos(toRadians(lat)) * POINTS_PER_DEGREE;
    const translateY = (lat - position.lat) * POINTS_PER_DEGREE;
    return { position: 'absolute', transform: [{ translateX }, { translateY }] };
  }

  return (
    <View style={styles.ground} onPointerUp={() => onMapPress?.({ lat, lng })}>
      <Text variant="tiny" color={colors.textSecondary} style={styles.caption}>
        A phone shows a real map here
      </Text>
      {spot && <View style={[at(spot), styles.spot]} />}
      {communities.map((community) => (
        <Tappable
          key={community.id}
          aria-label={community.name}
          style={at(community)}
          onPress={() => onCommunityPress?.(community.id)}
        >
          <IconTile {...placeIcon(community.placeType)} round />
        </Tappable>
      ))}
      {people.map((person) => (
        <Tappable
          key={person.id}
          aria-label={person.displayName}
          style={at(person)}
          onPress={() => onPersonPress?.(person.id)}
        >
          <Avatar person={person} size={32} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.strongBorder,
  },
  caption: { position: 'absolute', left: 8, bottom: 6 },
  spot: {
    width: 100,
    height: 100,
    borderWidth: 2,
    borderColor: colors.decoration,
    borderRadius: 50,
    backgroundColor: colors.decorationFaint,
  },
});
