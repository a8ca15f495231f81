import type { VisiblePerson } from '@stoopside/contract';
import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import type { MapMarker } from 'react-native-maps';
import { radius, toneForId, tones, typography } from '../../../core/theme';
import { t } from '../../../i18n';
import { clockTime } from '../../../utils/time';
import { initialOf } from '../../../utils/words';
import { toCoordinate } from './geometry';
import { RoundPin } from './RoundPin';

interface PersonPinProps {
  person: VisiblePerson;
  onPress?: (userId: string) => void;
}

export function PersonPin({ person, onPress }: PersonPinProps): ReactElement {
  const marker = useRef<MapMarker>(null);
  const { ink, tint } = tones[toneForId(person.id)];
  const time = clockTime(person.shownAt);

  function redraw(): void {
    // Android has drawn the marker's picture long before the photo arrives.
    if (Platform.OS === 'android') marker.current?.redraw();
  }

  return (
    <RoundPin
      ref={marker}
      coordinate={toCoordinate(person)}
      label={t('map.personWasHere', { name: person.displayName, time })}
      caption={t('map.wasHere', { time })}
      color={tint}
      onPress={() => onPress?.(person.id)}
    >
      <Text allowFontScaling={false} style={[typography.row, { color: ink }]}>
        {initialOf(person.displayName)}
      </Text>
      {person.photoUrl !== null && (
        <Image
          source={person.photoUrl}
          onDisplay={redraw}
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
    </RoundPin>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.round },
});
