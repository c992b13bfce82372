import { randomUUID } from 'node:crypto';

export function buildNotification(overrides = {}) {
  return {
    id: randomUUID(),
    type: 'customer_message',
    entityId: randomUUID(),
    subject: 'Tom Becker',
    preview: 'Is the order ready?',
    actorName: null,
    eventCount: 1,
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

export function buildNotificationPrefs(overrides = {}) {
  return {
    inbox: true,
    chat: true,
    calls: true,
    attendance: true,
    learning: true,
    helpdesk: true,
    calendar: true,
    ...overrides,
  };
}
