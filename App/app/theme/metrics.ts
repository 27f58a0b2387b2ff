import { Platform, type TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { card: 12, button: 14, sheet: 24, pill: 999 };
export const MIN_TARGET_SIZE = 44;
export const ROW_MIN_HEIGHT = 50;
export const MAX_FONT_SCALE = 2;
/** The limit for text in bars, chips and badges, which cannot scroll or wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.4;
export const MAX_HEADER_FONT_SCALE = 1.3;

export const typography = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  sectionTitle: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  rowTitle: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  code: { fontSize: 16, lineHeight: 22, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
} satisfies Record<string, TextStyle>;
