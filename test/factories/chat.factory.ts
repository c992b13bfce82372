import { randomUUID } from 'node:crypto';
import { CURRENT_MEMBER_ID } from './member.factory';

export const PEER_ID = '00000000-0000-4000-8000-0000000000a2';

export function buildThreadMember(overrides = {}) {
  return { id: randomUUID(), name: 'Priya Nair', isActive: true, joinedSequence: 0, lastReadSequence: 0, ...overrides };
}

/** The direct thread of the signed-in member and Daniel. It serves as a list row and as a detail. */
export function buildChatThread(overrides = {}) {
  const peer = buildThreadMember({ id: PEER_ID, name: 'Daniel Kim' });
  return {
    id: randomUUID(),
    kind: 'direct',
    name: null,
    peer,
    isMuted: false,
    unreadCount: 0,
    lastSequence: 0,
    lastReadSequence: 0,
    lastMessage: null,
    lastMessageAt: new Date().toISOString(),
    createdBy: PEER_ID,
    members: [peer, buildThreadMember({ id: CURRENT_MEMBER_ID, name: 'Maya Ortiz' })],
    ...overrides,
  };
}

export function buildChatGroup(overrides = {}) {
  const members = [...buildChatThread().members, buildThreadMember()];
  return buildChatThread({ kind: 'group', name: 'Showroom team', peer: null, members, ...overrides });
}

const MESSAGE_DEFAULTS = { sequence: 1, type: 'text', authorId: PEER_ID, authorName: 'Daniel Kim', details: {} };

export function buildChatPreview(overrides = {}) {
  return { ...MESSAGE_DEFAULTS, text: 'Walnut delivery is in.', durationSec: null, isDeleted: false, ...overrides };
}

export function buildChatMessage(overrides = {}) {
  return {
    ...MESSAGE_DEFAULTS,
    id: randomUUID(),
    threadId: randomUUID(),
    version: 1,
    body: 'Walnut delivery is in.',
    attachments: [],
    mentions: [],
    reactions: [],
    quote: null,
    createdAt: new Date().toISOString(),
    deletedAt: null,
    ...overrides,
  };
}
