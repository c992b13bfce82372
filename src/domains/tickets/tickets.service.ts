import { z } from 'zod';
import {
  getSlaPolicies,
  getTicketCounts,
  listTicketCategories,
  listTickets,
  type ListTicketsData,
  searchTickets,
  type SlaPolicies,
  type Ticket,
  type TicketCategory,
  type TicketCounts,
  type TicketMatch,
} from '@/infrastructure/api/generated';
import { zSlaPolicies, zTicket, zTicketCategory, zTicketCounts } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';

export const TICKET_LIST_KEY_PREFIX = 'tickets:';

export type TicketListFilter = Omit<NonNullable<ListTicketsData['query']>, 'cursor' | 'limit'>;

export const ticketCategoriesQuery: Query<TicketCategory[]> = {
  key: 'ticket-categories',
  dependsOn: [{ resource: 'ticket_category' }],
  fetchData: async () => ({ data: (await listTicketCategories()).data.items }),
  persistSchema: z.array(zTicketCategory),
};

export const slaPoliciesQuery: Query<SlaPolicies> = {
  key: 'sla-policies',
  dependsOn: [{ resource: 'sla_policy' }],
  fetchData: () => getSlaPolicies(),
  persistSchema: zSlaPolicies,
};

export const ticketCountsQuery: Query<TicketCounts> = {
  key: 'ticket-counts',
  dependsOn: [{ resource: 'ticket' }, { resource: 'ticket_comments' }],
  fetchData: () => getTicketCounts(),
  persistSchema: zTicketCounts,
};

export function createTicketListQuery(listFilter: TicketListFilter): PaginatedQuery<Ticket> {
  const { filter, status, categoryId, priority, assigneeId, sort } = listFilter;
  return definePaginatedQuery({
    key: TICKET_LIST_KEY_PREFIX + [filter, status, categoryId, priority, assigneeId, sort].join(':'),
    dependsOn: [{ resource: 'ticket' }, { resource: 'ticket_comments' }, { resource: 'ticket_category' }],
    fetchPage: (pageQuery) => listTickets({ query: { ...listFilter, ...pageQuery } }),
    persistItemSchema: zTicket,
  });
}

export function createTicketSearchQuery(term: string): PaginatedQuery<TicketMatch> {
  return definePaginatedQuery({
    key: `ticket-search:${term}`,
    dependsOn: [{ resource: 'ticket' }, { resource: 'ticket_comments' }],
    fetchPage: (pageQuery) => searchTickets({ query: { ...pageQuery, term } }),
  });
}
