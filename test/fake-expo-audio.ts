/** Replaces expo-audio, whose native module has no Jest mock. Tests drive it through `recorder` and `players`. */

export const recorder = {
  uri: 'file:///recording.m4a',
  isRecording: false,
  durationMillis: 0,
  prepareToRecordAsync: async () => undefined,
  record: () => Object.assign(recorder, { isRecording: true, durationMillis: 0 }),
  stop: async () => Object.assign(recorder, { isRecording: false }),
  getStatus: () => ({ durationMillis: recorder.durationMillis, metering: -20 }),
};

/** Every player that was created, oldest first. */
export const players = [];

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const getRecordingPermissionsAsync = jest.fn(async () => ({ granted: false }));
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = jest.fn(async () => undefined);
export const useAudioRecorder = () => recorder;

export function createAudioPlayer() {
  let statusListener;

  function updateStatus(changes) {
    Object.assign(player.status, changes);
    statusListener?.(player.status);
  }

  const player = {
    status: { isLoaded: true, playing: false, currentTime: 0, duration: 0, playbackRate: 1 },
    addListener: (_eventName, listener) => (statusListener = listener),
    removeAllListeners: () => (statusListener = undefined),
    play: () => updateStatus({ playing: true }),
    pause: () => updateStatus({ playing: false }),
    seekTo: async (currentTime) => updateStatus({ currentTime }),
    setPlaybackRate: (playbackRate) => updateStatus({ playbackRate }),
    remove: () => undefined,
    release: () => undefined,
  };
  players.push(player);
  return player;
}
