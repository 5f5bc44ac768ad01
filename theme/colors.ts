const brandColors = {
  primary: '#7B3F98',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E9DDF3',
  /** A translucent fill on the header gradient. */
  primaryOverlay: '#FFFFFF29',
  transparent: '#00000000',
};

export const darkColors = {
  ...brandColors,
  background: '#111B21',
  surface: '#1F2C34',
  surfaceVariant: '#2D3748',
  divider: '#FFFFFF1F',
  backdrop: '#000000A6',
  text: '#FFFFFF',
  textMuted: '#A0AEC0',
  accent: '#D0BCFF',
  success: '#34C759',
  warning: '#FF9F0A',
  danger: '#FF8A80',
  info: '#64B5FF',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...brandColors,
  background: '#F4F2F7',
  surface: '#FFFFFF',
  surfaceVariant: '#EAE6F0',
  divider: '#11181C1F',
  backdrop: '#11181C80',
  text: '#11181C',
  textMuted: '#55626E',
  accent: '#6B2F8A',
  success: '#11692F',
  warning: '#8A4B00',
  danger: '#B3261E',
  info: '#0B57B8',
};

/** The colours that carry a meaning. Each is readable on its own tint. */
export const TONES = ['accent', 'success', 'warning', 'danger', 'info', 'textMuted'] as const;
export type Tone = (typeof TONES)[number];

export const HEADER_GRADIENT = ['#7B3F98', '#5A2D82', '#4A1E6B'] as const;

export const shadows = {
  card: '0 1px 2px #11181C14',
  panel: '0 -2px 12px #00000024',
  floating: '0 4px 12px #4A1E6B66',
};

/** Returns `color` (`#RRGGBB`) at 14 % opacity. */
export function getTint(color: string): string {
  return `${color}24`;
}

/** Returns `color` (`#RRGGBB`) at 0 % opacity, for a gradient that fades without turning grey. */
export function getTransparent(color: string): string {
  return `${color}00`;
}
