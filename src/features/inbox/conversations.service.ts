import { createConversationQuery } from '@/domains/conversations/conversation-queries';
import {
  type Conversation,
  type ConversationChanges,
  listConversations,
  type ListConversationsData,
  markConversationRead,
  type Member,
  updateConversation,
} from '@/infrastructure/api/generated';
import { zConversation } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQueries, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery, type Page, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import { listQueryControllers } from '@/infrastructure/cache/query-registry';

const LIST_KEY_PREFIX = 'conversations:';

export type ConversationListFilter = Omit<NonNullable<ListConversationsData['query']>, 'cursor' | 'limit'>;

export function createConversationListQuery(listFilter: ConversationListFilter): PaginatedQuery<Conversation> {
  return definePaginatedQuery({
    key: LIST_KEY_PREFIX + JSON.stringify(listFilter),
    dependsOn: [{ resource: 'conversation' }, { resource: 'member' }],
    fetchPage: (pageQuery) => listConversations({ query: { ...listFilter, ...pageQuery } }),
    persistItemSchema: zConversation,
  });
}

/** Returns the conversation's row from the list that is on screen. */
export function findListedConversation(conversationId: string): Conversation | undefined {
  return listQueryControllers<Page<Conversation>>(LIST_KEY_PREFIX)
    .filter(({ observerCount }) => observerCount > 0)
    .flatMap((controller) => controller.getData()?.items ?? [])
    .find(({ id }) => id === conversationId);
}

async function mutateConversation(
  conversationId: string,
  request: Promise<{ data: unknown }>,
  optimisticValues: Partial<Conversation>,
): Promise<void> {
  await runMutation({
    request,
    changes: { resource: 'conversation', id: conversationId },
    optimisticUpdates: [
      updateQuery(createConversationQuery(conversationId), (conversation) => ({
        ...conversation,
        ...optimisticValues,
      })),
      ...updateQueries<Page<Conversation>>(LIST_KEY_PREFIX, (page) => ({
        ...page,
        items: page.items.map((item) => (item.id === conversationId ? { ...item, ...optimisticValues } : item)),
      })),
    ],
  });
}

export function assignConversation(conversationId: string, assignee: Member | null): Promise<void> {
  const assigneeId = assignee?.id ?? null;
  const request = updateConversation({ path: { conversationId }, body: { assigneeId } });
  return mutateConversation(conversationId, request, { assigneeId, assigneeName: assignee?.name ?? null });
}

export function setConversationStatus(
  conversationId: string,
  status: NonNullable<ConversationChanges['status']>,
): Promise<void> {
  const request = updateConversation({ path: { conversationId }, body: { status } });
  return mutateConversation(conversationId, request, { status });
}

export function saveReadState(conversationId: string, lastReadSequence: number): Promise<void> {
  const request = markConversationRead({ path: { conversationId }, body: { lastReadSequence } });
  return mutateConversation(conversationId, request, { unreadCount: 0 });
}
