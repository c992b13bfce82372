import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useConfirmationStore } from '@/components/overlays/confirmation.store';
import { ConfirmationHost } from '@/components/overlays/confirmation-host';
import { hideToast } from '@/components/overlays/toast.store';
import { ToastHost } from '@/components/overlays/toast-host';
import { startTestSession } from './test-session';

const Stack = createNativeStackNavigator();

/** Renders one screen for a signed-in member. `navigationActions` receives its attempts to navigate elsewhere. */
export async function renderScreen(component, { params = undefined, ...sessionOptions } = {}) {
  hideToast();
  useConfirmationStore.setState(useConfirmationStore.getInitialState());
  await startTestSession(sessionOptions);

  const navigationActions = [];
  render(
    <GestureHandlerRootView>
      <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest" component={component} initialParams={params} />
          </Stack.Navigator>
          <ConfirmationHost />
        </BottomSheetModalProvider>
        <ToastHost />
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  return { navigationActions };
}
