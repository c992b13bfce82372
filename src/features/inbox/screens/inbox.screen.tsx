import type { ReactElement } from 'react';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { PaginatedList } from '@/components/lists/paginated-list';
import { SelectionHeader } from '@/components/lists/selection-bar';
import { useSelection } from '@/components/lists/use-selection.hook';
import { BrokenChannelBanners } from '@/domains/channels/components/broken-channel-banners';
import type { TabParams } from '@/domains/routes/route-params';
import { useTagsObserver } from '@/domains/tags/use-tags.hook';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { ComposeButton } from '../components/compose-button';
import { ContactsButton } from '../components/contacts-button';
import { ConversationListItem } from '../components/conversation-list-item';
import { FailedRepliesBanner } from '../components/failed-replies-banner';
import { InboxEmptyState } from '../components/inbox-empty-state';
import { InboxFilterChips } from '../components/inbox-filter-chips';
import { InboxSearchBar } from '../components/inbox-search-bar';
import { InboxSelectionBar } from '../components/inbox-selection-bar';
import { createConversationListQuery } from '../conversations.service';
import { ActiveOptionChips } from '../filters/active-option-chips';
import { FilterButton } from '../filters/filter-button';
import { useInboxFilters } from '../filters/use-inbox-filters.hook';
import { ConversationActionSheets } from '../triage/conversation-action-sheets';
import { useConversationActions } from '../triage/use-conversation-actions.hook';

export function InboxScreen(screenProps: BottomTabScreenProps<TabParams, 'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const filters = useInboxFilters(screenProps);
  const { filter, options, selectFilter, changeOptions } = filters;
  const conversationsQuery = usePaginatedQuery(createConversationListQuery({ filter, ...options }));
  const selection = useSelection(conversationsQuery.data?.items ?? []);
  const { isSelecting, selectedItems } = selection;
  const { startAction, sheetsProps } = useConversationActions(selection.clearSelection);
  useTagsObserver();

  const tabHeader = (
    <TabHeader
      title={t('inbox.title')}
      actions={
        <>
          <ContactsButton />
          <ComposeButton />
        </>
      }
    />
  );

  return (
    <Screen
      background="surface"
      header={isSelecting ? <SelectionHeader selection={selection} /> : tabHeader}
      footer={isSelecting && <InboxSelectionBar conversations={selectedItems} onStartAction={startAction} />}
    >
      <InboxSearchBar>
        <FilterButton options={options} onChange={changeOptions} />
      </InboxSearchBar>
      <InboxFilterChips selectedFilter={filter} onSelect={selectFilter} />
      <ActiveOptionChips options={options} onChange={changeOptions} />
      <BrokenChannelBanners />
      <FailedRepliesBanner />
      <PaginatedList
        query={conversationsQuery}
        isSelecting={isSelecting}
        renderItem={({ item }) => (
          <ConversationListItem
            conversation={item}
            isSelecting={isSelecting}
            isSelected={selectedItems.some(({ id }) => id === item.id)}
            onToggleSelection={selection.toggleItem}
            onStartAction={startAction}
          />
        )}
        emptyState={<InboxEmptyState {...filters} />}
        errorTitle={t('inbox.loadError')}
      />
      <ConversationActionSheets {...sheetsProps} />
    </Screen>
  );
}
