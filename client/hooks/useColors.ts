import { StyleSheet, useColorScheme } from 'react-native';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';
import { useSettingsStore } from '@/stores/settingsStore';

export function useActiveScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore((settings) => settings.appearance);
  if (appearance !== 'system') return appearance;
  return systemScheme === 'light' ? 'light' : 'dark';
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useActiveScheme()];
}

/** Builds one style sheet per colour scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(THEME_COLORS.dark)),
    light: StyleSheet.create(buildStyles(THEME_COLORS.light)),
  };
  return function useStyles() {
    return styleSheets[useActiveScheme()];
  };
}
