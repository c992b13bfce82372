import type { CurrentCall } from '@/domains/calls/current-call.store';
import type { TrackSource } from '@/infrastructure/adapters/call-media';
import type { CallParticipant } from '@/infrastructure/api/generated';

/** Returns null while the participant's camera is off or its connection is down: the track would show a still frame. */
export function findVisibleVideo(call: CurrentCall, participant: CallParticipant | undefined): TrackSource | null {
  const peerState = participant?.isCameraOn ? call.peerStates[participant.peerId] : undefined;
  return peerState?.status === 'connected' ? peerState.video : null;
}
