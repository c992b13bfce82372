import { randomUUID } from 'node:crypto';

export function buildConversation(overrides = {}) {
  return {
    id: randomUUID(),
    channel: 'webchat',
    channelId: randomUUID(),
    replyWindowEndsAt: null,
    status: 'open',
    contactId: randomUUID(),
    contactName: 'Tom Becker',
    contactOrg: null,
    assigneeId: null,
    assigneeName: null,
    tagIds: [],
    linkedTicket: null,
    followUpAt: null,
    isFollowUpConditional: false,
    waitingSince: null,
    lastMessageAt: new Date().toISOString(),
    lastMessagePreview: 'Is the order ready?',
    lastMessageAttachmentKind: null,
    lastMessageDirection: 'in',
    lastMessageAuthorId: null,
    lastMessageFailureReason: null,
    lastSequence: 1,
    lastReadSequence: 1,
    unreadCount: 0,
    isMarkedUnread: false,
    unreadBy: [],
    unverifiedEmail: null,
    ...overrides,
  };
}

export function buildCustomerMessage(overrides = {}) {
  return {
    id: randomUUID(),
    conversationId: randomUUID(),
    sequence: 1,
    version: 1,
    direction: 'in',
    authorId: null,
    authorName: null,
    body: 'Is the order ready?',
    attachments: [],
    deliveryState: 'sent',
    failureReason: null,
    details: {},
    isAutomatic: false,
    sentAt: new Date().toISOString(),
    deliveredAt: null,
    readAt: null,
    quote: null,
    deletedAt: null,
    ...overrides,
  };
}

export function buildConversationCounts(overrides = {}) {
  return {
    all: 0,
    mine: 0,
    unassigned: 0,
    followUpDue: 0,
    unread: 0,
    hasConversations: false,
    ...overrides,
  };
}
