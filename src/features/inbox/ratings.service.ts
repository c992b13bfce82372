import { z } from 'zod';
import { type ConversationRating, listRatings } from '@/infrastructure/api/generated';
import { zConversationRating } from '@/infrastructure/api/generated/zod.gen';
import { fetchAllItems } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';

export function createRatingsQuery(conversationId: string): Query<ConversationRating[]> {
  return {
    key: `ratings:${conversationId}`,
    dependsOn: [{ resource: 'conversation_rating', id: conversationId }],
    fetchData: () => fetchAllItems((query) => listRatings({ path: { conversationId }, query })),
    persistSchema: z.array(zConversationRating),
  };
}
