import { create } from 'zustand';
import type { CameraFacing, TrackSource } from '@/infrastructure/adapters/call-media';
import type { CallEndReason, CallKind, CallParticipant } from '@/infrastructure/api/generated';
import type { RequestErrorCode } from '@/infrastructure/api/request-error';
import type { CallStatus } from './call-status';
import type { PeerState } from './engine/peer-link';

/** The chat that a call belongs to. */
export interface CallTarget {
  threadId: string;
  title: string;
  /** The other member of a direct chat; null for a group. */
  memberId: string | null;
}

export type CallOutcome = CallEndReason | 'connection_lost' | 'removed' | 'microphone_unavailable' | 'failed';

/** What the screens show of this device's call. */
export interface CurrentCall {
  target: CallTarget;
  kind: CallKind;
  status: CallStatus;
  /** Everyone else who is in the call. */
  participants: CallParticipant[];
  peerStates: Record<string, PeerState>;
  isMuted: boolean;
  isSpeakerOn: boolean;
  localVideo: TrackSource | null;
  cameraFacing: CameraFacing;
  cameraError: 'refused' | 'unavailable' | null;
  isMinimized: boolean;
  connectedAt: Date | null;
  endedAt: Date | null;
  /** Set once the call has ended. */
  outcome: CallOutcome | null;
  /** Why the outcome is `failed`. */
  errorCode: RequestErrorCode | null;
}

export const useCurrentCallStore = create<{ call: CurrentCall | null }>(() => ({ call: null }));

export function openCurrentCall(values: Pick<CurrentCall, 'target' | 'kind' | 'status'>): void {
  const call: CurrentCall = {
    ...values,
    participants: [],
    peerStates: {},
    isMuted: false,
    isSpeakerOn: false,
    localVideo: null,
    cameraFacing: 'user',
    cameraError: null,
    isMinimized: false,
    connectedAt: null,
    endedAt: null,
    outcome: null,
    errorCode: null,
  };
  useCurrentCallStore.setState({ call });
}

export function updateCurrentCall(changes: Partial<CurrentCall>): void {
  useCurrentCallStore.setState(({ call }) => ({ call: call && { ...call, ...changes } }));
}

export function closeCurrentCall(): void {
  useCurrentCallStore.setState({ call: null });
}

/** Returns the current call unless it has ended. */
export function findOngoingCall({ call } = useCurrentCallStore.getState()): CurrentCall | null {
  return call?.outcome === null ? call : null;
}
