import { useEffect } from 'react';
import { closeCurrentCall, type CurrentCall } from '@/domains/calls/current-call.store';
import { useAppLockStore } from '@/infrastructure/lock/app-lock.store';
import { hasEndedNormally } from '../call-outcomes';

const ENDED_CALL_DISPLAY_MS = 2000;

/** Closes an ended call after a moment. An unsuccessful call on the full screen stays, unless it covers the lock. */
export function useEndedCallTimeout(call: CurrentCall | null): void {
  const isLocked = useAppLockStore((lock) => lock.isLocked);
  const shouldClose =
    call !== null && call.outcome !== null && (isLocked || call.isMinimized || hasEndedNormally(call));

  useEffect(() => {
    if (!shouldClose) return;
    const closeTimer = setTimeout(closeCurrentCall, ENDED_CALL_DISPLAY_MS);
    return () => clearTimeout(closeTimer);
  }, [shouldClose]);
}
