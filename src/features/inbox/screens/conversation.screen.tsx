import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { QueryView } from '@/components/states/query-view';
import { HiddenWhileTyping } from '@/domains/messaging/components/hidden-while-typing';
import { ThreadSkeleton } from '@/domains/messaging/components/thread-skeleton';
import { parseSequenceParam } from '@/domains/messaging/sequence-param';
import type { ScreenProps } from '@/domains/routes/route-params';
import { ContactHeading, ContactHeadingSkeleton } from '../components/contact-heading';
import { ConversationChips } from '../components/conversation-chips';
import { ConversationMenu } from '../components/conversation-menu';
import { ConversationTabs } from '../components/conversation-tabs';
import { ConversationThread } from '../components/conversation-thread';
import { useConversation } from '../hooks/use-conversation.hook';

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const query = useConversation(route.params.conversationId);
  const messageSequence = parseSequenceParam(route.params.messageSequence);

  return (
    <Screen
      background="surface"
      header={
        <DetailHeader
          title={query.data ? <ContactHeading conversation={query.data} /> : !query.error && <ContactHeadingSkeleton />}
          actions={query.data && <ConversationMenu key={query.data.id} conversation={query.data} />}
        />
      }
    >
      <QueryView query={query} skeleton={<ThreadSkeleton />} errorTitle={t('inbox.conversationLoadError')}>
        {(conversation) => (
          <>
            <HiddenWhileTyping>
              <ConversationChips key={conversation.id} conversation={conversation} />
            </HiddenWhileTyping>
            <ConversationTabs
              conversation={conversation}
              selectedTab={route.params.tab === 'notes' ? 'notes' : 'messages'}
              noteId={route.params.noteId}
              onSelectTab={(tab) => navigation.setParams({ tab, messageSequence: undefined, noteId: undefined })}
            >
              <ConversationThread key={conversation.id} conversation={conversation} messageSequence={messageSequence} />
            </ConversationTabs>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
