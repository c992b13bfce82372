import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/display/icon';
import { EmptyState } from '@/components/states/empty-state';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { TicketFilter } from '@/infrastructure/api/generated';
import { listActiveOptionNames, type ListOptionsProps } from './list-options';

const FILTER_ICONS: Record<TicketFilter, IconName> = {
  open: 'help-buoy-outline',
  assigned: 'person-outline',
  unassigned: 'people-outline',
  overdue: 'time-outline',
  raised: 'help-buoy-outline',
  finished: 'checkmark-done-outline',
};

interface TicketListEmptyStateProps extends ListOptionsProps {
  filter: TicketFilter;
}

export function TicketListEmptyState({ filter, options, onChange }: TicketListEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (listActiveOptionNames(options).some((name) => name !== 'sort')) {
    return (
      <EmptyState
        icon="options-outline"
        title={t('helpdesk.empty.filtered.title')}
        message={t('helpdesk.empty.filtered.message')}
        action={{ label: t('common.filters.clear'), onPress: () => onChange({}) }}
      />
    );
  }

  const raiseAction = { label: t('tickets.raise'), onPress: () => navigation.navigate('NewTicket') };
  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`helpdesk.empty.${filter}.title`)}
      message={t(`helpdesk.empty.${filter}.message`)}
      action={filter === 'open' || filter === 'raised' ? raiseAction : undefined}
    />
  );
}
