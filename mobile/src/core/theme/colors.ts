import { palette } from './palette';

export const colors = {
  primary: palette.orange700,
  primaryGradient: [palette.orange700, palette.rose600],
  onPrimary: palette.white,
  /** Too light to sit behind white text. */
  decoration: palette.orange500,
  decorationFaint: palette.orange500Faint,
  warm: palette.orange50,
  warmBorder: palette.orange100,
  warmTrack: palette.orange200,
  unread: palette.rose600,
  danger: palette.red700,
  dangerBorder: palette.red200,
  canvas: palette.slate50,
  surface: palette.white,
  subtle: palette.slate100,
  track: palette.slate150,
  border: palette.slate200,
  strongBorder: palette.slate300,
  text: palette.slate900,
  textSecondary: palette.slate600,
  textTertiary: palette.slate500,
} as const;

/** An ink, and the tint on which it keeps a contrast of 4.5:1. */
export const tones = {
  warm: { ink: palette.orange700, tint: palette.orange50 },
  good: { ink: palette.green700, tint: palette.green50 },
  warning: { ink: palette.amber700, tint: palette.amber50 },
  danger: { ink: palette.red700, tint: palette.red50 },
  neutral: { ink: palette.slate600, tint: palette.slate100 },
  orange: { ink: palette.orange700, tint: palette.orange100 },
  rose: { ink: palette.rose700, tint: palette.rose100 },
  green: { ink: palette.green700, tint: palette.green100 },
  violet: { ink: palette.violet700, tint: palette.violet100 },
  blue: { ink: palette.blue700, tint: palette.blue100 },
} as const;

export type Tone = keyof typeof tones;
