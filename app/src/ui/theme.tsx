import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

const light = {
  photoGround: '#FFFFFF',
  listGround: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#E5E5EA',
  /** What is chosen on a `fill` track. */
  raised: '#FFFFFF',
  hairline: '#C6C6C8',
  text: '#000000',
  secondary: '#5C5C62',
  accent: '#0A5CCB',
  /** For deletion alone. */
  danger: '#C4161C',
  onAccent: '#FFFFFF',
  /** Behind a sheet. */
  veil: 'rgba(0, 0, 0, 0.4)',
  /** Beneath words on a photo. */
  scrim: '#1C1C1E',
  onScrim: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  photoGround: '#000000',
  listGround: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2E',
  raised: '#5A5A5F',
  hairline: '#38383A',
  text: '#FFFFFF',
  secondary: '#AEAEB4',
  accent: '#6CB2FF',
  danger: '#FF7A70',
  onAccent: '#000000',
  veil: 'rgba(0, 0, 0, 0.65)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { small: 8, card: 14, sheet: 24, capsule: 999 } as const;
export const sizes = { touch: 44, gridGap: 2, column: 640, wideColumn: 960, wide: 768 } as const;
export const motion = { short: 200 } as const;

export const centredColumn = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
} as const;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const THEMES = { light: { scheme: 'light', colors: light }, dark: { scheme: 'dark', colors: dark } } as const;
const ThemeContext = createContext<Theme>(THEMES.light);

/** Follows the system, unless a part of the app asks for one `scheme`. */
export function ThemeProvider({ scheme, children }: { scheme?: Theme['scheme']; children: ReactNode }): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[scheme ?? system]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once for each appearance, and gives the hook that picks between them. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
