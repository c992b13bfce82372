import { getAdapters } from '@/infrastructure/adapters/adapters';
import { listLiveCalls } from '@/infrastructure/api/generated';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { type Cleanup, combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { stopPlayback } from '../attachments/playback.store';
import { UNCONNECTED_TIMEOUT_MS } from './call-status';
import { hangUpCall } from './calls.service';
import { closeCurrentCall, findOngoingCall, useCurrentCallStore } from './current-call.store';
import { findIncomingCall, removeCalls, silenceCall, storeCall, useKnownCallsStore } from './known-calls.store';

/** Keeps the known calls current. After each reconnect it fetches what the socket missed. */
function trackCalls(): Cleanup {
  let isStopped = false;

  async function refreshCalls(): Promise<void> {
    // A call that starts during the request is missing from the response, and must stay.
    const previousCallIds = Object.keys(useKnownCallsStore.getState().calls);
    const { data } = await listLiveCalls({ throwOnError: false });
    if (!data || isStopped) return;
    removeCalls(previousCallIds.filter((callId) => !data.items.some(({ id }) => id === callId)));
    data.items.forEach(storeCall);
  }

  return combineCleanups(
    subscribeToSocketEvent('call:ring', storeCall),
    subscribeToSocketEvent('call:answer', storeCall),
    subscribeToSocketEvent('call:end', storeCall),
    subscribeToSocketEvent('connect', () => void refreshCalls()),
    () => {
      isStopped = true;
      useKnownCallsStore.setState(useKnownCallsStore.getInitialState());
    },
  );
}

function ringForIncomingCalls(): Cleanup {
  let ringingCallId: string | undefined;
  let ringTimer: ReturnType<typeof setTimeout> | undefined;

  function updateRingtone(): void {
    const callId = findOngoingCall() ? undefined : findIncomingCall()?.id;
    if (callId === ringingCallId) return;

    clearTimeout(ringTimer);
    if (ringingCallId) getAdapters().callMedia.stopRingtone();
    ringingCallId = callId;
    if (!callId) return;
    // The screen of an ended call would otherwise reappear when this call stops ringing.
    closeCurrentCall();
    stopPlayback();
    getAdapters().callMedia.startRingtone();
    ringTimer = setTimeout(() => silenceCall(callId), UNCONNECTED_TIMEOUT_MS);
  }

  return combineCleanups(useKnownCallsStore.subscribe(updateRingtone), useCurrentCallStore.subscribe(updateRingtone));
}

/** The end of the session forgets the calls, which stops the ringtone, and then hangs up. */
export const callsService: SessionService = () =>
  combineCleanups(trackCalls(), ringForIncomingCalls(), hangUpCall, closeCurrentCall);
