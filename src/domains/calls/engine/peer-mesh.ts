import type { MediaTrack, TrackKind } from '@/infrastructure/adapters/call-media';
import type { Call, CallSignalEnvelope, IceServer } from '@/infrastructure/api/generated';
import { emitSocketEvent } from '@/infrastructure/realtime/socket-emitter';
import { PeerLink, type PeerState } from './peer-link';

interface PeerMeshOptions {
  ownPeerId: string;
  getLocalTrack: (kind: TrackKind) => MediaTrack | null;
  onChange: (peerStates: Record<string, PeerState>) => void;
}

/** Keeps one link to each of a call's other participants. */
export class PeerMesh {
  iceServers: IceServer[] = [];
  private readonly options: PeerMeshOptions;
  private readonly links = new Map<string, PeerLink>();
  /** A peer's offer can arrive before the call update that lists the peer. */
  private readonly earlyEnvelopes: CallSignalEnvelope[] = [];

  constructor(options: PeerMeshOptions) {
    this.options = options;
  }

  updateParticipants({ roomName, participants }: Call): void {
    const peerIds = participants.map(({ peerId }) => peerId).filter((peerId) => peerId !== this.options.ownPeerId);
    for (const [peerId, link] of this.links) {
      if (peerIds.includes(peerId)) continue;
      link.close();
      this.links.delete(peerId);
    }
    for (const peerId of peerIds) {
      if (!this.links.has(peerId)) this.links.set(peerId, this.createLink(roomName, peerId));
    }
    for (const envelope of this.earlyEnvelopes.splice(0)) this.receiveEnvelope(envelope);
    this.reportStates();
  }

  receiveEnvelope(envelope: CallSignalEnvelope): void {
    if (envelope.toPeerId !== this.options.ownPeerId) return;
    const link = this.links.get(envelope.fromPeerId);
    if (link) void link.receiveSignal(envelope.signal);
    else this.earlyEnvelopes.push(envelope);
  }

  async updateLocalTracks(): Promise<void> {
    await Promise.all([...this.links.values()].map((link) => link.updateLocalTracks()));
  }

  restartUnconnectedLinks(): void {
    for (const link of this.links.values()) link.restartUnlessConnected();
  }

  close(): void {
    for (const link of this.links.values()) link.close();
    this.links.clear();
  }

  private createLink(roomName: string, peerId: string): PeerLink {
    const { ownPeerId, getLocalTrack } = this.options;
    return new PeerLink({
      isOfferer: ownPeerId < peerId,
      getConfiguration: () => ({ iceServers: this.iceServers, bundlePolicy: 'max-bundle' }),
      getLocalTrack,
      sendSignal: (signal) =>
        emitSocketEvent('call:signal', { roomName, fromPeerId: ownPeerId, toPeerId: peerId, signal }),
      onChange: () => this.reportStates(),
    });
  }

  private reportStates(): void {
    this.options.onChange(Object.fromEntries([...this.links].map(([peerId, link]) => [peerId, link.state])));
  }
}
