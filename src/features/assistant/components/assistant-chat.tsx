import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { EmptyState } from '@/components/states/empty-state';
import { QueryView } from '@/components/states/query-view';
import { ThreadList, type ThreadListHandle } from '@/domains/messaging/components/thread-list';
import { ThreadSkeleton } from '@/domains/messaging/components/thread-skeleton';
import type { ThreadItem } from '@/domains/messaging/thread-rows';
import type { AssistantMessage, AssistantStatus } from '@/infrastructure/api/generated';
import type { PaginatedQueryResult } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuestionSender } from '../hooks/use-question-sender.hook';
import { AssistantBubble } from './assistant-bubble';
import { useStyles } from './assistant-chat.styles';
import { QuestionComposer } from './question-composer';

type ChatItem = ThreadItem & { message: AssistantMessage; isPending: boolean };

/** A refetch can return the pending question before its own response arrives. */
function buildChatItems(messages: AssistantMessage[], pendingQuestion: AssistantMessage | null): ChatItem[] {
  const isPendingShown = pendingQuestion !== null && !messages.some(({ id }) => id === pendingQuestion.id);
  return (isPendingShown ? [pendingQuestion, ...messages] : messages).map((message) => ({
    id: message.id,
    occurredAt: message.createdAt,
    authorKey: message.role,
    message,
    isPending: message === pendingQuestion,
  }));
}

function renderChatItem({ message, isPending }: ChatItem): ReactElement {
  return <AssistantBubble message={message} isPending={isPending} />;
}

interface AssistantChatProps {
  status: AssistantStatus;
  history: PaginatedQueryResult<AssistantMessage>;
}

export function AssistantChat({ status, history }: AssistantChatProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<ThreadListHandle>(null);
  const { pendingQuestion, error, sendQuestion, cancelQuestion } = useQuestionSender();
  const isAnswering = pendingQuestion !== null;

  function handleSend(text: string, isDictated: boolean): void {
    void sendQuestion(text, isDictated);
    listRef.current?.scrollToLatest();
  }

  return (
    <>
      <Column isFlexible style={styles.thread}>
        <ConnectionBanner isFlush query={history} offlineMessage={t('assistant.offline')} />
        <QueryView query={history} skeleton={<ThreadSkeleton />} errorTitle={t('assistant.loadError')}>
          {({ items, nextCursor }) =>
            items.length > 0 || isAnswering ? (
              <ThreadList
                ref={listRef}
                items={buildChatItems(items, pendingQuestion)}
                renderItem={renderChatItem}
                firstUnreadId={undefined}
                hasOlderItems={nextCursor !== null}
                onLoadOlderItems={() => void history.loadNextPage()}
              />
            ) : (
              <ScrollView contentContainerStyle={styles.welcome}>
                <EmptyState
                  icon="sparkles"
                  tone="violet"
                  title={t('assistant.welcome.title')}
                  message={t('assistant.welcome.message')}
                />
              </ScrollView>
            )
          }
        </QueryView>
      </Column>
      {status.remainingRequestCount === 0 && !isAnswering ? (
        <Banner tone="warning" icon="hourglass" message={t('errors.assistant_daily_limit_reached')} />
      ) : (
        <>
          {error && <Banner tone="danger" icon="alert-circle" message={t(`errors.${error.code}`)} />}
          <QuestionComposer status={status} isAnswering={isAnswering} onSend={handleSend} onCancel={cancelQuestion} />
        </>
      )}
    </>
  );
}
