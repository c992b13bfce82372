import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

interface AppLockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** A timestamp, because timers do not run while the app is suspended. Null in the foreground. */
  backgroundedAtMs: number | null;
  /** The latest navigation that was requested while the app was locked. */
  deferredAction: (() => void) | null;
}

export const useAppLockStore = create<AppLockState>(() => ({
  isEnabled: false,
  isLocked: false,
  backgroundedAtMs: null,
  deferredAction: null,
}));

export function lockAppIfEnabled(): void {
  useAppLockStore.setState(({ isEnabled }) => ({ isLocked: isEnabled }));
}

export function unlockApp(): void {
  useAppLockStore.setState({ isLocked: false });
}

export function resetAppLock(): void {
  useAppLockStore.setState(useAppLockStore.getInitialState());
}

function lockAppIfTimedOut(): void {
  const { backgroundedAtMs } = useAppLockStore.getState();
  if (backgroundedAtMs === null) return;
  const elapsedMs = Date.now() - backgroundedAtMs;
  // A negative duration means that the phone's clock was set back.
  if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) lockAppIfEnabled();
}

/** Ignores `inactive`, which iOS also reports during a system prompt. */
export function handleAppStateChange(appState: AppStateStatus): void {
  if (appState === 'background') {
    useAppLockStore.setState(({ backgroundedAtMs }) => ({ backgroundedAtMs: backgroundedAtMs ?? Date.now() }));
  }
  if (appState === 'active') {
    lockAppIfTimedOut();
    useAppLockStore.setState({ backgroundedAtMs: null });
  }
}

export function runWhenUnlocked(action: () => void): void {
  // The link or notification that resumes the app is delivered before the `active` event.
  lockAppIfTimedOut();
  if (useAppLockStore.getState().isLocked) useAppLockStore.setState({ deferredAction: action });
  else action();
}

export function runDeferredAction(): void {
  const { deferredAction } = useAppLockStore.getState();
  if (!deferredAction) return;
  useAppLockStore.setState({ deferredAction: null });
  deferredAction();
}
