import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography } from '../../core/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = colors.text,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles.text, typography[variant], { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
