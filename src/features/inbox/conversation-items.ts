import { prependUnsentItems, type SentItem, type UnsentItem } from '@/domains/messaging/message-items';
import type { ThreadItem } from '@/domains/messaging/thread-rows';
import type { ConversationActivity, ConversationRating, CustomerMessage } from '@/infrastructure/api/generated';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import type { ReplyPayload } from './replies.service';

export type ConversationItem =
  | SentItem<CustomerMessage>
  | UnsentItem<ReplyPayload>
  | (ThreadItem & { type: 'activity'; activity: ConversationActivity })
  | (ThreadItem & { type: 'rating'; rating: ConversationRating });

/** Newest first. */
export function buildConversationItems(
  messages: CustomerMessage[],
  outboxEntries: OutboxEntry<ReplyPayload>[],
  memberId: string,
): ConversationItem[] {
  const sentItems = messages.map((message): SentItem<CustomerMessage> => ({
    type: 'message',
    message,
    id: message.id,
    occurredAt: message.sentAt,
    authorKey: message.authorId ?? message.direction,
  }));
  return prependUnsentItems(sentItems, outboxEntries, memberId);
}
