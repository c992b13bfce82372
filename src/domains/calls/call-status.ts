import type { PeerState } from './engine/peer-link';

/** The server ends a call sooner. This limit frees the microphone and stops the ringtone of a phone that is offline. */
export const UNCONNECTED_TIMEOUT_MS = 55_000;

const PEER_STATUSES_BY_PRIORITY = ['connected', 'reconnecting', 'connecting'] as const;

/** `calling` lasts until the server has accepted an outgoing call. */
export type CallStatus = 'calling' | 'ringing' | PeerState['status'];

/** A call is connected while any of its peers is. */
export function getCallStatus(peerStates: PeerState[]): CallStatus {
  return PEER_STATUSES_BY_PRIORITY.find((status) => peerStates.some((peer) => peer.status === status)) ?? 'ringing';
}
