import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import { EmptyState } from '@/components/states/empty-state';
import { getThreadTitle } from '@/domains/chat/chat-format';
import { getChatDraftKey } from '@/domains/chat/chat-messages.service';
import { getFirstName } from '@/domains/members/first-name';
import { ThreadList, type ThreadListHandle } from '@/domains/messaging/components/thread-list';
import { ThreadPane } from '@/domains/messaging/components/thread-pane';
import { useProfile } from '@/domains/session/session.store';
import type { ChatThreadDetail } from '@/infrastructure/api/generated';
import { ChatActionsProvider } from './chat-actions-provider';
import { ChatActivityLine } from './chat-activity-line';
import { ChatBubble, UnsentChatBubble } from './chat-bubble';
import { ChatComposer } from './chat-composer';
import { getReadState } from './read-state';
import { type ChatItem, useChatMessages } from './use-chat-messages.hook';

interface ChatMessagesProps {
  thread: ChatThreadDetail;
  /** Opens the thread at this message and highlights it. */
  messageSequence?: number;
}

export function ChatMessages({ thread, messageSequence }: ChatMessagesProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<ThreadListHandle>(null);
  const memberId = useProfile().member.id;
  const { query, items, firstUnreadId, listProps, messages, jumpToMessage } = useChatMessages(thread, messageSequence);
  const title = getThreadTitle(thread);

  function renderItem(item: ChatItem, isGrouped: boolean): ReactElement {
    if (item.type === 'unsent') return <UnsentChatBubble entry={item.entry} isGrouped={isGrouped} />;
    const { message } = item;
    if (message.details.activity) return <ChatActivityLine message={message} activity={message.details.activity} />;

    const readState = message.authorId === memberId ? getReadState(message, thread.members) : undefined;
    return (
      <ChatBubble
        message={message}
        threadKind={thread.kind}
        isGrouped={isGrouped}
        readCount={readState?.readBy.length}
        unreadCount={readState?.unreadBy.length}
      />
    );
  }

  return (
    <ChatActionsProvider thread={thread} messages={messages} onJumpToMessage={jumpToMessage}>
      <ThreadPane
        threadType="chat"
        threadId={thread.id}
        draftKey={getChatDraftKey(thread.id)}
        query={query}
        hasItems={items.length > 0}
        offlineMessage={t('chat.offlineMessages')}
        errorTitle={t('chat.threadLoadError')}
      >
        {items.length > 0 ? (
          <ThreadList
            {...listProps}
            ref={listRef}
            items={items}
            renderItem={renderItem}
            firstUnreadId={firstUnreadId}
          />
        ) : (
          <EmptyState
            icon="chatbubbles"
            tone="teal"
            title={t('chat.emptyThread.title')}
            message={t('chat.emptyThread.message', { name: getFirstName(title) })}
          />
        )}
      </ThreadPane>
      {thread.peer?.isActive === false ? (
        <Banner icon="person-remove-outline" message={t('chat.inactivePeer', { name: title })} />
      ) : (
        <ChatComposer thread={thread} onQueued={() => listRef.current?.scrollToLatest()} />
      )}
    </ChatActionsProvider>
  );
}
