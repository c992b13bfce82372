import type { PropsWithChildren, ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ThemeOverrideContext } from '@/infrastructure/theme/use-theme.hook';

/** Photos and videos are shown on a dark screen in both themes. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();

  return (
    <ThemeOverrideContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeOverrideContext>
  );
}
