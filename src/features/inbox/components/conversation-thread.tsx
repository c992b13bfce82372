import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { WritingButton } from '@/domains/assistant/components/writing-button';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { CannedResponseButton } from '@/domains/canned-responses/components/canned-response-button';
import { CannedResponseSuggestions } from '@/domains/canned-responses/components/canned-response-suggestions';
import { Composer } from '@/domains/messaging/components/composer';
import { ReplyHeadersBar } from '@/domains/email/components/reply-headers-bar';
import { VisitorLeftBanner } from '@/domains/email/components/visitor-left-banner';
import { useReplyHeaders } from '@/domains/email/hooks/use-reply-headers.hook';
import { ThreadList, type ThreadListHandle } from '@/domains/messaging/components/thread-list';
import { ThreadPane } from '@/domains/messaging/components/thread-pane';
import { ReplyWindowGate } from '@/domains/whatsapp/components/reply-window-gate';
import { getWhatsappComposerProps } from '@/domains/whatsapp/whatsapp-composer-props';
import { splitIntoWhatsappMessages } from '@/domains/whatsapp/whatsapp-limits';
import type { Conversation } from '@/infrastructure/api/generated';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { ConversationActivityLine } from '../activity/conversation-activity-line';
import type { ConversationItem } from '../conversation-items';
import { useConversationThread } from '../hooks/use-conversation-thread.hook';
import { useReplyQueue } from '../hooks/use-reply-queue.hook';
import { type ReplyPayload } from '../replies.service';
import { CustomerMessageBubble } from './customer-message-bubble';
import { MessageActionsProvider } from './message-actions-provider';
import { RatingCard } from './rating-card';
import { ReplyConflictNotice } from './reply-conflict-notice';
import { ReplyQuote } from './reply-quote';
import { UnsentReplyBubble } from './unsent-reply-bubble';

function renderConversationItem(item: ConversationItem, isGrouped: boolean): ReactElement {
  switch (item.type) {
    case 'message':
      return <CustomerMessageBubble message={item.message} isGrouped={isGrouped} />;
    case 'activity':
      return <ConversationActivityLine activity={item.activity} />;
    case 'rating':
      return <RatingCard rating={item.rating} />;
    case 'unsent':
      return <UnsentReplyBubble entry={item.entry} isGrouped={isGrouped} />;
  }
}

interface ConversationThreadProps {
  conversation: Conversation;
  /** Opens the thread at this message and highlights it. */
  messageSequence?: number;
}

export function ConversationThread({ conversation, messageSequence }: ConversationThreadProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<ThreadListHandle>(null);
  const thread = useConversationThread(conversation, messageSequence);
  const { query, items, firstUnreadId, displayedSequence } = thread;
  const enqueueReply = useReplyQueue(conversation.id, Math.max(displayedSequence, conversation.lastReadSequence));
  const replyHeaders = useReplyHeaders(conversation);

  async function queueReply(payload: ReplyPayload, files?: LocalFile[]): Promise<void> {
    await enqueueReply({ ...payload, details: replyHeaders && { email: replyHeaders.headers } }, files);
    listRef.current?.scrollToLatest();
  }

  async function queueDraft(body: string, files: LocalFile[]): Promise<void> {
    const parts = conversation.channel === 'whatsapp' ? splitIntoWhatsappMessages(body, files) : [{ body, files }];
    for (const part of parts) await queueReply({ body: part.body }, part.files);
  }

  return (
    <MessageActionsProvider conversation={conversation} onJumpToMessage={thread.jumpToMessage}>
      <ThreadPane
        threadType="conversation"
        threadId={conversation.id}
        draftKey={getReplyDraftKey(conversation.id)}
        query={query}
        hasItems={items.length > 0}
        offlineMessage={t('inbox.offlineReplies')}
        errorTitle={t('inbox.conversationLoadError')}
      >
        <ThreadList
          {...thread.listProps}
          ref={listRef}
          items={items}
          renderItem={renderConversationItem}
          firstUnreadId={firstUnreadId}
        />
      </ThreadPane>
      <ReplyConflictNotice conversationId={conversation.id} />
      <VisitorLeftBanner conversation={conversation} />
      {replyHeaders && <ReplyHeadersBar {...replyHeaders} />}
      <ReplyQuote conversationId={conversation.id} />
      <ReplyWindowGate conversation={conversation} onSendTemplate={queueReply}>
        <Composer
          {...getWhatsappComposerProps(conversation)}
          draftKey={getReplyDraftKey(conversation.id)}
          placeholder={t(`inbox.replyPlaceholders.${conversation.channel}`)}
          shortPlaceholder={t('inbox.shortReplyPlaceholder')}
          canAttach
          canRecord
          onSend={queueDraft}
          renderHeader={(input) => (
            <CannedResponseSuggestions
              input={input}
              recipient={{ name: conversation.contactName, org: conversation.contactOrg }}
            />
          )}
          renderInputActions={(input) => (
            <>
              <CannedResponseButton input={input} />
              <WritingButton conversationId={conversation.id} />
            </>
          )}
        />
      </ReplyWindowGate>
    </MessageActionsProvider>
  );
}
