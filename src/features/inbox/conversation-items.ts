import type { ThreadItem } from '@/domains/messaging/thread-rows';
import type { ConversationActivity, ConversationRating, CustomerMessage } from '@/infrastructure/api/generated';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import type { ReplyPayload } from './replies.service';

export type ConversationItem = ThreadItem &
  (
    | { type: 'message'; message: CustomerMessage }
    | { type: 'unsent'; entry: OutboxEntry<ReplyPayload> }
    | { type: 'activity'; activity: ConversationActivity }
    | { type: 'rating'; rating: ConversationRating }
  );

/** Returns the thread newest first, with the member's unsent replies after everything that the server has. */
export function buildConversationItems(
  messages: CustomerMessage[],
  outboxEntries: OutboxEntry<ReplyPayload>[],
  memberId: string,
): ConversationItem[] {
  const messageIds = new Set(messages.map(({ id }) => id));
  const unsentItems = outboxEntries
    // The socket can deliver a reply before its own request returns.
    .filter(({ id }) => !messageIds.has(id))
    .map((entry): ConversationItem => ({
      type: 'unsent',
      entry,
      id: entry.id,
      occurredAt: entry.createdAt,
      authorKey: memberId,
    }));
  const messageItems = messages.map((message): ConversationItem => ({
    type: 'message',
    message,
    id: message.id,
    occurredAt: message.sentAt,
    authorKey: message.authorId ?? message.direction,
  }));
  return [...unsentItems.reverse(), ...messageItems];
}
