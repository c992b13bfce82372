import { useTranslation } from 'react-i18next';
import { membersQuery } from '@/domains/members/members.service';
import { ticketCategoriesQuery } from '@/domains/tickets/tickets.service';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import type { ListOptionName, ListOptions } from './list-options';

/** The label of an option that is not set is undefined. */
export function useOptionLabels(options: ListOptions): Record<ListOptionName, string | undefined> {
  const { status, priority, categoryId, assigneeId, sort } = options;
  const { t } = useTranslation();
  const categories = useQuery(ticketCategoriesQuery).data;
  const members = useQuery(membersQuery, { isEnabled: assigneeId !== undefined }).data;
  return {
    status: status && t(`tickets.statuses.${status}`),
    priority: priority && t(`tickets.priorities.${priority}`),
    categoryId: categories?.find(({ id }) => id === categoryId)?.name,
    assigneeId: members?.find(({ id }) => id === assigneeId)?.name,
    sort: sort && t('helpdesk.options.sortByDeadline'),
  };
}
