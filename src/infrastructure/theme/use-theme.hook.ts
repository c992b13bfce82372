import { createContext, use } from 'react';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { type Theme, themes } from '@/styles/theme';
import { usePreferencesStore } from '../preferences/preferences.store';

/** Gives its subtree one theme, whatever the system and the member prefer. */
export const ThemeOverrideContext = createContext<Theme['name'] | null>(null);

// One subscription serves every component, so that all of them change theme in the same render.
const useAppearanceStore = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) => useAppearanceStore.setState({ isDark: colorScheme === 'dark' }));

export function useTheme(): Theme {
  const systemThemeName = useAppearanceStore(({ isDark }) => isDark) ? 'dark' : 'light';
  const themePreference = usePreferencesStore((preferences) => preferences.theme);
  return themes[use(ThemeOverrideContext) ?? (themePreference === 'system' ? systemThemeName : themePreference)];
}
