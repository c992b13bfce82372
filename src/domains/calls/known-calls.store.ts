import { create } from 'zustand';
import type { Call } from '@/infrastructure/api/generated';
import { getCurrentProfile } from '../session/session.store';

interface KnownCallsState {
  /** By id. An ended call stays until the next refresh, so that its late events are ignored. */
  calls: Record<string, Call>;
  /** Calls that no longer ring on this device, whatever the server says. */
  silencedCallIds: string[];
}

export const useKnownCallsStore = create<KnownCallsState>(() => ({ calls: {}, silencedCallIds: [] }));

/** Events and responses arrive in any order; the highest version wins. */
export function storeCall(call: Call): void {
  const { calls } = useKnownCallsStore.getState();
  if (call.version > (calls[call.id]?.version ?? 0)) {
    useKnownCallsStore.setState({ calls: { ...calls, [call.id]: call } });
  }
}

export function removeCalls(callIds: string[]): void {
  useKnownCallsStore.setState(({ calls, silencedCallIds }) => ({
    calls: Object.fromEntries(Object.entries(calls).filter(([callId]) => !callIds.includes(callId))),
    silencedCallIds: silencedCallIds.filter((callId) => !callIds.includes(callId)),
  }));
}

export function silenceCall(callId: string): void {
  useKnownCallsStore.setState(({ silencedCallIds }) => ({ silencedCallIds: [...silencedCallIds, callId] }));
}

/** Of several calls that ring at once, returns the first to arrive. */
export function findIncomingCall({ calls, silencedCallIds } = useKnownCallsStore.getState()): Call | undefined {
  return Object.values(calls).find(
    ({ id, ringingMemberIds }) =>
      ringingMemberIds.includes(getCurrentProfile().member.id) && !silencedCallIds.includes(id),
  );
}

export function findLiveCall({ calls }: KnownCallsState, threadId: string): Call | undefined {
  return Object.values(calls).find((call) => call.threadId === threadId && call.endedAt === null);
}
