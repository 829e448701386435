import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '../lib/tokens';

const ThemeContext = createContext(darkColors);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ThemeContext value={colors}>{children}</ThemeContext>;
}

export function useColors(): ThemeColors {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each appearance, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
