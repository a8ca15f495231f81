import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../core/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function VStack({
  gap,
  fill,
  centered,
  style,
  ...rest
}: LayoutProps & { centered?: boolean }): ReactElement {
  return (
    <View
      style={[gap && { gap: space[gap] }, fill && styles.fill, centered && styles.centered, style]}
      {...rest}
    />
  );
}

export function HStack({
  gap = 'sm',
  fill,
  wrap,
  style,
  ...rest
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <View
      style={[styles.row, { gap: space[gap] }, fill && styles.fill, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  centered: { alignItems: 'center' },
});
