import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { THEMES, type Theme } from '../tokens/index.ts';

/** Returns the theme of the system colour scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Builds one style sheet per scheme and returns a hook that selects one. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (theme: Theme) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
