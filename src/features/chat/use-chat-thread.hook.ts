import { createChatThreadQuery, listCachedThreads } from '@/domains/chat/chat-queries';
import type { ChatThreadDetail } from '@/infrastructure/api/generated';
import { isUnavailableError } from '@/infrastructure/api/request-error';
import { type QueryResult, useQuery } from '@/infrastructure/cache/use-query.hook';

/** Uses the list's row while that is newer, so that the screen opens at once and works offline. */
export function useChatThread(threadId: string): QueryResult<ChatThreadDetail> {
  const query = useQuery(createChatThreadQuery(threadId));
  const listedThread = listCachedThreads().find(({ id }) => id === threadId);
  const isUnavailable = query.error !== undefined && isUnavailableError(query.error);
  if (!listedThread || isUnavailable || listedThread.lastSequence <= (query.data?.lastSequence ?? -1)) return query;
  return { ...query, data: { createdBy: null, members: [], ...query.data, ...listedThread } };
}
