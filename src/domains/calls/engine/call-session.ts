import { randomUUID } from 'expo-crypto';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { CameraFacing } from '@/infrastructure/adapters/call-media';
import { type CallAccess, type CallPeer, leaveCall, sendCallHeartbeat } from '@/infrastructure/api/generated';
import { isUnavailableError, parseRequestError } from '@/infrastructure/api/request-error';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { type Cleanup, combineCleanups } from '@/infrastructure/session-service';
import { type CallStatus, getCallStatus, UNCONNECTED_TIMEOUT_MS } from '../call-status';
import type { CallOutcome, CurrentCall } from '../current-call.store';
import { storeCall, useKnownCallsStore } from '../known-calls.store';
import { LocalMedia } from './local-media';
import type { PeerState } from './peer-link';
import { PeerMesh } from './peer-mesh';
import { createTaskQueue } from './task-queue';

export type JoinRequest = (peer: CallPeer) => Promise<{ data: CallAccess }>;

/** This device's part in one call, from opening the microphone to releasing it. Every exit goes through `end()`. */
export class CallSession {
  private readonly peerId = randomUUID();
  private readonly enqueueHeartbeat = createTaskQueue();
  private readonly onChange: (changes: Partial<CurrentCall>) => void;
  private readonly unsubscribe: Cleanup;
  private callId: string;
  private status: CallStatus | undefined;
  private statusTimer: ReturnType<typeof setTimeout> | undefined;
  private connectedAt: Date | null = null;
  private hasJoined = false;
  private hasEnded = false;

  private readonly mesh: PeerMesh = new PeerMesh({
    ownPeerId: this.peerId,
    getLocalTrack: (kind) => this.localMedia.getTrack(kind),
    onChange: (peerStates) => this.handlePeerStates(peerStates),
  });

  private readonly localMedia = new LocalMedia((localVideo) => {
    this.reportChanges({ localVideo });
    void this.mesh.updateLocalTracks();
  });

  constructor(callId: string, onChange: (changes: Partial<CurrentCall>) => void) {
    this.callId = callId;
    this.onChange = onChange;
    this.unsubscribe = combineCleanups(
      useKnownCallsStore.subscribe(() => this.applyKnownCall()),
      subscribeToSocketEvent('call:signal', (envelope) => this.mesh.receiveEnvelope(envelope)),
      subscribeToSocketEvent('call:ping', () => this.sendHeartbeat()),
      subscribeToSocketEvent('connect', () => {
        this.sendHeartbeat();
        this.mesh.restartUnconnectedLinks();
      }),
    );
  }

  async openMicrophone(): Promise<void> {
    await this.localMedia.openMicrophone().catch(() => this.end('microphone_unavailable'));
  }

  async join(sendRequest: JoinRequest): Promise<void> {
    if (this.hasEnded) return;
    try {
      const { data: access } = await sendRequest(this.describePeer());
      this.handleJoined(access);
    } catch (error) {
      this.reportChanges({ errorCode: parseRequestError(error).code });
      this.end('failed');
    }
  }

  setMuted(isMuted: boolean): void {
    this.localMedia.setMuted(isMuted);
    this.reportChanges({ isMuted });
    this.sendHeartbeat();
  }

  /** A `facing` of null turns the camera off. The call continues without a camera that is refused or fails. */
  async setCamera(facing: CameraFacing | null): Promise<void> {
    if (this.hasEnded) return;
    if (facing && !(await getAdapters().callMedia.requestPermission('camera')).granted) {
      return this.reportChanges({ cameraError: 'refused' });
    }
    try {
      await this.localMedia.setCamera(facing);
      this.reportChanges({ cameraFacing: facing ?? 'user', cameraError: null });
    } catch {
      this.reportChanges({ cameraError: 'unavailable' });
    }
    this.sendHeartbeat();
  }

  end(outcome: CallOutcome): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.unsubscribe();
    clearTimeout(this.statusTimer);
    this.mesh.close();
    this.localMedia.close();
    getAdapters().callMedia.stopAudioSession();
    this.sendLeaveRequest();
    this.onChange({ outcome, endedAt: new Date(), localVideo: null, peerStates: {}, participants: [] });
  }

  private reportChanges(changes: Partial<CurrentCall>): void {
    if (!this.hasEnded) this.onChange(changes);
  }

  private describePeer(): CallPeer {
    return { peerId: this.peerId, ...this.localMedia.getState() };
  }

  private handleJoined(access: CallAccess): void {
    // Starting a call in a thread that already has one joins that call instead.
    this.callId = access.call.id;
    if (this.hasEnded) return this.sendLeaveRequest();
    this.hasJoined = true;
    this.applyAccess(access);
  }

  private applyAccess({ call, iceServers }: CallAccess): void {
    if (this.hasEnded) return;
    this.mesh.iceServers = iceServers;
    storeCall(call);
    // The store does not notify when a socket event has already delivered this version.
    this.applyKnownCall();
  }

  private applyKnownCall(): void {
    const call = useKnownCallsStore.getState().calls[this.callId];
    if (!call || !this.hasJoined || this.hasEnded) return;
    if (call.endReason) return this.end(call.endReason);
    if (!call.participants.some(({ peerId }) => peerId === this.peerId)) return this.end('removed');

    this.reportChanges({ participants: call.participants.filter(({ peerId }) => peerId !== this.peerId) });
    this.mesh.updateParticipants(call);
  }

  private handlePeerStates(peerStates: Record<string, PeerState>): void {
    const status = getCallStatus(Object.values(peerStates));
    if (status === 'connected') this.connectedAt ??= new Date();
    this.reportChanges({ status, peerStates, connectedAt: this.connectedAt });
    if (status === this.status) return;

    this.status = status;
    if (status !== 'ringing') getAdapters().callMedia.stopRingback();
    clearTimeout(this.statusTimer);
    if (status === 'connected') return;
    this.statusTimer = setTimeout(() => this.end('connection_lost'), UNCONNECTED_TIMEOUT_MS);
  }

  /** Reports the microphone and camera. The response repairs any missed event and renews the TURN credentials. */
  private sendHeartbeat(): void {
    this.enqueueHeartbeat(async () => {
      if (!this.hasJoined || this.hasEnded) return;
      this.applyAccess((await sendCallHeartbeat({ path: { callId: this.callId }, body: this.describePeer() })).data);
    }).catch((error: unknown) => {
      if (isUnavailableError(parseRequestError(error))) this.end('removed');
    });
  }

  /** If the request is lost, the server removes the participant once its heartbeats stop. */
  private sendLeaveRequest(): void {
    void leaveCall({ path: { callId: this.callId }, body: { peerId: this.peerId }, throwOnError: false });
  }
}
