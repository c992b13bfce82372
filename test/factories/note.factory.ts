import { randomUUID } from 'node:crypto';

export function buildNote(overrides = {}) {
  return {
    id: randomUUID(),
    contactId: randomUUID(),
    conversationId: null,
    authorId: randomUUID(),
    authorName: 'Daniel Kim',
    body: 'Prefers morning deliveries.',
    mentions: [],
    attachments: [],
    isPinned: false,
    createdAt: new Date().toISOString(),
    editedAt: null,
    ...overrides,
  };
}
