import { useTranslation } from 'react-i18next';
import type { BubbleQuote } from '@/domains/messaging/components/message-bubble';
import { useThreadMessage } from '@/domains/messaging/hooks/use-thread-message.hook';
import { removeFormattingMarks } from '@/domains/whatsapp/displayed-text';
import type { CustomerMessage, MessageQuote } from '@/infrastructure/api/generated';
import { useMessageActions } from '../message-actions-context';
import { createMessagesQuery } from '../messages.service';

export function useQuote(quote: MessageQuote | null | undefined): BubbleQuote | undefined {
  const { t } = useTranslation();
  const { channel, contactName, jumpToMessage } = useMessageActions();
  if (!quote) return undefined;
  return {
    title: quote.direction === 'in' ? contactName : (quote.authorName ?? t('messaging.quote.automaticReply')),
    preview: removeFormattingMarks(quote.preview, channel),
    isDeleted: quote.isDeleted,
    onPress: () => jumpToMessage(quote.sequence),
  };
}

export function useMessageQuote(message: CustomerMessage | undefined): BubbleQuote | undefined {
  return useQuote(message && { ...message, preview: message.body, isDeleted: message.deletedAt !== null });
}

/** The quote of a draft or an outbox entry, which stores only the sequence. */
export function useUnsentQuote(conversationId: string, sequence: number | undefined): BubbleQuote | undefined {
  const message = useThreadMessage((anchorSequence) => createMessagesQuery(conversationId, anchorSequence), sequence);
  return useMessageQuote(message);
}
