export const LIGHT_COLORS = {
  background: '#F7F6F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EDE7',
  textPrimary: '#0B0E14',
  textSecondary: '#59636F',
  /** Text and icons on a `textPrimary`, `accent` or `danger` fill. */
  textInverse: '#FFFFFF',
  divider: '#E6E8EC',
  inputBorder: '#868D98',
  accent: '#0F7A6C',
  accentText: '#0A5C51',
  accentMuted: '#DDEFEB',
  /** Accent text on a `textPrimary` fill. */
  accentInverse: '#4CC7B4',
  warning: '#8F4E0E',
  warningMuted: '#FAEBD3',
  danger: '#B3261E',
  dangerMuted: '#F8E3E0',
  success: '#276B4E',
  backdrop: 'rgba(11, 14, 20, 0.45)',
  tabBar: 'rgba(255, 255, 255, 0.94)',
  switchThumb: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B0E14',
  surface: '#161A22',
  surfaceMuted: '#212733',
  textPrimary: '#F3F2EE',
  textSecondary: '#A4ACB8',
  textInverse: '#0B0E14',
  divider: '#2A313D',
  inputBorder: '#707987',
  accent: '#4CC7B4',
  accentText: '#4CC7B4',
  accentMuted: '#12332F',
  accentInverse: '#0A5C51',
  warning: '#F0B667',
  warningMuted: '#3A2A12',
  danger: '#F2938B',
  dangerMuted: '#3D1B19',
  success: '#6FCF9F',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  tabBar: 'rgba(22, 26, 34, 0.94)',
  switchThumb: '#FFFFFF',
};

export const HEADER_CARD_GRADIENT = ['#1A1F2A', '#0B0E14'] as const;
export const AVATAR_FILLS = ['#B9C7AE', '#E3B9A0', '#E5C88A', '#B7C3D3', '#D3B8C6', '#A9CFC8'] as const;
export const AVATAR_TEXT_COLOR = LIGHT_COLORS.textPrimary;
