import { useEffect, useEffectEvent, useState } from 'react';
import { useReadMarker } from '@/domains/messaging/hooks/use-read-marker.hook';
import { getLastContiguousSequence } from '@/domains/messaging/merge-messages';
import { useProfile } from '@/domains/session/session.store';
import type { Conversation, CustomerMessage } from '@/infrastructure/api/generated';
import { type PaginatedQueryResult, usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import { buildConversationItems, type ConversationItem } from '../conversation-items';
import { saveReadState } from '../conversations.service';
import { createMessagesQuery } from '../messages.service';
import { replyOutboxKind } from '../replies.service';

const MAX_PRELOADED_MESSAGE_COUNT = 300;

interface ConversationThread {
  query: PaginatedQueryResult<CustomerMessage>;
  items: ConversationItem[];
  firstUnreadId: string | undefined;
}

export function useConversationThread(conversation: Conversation): ConversationThread {
  const query = usePaginatedQuery(createMessagesQuery(conversation.id));
  const outboxEntries = useOutboxEntries(replyOutboxKind, conversation.id);
  const memberId = useProfile().member.id;
  const messages = query.data?.items ?? [];

  useReadMarker({
    displayedSequence: getLastContiguousSequence(messages),
    lastReadSequence: conversation.lastReadSequence,
    markRead: (sequence) => saveReadState(conversation.id, sequence),
  });

  // Opening the thread marks it as read, so the unread range is taken from the first render.
  const [{ lastReadSequence, lastSequence }] = useState(conversation);
  const hasUnloadedUnread =
    (messages.at(-1)?.sequence ?? 0) > lastReadSequence + 1 && messages.length < MAX_PRELOADED_MESSAGE_COUNT;
  const loadOlderMessages = useEffectEvent(() => void query.loadNextPage());
  useEffect(() => {
    if (hasUnloadedUnread) loadOlderMessages();
  }, [hasUnloadedUnread, messages.length]);

  const unreadMessages = messages.filter(
    ({ direction, sequence }) => direction === 'in' && sequence > lastReadSequence && sequence <= lastSequence,
  );
  return {
    query,
    items: buildConversationItems(messages, outboxEntries, memberId),
    firstUnreadId: hasUnloadedUnread ? undefined : unreadMessages.at(-1)?.id,
  };
}
