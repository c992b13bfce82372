import type { ReactElement } from 'react';
import type { SheetControlProps } from '@/components/overlays/sheet';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { MessageMenu } from '@/domains/messaging/components/message-menu';
import { QuotePreview } from '@/domains/messaging/components/quote-preview';
import { saveQuotedSequence } from '@/domains/messaging/quote-draft';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { Conversation, CustomerMessage } from '@/infrastructure/api/generated';
import { useMessageQuote } from '../hooks/use-quote.hook';
import { deleteCustomerMessage } from '../messages.service';

interface CustomerMessageMenuProps extends SheetControlProps {
  conversation: Conversation;
  message: CustomerMessage;
}

/** It repeats the start of the message, which the sheet usually covers. */
export function CustomerMessageMenu({ conversation, message, ...sheetProps }: CustomerMessageMenuProps): ReactElement {
  const { id: conversationId, channel } = conversation;
  const navigation = useAppNavigation();
  const quote = useMessageQuote(message);
  // Email and WhatsApp messages cannot be recalled.
  const canDelete = useProfile().member.id === message.authorId && channel === 'webchat';

  return (
    <MessageMenu
      {...sheetProps}
      header={quote && <QuotePreview quote={quote} />}
      body={message.body}
      sentAt={message.sentAt}
      onQuote={() => saveQuotedSequence(getReplyDraftKey(conversationId), message.sequence)}
      onRaiseTicket={() => navigation.navigate('NewTicket', { conversationId, messageSequence: message.sequence })}
      onDelete={canDelete ? () => deleteCustomerMessage(message) : undefined}
    />
  );
}
