import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { moveEntriesToDraft } from '@/domains/messaging/restore-draft';
import { retryOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { removeOutboxEntry } from '@/infrastructure/outbox/outbox.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { type ReplyPayload } from './replies.service';

export function hasReplyConflict({ error }: OutboxEntry): boolean {
  return error?.code === 'reply_conflict';
}

/** Returns the sequence of the newest colleague reply that the server reported for `entries`. */
export function getConflictSequence(entries: OutboxEntry[]): number {
  return Math.max(...entries.map(({ error }) => Number(error?.details?.sequence)));
}

/** Acknowledges only the reported reply: a later one causes a new conflict. */
export async function resendReplies(entries: OutboxEntry<ReplyPayload>[]): Promise<void> {
  const lastSeenSequence = getConflictSequence(entries);
  for (const entry of entries) await retryOutboxEntry({ ...entry, payload: { ...entry.payload, lastSeenSequence } });
}

export async function discardReplies(entries: OutboxEntry[]): Promise<void> {
  await Promise.all(entries.map(({ id }) => removeOutboxEntry(id)));
}

/** Puts the replies back in the composer, before anything that was typed since. */
export async function moveRepliesToDraft(conversationId: string, entries: OutboxEntry<ReplyPayload>[]): Promise<void> {
  await moveEntriesToDraft(getReplyDraftKey(conversationId), entries);
}
