import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { QueryView } from '@/components/states/query-view';
import { CallButtons } from '@/domains/calls/components/call-buttons';
import { LiveCallBanner } from '@/domains/calls/components/live-call-banner';
import { ThreadSkeleton } from '@/domains/messaging/components/thread-skeleton';
import { parseSequenceParam } from '@/domains/messaging/sequence-param';
import type { ScreenProps } from '@/domains/routes/route-params';
import { getCallTarget } from '../thread/call-target';
import { ChatMessages } from '../thread/chat-messages';
import { ThreadHeading } from '../thread/thread-heading';
import { useChatThread } from '../use-chat-thread.hook';

export function ChatThreadScreen({ route }: ScreenProps<'ChatThread'>): ReactElement {
  const { t } = useTranslation();
  const query = useChatThread(route.params.threadId);
  const messageSequence = parseSequenceParam(route.params.messageSequence);
  const callTarget = query.data && query.data.peer?.isActive !== false ? getCallTarget(query.data) : null;

  return (
    <Screen
      background="surface"
      header={
        <DetailHeader
          title={query.data && <ThreadHeading thread={query.data} />}
          actions={callTarget && <CallButtons target={callTarget} />}
        />
      }
    >
      {callTarget && <LiveCallBanner target={callTarget} />}
      <QueryView query={query} skeleton={<ThreadSkeleton />} errorTitle={t('chat.threadLoadError')}>
        {(thread) => <ChatMessages key={thread.id} thread={thread} messageSequence={messageSequence} />}
      </QueryView>
    </Screen>
  );
}
