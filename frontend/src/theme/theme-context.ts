import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useIsDark(): boolean {
  return useContext(ColorSchemeContext) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create<Styles>(createStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
