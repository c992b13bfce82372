import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/controls/filter-chips';
import { conversationCountsQuery } from '@/domains/conversations/conversation-queries';
import type { ConversationFilter } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

interface InboxFilterChipsProps {
  selectedFilter: ConversationFilter;
  onSelect: (filter: ConversationFilter) => void;
}

export function InboxFilterChips({ selectedFilter, onSelect }: InboxFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { data: counts } = useQuery(conversationCountsQuery);
  return (
    <FilterChips
      selectedValue={selectedFilter}
      onSelect={onSelect}
      options={[
        { value: 'all', label: t('inbox.filters.all') },
        { value: 'mine', label: t('inbox.filters.mine'), count: counts?.mine },
        { value: 'unassigned', label: t('inbox.filters.unassigned'), count: counts?.unassigned },
        { value: 'follow_up_due', label: t('inbox.filters.follow_up_due'), count: counts?.followUpDue },
      ]}
    />
  );
}
