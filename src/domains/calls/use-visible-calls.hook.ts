import { findOngoingCall, useCurrentCallStore } from './current-call.store';
import { findIncomingCall, useKnownCallsStore } from './known-calls.store';

interface VisibleCalls {
  incomingCall: ReturnType<typeof findIncomingCall>;
  hasCallScreen: boolean;
  /** Whether the incoming or the current call covers the app. */
  isFullScreen: boolean;
}

export function useVisibleCalls(): VisibleCalls {
  const hasOngoingCall = useCurrentCallStore((state) => findOngoingCall(state) !== null);
  const isMinimized = useCurrentCallStore(({ call }) => call?.isMinimized);
  const ringingCall = useKnownCallsStore(findIncomingCall);
  const incomingCall = hasOngoingCall ? undefined : ringingCall;
  const hasCallScreen = isMinimized === false && !incomingCall;
  return { incomingCall, hasCallScreen, isFullScreen: hasCallScreen || incomingCall !== undefined };
}
