import type { ComponentType } from 'react';
import type { IceCandidate, IceServer } from '../api/generated';

export type CaptureDevice = 'microphone' | 'camera';
export type CameraFacing = 'user' | 'environment';
export type TrackKind = 'audio' | 'video';

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

/** One track in a stream of its own. Whoever receives it must release it. */
export interface TrackSource {
  track: MediaTrack;
  streamId: string;
  release: () => void;
}

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

interface Transceiver {
  direction: string;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

export interface PeerConfiguration {
  iceServers: IceServer[];
  bundlePolicy: 'max-bundle';
}

/** The part of the W3C `RTCPeerConnection` that calls use. */
export interface PeerConnection {
  readonly connectionState: 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
  addTransceiver(kind: TrackKind, options: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  setConfiguration(configuration: PeerConfiguration): void;
  close(): void;
}

export interface PeerConnectionListeners {
  onIceCandidate: (candidate: IceCandidate) => void;
  onConnectionStateChange: () => void;
  /** Remote audio plays by itself. Release each source before closing the connection. */
  onRemoteSource: (source: TrackSource) => void;
}

export interface CallVideoProps {
  source: TrackSource;
  isMirrored?: boolean;
  /** Set for a video that lies on top of another. */
  isOverlay?: boolean;
}

/** WebRTC, and the phone's audio routing during a call. */
export interface CallMedia {
  /** Shows the system's prompt at first use. */
  requestPermission: (device: CaptureDevice) => Promise<{ granted: boolean }>;
  openMicrophone: () => Promise<TrackSource>;
  openCamera: (facing: CameraFacing) => Promise<TrackSource>;
  createPeerConnection: (configuration: PeerConfiguration, listeners: PeerConnectionListeners) => PeerConnection;
  /** Covers its parent. */
  VideoView: ComponentType<CallVideoProps>;
  startRingtone: () => void;
  stopRingtone: () => void;
  /** The ringback is the tone that the caller hears until someone answers. */
  startAudioSession: (options: { hasRingback: boolean }) => void;
  stopRingback: () => void;
  setSpeakerOn: (isOn: boolean) => void;
  /** Suspends the screen's timeout. The audio session of a call does so by itself. */
  setKeepScreenOn: (isOn: boolean) => void;
  /** Also stops the ringback. */
  stopAudioSession: () => void;
}
