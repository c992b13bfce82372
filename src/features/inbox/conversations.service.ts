import { createConversationQuery } from '@/domains/conversations/conversation-queries';
import {
  type Conversation,
  listConversations,
  type ListConversationsData,
  markConversationRead,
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

/** Shows each conversation's values in `valuesById` until `request` ends. */
export function mutateConversations<TResult>(
  request: Promise<{ data: TResult }>,
  valuesById: Map<string, Partial<Conversation>>,
): Promise<TResult> {
  // A list holds one status, so a conversation whose status changes leaves it.
  function updateListItem(item: Conversation): Conversation[] {
    const values = valuesById.get(item.id);
    if (!values) return [item];
    return values.status && values.status !== item.status ? [] : [{ ...item, ...values }];
  }

  const [firstId, ...otherIds] = valuesById.keys();
  return runMutation({
    request,
    changes: { resource: 'conversation', id: otherIds.length === 0 ? firstId : undefined },
    optimisticUpdates: [
      ...Array.from(valuesById, ([id, values]) =>
        updateQuery(createConversationQuery(id), (conversation) => ({ ...conversation, ...values })),
      ),
      ...updateQueries<Page<Conversation>>(LIST_KEY_PREFIX, (page) => ({
        ...page,
        items: page.items.flatMap(updateListItem),
      })),
    ],
  });
}

export async function saveReadState(conversationId: string, lastReadSequence: number): Promise<void> {
  const request = markConversationRead({ path: { conversationId }, body: { lastReadSequence } });
  await mutateConversations(request, new Map([[conversationId, { unreadCount: 0 }]]));
}
