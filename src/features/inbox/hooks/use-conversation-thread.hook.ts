import { useFirstUnreadId } from '@/domains/messaging/hooks/use-first-unread-id.hook';
import { useReadMarker } from '@/domains/messaging/hooks/use-read-marker.hook';
import { type ThreadWindow, useThreadWindow } from '@/domains/messaging/hooks/use-thread-window.hook';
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

interface ConversationThread extends ThreadWindow<CustomerMessage> {
  items: ConversationItem[];
  firstUnreadId: string | undefined;
}

export function useConversationThread(conversation: Conversation, messageSequence?: number): ConversationThread {
  const threadWindow = useThreadWindow(
    (anchorSequence) => createMessagesQuery(conversation.id, anchorSequence),
    messageSequence,
  );
  const { messages, displayedSequence } = threadWindow;
  const outboxEntries = useOutboxEntries(replyOutboxKind, conversation.id);
  const activities = useConversationActivity(conversation.id, messages.at(-1)?.sentAt);
  const ratingsQuery = useQuery(createRatingsQuery(conversation.id), { isEnabled: conversation.channel === 'webchat' });
  const memberId = useProfile().member.id;

  useReadMarker({
    displayedSequence,
    lastReadSequence: conversation.isMarkedUnread ? 0 : conversation.lastReadSequence,
    markRead: (sequence) => saveReadState(conversation.id, sequence),
  });

  const firstUnreadId = useFirstUnreadId(threadWindow, conversation, ({ direction }) => direction === 'in');
  const items = buildConversationItems(messages, threadWindow.listProps.hasNewerItems ? [] : outboxEntries, memberId);
  return {
    ...threadWindow,
    items: insertActivityItems(items, activities, ratingsQuery.data ?? [], threadWindow.listProps),
    firstUnreadId,
  };
}
