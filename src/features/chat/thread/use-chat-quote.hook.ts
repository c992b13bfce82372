import { useTranslation } from 'react-i18next';
import { formatChatPreview } from '@/domains/chat/chat-format';
import { createChatMessagesQuery } from '@/domains/chat/chat-messages.service';
import type { BubbleQuote } from '@/domains/messaging/components/message-bubble';
import { useThreadMessage } from '@/domains/messaging/hooks/use-thread-message.hook';
import { useProfile } from '@/domains/session/session.store';
import type { ChatMessage, ChatMessagePreview } from '@/infrastructure/api/generated';
import { useChatActions } from './chat-actions-context';

function convertToPreview(message: ChatMessage): ChatMessagePreview {
  const [attachment] = message.attachments;
  const fileName = message.type === 'file' ? attachment?.name : undefined;
  return {
    ...message,
    text: message.body || (fileName ?? ''),
    durationSec: attachment?.durationSec ?? null,
    isDeleted: message.deletedAt !== null,
  };
}

export function useChatQuote(preview: ChatMessagePreview | null | undefined): BubbleQuote | undefined {
  const { t } = useTranslation();
  const { jumpToMessage } = useChatActions();
  const currentMemberId = useProfile().member.id;
  if (!preview) return undefined;
  return {
    title: preview.authorName ?? t('chat.automation'),
    preview: formatChatPreview(t, preview, currentMemberId),
    isDeleted: preview.isDeleted,
    onPress: () => jumpToMessage(preview.sequence),
  };
}

/** The quote of a draft or an outbox entry, which stores only the sequence. */
export function useUnsentChatQuote(threadId: string, sequence: number | undefined): BubbleQuote | undefined {
  const message = useThreadMessage((anchorSequence) => createChatMessagesQuery(threadId, anchorSequence), sequence);
  return useChatQuote(message && convertToPreview(message));
}
