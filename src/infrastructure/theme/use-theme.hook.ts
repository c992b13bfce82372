import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { type Theme, themes } from '@/styles/theme';
import { usePreferencesStore } from '../preferences/preferences.store';

/** Gives its subtree one theme, whatever the system and the member prefer. */
export const ThemeOverrideContext = createContext<Theme['name'] | null>(null);

export function useTheme(): Theme {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = usePreferencesStore((preferences) => preferences.theme);
  return themes[use(ThemeOverrideContext) ?? (themePreference === 'system' ? systemThemeName : themePreference)];
}
