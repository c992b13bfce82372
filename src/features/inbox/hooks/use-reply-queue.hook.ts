import { useEffect, useRef } from 'react';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { subscribeToDraft } from '@/domains/messaging/drafts.store';
import { getQuotedSequence, saveQuotedSequence } from '@/domains/messaging/quote-draft';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { replyOutboxKind, type ReplyPayload } from '../replies.service';

/**
 * Returns the function that queues a reply with the draft's quote and `lastSeenSequence`. That sequence is the one at
 * the first keystroke: an agent who is looking at the keyboard may not notice a reply that arrives later.
 */
export function useReplyQueue(
  conversationId: string,
  seenSequence: number,
): (content: ReplyPayload, files?: LocalFile[]) => Promise<void> {
  const draftKey = getReplyDraftKey(conversationId);
  const sequenceAtDraftStartRef = useRef<number>(undefined);

  useEffect(
    () =>
      subscribeToDraft(draftKey, (text) => {
        if (text === '') sequenceAtDraftStartRef.current = undefined;
        // Zero means that the thread has not loaded yet.
        else if (seenSequence > 0) sequenceAtDraftStartRef.current ??= seenSequence;
      }),
    [draftKey, seenSequence],
  );

  return async (content, files) => {
    const payload = {
      ...content,
      quotedSequence: getQuotedSequence(draftKey),
      lastSeenSequence: sequenceAtDraftStartRef.current ?? seenSequence,
    };
    await enqueueOutboxEntry(replyOutboxKind, conversationId, payload, files);
    saveQuotedSequence(draftKey, undefined);
  };
}
