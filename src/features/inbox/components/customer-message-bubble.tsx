import { memo, type ReactElement } from 'react';
import { DeliveryFailure } from '@/domains/channels/components/delivery-failure';
import { MessageNotices } from '@/domains/channels/components/message-notices';
import { EmailContent } from '@/domains/email/components/email-content';
import { getFirstName } from '@/domains/members/first-name';
import { type DeliveryStatus, MessageBubble } from '@/domains/messaging/components/message-bubble';
import { ReactionBadge } from '@/domains/whatsapp/components/reaction-badge';
import { WhatsappContentView } from '@/domains/whatsapp/components/whatsapp-content-view';
import { getDisplayedText } from '@/domains/whatsapp/displayed-text';
import type { CustomerMessage } from '@/infrastructure/api/generated';
import { useQuote } from '../hooks/use-quote.hook';
import { useMessageActions } from '../message-actions-context';
import { retryCustomerMessage } from '../messages.service';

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
  const { text, ranges } = getDisplayedText(message);
  const { email, notices, whatsapp } = message.details;
  return (
    <MessageBubble
      body={email?.sections ? '' : text}
      bodyRanges={ranges}
      content={
        <>
          <EmailContent message={message} />
          {whatsapp && <WhatsappContentView message={message} />}
          {notices && <MessageNotices notices={notices} />}
        </>
      }
      quote={quote}
      attachments={message.attachments}
      sentAt={message.sentAt}
      captionPrefix={message.authorName ? getFirstName(message.authorName) : message.details.automation?.name}
      deliveryStatus={message.direction === 'out' ? getDeliveryStatus(message) : undefined}
      isGrouped={isGrouped}
      isDeleted={message.deletedAt !== null}
      onOpenMenu={() => openMenu(message)}
    >
      {whatsapp?.reaction?.emoji ? <ReactionBadge emoji={whatsapp.reaction.emoji} /> : null}
      {message.failureReason && (
        <DeliveryFailure reason={message.failureReason} onRetry={() => retryCustomerMessage(message.id)} />
      )}
    </MessageBubble>
  );
});
