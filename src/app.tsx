import { type ReactElement, useEffect, useState } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashView } from '@/components/states/crash-view';
import { AppNavigation } from '@/navigation/app-navigation';
import { type AppOptions, startApp } from '@/start-app';
import { fontAssets } from '@/styles/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters, apiUrl }: AppOptions): ReactElement | null {
  const [hasLoadedFonts, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [hasStarted, setHasStarted] = useState(false);
  const isReady = hasStarted && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    void startApp({ adapters, apiUrl }).finally(() => setHasStarted(true));
  }, [adapters, apiUrl]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary FallbackComponent={CrashView}>
            <AppNavigation />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
