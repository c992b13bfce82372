import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/section';
import { EmptyState } from '@/components/states/empty-state';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactDetail, Conversation } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { createContactConversationsQuery } from '../contact-activity-queries';
import { ContactConversationRow } from './contact-conversation-row';
import { ContactTabList, type TabScrollProps } from './contact-tab-list';

function renderConversation(conversation: Conversation): ReactElement {
  return (
    <ContactConversationRow
      {...conversation}
      preview={conversation.lastMessagePreview}
      occurredAt={conversation.lastMessageAt}
    />
  );
}

export function ConversationsTab({
  contact,
  ...scrollProps
}: TabScrollProps & { contact: ContactDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePaginatedQuery(createContactConversationsQuery(contact.id));
  const startAction = {
    label: t('contactRecord.conversations.start'),
    onPress: () => navigation.navigate('NewConversation', { contactId: contact.id }),
  };

  return (
    <ContactTabList
      {...scrollProps}
      query={query}
      renderRow={renderConversation}
      emptyState={
        <EmptyState
          icon="chatbubbles"
          title={t('contactRecord.conversations.emptyTitle')}
          message={t('contactRecord.conversations.emptyMessage')}
          action={startAction}
        />
      }
    >
      {Boolean(query.data?.items.length) && (
        <Section title={t('contactRecord.conversations.allChannels')} action={startAction} />
      )}
    </ContactTabList>
  );
}
