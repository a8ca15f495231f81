import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: it has a role, and shows that it was pressed. */
export function Tappable({
  style,
  role = 'button',
  disabled,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      // Android enables a view again only when told `false`, and not when the prop goes.
      disabled={disabled ?? false}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
