import type { TextStyle } from 'react-native';
import type { Role } from '@shared/entry';

const DARK_COLORS = {
  background: '#0B1014',
  surface: '#141B21',
  surfaceRaised: '#1C252D',
  border: '#2A353F',
  text: '#E7EEF2',
  textSecondary: '#9AA8B3',
  accent: '#35D0BA',
  onAccent: '#06201C',
  warning: '#F2B84B',
  success: '#6FD98A',
  error: '#FF8078',
  info: '#8AB8FF',
  roleFirstAssist: '#8AB8FF',
  roleAssist: '#C9ADFF',
  roleObserver: '#AAB6C0',
  /** Background and border of a field filled from a draft. */
  highlight: '#2B2B25',
  highlightBorder: '#997D41',
  backdrop: '#000000A6',
};

export type ColorName = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorName, string>;
export type ColorScheme = 'dark' | 'light';

const LIGHT_COLORS: ThemeColors = {
  background: '#F5F7F8',
  surface: '#FFFFFF',
  surfaceRaised: '#EAEFF1',
  border: '#D5DDE2',
  text: '#14202A',
  textSecondary: '#52616C',
  accent: '#096B61',
  onAccent: '#FFFFFF',
  warning: '#7F5200',
  success: '#176B31',
  error: '#B3231C',
  info: '#1A56B8',
  roleFirstAssist: '#1A56B8',
  roleAssist: '#6B3FC4',
  roleObserver: '#4C5A65',
  highlight: '#FEF8EC',
  highlightBorder: '#B39A62',
  backdrop: '#14202A73',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

export const ROLE_COLORS: Record<Role, ColorName> = {
  operator: 'accent',
  first_assist: 'roleFirstAssist',
  assist: 'roleAssist',
  observer: 'roleObserver',
};

/** Returns the six-digit `hexColor` at 12% opacity. */
export function createTint(hexColor: string): string {
  return `${hexColor}1F`;
}

export const TEXT_STYLES = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', letterSpacing: -0.1 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: -0.1 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500', letterSpacing: -0.1 },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: -0.1 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { input: 10, card: 14, sheet: 22, full: 999 } as const;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FONT_SCALE = 2;
export const DURATION_MS = { debounce: 80, enter: 200, fill: 550 } as const;
export const FLOATING_SHADOW = '0 6px 20px #00000038';
