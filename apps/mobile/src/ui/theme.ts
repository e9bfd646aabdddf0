import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useColorScheme } from './use-color-scheme';

const lightColors = {
  background: '#F7F6F3',
  surface: '#FFFFFF',
  /** Tracks and other recessed areas. */
  fill: '#E6E4DF',
  border: '#E6E4DF',
  /** Outlines of controls. */
  outline: '#7C7B85',
  text: '#1B1B1F',
  secondaryText: '#63626C',
  accent: '#4F46C8',
  onAccent: '#FFFFFF',
  accentSurface: '#EBE9FB',
  danger: '#BE3126',
  dangerSurface: '#FBEBE8',
  warning: '#9A5A0B',
  success: '#22794E',
  toast: '#26262C',
  onToast: '#F2F1F5',
  toastAccent: '#BDB8FF',
  backdrop: '#00000073',
};

const darkColors: Colors = {
  background: '#141417',
  surface: '#212126',
  fill: '#2E2E35',
  border: '#32323A',
  outline: '#8E8D99',
  text: '#F2F1F5',
  secondaryText: '#A6A5B0',
  accent: '#AAA4FF',
  onAccent: '#17143D',
  accentSurface: '#2D2A4D',
  danger: '#FF8F85',
  dangerSurface: '#40221F',
  warning: '#F0B45E',
  success: '#6BCF9A',
  toast: '#3A3A43',
  onToast: '#F2F1F5',
  toastAccent: '#BDB8FF',
  backdrop: '#000000A6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, extraLarge: 24 };
export const radii = { small: 8, card: 14, sheet: 22, pill: 999 };

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;

export const typography = {
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 13, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Creates a style sheet for each color scheme and returns the hook that selects the current one. */
export function createStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
