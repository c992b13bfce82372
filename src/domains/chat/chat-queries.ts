import {
  type ChatCounts,
  type ChatThread,
  type ChatThreadDetail,
  getChatCounts,
  getChatThread,
  listChatThreads,
} from '@/infrastructure/api/generated';
import { zChatCounts, zChatThread, zChatThreadDetail } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';
import { findQueryController, getQueryController } from '@/infrastructure/cache/query-registry';

export const chatCountsQuery: Query<ChatCounts> = {
  key: 'chat-counts',
  dependsOn: [{ resource: 'chat_thread' }],
  fetchData: () => getChatCounts(),
  persistSchema: zChatCounts,
};

/** The member's threads, or only those whose name contains `term`. */
export function createChatListQuery(term = ''): PaginatedQuery<ChatThread> {
  return definePaginatedQuery({
    key: `chat-threads:${term}`,
    dependsOn: [{ resource: 'chat_thread' }, { resource: 'member' }],
    fetchPage: (pageQuery) => listChatThreads({ query: { ...pageQuery, term: term || undefined } }),
    persistItemSchema: term === '' ? zChatThread : undefined,
  });
}

export function createChatThreadQuery(threadId: string): Query<ChatThreadDetail> {
  return {
    key: `chat-thread:${threadId}`,
    dependsOn: [{ resource: 'chat_thread', id: threadId }, { resource: 'member' }],
    fetchData: () => getChatThread({ path: { threadId } }),
    persistSchema: zChatThreadDetail,
  };
}

export function listCachedThreads(): ChatThread[] {
  return getQueryController(createChatListQuery()).getData()?.items ?? [];
}

export function findCachedThread(threadId: string): ChatThread | undefined {
  const threadDetail = findQueryController(createChatThreadQuery(threadId))?.getData();
  return threadDetail ?? listCachedThreads().find(({ id }) => id === threadId);
}
