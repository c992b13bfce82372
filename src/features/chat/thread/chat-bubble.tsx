import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { getAvatarTone } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { getChatDraftKey } from '@/domains/chat/chat-messages.service';
import type { ChatOutboxEntry } from '@/domains/chat/chat-outbox';
import { DocumentCard } from '@/domains/documents/components/document-card';
import { MessageBubble } from '@/domains/messaging/components/message-bubble';
import { UnsentBubble } from '@/domains/messaging/components/unsent-bubble';
import type { ChatMessage, ChatThread } from '@/infrastructure/api/generated';
import { useChatActions } from './chat-actions-context';
import { MessageContent } from './message-content';
import { ReactionPills } from './reactions';
import { useChatQuote, useUnsentChatQuote } from './use-chat-quote.hook';

function AuthorHeading({ message: { authorId, authorName } }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const tone = authorId ? getAvatarTone(authorId) : 'violet';
  return (
    <Row gap="xs">
      {authorId === null && <Icon name="flash" size={12} color={tone} />}
      <AppText variant="caption" weight="semibold" color={tone} numberOfLines={1}>
        {authorName ?? t('chat.automation')}
      </AppText>
    </Row>
  );
}

interface ChatBubbleProps {
  message: ChatMessage;
  threadKind: ChatThread['kind'];
  isGrouped: boolean;
  /** How many recipients have, and have not, read the message. Set only for the member's own. */
  readCount?: number;
  unreadCount?: number;
}

export const ChatBubble = memo(function ChatBubble({
  message,
  threadKind,
  isGrouped,
  readCount,
  unreadCount,
}: ChatBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { openMenu } = useChatActions();
  const quote = useChatQuote(message.quote);
  const isOwn = readCount !== undefined;
  const hasReaders = isOwn && readCount > 0;
  const ownStatus = hasReaders && unreadCount === 0 ? 'read' : 'sent';
  const openMessageMenu = message.type === 'call' ? undefined : (): void => openMenu(message.id);

  return (
    <MessageBubble
      heading={threadKind === 'group' && !isOwn && !isGrouped && <AuthorHeading message={message} />}
      quote={quote}
      content={<MessageContent message={message} isOnFill={isOwn} onLongPress={openMessageMenu} />}
      attachments={message.attachments}
      body={message.body}
      bodyRanges={message.mentions.map(({ start, end }) => ({ start, end, format: 'mention' }))}
      sentAt={message.createdAt}
      captionPrefix={
        hasReaders && ownStatus === 'sent' ? t('chat.receipts.readCount', { count: readCount }) : undefined
      }
      deliveryStatus={isOwn ? ownStatus : undefined}
      isGrouped={isGrouped}
      isDeleted={message.deletedAt !== null}
      onOpenMenu={openMessageMenu}
    >
      {message.reactions.length > 0 && <ReactionPills message={message} />}
    </MessageBubble>
  );
});

interface UnsentChatBubbleProps {
  entry: ChatOutboxEntry;
  isGrouped: boolean;
}

export const UnsentChatBubble = memo(function UnsentChatBubble(props: UnsentChatBubbleProps): ReactElement {
  const { threadId, payload } = props.entry;
  const quote = useUnsentChatQuote(threadId, payload.quotedSequence);
  const content = payload.documentId !== undefined && <DocumentCard documentId={payload.documentId} />;
  return <UnsentBubble {...props} draftKey={getChatDraftKey(threadId)} quote={quote} content={content} />;
});
