import { memo, type ReactElement } from 'react';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { UnsentBubble } from '@/domains/messaging/components/unsent-bubble';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { useUnsentQuote } from '../hooks/use-quote.hook';
import { type ReplyPayload } from '../replies.service';
import { hasReplyConflict } from '../reply-conflict.service';

interface UnsentReplyBubbleProps {
  entry: OutboxEntry<ReplyPayload>;
  isGrouped: boolean;
}

export const UnsentReplyBubble = memo(function UnsentReplyBubble({
  entry,
  isGrouped,
}: UnsentReplyBubbleProps): ReactElement {
  const quote = useUnsentQuote(entry.threadId, entry.payload.quotedSequence);
  return (
    <UnsentBubble
      entry={entry}
      draftKey={getReplyDraftKey(entry.threadId)}
      quote={quote}
      isGrouped={isGrouped}
      hasFailureActions={!hasReplyConflict(entry)}
    />
  );
});
