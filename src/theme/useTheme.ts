import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

function createTheme(isDark: boolean, colors: Colors): Theme {
  const shadows = {
    card: `0 2px 10px ${colors.shadow}`,
    floating: `0 1px 3px ${colors.shadow}, 0 4px 16px ${colors.shadow}`,
  };
  return { isDark, colors, shadows };
}

const LIGHT_THEME = createTheme(false, LIGHT_COLORS);
const DARK_THEME = createTheme(true, DARK_COLORS);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet for each theme and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
