import { type ReactElement, useEffect, useRef } from 'react';
import type {
  CallMedia,
  CallVideoProps,
  CaptureDevice,
  PeerConfiguration,
  PeerConnection,
  PeerConnectionListeners,
  TrackSource,
} from '@/infrastructure/adapters/call-media';

// Small frames let one computer run every side of a group call.
const VIDEO_CONSTRAINTS = { width: 320, height: 240, frameRate: 15 };

async function openDevice(constraints: MediaStreamConstraints): Promise<TrackSource> {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  if (!track) throw new Error('getUserMedia() returned no track.');
  return { track, streamId: stream.id, release: () => track.stop() };
}

async function requestPermission(device: CaptureDevice): Promise<{ granted: boolean }> {
  const source = await openDevice(device === 'camera' ? { video: true } : { audio: true }).catch(() => null);
  source?.release();
  return { granted: source !== null };
}

function createRemoteSource(track: MediaStreamTrack): TrackSource {
  const stream = new MediaStream([track]);
  const audioElement =
    track.kind === 'audio' ? Object.assign(new Audio(), { autoplay: true, srcObject: stream }) : null;
  return { track, streamId: stream.id, release: () => audioElement?.pause() };
}

function createPeerConnection(configuration: PeerConfiguration, listeners: PeerConnectionListeners): PeerConnection {
  const connection = new RTCPeerConnection(configuration);
  connection.onconnectionstatechange = listeners.onConnectionStateChange;
  connection.ontrack = ({ track }) => listeners.onRemoteSource(createRemoteSource(track));
  connection.onicecandidate = (event) => {
    if (!event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    listeners.onIceCandidate({ candidate, sdpMid, sdpMLineIndex });
  };
  return connection;
}

function BrowserVideoView({ source, isMirrored }: CallVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([source.track as MediaStreamTrack]);
  }, [source]);

  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform }}
    />
  );
}

function ignoreAudioCommand(): void {
  // A browser has no ringtone, earpiece or audio session.
}

/** The browser's own WebRTC. */
export const browserCallMedia: CallMedia = {
  requestPermission,
  openMicrophone: () => openDevice({ audio: true }),
  openCamera: (facingMode) => openDevice({ video: { ...VIDEO_CONSTRAINTS, facingMode } }),
  createPeerConnection,
  VideoView: BrowserVideoView,
  startRingtone: ignoreAudioCommand,
  stopRingtone: ignoreAudioCommand,
  startAudioSession: ignoreAudioCommand,
  stopRingback: ignoreAudioCommand,
  setSpeakerOn: ignoreAudioCommand,
  setKeepScreenOn: ignoreAudioCommand,
  stopAudioSession: ignoreAudioCommand,
};
