import { randomUUID } from 'node:crypto';

export function buildHandoverItem(overrides = {}) {
  return {
    conversationId: randomUUID(),
    contactId: randomUUID(),
    contactName: 'Tom Becker',
    reason: 'waiting',
    time: '2020-01-12T09:00:00.000Z',
    ...overrides,
  };
}

export function buildHandoverOffer(overrides = {}) {
  return { items: [buildHandoverItem()], hasMoreItems: false, colleagueIds: [randomUUID()], ...overrides };
}
