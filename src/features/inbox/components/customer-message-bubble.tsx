import { memo, type ReactElement } from 'react';
import { getFirstName } from '@/domains/members/first-name';
import { type DeliveryStatus, MessageBubble } from '@/domains/messaging/components/message-bubble';
import type { CustomerMessage } from '@/infrastructure/api/generated';
import { useQuote } from '../hooks/use-quote.hook';
import { useMessageActions } from '../message-actions-context';

interface CustomerMessageBubbleProps {
  message: CustomerMessage;
  isGrouped: boolean;
}

function getDeliveryStatus({ deliveryState, deliveredAt, readAt }: CustomerMessage): DeliveryStatus {
  if (deliveryState === 'pending') return 'sending';
  if (deliveryState === 'failed') return 'failed';
  if (readAt) return 'read';
  return deliveredAt ? 'delivered' : 'sent';
}

export const CustomerMessageBubble = memo(function CustomerMessageBubble({
  message,
  isGrouped,
}: CustomerMessageBubbleProps): ReactElement {
  const { openMenu } = useMessageActions();
  const quote = useQuote(message.quote);
  return (
    <MessageBubble
      body={message.body}
      quote={quote}
      attachments={message.attachments}
      sentAt={message.sentAt}
      authorName={message.authorName ? getFirstName(message.authorName) : undefined}
      deliveryStatus={message.direction === 'out' ? getDeliveryStatus(message) : undefined}
      isGrouped={isGrouped}
      isDeleted={message.deletedAt !== null}
      onOpenMenu={() => openMenu(message)}
    />
  );
});
