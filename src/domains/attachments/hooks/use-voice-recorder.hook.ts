import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { showToast } from '@/components/overlays/toast.store';
import { ensureNoOngoingCall } from '../../calls/ongoing-call-guard';
import { useHasCallAudio } from '../../calls/use-has-call-audio.hook';
import { ensurePermission, requestUnlessGranted } from '../../permissions/permissions.service';
import type { PickedFile } from '../attachment-file';
import { setAudioMode, setKeepScreenOn } from '../audio-mode';
import { stopPlayback } from '../playback.store';
import { convertToLevel, resampleLevels } from '../waveform';

// The low-quality preset records AMR on Android, which browsers and iPhones cannot play.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const METERING_INTERVAL_MS = 100;
const MIN_DURATION_MS = 500;

interface VoiceRecorderOptions {
  maxDurationSec: number;
  /** Receives a recording that stopped by itself: at the limit, for a call, or because its screen is hidden. */
  onInterrupted: (recording: PickedFile) => void;
}

interface VoiceRecorder {
  isActive: boolean;
  durationSec: number;
  /** The loudness so far, oldest first. */
  levels: number[];
  /** Asks for the microphone at first use. */
  startRecording: () => void;
  /** Resolves to null when nothing worth keeping was recorded. */
  stopRecording: () => Promise<PickedFile | null>;
}

function requestMicrophone(): Promise<{ granted: boolean }> {
  return requestUnlessGranted(getRecordingPermissionsAsync, requestRecordingPermissionsAsync);
}

function showRecordingFailure(): null {
  showToast({ message: t('attachments.voice.recordingFailed'), isError: true });
  return null;
}

export function useVoiceRecorder({ maxDurationSec, onInterrupted }: VoiceRecorderOptions): VoiceRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const isFocused = useIsFocused();
  const hasCallAudio = useHasCallAudio();
  const [phase, setPhase] = useState<'idle' | 'starting' | 'recording'>('idle');
  const [meter, setMeter] = useState({ durationSec: 0, levels: [] as number[] });
  // A stop can be requested while the start is still pending, and must wait for it.
  const pendingStartRef = useRef<Promise<boolean>>(null);
  // Unmounting releases the native recorder together with its recording.
  useDiscardGuard(phase === 'recording');

  async function openMicrophone(): Promise<boolean> {
    if (!ensureNoOngoingCall()) return false;
    if (!(await ensurePermission('microphone', requestMicrophone))) return false;
    stopPlayback();
    await setAudioMode('recording');
    // Without options, iOS overwrites the previous recording, which may not have been copied yet.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    return true;
  }

  async function closeMicrophone(): Promise<PickedFile | null> {
    const { durationMillis } = recorder.getStatus();
    await recorder.stop();
    await setAudioMode('playback');
    if (!recorder.uri || durationMillis < MIN_DURATION_MS) return null;
    return {
      uri: recorder.uri,
      name: t('attachments.kinds.audio') + RECORDING_OPTIONS.extension,
      mime: 'audio/mp4',
      kind: 'audio',
      durationSec: Math.min(Math.round(durationMillis / 1000), maxDurationSec),
      waveform: resampleLevels(meter.levels),
    };
  }

  function startRecording(): void {
    if (phase !== 'idle') return;
    setPhase('starting');
    setMeter({ durationSec: 0, levels: [] });
    pendingStartRef.current = openMicrophone()
      .catch(showRecordingFailure)
      .then((hasStarted) => {
        setPhase(hasStarted ? 'recording' : 'idle');
        return hasStarted === true;
      });
  }

  async function stopRecording(): Promise<PickedFile | null> {
    const pendingStart = pendingStartRef.current;
    pendingStartRef.current = null;
    if (!(await pendingStart)) return null;

    const recording = await closeMicrophone().catch(showRecordingFailure);
    setPhase('idle');
    return recording;
  }

  const pollRecorder = useEffectEvent(async () => {
    const { durationMillis, metering } = recorder.getStatus();
    setMeter(({ levels }) => ({ durationSec: durationMillis / 1000, levels: [...levels, convertToLevel(metering)] }));
    const canContinue = isFocused && AppState.currentState !== 'background' && !hasCallAudio;
    if (canContinue && durationMillis < maxDurationSec * 1000) return;

    const recording = await stopRecording();
    if (recording) onInterrupted(recording);
  });

  useEffect(() => {
    if (phase !== 'recording') return;
    setKeepScreenOn(true);
    const meteringTimer = setInterval(() => void pollRecorder(), METERING_INTERVAL_MS);
    // Timers stop in the background.
    const appStateSubscription = AppState.addEventListener('change', () => void pollRecorder());
    return () => {
      setKeepScreenOn(false);
      clearInterval(meteringTimer);
      appStateSubscription.remove();
    };
  }, [phase]);

  return { ...meter, isActive: phase !== 'idle', startRecording, stopRecording };
}
