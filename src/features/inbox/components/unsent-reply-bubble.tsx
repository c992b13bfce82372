import { memo, type ReactElement } from 'react';
import { MessageBubble } from '@/domains/messaging/components/message-bubble';
import { SendFailureActions } from '@/domains/messaging/components/send-failure-actions';
import { useIsOnline } from '@/infrastructure/network/network.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import type { ReplyPayload } from '../replies.service';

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
  return (
    <MessageBubble
      body={entry.payload.body}
      sentAt={entry.createdAt}
      deliveryStatus={hasFailed ? 'failed' : pendingStatus}
      isGrouped={isGrouped}
    >
      {hasFailed && <SendFailureActions entry={entry} />}
    </MessageBubble>
  );
});
