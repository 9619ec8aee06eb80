import { useSyncExternalStore } from 'react';
import {
  Appearance,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { THEMES, type Theme } from '../tokens/index.ts';

// One value for all components. On the web, `useColorScheme` keeps a copy in
// each, and its read during a render can suppress the browser's change event.
let colorScheme = Appearance.getColorScheme();
const listeners = new Set<() => void>();
Appearance.addChangeListener((preferences) => {
  colorScheme = preferences.colorScheme;
  for (const notifyListener of listeners) notifyListener();
});

function subscribeToColorScheme(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns the theme of the system colour scheme. */
export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToColorScheme, () =>
    colorScheme === 'dark' ? THEMES.dark : THEMES.light
  );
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
