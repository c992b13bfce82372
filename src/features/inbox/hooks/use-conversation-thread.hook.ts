import { useEffect, useEffectEvent, useState } from 'react';
import { useReadMarker } from '@/domains/messaging/hooks/use-read-marker.hook';
import { type ThreadWindow, useThreadWindow } from '@/domains/messaging/hooks/use-thread-window.hook';
import { getOldestSequence } from '@/domains/messaging/merge-messages';
import { useProfile } from '@/domains/session/session.store';
import type { Conversation, CustomerMessage } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import { insertActivityItems } from '../activity/activity-items';
import { useConversationActivity } from '../activity/use-conversation-activity.hook';
import { buildConversationItems, type ConversationItem } from '../conversation-items';
import { saveReadState } from '../conversations.service';
import { createMessagesQuery } from '../messages.service';
import { createRatingsQuery } from '../ratings.service';
import { replyOutboxKind } from '../replies.service';

const MAX_PRELOADED_MESSAGE_COUNT = 300;

interface ConversationThread extends ThreadWindow<CustomerMessage> {
  items: ConversationItem[];
  firstUnreadId: string | undefined;
}

export function useConversationThread(conversation: Conversation, messageSequence?: number): ConversationThread {
  const threadWindow = useThreadWindow(
    (anchorSequence) => createMessagesQuery(conversation.id, anchorSequence),
    messageSequence,
  );
  const { query, messages, displayedSequence, hasJumped } = threadWindow;
  const outboxEntries = useOutboxEntries(replyOutboxKind, conversation.id);
  const activities = useConversationActivity(conversation.id, messages.at(-1)?.sentAt);
  const ratingsQuery = useQuery(createRatingsQuery(conversation.id), { isEnabled: conversation.channel === 'webchat' });
  const memberId = useProfile().member.id;

  useReadMarker({
    displayedSequence,
    lastReadSequence: conversation.isMarkedUnread ? 0 : conversation.lastReadSequence,
    markRead: (sequence) => saveReadState(conversation.id, sequence),
  });

  // Opening the thread marks it as read, so the unread range is taken from the first render.
  const [{ lastReadSequence, lastSequence }] = useState(conversation);
  const hasUnloadedUnread =
    !hasJumped && getOldestSequence(messages) > lastReadSequence + 1 && messages.length < MAX_PRELOADED_MESSAGE_COUNT;
  const loadOlderMessages = useEffectEvent(() => void query.loadNextPage());
  useEffect(() => {
    if (hasUnloadedUnread) loadOlderMessages();
  }, [hasUnloadedUnread, messages.length]);

  const unreadMessages = messages.filter(
    ({ direction, sequence }) => direction === 'in' && sequence > lastReadSequence && sequence <= lastSequence,
  );
  const items = buildConversationItems(messages, threadWindow.listProps.hasNewerItems ? [] : outboxEntries, memberId);
  return {
    ...threadWindow,
    items: insertActivityItems(items, activities, ratingsQuery.data ?? [], threadWindow.listProps),
    firstUnreadId: hasJumped || hasUnloadedUnread ? undefined : unreadMessages.at(-1)?.id,
  };
}
