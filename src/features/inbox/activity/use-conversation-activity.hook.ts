import { useEffect, useEffectEvent } from 'react';
import { type ConversationActivity, listConversationActivity } from '@/infrastructure/api/generated';
import { zConversationActivity } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';

function createActivityQuery(conversationId: string): PaginatedQuery<ConversationActivity> {
  return definePaginatedQuery({
    key: `conversation-activity:${conversationId}`,
    dependsOn: [{ resource: 'conversation', id: conversationId }, { resource: 'tag' }],
    fetchPage: (query) => listConversationActivity({ path: { conversationId }, query }),
    persistItemSchema: zConversationActivity,
  });
}

/** Returns the activity newest first, and loads further pages until it reaches back to `oldestMessageAt`. */
export function useConversationActivity(
  conversationId: string,
  oldestMessageAt: string | undefined,
): ConversationActivity[] {
  const query = usePaginatedQuery(createActivityQuery(conversationId));
  const { items: activities = [], nextCursor } = query.data ?? {};
  const oldestActivityAt = activities.at(-1)?.occurredAt;
  const isIncomplete = Boolean(oldestActivityAt && oldestMessageAt && oldestActivityAt >= oldestMessageAt);

  const loadOlderActivity = useEffectEvent(() => void query.loadNextPage());
  useEffect(() => {
    if (isIncomplete && nextCursor) loadOlderActivity();
  }, [isIncomplete, nextCursor]);

  return activities;
}
