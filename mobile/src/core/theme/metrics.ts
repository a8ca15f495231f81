import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = {
  badge: 6,
  control: 12,
  panel: 16,
  sheet: 24,
  round: 999,
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  floating: '0 4px 14px rgba(15, 23, 42, 0.16)',
} as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 12, lineHeight: 16 },
  tinyStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
