import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '../../core/theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon: Icon,
  tone = 'orange',
  size = 44,
  round,
}: IconTileProps): ReactElement {
  const borderRadius = round ? radius.round : size * 0.28;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon size={size * 0.48} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
