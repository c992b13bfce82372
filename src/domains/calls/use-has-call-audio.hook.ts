import { findOngoingCall, useCurrentCallStore } from './current-call.store';
import { findIncomingCall, useKnownCallsStore } from './known-calls.store';

/**
 * Whether a call or its ringtone owns the audio session. No video player may be mounted then: on iOS even a paused
 * one sets the session's category to playback, which disables the microphone.
 */
export function useHasCallAudio(): boolean {
  const hasOngoingCall = useCurrentCallStore((state) => findOngoingCall(state) !== null);
  const hasIncomingCall = useKnownCallsStore((state) => findIncomingCall(state) !== undefined);
  return hasOngoingCall || hasIncomingCall;
}
