import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/display/icon';
import { EmptyState } from '@/components/states/empty-state';
import type { ConversationFilter } from '@/infrastructure/api/generated';

const FILTER_ICONS: Record<ConversationFilter, IconName> = {
  all: 'file-tray-outline',
  mine: 'person-outline',
  unassigned: 'people-outline',
  follow_up_due: 'alarm-outline',
};

interface InboxEmptyStateProps {
  filter: ConversationFilter;
  onSelectFilter: (filter: ConversationFilter) => void;
}

export function InboxEmptyState({ filter, onSelectFilter }: InboxEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`inbox.empty.${filter}.title`)}
      message={t(`inbox.empty.${filter}.message`)}
      action={filter === 'all' ? undefined : { label: t('inbox.showAll'), onPress: () => onSelectFilter('all') }}
    />
  );
}
