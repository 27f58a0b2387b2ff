export const lightColors = {
  background: '#F2F2F6',
  surface: '#FFFFFF',
  surfaceVariant: '#E7E7EC',
  /** A card on a sheet, whose own background is `surface`. */
  sheetCard: '#F2F2F6',
  /** Translucent, so that a pressed row or a skeleton shows on any background. */
  highlight: 'rgba(118, 118, 140, 0.17)',
  text: '#111114',
  textSecondary: '#66666B',
  textDisabled: '#A3A3A8',
  separator: '#D8D8DC',
  primary: '#1D5FDB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EEFD',
  error: '#C62D22',
  onError: '#FFFFFF',
  scanAccent: '#FFD633',
  onScanAccent: '#2B2100',
  tones: {
    success: { text: '#17692F', fill: '#DFF5E4' },
    danger: { text: '#B3261E', fill: '#FDE4E1' },
    warning: { text: '#8A4B00', fill: '#FFEBCF' },
    info: { text: '#4240B8', fill: '#E7E6FB' },
    primary: { text: '#1D5FDB', fill: '#E6EEFD' },
    neutral: { text: '#5B5B60', fill: '#E7E7EC' },
  },
};

export type ThemeColors = typeof lightColors;
export type Tone = keyof ThemeColors['tones'];

export const darkColors: ThemeColors = {
  background: '#000000',
  surface: '#1C1C1E',
  surfaceVariant: '#2C2C2E',
  sheetCard: '#2C2C2E',
  highlight: 'rgba(118, 118, 128, 0.26)',
  text: '#FFFFFF',
  textSecondary: '#A1A1A8',
  textDisabled: '#66666B',
  separator: '#3E3E40',
  primary: '#6AA5FF',
  onPrimary: '#06142E',
  primaryContainer: '#14264A',
  error: '#FF7A6E',
  onError: '#2B0704',
  scanAccent: '#FFDE3B',
  onScanAccent: '#2B2100',
  tones: {
    success: { text: '#6EDB8A', fill: '#14301C' },
    danger: { text: '#FF8F85', fill: '#3D1815' },
    warning: { text: '#FFC069', fill: '#3A2708' },
    info: { text: '#B1AFFF', fill: '#24234A' },
    primary: { text: '#6AA5FF', fill: '#14264A' },
    neutral: { text: '#B4B4BB', fill: '#2C2C2E' },
  },
};

/** Backgrounds of icon tiles. They carry `ON_TILE_COLOR` in both colour schemes. */
export const tileColors = {
  blue: '#2B6FE8',
  brown: '#9A6840',
  cyan: '#1589C2',
  gray: '#7C7C84',
  green: '#23964A',
  indigo: '#5654D4',
  olive: '#6E8420',
  orange: '#DD6B12',
  pink: '#D6407F',
  plum: '#A2448F',
  purple: '#8A4FD8',
  red: '#DC4437',
  slate: '#5E6C84',
  teal: '#12908E',
};
export type TileColor = keyof typeof tileColors;

export const ON_TILE_COLOR = '#FFFFFF';
