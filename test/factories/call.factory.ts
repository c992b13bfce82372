import { CURRENT_MEMBER_ID } from './member.factory';

export const CALL_ID = '00000000-0000-4000-8000-00000000ca11';
export const CALL_TARGET = {
  threadId: '00000000-0000-4000-8000-0000000000d1',
  title: 'Priya Nair',
  memberId: '00000000-0000-4000-8000-0000000000a2',
};

export const CONNECTED_CALL = { target: CALL_TARGET, kind: 'audio', status: 'connected' } as const;

/** The peer with the lower id sends the offers. Any random id lies between these two. */
export const OFFERING_PEER_ID = '00000000-0000-4000-8000-000000000000';
export const ANSWERING_PEER_ID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';

export function buildParticipant(overrides = {}) {
  const { memberId, title } = CALL_TARGET;
  return { memberId, name: title, peerId: ANSWERING_PEER_ID, isMuted: false, isCameraOn: false, ...overrides };
}

/** By default, Priya's call that rings for the current member. */
export function buildCall(overrides = {}) {
  return {
    id: CALL_ID,
    threadId: CALL_TARGET.threadId,
    groupName: null,
    roomName: `call:${CALL_ID}`,
    kind: 'audio',
    startedBy: CALL_TARGET.memberId,
    callerName: CALL_TARGET.title,
    state: 'ringing',
    endReason: null,
    version: 1,
    participants: [buildParticipant()],
    ringingMemberIds: [CURRENT_MEMBER_ID],
    startedAt: '2027-01-12T09:00:00.000Z',
    answeredAt: null,
    endedAt: null,
    ...overrides,
  };
}
