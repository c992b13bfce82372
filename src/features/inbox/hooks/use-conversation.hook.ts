import { createConversationQuery } from '@/domains/conversations/conversation-queries';
import type { Conversation, ConversationDetail } from '@/infrastructure/api/generated';
import { isUnavailableError } from '@/infrastructure/api/request-error';
import { type QueryResult, useQuery } from '@/infrastructure/cache/use-query.hook';
import { findListedConversation } from '../conversations.service';

/** A conversation whose detail fields may not have loaded yet. */
export type DisplayedConversation = Conversation & Partial<ConversationDetail>;

/** Falls back to the list's row, so that the screen opens at once and works offline. */
export function useConversation(conversationId: string): QueryResult<DisplayedConversation> {
  const query = useQuery(createConversationQuery(conversationId));
  if (query.data || (query.error && isUnavailableError(query.error))) return query;
  return { ...query, data: findListedConversation(conversationId) };
}
