import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/display/icon';
import { EmptyState } from '@/components/states/empty-state';
import { conversationCountsQuery } from '@/domains/conversations/conversation-queries';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ConversationFilter } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { FilteredEmptyState } from '../filters/filtered-empty-state';
import { listActiveOptionNames } from '../filters/list-options';
import type { InboxFilters } from '../filters/use-inbox-filters.hook';

const FILTER_ICONS: Record<ConversationFilter, IconName> = {
  all: 'file-tray-outline',
  mine: 'person-outline',
  unassigned: 'people-outline',
  follow_up_due: 'alarm-outline',
};

export function InboxEmptyState({ filter, options, selectFilter, changeOptions }: InboxFilters): ReactElement {
  const { t } = useTranslation();
  const { data: counts } = useQuery(conversationCountsQuery);
  const navigation = useAppNavigation();
  const startAction = { label: t('newConversation.start'), onPress: () => navigation.navigate('NewConversation') };

  if (listActiveOptionNames(options).length > 0)
    return <FilteredEmptyState options={options} onChange={changeOptions} />;
  if (filter === 'all' && counts?.hasConversations) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t('triage.empty.noneOpen.title')}
        message={t('triage.empty.noneOpen.message')}
        action={{ label: t('triage.empty.noneOpen.action'), onPress: () => changeOptions({ status: 'closed' }) }}
      />
    );
  }
  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`inbox.empty.${filter}.title`)}
      message={t(`inbox.empty.${filter}.message`)}
      action={filter === 'all' ? startAction : { label: t('inbox.showAll'), onPress: () => selectFilter('all') }}
    />
  );
}
