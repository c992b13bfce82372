import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { type Cleanup, combineCleanups } from '../session-service';

export const useNetworkStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useNetworkStore((network) => network.isOnline);
}

function handleNetworkChange({ isConnected }: NetInfoState): void {
  useNetworkStore.setState({ isOnline: isConnected !== false });
}

export function startNetworkMonitor(): void {
  // By default NetInfo polls a third-party host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(handleNetworkChange);
}

/** Calls `listener` when the connection returns or the app comes to the foreground. */
export function subscribeToResume(listener: () => void): Cleanup {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  const unsubscribeFromNetwork = useNetworkStore.subscribe((network, previousNetwork) => {
    if (network.isOnline && !previousNetwork.isOnline) listener();
  });
  return combineCleanups(() => appStateSubscription.remove(), unsubscribeFromNetwork);
}
