import { memo, type ReactElement } from 'react';
import { getFirstName } from '@/domains/members/first-name';
import { type DeliveryStatus, MessageBubble } from '@/domains/messaging/components/message-bubble';
import type { CustomerMessage } from '@/infrastructure/api/generated';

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
  return (
    <MessageBubble
      body={message.body}
      sentAt={message.sentAt}
      authorName={message.authorName ? getFirstName(message.authorName) : undefined}
      deliveryStatus={message.direction === 'out' ? getDeliveryStatus(message) : undefined}
      isGrouped={isGrouped}
    />
  );
});
