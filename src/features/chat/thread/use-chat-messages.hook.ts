import { createChatMessagesQuery } from '@/domains/chat/chat-messages.service';
import { chatMessageOutboxKind, type ChatMessagePayload } from '@/domains/chat/chat-outbox';
import { useFirstUnreadId } from '@/domains/messaging/hooks/use-first-unread-id.hook';
import { useReadMarker } from '@/domains/messaging/hooks/use-read-marker.hook';
import { type ThreadWindow, useThreadWindow } from '@/domains/messaging/hooks/use-thread-window.hook';
import { prependUnsentItems, type SentItem, type UnsentItem } from '@/domains/messaging/message-items';
import { useProfile } from '@/domains/session/session.store';
import type { ChatMessage, ChatThread } from '@/infrastructure/api/generated';
import { useOutboxEntries } from '@/infrastructure/outbox/outbox.store';
import { saveChatReadState } from '../chat-threads.service';

export type ChatItem = SentItem<ChatMessage> | UnsentItem<ChatMessagePayload>;

interface ChatMessagesResult extends ThreadWindow<ChatMessage> {
  items: ChatItem[];
  firstUnreadId: string | undefined;
}

function convertToItem(message: ChatMessage): SentItem<ChatMessage> {
  const { id, type, authorId, authorName, createdAt } = message;
  // An activity line ends a group of bubbles, and each automation is an author of its own.
  const authorKey = type === 'activity' ? id : (authorId ?? authorName ?? '');
  return { type: 'message', message, id, occurredAt: createdAt, authorKey };
}

export function useChatMessages(thread: ChatThread, messageSequence: number | undefined): ChatMessagesResult {
  const memberId = useProfile().member.id;
  const threadWindow = useThreadWindow(
    (anchorSequence) => createChatMessagesQuery(thread.id, anchorSequence),
    messageSequence,
  );
  const { messages, displayedSequence, listProps } = threadWindow;
  const outboxEntries = useOutboxEntries(chatMessageOutboxKind, thread.id);
  const firstUnreadId = useFirstUnreadId(
    threadWindow,
    thread,
    ({ authorId, type }) => authorId !== memberId && type !== 'activity',
  );

  // Sending advances the author's read state on the server, so own messages alone need no request.
  const hasUnreadMessage = messages.some(
    ({ authorId, sequence }) => authorId !== memberId && sequence > thread.lastReadSequence,
  );
  useReadMarker({
    displayedSequence: hasUnreadMessage ? displayedSequence : 0,
    lastReadSequence: thread.lastReadSequence,
    markRead: (sequence) => saveChatReadState(thread.id, sequence),
  });

  const items = prependUnsentItems(messages.map(convertToItem), listProps.hasNewerItems ? [] : outboxEntries, memberId);
  return { ...threadWindow, items, firstUnreadId };
}
