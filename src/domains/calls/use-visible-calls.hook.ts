import { findOngoingCall, useCurrentCallStore } from './current-call.store';
import { findIncomingCall, useKnownCallsStore } from './known-calls.store';

interface VisibleCalls {
  incomingCall: ReturnType<typeof findIncomingCall>;
  hasBar: boolean;
  hasCallScreen: boolean;
  /** Whether the incoming or the current call covers the app. */
  isFullScreen: boolean;
}

export function useVisibleCalls(): VisibleCalls {
  const { call } = useCurrentCallStore();
  const ringingCall = useKnownCallsStore(findIncomingCall);
  const incomingCall = findOngoingCall({ call }) ? undefined : ringingCall;
  const hasBar = call?.isMinimized === true;
  const hasCallScreen = call !== null && !hasBar && !incomingCall;
  return { incomingCall, hasBar, hasCallScreen, isFullScreen: hasCallScreen || incomingCall !== undefined };
}
