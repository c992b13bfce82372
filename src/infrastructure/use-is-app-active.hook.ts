import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppLockStore } from './lock/app-lock.store';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}

/** Whether the user can see the app's screens: it is in the foreground and not locked. */
export function useIsAppActive(): boolean {
  const isLocked = useAppLockStore((lock) => lock.isLocked);
  return useIsInForeground() && !isLocked;
}
