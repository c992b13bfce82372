import type { ReactElement } from 'react';
import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, MediaStream, permissions, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import type {
  CallMedia,
  CallVideoProps,
  CaptureDevice,
  PeerConfiguration,
  PeerConnection,
  PeerConnectionListeners,
  TrackSource,
} from '../call-media';

// In a mesh of six, the phone encodes its video five times.
const VIDEO_CONSTRAINTS = { width: 640, height: 480, frameRate: 24 };
const ANDROID_12_API_LEVEL = 31;
const RINGTONE_DURATION_SEC = 45;
// The library plays the pattern once, so it lists each pause and vibration of the whole ringtone.
const VIBRATION_PATTERN_MS = Array.from({ length: RINGTONE_DURATION_SEC }, () => 1000);
// `false` would force the earpiece even with a headset. The library accepts null, although its types omit it.
const DEFAULT_AUDIO_ROUTE = null as unknown as boolean;

async function requestPermission(device: CaptureDevice): Promise<{ granted: boolean }> {
  const granted = (await permissions.request({ name: device })) === true;
  const isHeadsetRestricted = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  // After a refusal the call continues, without Bluetooth headsets.
  if (granted && device === 'microphone' && isHeadsetRestricted) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
  return { granted };
}

function createTrackSource(stream: MediaStream): TrackSource {
  const [track] = stream.getTracks();
  if (!track) throw new Error(`MediaStream ${stream.id} has no track.`);
  // `track.stop()` only disables a native track; `release()` frees the capture device.
  return { track, streamId: stream.toURL(), release: () => stream.release() };
}

function createPeerConnection(configuration: PeerConfiguration, listeners: PeerConnectionListeners): PeerConnection {
  const connection = new RTCPeerConnection(configuration);
  connection.addEventListener('connectionstatechange', listeners.onConnectionStateChange);
  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) listeners.onIceCandidate(candidate.toJSON());
  });
  connection.addEventListener('track', ({ track }) => {
    if (track) listeners.onRemoteSource(createTrackSource(new MediaStream([track])));
  });
  return connection;
}

function NativeVideoView({ source, isMirrored, isOverlay }: CallVideoProps): ReactElement {
  return (
    <RTCView
      streamURL={source.streamId}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

function setSpeakerOn(isOn: boolean): void {
  InCallManager.setForceSpeakerphoneOn(isOn ? true : DEFAULT_AUDIO_ROUTE);
  // The sensor turns the screen off at the ear.
  if (isOn) InCallManager.stopProximitySensor();
  else InCallManager.startProximitySensor();
}

export const nativeCallMedia: CallMedia = {
  requestPermission,
  openMicrophone: async () => createTrackSource(await mediaDevices.getUserMedia({ audio: true })),
  openCamera: async (facingMode) =>
    createTrackSource(await mediaDevices.getUserMedia({ video: { ...VIDEO_CONSTRAINTS, facingMode } })),
  createPeerConnection,
  VideoView: NativeVideoView,
  startRingtone: () => InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RINGTONE_DURATION_SEC),
  stopRingtone: () => InCallManager.stopRingtone(),
  // With `media: 'video'` the default route would be the speaker, which could then not be turned off.
  startAudioSession: ({ hasRingback }) =>
    InCallManager.start({ media: 'audio', ringback: hasRingback ? '_DTMF_' : '' }),
  stopRingback: () => InCallManager.stopRingback(),
  setSpeakerOn,
  setKeepScreenOn: (isOn) => InCallManager.setKeepScreenOn(isOn),
  stopAudioSession: () => InCallManager.stop(),
};
