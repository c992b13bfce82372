import { useColorScheme } from 'react-native';
import { type Theme, themes } from '@/styles/theme';
import { usePreferencesStore } from '../preferences/preferences.store';

export function useTheme(): Theme {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = usePreferencesStore((preferences) => preferences.theme);
  return themes[themePreference === 'system' ? systemThemeName : themePreference];
}
