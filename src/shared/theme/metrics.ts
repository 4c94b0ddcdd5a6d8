import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 };

export const radius = { tile: 16, control: 24, card: 28, pill: 999 };

export const size = { touchTarget: 44, control: 48, tile: 48, icon: 24, maxContentWidth: 640 };

export const durationMs = { short: 180, long: 260 };

/** A shorter wait shows no progress indicator. */
export const PROGRESS_DELAY_MS = 300;

export const typography = {
  figure: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  value: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  link: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

/** Centres content in a column that stays readable on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: size.maxContentWidth,
  alignSelf: 'center',
} as const;
