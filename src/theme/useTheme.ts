import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, colorsByScheme, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}

/** Builds one style sheet per colour scheme and returns the hook that selects between them. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  const getSheet = (scheme: ColorScheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(colorsByScheme[scheme])));
  return function useStyles() {
    return getSheet(useContext(ColorSchemeContext));
  };
}
