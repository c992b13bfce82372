import {
  definePaginatedQuery,
  fetchPagesUntil,
  type Page,
  type PaginatedQuery,
  type PaginatedQueryOptions,
} from '@/infrastructure/cache/paginated-query';
import { findQueryController } from '@/infrastructure/cache/query-registry';
import { getLastContiguousSequence, mergeMessages, type SequencedMessage } from './merge-messages';

// Bounds the refresh of a thread that received many messages since it was cached.
const MAX_CATCH_UP_COUNT = 200;

function getOldestSequence(messages: SequencedMessage[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

// Socket events that arrived during the request stay. Messages older than the response are dropped: they may be stale.
function mergeThreadPages<TMessage extends SequencedMessage>(
  cachedPage: Page<TMessage>,
  page: Page<TMessage>,
): Page<TMessage> {
  const recentMessages = cachedPage.items.filter(({ sequence }) => sequence >= getOldestSequence(page.items));
  return { items: mergeMessages(recentMessages, page.items), nextCursor: page.nextCursor };
}

/** A thread's messages, newest first. A refresh reloads back to the oldest loaded message. */
export function defineThreadQuery<TMessage extends SequencedMessage>(
  options: PaginatedQueryOptions<TMessage>,
): PaginatedQuery<TMessage> {
  return {
    ...definePaginatedQuery(options),
    mergeData: mergeThreadPages,
    fetchData: async (cachedPage) => {
      const cachedMessages = cachedPage?.items ?? [];
      const coversCachedRange = (messages: TMessage[]): boolean =>
        cachedMessages.length === 0 ||
        getOldestSequence(messages) <= getOldestSequence(cachedMessages) ||
        messages.length >= cachedMessages.length + MAX_CATCH_UP_COUNT;
      return { data: await fetchPagesUntil(options.fetchPage, coversCachedRange) };
    },
  };
}

/** Puts a send response or a socket event in the cached thread. A skipped sequence triggers a refetch. */
export function applyThreadMessage<TMessage extends SequencedMessage>(
  query: PaginatedQuery<TMessage>,
  message: TMessage,
): void {
  const controller = findQueryController(query);
  if (!controller) return;

  controller.updateData((page) =>
    message.sequence < getOldestSequence(page.items) ? page : { ...page, items: mergeMessages(page.items, [message]) },
  );
  const hasGap = getLastContiguousSequence(controller.getData()?.items ?? []) < message.sequence;
  if (hasGap && controller.observerCount > 0) void controller.refetch();
}
