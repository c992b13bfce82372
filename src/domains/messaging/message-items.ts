import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import type { ThreadItem } from './thread-rows';

export type SentItem<TMessage> = ThreadItem & { type: 'message'; message: TMessage };
export type UnsentItem<TPayload> = ThreadItem & { type: 'unsent'; entry: OutboxEntry<TPayload> };

/** Returns the thread newest first, with the member's unsent messages after everything that the server has. */
export function prependUnsentItems<TMessage, TPayload>(
  sentItems: SentItem<TMessage>[],
  outboxEntries: OutboxEntry<TPayload>[],
  memberId: string,
): (SentItem<TMessage> | UnsentItem<TPayload>)[] {
  const sentIds = new Set(sentItems.map(({ id }) => id));
  const unsentItems = outboxEntries
    // The socket can deliver a message before its own request returns.
    .filter(({ id }) => !sentIds.has(id))
    .map((entry): UnsentItem<TPayload> => ({
      type: 'unsent',
      entry,
      id: entry.id,
      occurredAt: entry.createdAt,
      authorKey: memberId,
    }));
  return [...unsentItems.reverse(), ...sentItems];
}
