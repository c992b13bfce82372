import { TICKET_LIST_KEY_PREFIX } from '@/domains/tickets/tickets.service';
import {
  closeTicketAsDuplicate,
  getTicket,
  listTicketActivity,
  markTicketRead,
  rateTicket,
  reopenTicket,
  type Ticket,
  type TicketActivity,
  type TicketChanges,
  type TicketDetail,
  type TicketRating,
  type TicketReadState,
  updateTicket,
  updateTickets,
} from '@/infrastructure/api/generated';
import { zTicketActivity, zTicketDetail } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQueries, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery, type Page, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';
import { getQueryController, listQueryControllers } from '@/infrastructure/cache/query-registry';

/** The names that go with changed ids, so that the change shows before the server answers. */
type DisplayNames = Partial<Pick<Ticket, 'assigneeName' | 'category'>>;

export function createTicketQuery(ticketId: string): Query<TicketDetail> {
  return {
    key: `ticket:${ticketId}`,
    dependsOn: [
      { resource: 'ticket', id: ticketId },
      { resource: 'ticket_comments', id: ticketId },
    ],
    fetchData: () => getTicket({ path: { ticketId } }),
    persistSchema: zTicketDetail,
  };
}

export function createTicketActivityQuery(ticketId: string): PaginatedQuery<TicketActivity> {
  return definePaginatedQuery({
    key: `ticket-activity:${ticketId}`,
    dependsOn: [{ resource: 'ticket', id: ticketId }],
    fetchPage: (query) => listTicketActivity({ path: { ticketId }, query }),
    persistItemSchema: zTicketActivity,
  });
}

function updateListedTicket(page: Page<Ticket>, ticketId: string, values: Partial<Ticket>): Page<Ticket> {
  return { ...page, items: page.items.map((ticket) => (ticket.id === ticketId ? { ...ticket, ...values } : ticket)) };
}

async function saveTicket(
  ticketId: string,
  request: Promise<{ data: TicketDetail }>,
  expectedValues: Partial<Ticket> = {},
): Promise<TicketDetail> {
  const query = createTicketQuery(ticketId);
  const savedTicket = await runMutation({
    request,
    changes: { resource: 'ticket', id: ticketId },
    optimisticUpdates: [
      updateQuery(query, (ticket) => ({ ...ticket, ...expectedValues })),
      ...updateQueries<Page<Ticket>>(TICKET_LIST_KEY_PREFIX, (page) =>
        updateListedTicket(page, ticketId, expectedValues),
      ),
    ],
  });
  getQueryController(query).updateData(() => savedTicket);
  return savedTicket;
}

export function changeTicket(ticketId: string, changes: TicketChanges, names?: DisplayNames): Promise<TicketDetail> {
  return saveTicket(ticketId, updateTicket({ path: { ticketId }, body: changes }), { ...changes, ...names });
}

export function saveReopening(ticketId: string, commentId: string, reason: string): Promise<TicketDetail> {
  return saveTicket(ticketId, reopenTicket({ path: { ticketId }, body: { commentId, reason } }));
}

export function saveRating(ticketId: string, rating: TicketRating): Promise<TicketDetail> {
  return saveTicket(ticketId, rateTicket({ path: { ticketId }, body: rating }));
}

export function saveDuplicate(ticketId: string, originalTicketId: string): Promise<TicketDetail> {
  return saveTicket(ticketId, closeTicketAsDuplicate({ path: { ticketId }, body: { originalTicketId } }));
}

/** Updates the cached lists itself, because a long list defers its refetch after the server's socket event. */
export async function saveTicketReadState(ticketId: string, readState: TicketReadState): Promise<void> {
  await markTicketRead({ path: { ticketId }, body: readState });
  for (const controller of listQueryControllers<Page<Ticket>>(TICKET_LIST_KEY_PREFIX)) {
    controller.updateData((page) => updateListedTicket(page, ticketId, { isUnread: false, unreadCount: 0 }));
  }
}

export function changeTickets(ticketIds: string[], changes: TicketChanges): Promise<{ skippedIds: string[] }> {
  return runMutation({ request: updateTickets({ body: { ticketIds, changes } }), changes: { resource: 'ticket' } });
}
