import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F5F5F6',
  surfaceInverse: '#000000',
  toast: '#2E2F32',
  textPrimary: '#000000',
  textSecondary: '#63666D',
  primary: '#000000',
  onPrimary: '#FFFFFF',
  divider: '#E3E4E7',
  inactive: '#8A8D94',
  scrim: 'rgba(0, 0, 0, 0.45)',
  accent: '#0866E5',
  accentSurface: '#E6F0FE',
  success: '#0F7D46',
  warning: '#8A5300',
  warningSurface: '#FFF3DC',
  error: '#C8281E',
  trophy: '#C97A00',
  free: '#0866E5',
  back: '#00957F',
  breast: '#C97A00',
  fly: '#C93A8E',
  mixed: '#7B8190',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#121212',
  surface: '#1E1E1E',
  surfaceInverse: '#1E1E1E',
  toast: '#36373B',
  textPrimary: '#FFFFFF',
  textSecondary: '#A2A5AC',
  primary: '#FFFFFF',
  onPrimary: '#000000',
  divider: '#2E2F32',
  inactive: '#6C6F76',
  scrim: 'rgba(0, 0, 0, 0.7)',
  accent: '#4DA3FF',
  accentSurface: '#14273F',
  success: '#43D189',
  warning: '#FFC46B',
  warningSurface: '#33270F',
  error: '#FF7A70',
  trophy: '#FFB84D',
  free: '#4DA3FF',
  back: '#2FD0B5',
  breast: '#FFB84D',
  fly: '#F478BD',
  mixed: '#9AA1B1',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** One family with several weights, so that Japanese falls back to the system font at that weight. */
export const FONT_FAMILY = 'Inter';

export const TYPOGRAPHY = {
  display: { fontSize: 46, lineHeight: 54, fontWeight: '900', letterSpacing: -1.6 },
  tabTitle: { fontSize: 30, lineHeight: 38, fontWeight: '900', letterSpacing: -0.9 },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '900', letterSpacing: -0.6 },
  value: { fontSize: 21, lineHeight: 26, fontWeight: '800', letterSpacing: -0.4 },
  stackTitle: { fontSize: 20, lineHeight: 26, fontWeight: '900', letterSpacing: -0.5 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  rowTitle: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '700', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  small: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The phone's text size setting enlarges small text more than text that is already large. */
export const MAX_FONT_SCALE = { small: 1.6, large: 1.3 };

export const SIZES = {
  gutter: 18,
  gap: 12,
  cardPadding: 16,
  cardRadius: 16,
  inverseCardRadius: 20,
  overlayRadius: 28,
  controlRadius: 12,
  pillRadius: 999,
  headerHeight: 60,
  buttonHeight: 52,
  chipHeight: 36,
  touchTarget: 44,
  maxContentWidth: 640,
} as const;

export const MOTION_DURATION_MS = 220;
