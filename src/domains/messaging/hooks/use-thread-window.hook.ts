import { useCallback, useState } from 'react';
import { type PaginatedQueryResult, usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import {
  getLastContiguousSequence,
  getNewestSequence,
  getOldestSequence,
  mergeMessages,
  type SequencedMessage,
} from '../merge-messages';
import { getAnchorSequence, loadNewerMessages, type ThreadQueryFactory } from '../thread-query';
import type { ThreadWindowProps } from '../thread-rows';

export interface ThreadWindow<TMessage> {
  query: PaginatedQueryResult<TMessage>;
  /** Newest first. */
  messages: TMessage[];
  /** The newest message on screen that has no gap before it. */
  displayedSequence: number;
  /** Whether the member has asked for a particular message since the thread opened. */
  hasJumped: boolean;
  /** Keeps its identity across renders. */
  jumpToMessage: (sequence: number) => void;
  /** Spread these on `ThreadList`. */
  listProps: ThreadWindowProps;
}

/**
 * Selects the part of a thread that is on screen: its latest messages, or those around the target when that is older.
 * Reaching a message therefore takes one request, however old it is. A change of `requestedSequence` jumps again.
 */
export function useThreadWindow<TMessage extends SequencedMessage>(
  createQuery: ThreadQueryFactory<TMessage>,
  requestedSequence: number | undefined,
): ThreadWindow<TMessage> {
  const [target, setTarget] = useState({ requestedSequence, sequence: requestedSequence, jumpCount: 0 });
  if (target.requestedSequence !== requestedSequence) {
    setTarget({ requestedSequence, sequence: requestedSequence, jumpCount: target.jumpCount + 1 });
  }
  const jumpToMessage = useCallback((sequence: number | undefined) => {
    setTarget((previousTarget) => ({ ...previousTarget, sequence, jumpCount: previousTarget.jumpCount + 1 }));
  }, []);

  const latestQuery = usePaginatedQuery(createQuery());
  const latestMessages = latestQuery.data?.items ?? [];
  const anchorSequence = getAnchorSequence(latestMessages, target.sequence);
  const historyQuery = usePaginatedQuery(createQuery(anchorSequence), { isEnabled: anchorSequence !== undefined });
  const historyMessages = historyQuery.data?.items ?? [];

  const isHistoryLoading = anchorSequence !== undefined && !historyQuery.data && !historyQuery.error;
  const hasNewerItems =
    historyMessages.length > 0 && getNewestSequence(historyMessages) + 1 < getOldestSequence(latestMessages);
  const messages = hasNewerItems ? historyMessages : mergeMessages(latestMessages, historyMessages);
  const query = historyQuery.data || historyQuery.error ? historyQuery : latestQuery;
  const targetId = messages.find(({ sequence }) => sequence === target.sequence)?.id;

  return {
    query: { ...query, data: query.data ?? latestQuery.data },
    messages,
    displayedSequence: isHistoryLoading ? 0 : getLastContiguousSequence(messages),
    hasJumped: target.sequence !== undefined || target.jumpCount > 0,
    jumpToMessage,
    listProps: {
      windowKey: historyQuery.data ? historyQuery.key : latestQuery.key,
      target: targetId === undefined ? undefined : { id: targetId, jumpCount: target.jumpCount },
      hasOlderItems: Boolean(query.data?.nextCursor) && !query.error,
      onLoadOlderItems: () => void query.loadNextPage(),
      hasNewerItems,
      onLoadNewerItems: () => void loadNewerMessages(createQuery(anchorSequence)),
      onShowLatestItems: () => jumpToMessage(undefined),
    },
  };
}
