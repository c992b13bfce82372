import { randomUUID } from 'node:crypto';
import { CURRENT_MEMBER_ID } from './member.factory';

export function buildAssistantStatus(overrides = {}) {
  return {
    modelName: 'local-model',
    canTranscribe: true,
    remainingRequestCount: 47,
    maxInputLength: 4000,
    maxClipDurationSec: 60,
    ...overrides,
  };
}

export function buildAssistantMessage(overrides = {}) {
  return {
    id: randomUUID(),
    memberId: CURRENT_MEMBER_ID,
    role: 'assistant',
    text: 'Your day is free.',
    isDictated: false,
    cards: [],
    proposals: [],
    createdAt: '2027-01-12T09:00:00.000Z',
    ...overrides,
  };
}

export function buildEventProposal() {
  const times = { start: '2027-01-14T14:00:00.000Z', end: '2027-01-14T15:00:00.000Z' };
  const action = { type: 'event', title: 'Fitting', ...times, location: null, attendees: [] };
  return { id: randomUUID(), status: 'pending', action };
}
