import { getAdapters } from '@/infrastructure/adapters/adapters';
import type {
  MediaTrack,
  PeerConfiguration,
  PeerConnection,
  TrackKind,
  TrackSource,
} from '@/infrastructure/adapters/call-media';
import type { CallSignal } from '@/infrastructure/api/generated';
import { createTaskQueue } from './task-queue';

const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 16_000;

type SignalOfType<TType> = Extract<CallSignal, { type: TType }>;

export interface PeerState {
  status: 'connecting' | 'connected' | 'reconnecting';
  video: TrackSource | null;
}

interface PeerLinkOptions {
  /** True on exactly one side. Only that side sends offers, so two offers never collide. */
  isOfferer: boolean;
  getConfiguration: () => PeerConfiguration;
  getLocalTrack: (kind: TrackKind) => MediaTrack | null;
  sendSignal: (signal: CallSignal) => void;
  onChange: () => void;
}

/**
 * The connection to one other participant. Audio and video are both negotiated at the start, so turning
 * the camera on needs no new offer. Lost signals are sent again, and a lost connection restarts ICE.
 */
export class PeerLink {
  state: PeerState = { status: 'connecting', video: null };
  private readonly options: PeerLinkOptions;
  private readonly connection: PeerConnection;
  private readonly enqueueTask = createTaskQueue();
  private readonly remoteSources: TrackSource[] = [];
  /** Numbers the offers. Answers and candidates repeat it, which tells stale ones from early ones. */
  private offerNumber = 0;
  private remoteDescriptionNumber = 0;
  private earlyCandidates: SignalOfType<'candidate'>[] = [];
  /** This side's description and candidates for the current offer. */
  private sentSignals: CallSignal[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isClosed = false;

  constructor(options: PeerLinkOptions) {
    this.options = options;
    this.connection = getAdapters().callMedia.createPeerConnection(options.getConfiguration(), {
      onIceCandidate: (candidate) => this.sendSignal({ type: 'candidate', offerNumber: this.offerNumber, candidate }),
      onConnectionStateChange: () => this.handleConnectionState(),
      onRemoteSource: (source) => this.addRemoteSource(source),
    });
    if (!options.isOfferer) return;
    this.connection.addTransceiver('audio', { direction: 'sendrecv' });
    this.connection.addTransceiver('video', { direction: 'sendrecv' });
    this.startNegotiation();
  }

  receiveSignal(signal: CallSignal): Promise<void> {
    return this.runStep(async () => {
      const { isOfferer } = this.options;
      if (signal.type === 'candidate') await this.addCandidate(signal);
      if (signal.type === 'offer' && !isOfferer) await this.answerOffer(signal);
      if (signal.type === 'answer' && isOfferer) await this.acceptAnswer(signal);
      if (signal.type === 'restart' && isOfferer) await this.sendOffer();
    });
  }

  updateLocalTracks(): Promise<void> {
    return this.runStep(() => this.attachLocalTracks());
  }

  /** For a socket that has reconnected: the signals sent in between are lost. */
  restartUnlessConnected(): void {
    if (this.state.status !== 'connected') this.startNegotiation();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    for (const source of this.remoteSources.splice(0)) source.release();
    this.connection.close();
  }

  /** A failed step leaves the link unconnected, which the offerer's retry timer handles. */
  private runStep(step: () => Promise<void>): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.isClosed) await step();
    }).catch(() => undefined);
  }

  private startNegotiation(): void {
    if (this.options.isOfferer) void this.runStep(() => this.sendOffer());
    else this.options.sendSignal({ type: 'restart' });
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.runStep(() => this.retryNegotiation()), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private async retryNegotiation(): Promise<void> {
    if (this.state.status === 'connected') return;
    const isFirstAttemptPending = this.state.status === 'connecting' && this.connection.connectionState !== 'failed';
    if (!isFirstAttemptPending || !this.hasSentDescription()) return this.sendOffer();
    this.scheduleRetry();
    this.resendSignals();
  }

  private sendSignal(signal: CallSignal): void {
    this.sentSignals.push(signal);
    this.options.sendSignal(signal);
  }

  private resendSignals(): void {
    for (const signal of this.sentSignals) this.options.sendSignal(signal);
  }

  private hasSentDescription(): boolean {
    return this.sentSignals.some(({ type }) => type !== 'candidate');
  }

  private async sendOffer(): Promise<void> {
    this.scheduleRetry();
    // A new offer would discard an answer that is only slow.
    if (this.hasSentDescription() && this.remoteDescriptionNumber < this.offerNumber) return this.resendSignals();

    const iceRestart = this.offerNumber > 0;
    // The TURN credentials of the first offer may have expired.
    if (iceRestart) this.connection.setConfiguration(this.options.getConfiguration());
    await this.attachLocalTracks();
    const { sdp = '' } = await this.connection.createOffer({ iceRestart });
    this.offerNumber += 1;
    this.sentSignals = [];
    await this.connection.setLocalDescription({ type: 'offer', sdp });
    this.sendSignal({ type: 'offer', offerNumber: this.offerNumber, sdp });
  }

  private async answerOffer(offer: SignalOfType<'offer'>): Promise<void> {
    if (offer.offerNumber < this.offerNumber) return;
    if (offer.offerNumber === this.offerNumber && this.hasSentDescription()) return this.resendSignals();

    if (this.offerNumber > 0) this.connection.setConfiguration(this.options.getConfiguration());
    this.offerNumber = offer.offerNumber;
    this.sentSignals = [];
    await this.applyRemoteDescription(offer);
    await this.attachLocalTracks();
    const { sdp = '' } = await this.connection.createAnswer();
    await this.connection.setLocalDescription({ type: 'answer', sdp });
    this.sendSignal({ type: 'answer', offerNumber: offer.offerNumber, sdp });
  }

  private async acceptAnswer(answer: SignalOfType<'answer'>): Promise<void> {
    if (answer.offerNumber !== this.offerNumber || answer.offerNumber === this.remoteDescriptionNumber) return;
    await this.applyRemoteDescription(answer);
    // The connectivity checks start now, and get a full delay of their own.
    this.scheduleRetry();
  }

  private async applyRemoteDescription({ type, sdp, offerNumber }: SignalOfType<'offer' | 'answer'>): Promise<void> {
    await this.connection.setRemoteDescription({ type, sdp });
    this.remoteDescriptionNumber = offerNumber;
    for (const signal of this.earlyCandidates.splice(0)) void this.receiveSignal(signal);
  }

  private async addCandidate(signal: SignalOfType<'candidate'>): Promise<void> {
    if (signal.offerNumber > this.remoteDescriptionNumber) this.earlyCandidates.push(signal);
    if (signal.offerNumber === this.remoteDescriptionNumber) await this.connection.addIceCandidate(signal.candidate);
  }

  private async attachLocalTracks(): Promise<void> {
    for (const transceiver of this.connection.getTransceivers()) {
      // A transceiver that a remote offer created starts as "recvonly".
      if (transceiver.direction !== 'sendrecv') transceiver.direction = 'sendrecv';
      const kind = transceiver.receiver.track?.kind === 'video' ? 'video' : 'audio';
      await transceiver.sender.replaceTrack(this.options.getLocalTrack(kind));
    }
  }

  private addRemoteSource(source: TrackSource): void {
    if (this.isClosed) return source.release();
    this.remoteSources.push(source);
    if (source.track.kind === 'video') this.updateState({ video: source });
  }

  private handleConnectionState(): void {
    if (this.isClosed) return;
    const { connectionState } = this.connection;
    if (connectionState === 'connected') {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      return this.updateState({ status: 'connected' });
    }
    if (this.state.status === 'connected') this.updateState({ status: 'reconnecting' });
    if (connectionState === 'failed') this.startNegotiation();
    // "disconnected" often recovers by itself within seconds.
    if (connectionState === 'disconnected' && this.options.isOfferer) this.scheduleRetry();
  }

  private updateState(changes: Partial<PeerState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onChange();
  }
}
