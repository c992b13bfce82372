import { listContactActivityDependencies } from '@/domains/contacts/contact-queries';
import {
  type ContactTimelineEntry,
  type Conversation,
  listContactConversations,
  listContactTimeline,
} from '@/infrastructure/api/generated';
import { zContactTimelineEntry, zConversation } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';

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
