import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { t } from 'i18next';
import { AppState, type AppStateStatus, type NativeEventSubscription } from 'react-native';
import { create } from 'zustand';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { ensureNoOngoingCall } from '../calls/ongoing-call-guard';
import type { AttachmentFile } from './attachment-file';
import { setAudioMode, setKeepScreenOn } from './audio-mode';
import { loadFileUri, shareAttachment } from './downloads.service';

const PLAYBACK_RATES = [1, 1.5, 2];
const PLAYER_OPTIONS = {
  updateInterval: 100,
  // Otherwise iOS deactivates the session 100 ms after a pause, when a call or a recording may already be using it.
  keepAudioSessionActive: true,
};

interface Playback {
  storageKey: string;
  state: 'loading' | 'playing' | 'paused';
  positionSec: number;
  durationSec: number;
}

/** There is one playback in the whole app, so starting a voice note stops the previous one. */
export const usePlaybackStore = create<{ playback: Playback | null; rate: number }>(() => ({
  playback: null,
  rate: 1,
}));

usePlaybackStore.subscribe(({ playback }, { playback: previousPlayback }) => {
  if (playback?.state !== previousPlayback?.state) setKeepScreenOn(playback?.state === 'playing');
});

let player: AudioPlayer | null = null;
let appStateSubscription: NativeEventSubscription | undefined;

function findPlayback(storageKey: string): Playback | null {
  const { playback } = usePlaybackStore.getState();
  return playback?.storageKey === storageKey ? playback : null;
}

function releasePlayer(): void {
  appStateSubscription?.remove();
  player?.removeAllListeners('playbackStatusUpdate');
  player?.pause();
  player?.remove();
  player?.release();
  player = null;
}

export function stopPlayback(): void {
  releasePlayer();
  usePlaybackStore.setState({ playback: null });
}

/** expo-audio would resume its player on the return to the foreground, even behind the lock screen. */
function pauseInBackground(appState: AppStateStatus): void {
  if (appState !== 'background') return;
  releasePlayer();
  usePlaybackStore.setState(({ playback }) => ({ playback: playback && { ...playback, state: 'paused' } }));
}

export function stopFilePlayback(storageKey: string): void {
  if (findPlayback(storageKey)) stopPlayback();
}

function handlePlayerStatus(file: AttachmentFile, status: AudioStatus): void {
  if (status.error) {
    const action = { label: t('attachments.share'), onPress: (): void => void shareAttachment(file) };
    showToast({ message: t('attachments.audio.playbackFailed'), isError: true, action });
  }
  if (status.error || status.didJustFinish) return stopPlayback();
  if (!status.isLoaded) return;

  const playback: Playback = {
    storageKey: file.storageKey,
    state: status.playing ? 'playing' : 'paused',
    positionSec: status.currentTime,
    // A container without an index reports a duration of 0.
    durationSec: status.duration || (file.durationSec ?? 0),
  };
  usePlaybackStore.setState({ playback });
}

async function startPlayback(file: AttachmentFile, positionSec: number): Promise<void> {
  if (!ensureNoOngoingCall()) return;
  stopPlayback();
  const { storageKey, durationSec } = file;
  const playback: Playback = { storageKey, state: 'loading', positionSec, durationSec: durationSec ?? 0 };
  usePlaybackStore.setState({ playback });
  try {
    const uri = await loadFileUri(file, 'original');
    // Another playback or a recording started during the download.
    if (findPlayback(storageKey) !== playback) return;
    if (AppState.currentState === 'background') return pauseInBackground(AppState.currentState);

    const createdPlayer = createAudioPlayer({ uri }, PLAYER_OPTIONS);
    player = createdPlayer;
    appStateSubscription = AppState.addEventListener('change', pauseInBackground);
    createdPlayer.addListener('playbackStatusUpdate', (status) => handlePlayerStatus(file, status));
    await Promise.all([setAudioMode('playback'), createdPlayer.seekTo(positionSec)]);
    if (player === createdPlayer) resumePlayer(createdPlayer);
  } catch (error) {
    stopFilePlayback(storageKey);
    showErrorToast(error);
  }
}

function resumePlayer(pausedPlayer: AudioPlayer): void {
  pausedPlayer.setPlaybackRate(usePlaybackStore.getState().rate, 'high');
  pausedPlayer.play();
}

export function togglePlayback(file: AttachmentFile): void {
  const playback = findPlayback(file.storageKey);
  if (playback?.state === 'loading') stopPlayback();
  else if (!playback || !player) void startPlayback(file, playback?.positionSec ?? 0);
  else if (playback.state === 'playing') player.pause();
  else resumePlayer(player);
}

/** `fraction` runs from 0 to 1. Seeking in a file that is not playing starts it there. */
export function seekPlayback(file: AttachmentFile, fraction: number): void {
  const playback = findPlayback(file.storageKey);
  if (playback && player) void player.seekTo(fraction * playback.durationSec);
  else void startPlayback(file, fraction * (playback?.durationSec ?? file.durationSec ?? 0));
}

export function cyclePlaybackRate(): void {
  const rate = PLAYBACK_RATES.find((candidate) => candidate > usePlaybackStore.getState().rate) ?? 1;
  usePlaybackStore.setState({ rate });
  player?.setPlaybackRate(rate, 'high');
}
