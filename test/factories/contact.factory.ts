import { randomUUID } from 'node:crypto';

/** Has every field of a detail response, so it also serves as a list item. */
export function buildContact({ name = 'Lucía Fernández', ...overrides } = {}) {
  return {
    id: randomUUID(),
    name,
    sortName: name.toLowerCase(),
    org: null,
    phone: null,
    email: null,
    phones: [],
    emails: [],
    stage: 'customer',
    ownerId: null,
    ownerName: null,
    tagIds: [],
    customFields: {},
    version: 1,
    createdBy: null,
    blockedAt: null,
    deletedAt: null,
    lastActivityAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  };
}

export function buildContactOverview(overrides = {}) {
  return {
    conversationCount: 0,
    noteCount: 0,
    colleagueCount: 0,
    channels: [],
    unverifiedEmails: [],
    nextFollowUp: null,
    undoableMerge: null,
    ...overrides,
  };
}
