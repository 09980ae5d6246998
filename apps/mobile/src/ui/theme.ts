import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { control: 10, card: 12, sheet: 20, round: 999 } as const;

export const TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const typography = {
  hero: { fontSize: 44, lineHeight: 50, fontWeight: '300', fontVariant: ['tabular-nums'] },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '500', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

/** Areas of colour, alike in both themes. `colors` has the matching icon and outline colours. */
export const fills = {
  grid: '#488fc2',
  solar: '#ff9800',
  export: '#8353d1',
  on: '#ffc107',
  cover: '#926bc7',
  heating: '#ff6f22',
} as const;
export type FillName = keyof typeof fills;

const LIGHT_COLORS = {
  background: '#fafafa',
  card: '#ffffff',
  inset: '#f0f0f0',
  hairline: '#e3e3e3',
  outline: '#8a8a8a',
  scrim: '#00000066',
  text: '#141414',
  secondary: '#5f5f5f',
  danger: '#c22a1d',
  warning: '#8a5a00',
  success: '#1d7339',
  grid: '#2d6f9f',
  solar: '#c77700',
  export: '#8353d1',
  on: '#946c00',
  cover: '#7445b5',
  heating: '#c64700',
};
export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#111111',
  card: '#1c1c1c',
  inset: '#2a2a2a',
  hairline: '#303030',
  outline: '#7a7a7a',
  scrim: '#000000aa',
  text: '#f4f4f4',
  secondary: '#ababab',
  danger: '#ff8a7d',
  warning: '#f2c063',
  success: '#6fd08c',
  grid: '#7db7e0',
  solar: '#ffad33',
  export: '#b08cf0',
  on: '#ffc107',
  cover: '#b99be3',
  heating: '#ff8c4f',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** `hexColor` is `#rrggbb`, and `opacity` is from 0 to 1. */
export function addOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
