import { randomUUID } from 'node:crypto';

export function buildTicketCategory(overrides = {}) {
  return { id: randomUUID(), name: 'IT', icon: 'laptop', descriptionHint: '', defaultAssigneeId: null, ...overrides };
}

export function buildTicketDeadline(overrides = {}) {
  return { warningAt: null, dueAt: null, completedAt: null, elapsedMinutes: null, ...overrides };
}

export function buildTicket(overrides = {}) {
  return {
    id: randomUUID(),
    number: 131,
    title: 'Card reader is offline',
    description: 'It shows no connection.',
    attachments: [],
    status: 'new',
    priority: 'normal',
    categoryId: randomUUID(),
    category: 'IT',
    raisedBy: randomUUID(),
    raiserName: 'Jonas Meyer',
    assigneeId: null,
    assigneeName: null,
    createdAt: new Date().toISOString(),
    lastActivityAt: new Date().toISOString(),
    resolvedAt: null,
    dueAt: null,
    warningAt: null,
    unreadCount: 0,
    isUnread: false,
    firstResponse: buildTicketDeadline(),
    resolution: buildTicketDeadline(),
    link: null,
    previousTicket: null,
    duplicateOf: null,
    closeReason: null,
    rating: null,
    reopenWindowEndsAt: null,
    readState: { lastReadPublicSequence: 0, lastReadInternalSequence: 0 },
    transitions: ['in_progress', 'resolved'],
    canManage: true,
    ...overrides,
  };
}

export function buildTicketComment(overrides = {}) {
  return {
    id: randomUUID(),
    ticketId: randomUUID(),
    visibility: 'public',
    sequence: 1,
    version: 1,
    authorId: randomUUID(),
    authorName: 'Daniel Kim',
    body: 'I am on my way.',
    mentions: [],
    attachments: [],
    createdAt: new Date().toISOString(),
    deletedAt: null,
    ...overrides,
  };
}
