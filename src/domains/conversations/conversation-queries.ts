import {
  type ConversationCounts,
  type ConversationDetail,
  getConversation,
  getConversationCounts,
} from '@/infrastructure/api/generated';
import { zConversationCounts, zConversationDetail } from '@/infrastructure/api/generated/zod.gen';
import type { Query } from '@/infrastructure/cache/query';

export const conversationCountsQuery: Query<ConversationCounts> = {
  key: 'conversation-counts',
  dependsOn: [{ resource: 'conversation' }],
  fetchData: () => getConversationCounts(),
  persistSchema: zConversationCounts,
};

export function createConversationQuery(conversationId: string): Query<ConversationDetail> {
  return {
    key: `conversation:${conversationId}`,
    dependsOn: [{ resource: 'conversation', id: conversationId }],
    fetchData: () => getConversation({ path: { conversationId } }),
    persistSchema: zConversationDetail,
  };
}
