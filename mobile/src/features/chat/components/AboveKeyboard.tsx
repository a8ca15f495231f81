import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Shrinks content that reaches the bottom of the screen as the keyboard rises. KeyboardAvoidingView
 * measures its own position, which it can get wrong while its screen is still sliding in.
 */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { height } = useReanimatedKeyboardAnimation();
  // The height is negative while the keyboard is open, and includes the home bar's.
  const padding = useAnimatedStyle(() => ({ paddingBottom: Math.max(0, -height.value - bottom) }));

  return <Animated.View style={[styles.content, padding]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
