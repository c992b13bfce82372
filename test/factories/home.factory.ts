import { randomUUID } from 'node:crypto';
import { buildToday } from './attendance.factory';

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
    attendance: buildToday(),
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
