import { randomUUID } from 'node:crypto';

export function buildUnreadCounts(overrides = {}) {
  return {
    inbox: 0,
    chat: 0,
    helpdesk: 0,
    notifications: 0,
    ...overrides,
  };
}

export function buildHome(overrides = {}) {
  return {
    attendance: { date: '2027-01-12', shift: null, nextShift: null, sessions: [] },
    unreadCounts: buildUnreadCounts(),
    priorityItems: [],
    nextEvent: null,
    courses: [],
    ...overrides,
  };
}

export function buildPriorityItem(overrides = {}) {
  return {
    type: 'first_reply',
    entityId: randomUUID(),
    title: 'Tom Becker',
    personId: randomUUID(),
    dueAt: '2020-01-12T09:00:00.000Z',
    ...overrides,
  };
}
