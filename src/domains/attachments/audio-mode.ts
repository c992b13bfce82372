import { setAudioModeAsync } from 'expo-audio';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { findOngoingCall } from '../calls/current-call.store';
import { findIncomingCall } from '../calls/known-calls.store';

/** Does nothing once a call owns the audio session: a new mode would disable its microphone and change its route. */
export async function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  if (findOngoingCall() ?? findIncomingCall()) return;
  await setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    // By default, iOS keeps another app's music playing over a voice note and into a recording.
    interruptionMode: 'doNotMix',
  });
}

/** The screen's timeout would interrupt a long recording or playback. A call controls the screen itself. */
export function setKeepScreenOn(isOn: boolean): void {
  if (!findOngoingCall()) getAdapters().callMedia.setKeepScreenOn(isOn);
}
