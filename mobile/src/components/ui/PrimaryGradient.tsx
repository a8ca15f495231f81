import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../core/theme';

/** Fills its parent, behind the parent's other children. The parent clips it to its corners. */
export function PrimaryGradient(): ReactElement {
  return (
    <LinearGradient
      colors={colors.primaryGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, styles.behind]}
    />
  );
}

const styles = StyleSheet.create({
  behind: { zIndex: -1 },
});
