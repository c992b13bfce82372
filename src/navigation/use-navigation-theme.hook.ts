import { useEffect } from 'react';
import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';

/** Colours what shows behind screens during transitions: the navigators and the root view. */
export function useNavigationTheme(): NavigationTheme {
  const { name, colors } = useTheme();

  useEffect(() => void setBackgroundColorAsync(colors.screenBackground), [colors]);

  return {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.screenBackground, card: colors.surface },
  };
}
