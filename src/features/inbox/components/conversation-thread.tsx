import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/layout/stack';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { Composer } from '@/domains/messaging/components/composer';
import { ThreadList, type ThreadListHandle } from '@/domains/messaging/components/thread-list';
import { ThreadSkeleton } from '@/domains/messaging/components/thread-skeleton';
import type { Conversation } from '@/infrastructure/api/generated';
import { enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import type { ConversationItem } from '../conversation-items';
import { useConversationThread } from '../hooks/use-conversation-thread.hook';
import { getReplyDraftKey, replyOutboxKind } from '../replies.service';
import { useStyles } from './conversation-thread.styles';
import { CustomerMessageBubble } from './customer-message-bubble';
import { UnsentReplyBubble } from './unsent-reply-bubble';

function renderConversationItem(item: ConversationItem, isGrouped: boolean): ReactElement {
  switch (item.type) {
    case 'message':
      return <CustomerMessageBubble message={item.message} isGrouped={isGrouped} />;
    case 'unsent':
      return <UnsentReplyBubble entry={item.entry} isGrouped={isGrouped} />;
  }
}

export function ConversationThread({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<ThreadListHandle>(null);
  const { query, items, firstUnreadId } = useConversationThread(conversation);
  // Unsent replies show even when the history could not be loaded.
  const itemsQuery = { ...query, data: items.length > 0 ? items : undefined };

  async function queueReply(body: string): Promise<void> {
    await enqueueOutboxEntry(replyOutboxKind, conversation.id, { body });
    listRef.current?.scrollToLatest();
  }

  return (
    <>
      <Column isFlexible style={styles.thread}>
        <ConnectionBanner query={query} offlineMessage={t('inbox.offlineReplies')} />
        <QueryView query={itemsQuery} skeleton={<ThreadSkeleton />} errorTitle={t('inbox.conversationLoadError')}>
          {() => (
            <ThreadList
              ref={listRef}
              items={items}
              renderItem={renderConversationItem}
              firstUnreadId={firstUnreadId}
              hasOlderItems={Boolean(query.data?.nextCursor) && !query.error}
              onLoadOlderItems={() => void query.loadNextPage()}
            />
          )}
        </QueryView>
      </Column>
      <Composer
        draftKey={getReplyDraftKey(conversation.id)}
        placeholder={t(`inbox.replyPlaceholders.${conversation.channel}`)}
        onSend={queueReply}
      />
    </>
  );
}
