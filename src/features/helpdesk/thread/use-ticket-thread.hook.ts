import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { getLastContiguousSequence } from '@/domains/messaging/merge-messages';
import { useProfile } from '@/domains/session/session.store';
import type { TicketComment, TicketDetail } from '@/infrastructure/api/generated';
import type { Page } from '@/infrastructure/cache/paginated-query';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';
import { useIsOnline } from '@/infrastructure/network/network.store';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import { useIsAppActive } from '@/infrastructure/use-is-app-active.hook';
import { createTicketActivityQuery, saveTicketReadState } from '../ticket.service';
import { createCommentsQuery, ticketCommentOutboxKind } from './comments.service';
import { buildThreadItems, findFirstUnreadId, type TicketThreadItem } from './thread-items';

interface TicketThreadState extends Pick<QueryResult<unknown>, 'error' | 'refetch'> {
  items: TicketThreadItem[];
  firstUnreadId: string | undefined;
  isLoading: boolean;
  hasEarlierItems: boolean;
  loadEarlierItems: () => void;
}

/** Marks the ticket as read while the member can see it, and again after each comment or change. */
function useTicketReadMarker(ticket: TicketDetail, comments?: Page<TicketComment>, notes?: Page<TicketComment>): void {
  const { id: ticketId, lastActivityAt } = ticket;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const canMarkRead = isFocused && isAppActive && isOnline && comments !== undefined;
  const lastReadPublicSequence = getLastContiguousSequence(comments?.items ?? []);
  const lastReadInternalSequence = getLastContiguousSequence(notes?.items ?? []);

  useEffect(() => {
    if (!canMarkRead) return;
    // After a failure the ticket stays unread until the next visit.
    saveTicketReadState(ticketId, { lastReadPublicSequence, lastReadInternalSequence }).catch(() => undefined);
  }, [canMarkRead, ticketId, lastActivityAt, lastReadPublicSequence, lastReadInternalSequence]);
}

export function useTicketThread(ticket: TicketDetail): TicketThreadState {
  const memberId = useProfile().member.id;
  const commentsQuery = usePaginatedQuery(createCommentsQuery(ticket.id, 'public'));
  const notesQuery = usePaginatedQuery(createCommentsQuery(ticket.id, 'internal'), { isEnabled: ticket.canManage });
  const activityQuery = usePaginatedQuery(createTicketActivityQuery(ticket.id));
  const entries = useOutboxEntries(ticketCommentOutboxKind, ticket.id);
  useTicketReadMarker(ticket, commentsQuery.data, notesQuery.data);

  const queries = ticket.canManage ? [commentsQuery, notesQuery, activityQuery] : [commentsQuery, activityQuery];
  const commentPages = [commentsQuery.data, notesQuery.data];
  const items = buildThreadItems({ commentPages, activityPage: activityQuery.data, entries });
  const isLoading = queries.some(({ data, error }) => !data && !error);

  // The line above the first unread comment stays there after the ticket is marked as read.
  const [initialReadState] = useState(ticket.readState);
  const isParticipant = memberId === ticket.raisedBy || memberId === ticket.assigneeId;

  return {
    items,
    isLoading,
    firstUnreadId: isParticipant && !isLoading ? findFirstUnreadId(items, memberId, initialReadState) : undefined,
    error: queries.find(({ error }) => error)?.error,
    hasEarlierItems: queries.some(({ data }) => data?.nextCursor),
    loadEarlierItems: () => queries.forEach((query) => void query.loadNextPage()),
    refetch: async () => {
      await Promise.all(queries.map((query) => query.refetch()));
    },
  };
}
