import { listContactActivityDependencies } from '@/domains/contacts/contact-queries';
import {
  type ContactCounts,
  type ContactTimelineEntry,
  type Conversation,
  countContactDuplicates,
  getContactCounts,
  listContactConversations,
  listContactTimeline,
} from '@/infrastructure/api/generated';
import { zContactCounts, zContactTimelineEntry, zConversation } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';

export const contactCountsQuery: Query<ContactCounts> = {
  key: 'contact-counts',
  dependsOn: [{ resource: 'contact' }],
  fetchData: () => getContactCounts(),
  persistSchema: zContactCounts,
};

export const duplicateCountQuery: Query<{ count: number }> = {
  key: 'contact-duplicate-count',
  dependsOn: [{ resource: 'contact' }],
  fetchData: () => countContactDuplicates(),
};

export function createTimelineQuery(contactId: string): PaginatedQuery<ContactTimelineEntry> {
  return definePaginatedQuery({
    key: `contact-timeline:${contactId}`,
    dependsOn: [...listContactActivityDependencies(contactId), { resource: 'ticket' }],
    fetchPage: (query) => listContactTimeline({ path: { contactId }, query }),
    persistItemSchema: zContactTimelineEntry,
  });
}

export function createContactConversationsQuery(contactId: string): PaginatedQuery<Conversation> {
  return definePaginatedQuery({
    key: `contact-conversations:${contactId}`,
    dependsOn: listContactActivityDependencies(contactId),
    fetchPage: (query) => listContactConversations({ path: { contactId }, query }),
    persistItemSchema: zConversation,
  });
}
