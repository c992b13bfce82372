import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { View } from 'react-native';

/** Follows WebRTC's order of operations, and carries no media. A test sets its state. */
class FakePeerConnection {
  connectionState = 'new';
  remoteDescription = null;
  addedCandidates = [];
  transceivers = [];

  constructor(configuration, listeners) {
    Object.assign(this, { configuration, listeners });
  }

  addTransceiver = (kind, { direction }) => {
    const sender = { track: null, replaceTrack: async (track) => (sender.track = track) };
    this.transceivers.push({ direction, sender, receiver: { track: { kind } } });
  };
  getTransceivers = () => this.transceivers;
  createOffer = async ({ iceRestart }) => ({ sdp: iceRestart ? 'restart offer' : 'offer' });
  createAnswer = async () => ({ sdp: 'answer' });
  setLocalDescription = async () => undefined;
  setConfiguration = (configuration) => (this.configuration = configuration);
  close = () => (this.connectionState = 'closed');

  async setRemoteDescription(description) {
    const isFirstDescription = this.remoteDescription === null;
    this.remoteDescription = description;
    if (!isFirstDescription) return;
    for (const kind of ['audio', 'video']) {
      if (description.type === 'offer') this.addTransceiver(kind, { direction: 'recvonly' });
      this.listeners.onRemoteSource({ track: { kind }, streamId: randomUUID(), release: () => undefined });
    }
  }

  async addIceCandidate({ candidate }) {
    if (!this.remoteDescription) throw new Error('addIceCandidate() needs a remote description.');
    this.addedCandidates.push(candidate);
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.listeners.onConnectionStateChange();
  }
}

export function createFakeCallMedia() {
  function openDevice(kind, device) {
    const track = { kind, device, enabled: true };
    media.openTracks.push(track);
    const release = () => (media.openTracks = media.openTracks.filter((openTrack) => openTrack !== track));
    return { track, streamId: randomUUID(), release };
  }

  const media = {
    permissions: { microphone: true, camera: true },
    openTracks: [],
    connections: [],
    isRingtoneOn: false,
    isRingbackOn: false,
    isSpeakerOn: false,
    isScreenKeptOn: false,
    /** "microphone", and "user" or "environment" for a camera. */
    listOpenDevices: () => media.openTracks.map(({ device }) => device),

    requestPermission: async (device) => ({ granted: media.permissions[device] }),
    openMicrophone: async () => openDevice('audio', 'microphone'),
    openCamera: async (facing) => openDevice('video', facing),
    createPeerConnection: (configuration, listeners) => {
      media.connections.push(new FakePeerConnection(configuration, listeners));
      return media.connections.at(-1);
    },
    VideoView: () => createElement(View),
    startRingtone: () => (media.isRingtoneOn = true),
    stopRingtone: () => (media.isRingtoneOn = false),
    startAudioSession: ({ hasRingback }) => (media.isRingbackOn = hasRingback),
    stopRingback: () => (media.isRingbackOn = false),
    setSpeakerOn: (isOn) => (media.isSpeakerOn = isOn),
    setKeepScreenOn: (isOn) => (media.isScreenKeptOn = isOn),
    stopAudioSession: () => (media.isRingbackOn = false),
  };
  return media;
}
