import type { TicketListFilter } from '@/domains/tickets/tickets.service';

const OPTION_NAMES = ['status', 'priority', 'categoryId', 'assigneeId', 'sort'] as const;

export type ListOptionName = (typeof OPTION_NAMES)[number];
export type ListOptions = Pick<TicketListFilter, ListOptionName>;

export interface ListOptionsProps {
  options: ListOptions;
  onChange: (options: ListOptions) => void;
}

export function listActiveOptionNames(options: ListOptions): ListOptionName[] {
  return OPTION_NAMES.filter((name) => options[name] !== undefined);
}
