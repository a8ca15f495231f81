/** The disc that every marker on the map is drawn in. */
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Marker, type LatLng, type MapMarker } from 'react-native-maps';
import { colors, radius, space, TOUCH_TARGET, typography } from '../../../core/theme';

interface RoundPinProps {
  coordinate: LatLng;
  label: string;
  color: string;
  caption?: string;
  onPress?: () => void;
  children: ReactNode;
  ref?: Ref<MapMarker>;
}

const CENTRE = { x: 0.5, y: 0.5 };

export function RoundPin({
  coordinate,
  label,
  color,
  caption,
  onPress,
  children,
  ref,
}: RoundPinProps): ReactElement {
  const [isLaidOut, setIsLaidOut] = useState(false);

  return (
    <Marker
      ref={ref}
      coordinate={coordinate}
      anchor={CENTRE}
      // Android draws a marker as a picture, and its screen reader gets only the title.
      title={Platform.OS === 'android' ? label : undefined}
      tracksViewChanges={!isLaidOut}
      // Otherwise the press would also count as one on the map.
      stopPropagation
      onPress={onPress}
    >
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={label}
        onLayout={() => setIsLaidOut(true)}
        style={styles.pin}
      >
        <View style={[styles.disc, { backgroundColor: color }]}>{children}</View>
        {caption !== undefined && (
          <Text allowFontScaling={false} style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  caption: {
    ...typography.tinyStrong,
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 3,
    borderColor: colors.surface,
  },
});
