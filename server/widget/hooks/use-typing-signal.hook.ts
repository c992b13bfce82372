import { useRef } from 'preact/hooks';
import type { VisitorSocket } from './use-visitor-socket.hook.ts';

const REPEAT_INTERVAL_MS = 3000;

/** Returns the function to call with each change of the draft. The text itself is never sent. */
export function useTypingSignal(socket: VisitorSocket): (draft: string) => void {
  const lastSignalAtMsRef = useRef(0);

  return (draft) => {
    const isActive = draft !== '';
    if (!socket.connected || (isActive && Date.now() - lastSignalAtMsRef.current < REPEAT_INTERVAL_MS)) return;
    lastSignalAtMsRef.current = isActive ? Date.now() : 0;
    socket.emit('typing', { isActive });
  };
}
