import type { ReactElement } from 'react';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { PaginatedList } from '@/components/lists/paginated-list';
import type { TabParams } from '@/domains/routes/route-params';
import type { Conversation, ConversationFilter } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { ConversationRow } from '../components/conversation-row';
import { InboxEmptyState } from '../components/inbox-empty-state';
import { InboxFilterChips } from '../components/inbox-filter-chips';
import { createConversationListQuery } from '../conversations.service';

function renderConversationRow({ item }: { item: Conversation }): ReactElement {
  return <ConversationRow conversation={item} />;
}

export function InboxScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'all';
  const conversationsQuery = usePaginatedQuery(createConversationListQuery({ filter }));

  function selectFilter(selectedFilter: ConversationFilter): void {
    navigation.setParams({ filter: selectedFilter });
  }

  return (
    <Screen background="surface" header={<TabHeader title={t('inbox.title')} />}>
      <InboxFilterChips selectedFilter={filter} onSelect={selectFilter} />
      <PaginatedList
        query={conversationsQuery}
        renderItem={renderConversationRow}
        emptyState={<InboxEmptyState filter={filter} onSelectFilter={selectFilter} />}
        errorTitle={t('inbox.loadError')}
      />
    </Screen>
  );
}
