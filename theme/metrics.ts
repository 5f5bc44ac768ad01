import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { card: 12, dialog: 16, chip: 20, sheet: 24, round: 999 } as const;

/** The minimum size of a touch target. */
export const TOUCH_SIZE = 48;
export const ANIMATION_DURATION_MS = 300;
export const MAX_FONT_SCALE = 1.6;

export const typography = {
  amount: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  screenTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
