import { memo, type ReactElement } from 'react';
import { MessageBubble } from '@/domains/messaging/components/message-bubble';
import { SendFailureActions } from '@/domains/messaging/components/send-failure-actions';
import { useIsOnline } from '@/infrastructure/network/network.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { useUnsentQuote } from '../hooks/use-quote.hook';
import type { ReplyPayload } from '../replies.service';
import { hasReplyConflict, moveRepliesToDraft } from '../reply-conflict.service';

interface UnsentReplyBubbleProps {
  entry: OutboxEntry<ReplyPayload>;
  isGrouped: boolean;
}

export const UnsentReplyBubble = memo(function UnsentReplyBubble({
  entry,
  isGrouped,
}: UnsentReplyBubbleProps): ReactElement {
  const pendingStatus = useIsOnline() ? 'sending' : 'queued';
  const hasFailed = entry.state === 'failed';
  const quote = useUnsentQuote(entry.threadId, entry.payload.quotedSequence);
  return (
    <MessageBubble
      body={entry.payload.body}
      quote={quote}
      attachments={entry.files}
      onCancelUpload={hasFailed ? undefined : () => void moveRepliesToDraft(entry.threadId, [entry])}
      sentAt={entry.createdAt}
      deliveryStatus={hasFailed ? 'failed' : pendingStatus}
      isGrouped={isGrouped}
    >
      {hasFailed && !hasReplyConflict(entry) && <SendFailureActions entry={entry} />}
    </MessageBubble>
  );
});
