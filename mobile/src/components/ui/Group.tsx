import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../core/theme';

/** A white card for free-form content. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

/** A white card of rows, with a line between each two. */
export function Group({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={[styles.row, index > 0 && styles.divided]}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface GroupSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a Group, for lists too long to draw whole. */
export function GroupSlice({ isFirst, isLast, children }: GroupSliceProps): ReactElement {
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      <View style={[styles.row, !isFirst && styles.divided]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.subtle,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: space.md, gap: space.sm },
  row: { marginHorizontal: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.subtle },
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.subtle,
    backgroundColor: colors.surface,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  lastSlice: {
    borderBottomWidth: 2,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
});
