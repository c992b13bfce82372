import { StyleSheet } from 'react-native';
import { type Theme, themes } from '@/styles/theme';
import { useTheme } from './use-theme.hook';

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createStyleHook<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  createStyles: (theme: Theme) => TStyles,
): () => TStyles {
  const stylesByTheme = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
