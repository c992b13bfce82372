import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { SearchButton } from '@/components/forms/search-button';
import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { Row } from '@/components/layout/stack';
import { PaginatedList } from '@/components/lists/paginated-list';
import { EmptyState } from '@/components/states/empty-state';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { createChatListQuery } from '@/domains/chat/chat-queries';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { ChatListItem } from '../list/chat-list-item';
import { FailedMessagesBanner } from '../list/failed-messages-banner';
import { useStyles } from './chat-list.styles';

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const threadsQuery = usePaginatedQuery(createChatListQuery());
  const newChatAction = {
    icon: 'create-outline',
    label: t('chat.newChat.title'),
    onPress: (): void => navigation.navigate('NewChat'),
  } as const;

  return (
    <Screen
      background="surface"
      header={<TabHeader title={t('chat.title')} actions={<IconButton variant="filled" {...newChatAction} />} />}
    >
      <Row style={styles.searchBar}>
        <SearchButton label={t('chat.search.placeholder')} onPress={() => navigation.navigate('ChatSearch')} />
      </Row>
      <FailedMessagesBanner />
      <PaginatedList
        query={threadsQuery}
        renderItem={({ item }) => <ChatListItem thread={item} />}
        skeleton={<ListSkeleton hasPills={false} />}
        errorTitle={t('chat.loadError')}
        emptyState={
          <EmptyState
            icon="chatbubbles"
            tone="teal"
            title={t('chat.empty.title')}
            message={t('chat.empty.message')}
            action={newChatAction}
          />
        }
      />
    </Screen>
  );
}
