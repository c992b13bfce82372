import {
  definePaginatedQuery,
  fetchPagesUntil,
  type Page,
  type PaginatedQuery,
  type PaginatedQueryOptions,
  reuseUnchangedItems,
} from '@/infrastructure/cache/paginated-query';
import type { QueryController } from '@/infrastructure/cache/query-controller';
import { findQueryController, getQueryController, listQueryControllers } from '@/infrastructure/cache/query-registry';
import {
  getLastContiguousSequence,
  getNewestSequence,
  getOldestSequence,
  mergeMessages,
  type SequencedMessage,
} from './merge-messages';

// Bounds the refresh of a thread that received many messages since it was cached.
const MAX_CATCH_UP_COUNT = 200;
const COUNT_AFTER_ANCHOR = 10;
const NEWER_PAGE_SIZE = 30;

type ThreadPageFetcher<TMessage> = (pageQuery: {
  cursor?: string;
  limit?: number;
  maxSequence?: number;
}) => Promise<{ data: Page<TMessage> }>;

interface ThreadQueryOptions<TMessage> extends PaginatedQueryOptions<TMessage> {
  fetchPage: ThreadPageFetcher<TMessage>;
  /** Makes it a history query, which holds the messages around this sequence instead of the latest ones. */
  anchorSequence?: number;
}

export interface ThreadQuery<TMessage> extends PaginatedQuery<TMessage> {
  fetchPage: ThreadPageFetcher<TMessage>;
}

export type ThreadQueryFactory<TMessage> = (anchorSequence?: number) => ThreadQuery<TMessage>;

function getHistoryKeyPrefix(threadKey: string): string {
  return `${threadKey}@`;
}

/** Returns `sequence` when reaching it needs a history query. */
export function getAnchorSequence(
  latestMessages: SequencedMessage[],
  sequence: number | undefined,
): number | undefined {
  return sequence !== undefined && sequence < getOldestSequence(latestMessages) ? sequence : undefined;
}

// Socket events that arrived during the request stay. Messages older than the response are dropped: they may be stale.
function mergeThreadPages<TMessage extends SequencedMessage>(
  cachedPage: Page<TMessage>,
  page: Page<TMessage>,
): Page<TMessage> {
  const recentMessages = cachedPage.items.filter(({ sequence }) => sequence >= getOldestSequence(page.items));
  // The response wins at an equal version, because renaming or erasing an author does not increase it.
  return reuseUnchangedItems(cachedPage, { ...page, items: mergeMessages(page.items, recentMessages) });
}

async function fetchCachedRange<TMessage extends SequencedMessage>(
  fetchPage: ThreadPageFetcher<TMessage>,
  cachedMessages: TMessage[],
): Promise<{ data: Page<TMessage> }> {
  const coversCachedRange = (messages: TMessage[]): boolean =>
    cachedMessages.length === 0 ||
    getOldestSequence(messages) <= getOldestSequence(cachedMessages) ||
    messages.length >= cachedMessages.length + MAX_CATCH_UP_COUNT;
  return { data: await fetchPagesUntil(fetchPage, coversCachedRange) };
}

/** A thread's messages, newest first. A refresh reloads back to the oldest loaded message. */
export function defineThreadQuery<TMessage extends SequencedMessage>({
  anchorSequence,
  ...options
}: ThreadQueryOptions<TMessage>): ThreadQuery<TMessage> {
  const { key, dependsOn, fetchPage } = options;
  if (anchorSequence === undefined) {
    return {
      ...definePaginatedQuery(options),
      fetchPage,
      mergeData: mergeThreadPages,
      // No gap in the sequences reveals that the newest message's event was lost.
      isCostlyToRefetch: undefined,
      fetchData: (cachedPage) => fetchCachedRange(fetchPage, cachedPage?.items ?? []),
    };
  }

  return {
    key: `${getHistoryKeyPrefix(key)}${anchorSequence}`,
    dependsOn,
    fetchPage,
    mergeData: mergeThreadPages,
    fetchData: (cachedPage) => {
      const cachedMessages = cachedPage?.items ?? [];
      const maxSequence = Math.max(anchorSequence + COUNT_AFTER_ANCHOR, getNewestSequence(cachedMessages));
      return fetchCachedRange((pageQuery) => fetchPage({ ...pageQuery, maxSequence }), cachedMessages);
    },
  };
}

/** Extends a history query by one page towards the present. */
export function loadNewerMessages<TMessage extends SequencedMessage>(query: ThreadQuery<TMessage>): Promise<void> {
  return getQueryController(query).enqueueRequest(async (page) => {
    if (!page) return null;
    const maxSequence = getNewestSequence(page.items) + NEWER_PAGE_SIZE;
    const { data: newerPage } = await query.fetchPage({ maxSequence, limit: NEWER_PAGE_SIZE });
    const newerMessages = newerPage.items.filter(({ sequence }) => sequence > getNewestSequence(page.items));
    return { data: { ...page, items: [...newerMessages, ...page.items] } };
  });
}

function mergeIntoCache<TMessage extends SequencedMessage>(
  controller: QueryController<Page<TMessage>>,
  message: TMessage,
  isInRange: (cachedMessages: TMessage[]) => boolean,
): void {
  function mergeMessage(): void {
    if (!isInRange(controller.getData()?.items ?? [])) return;
    controller.updateData((page) => ({ ...page, items: mergeMessages(page.items, [message]) }));
  }

  mergeMessage();
  if (controller.getData()?.items.some(({ id }) => id === message.id)) return;
  // A request in flight may be about to load an earlier version of the message, so the merge is repeated after it.
  void controller.enqueueRequest(() => {
    mergeMessage();
    return Promise.resolve(null);
  });
}

/** Puts a send response or a socket event in the cached thread. A skipped sequence triggers a refetch. */
export function applyThreadMessage<TMessage extends SequencedMessage>(
  query: PaginatedQuery<TMessage>,
  message: TMessage,
): void {
  const controller = findQueryController(query);
  if (!controller) return;

  mergeIntoCache(controller, message, (cachedMessages) => message.sequence >= getOldestSequence(cachedMessages));
  for (const historyController of listQueryControllers<Page<TMessage>>(getHistoryKeyPrefix(query.key))) {
    mergeIntoCache(historyController, message, (cachedMessages) => cachedMessages.some(({ id }) => id === message.id));
  }

  const hasGap = getLastContiguousSequence(controller.getData()?.items ?? []) < message.sequence;
  if (hasGap && controller.observerCount > 0) void controller.refetch();
}
