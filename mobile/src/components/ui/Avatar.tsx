import type { Person } from '@stoopside/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, toneForId, tones } from '../../core/theme';
import { initialOf } from '../../utils/words';

interface AvatarProps {
  person: Person;
  size?: 24 | 32 | 44 | 64 | 96;
}

/** The initial shows until the photo has loaded, and stays if it never does. */
export function Avatar({ person, size = 44 }: AvatarProps): ReactElement {
  const { ink, tint } = tones[toneForId(person.id)];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color: ink, fontSize: size * 0.42 }]}
      >
        {initialOf(person.displayName)}
      </Text>
      {person.photoUrl && (
        <Image
          source={person.photoUrl}
          recyclingKey={person.photoUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function AvatarStack({ people }: { people: Person[] }): ReactElement {
  return (
    <View style={styles.stack}>
      {people.slice(0, 3).map((person) => (
        <View key={person.id} style={styles.stacked}>
          <Avatar person={person} size={24} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  initial: { fontWeight: '700' },
  stack: { flexDirection: 'row', paddingLeft: 5 },
  stacked: {
    marginLeft: -7,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
  },
});
