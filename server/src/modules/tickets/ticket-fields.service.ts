import type { Context } from '../../infrastructure/context.ts';
import type { TicketPriority } from '../../infrastructure/database/schema.generated.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { getSlaPolicies } from '../sla-policies/sla-policies.service.ts';
import { getTicketCategory } from '../ticket-categories/ticket-categories.service.ts';
import { updateTicketDeadlines } from './ticket-deadlines.service.ts';
import { emitTicketChanged } from './tickets.events.ts';
import { assertCanManageTicket, assertNotClosed } from './tickets.policy.ts';
import { type TicketRow, updateTicketRow } from './tickets.repository.ts';

/** Recalculates the deadlines from the new priority's targets. `ticket` must be locked. Returns the updated row. */
export async function setTicketPriority(
  context: Context,
  ticket: TicketRow,
  priority: TicketPriority,
): Promise<TicketRow> {
  if (priority === ticket.priority) return ticket;
  assertCanManageTicket(context.actor, ticket);
  assertNotClosed(ticket);

  recordDomainEvent(context, {
    type: 'ticket.priority_changed',
    entityId: ticket.id,
    data: { priority, previousPriority: ticket.priority },
  });
  emitTicketChanged(context, ticket);
  const policy = (await getSlaPolicies(context))[priority];
  return updateTicketDeadlines(context, ticket, { ...policy, priority, lastActivityAt: context.clock.now() });
}

/** `ticket` must be locked. Returns the updated row. */
export async function setTicketCategory(context: Context, ticket: TicketRow, categoryId: string): Promise<TicketRow> {
  if (categoryId === ticket.categoryId) return ticket;
  assertCanManageTicket(context.actor, ticket);
  assertNotClosed(ticket);
  await getTicketCategory(context, categoryId);

  recordDomainEvent(context, {
    type: 'ticket.category_changed',
    entityId: ticket.id,
    data: { categoryId, previousCategoryId: ticket.categoryId },
  });
  emitTicketChanged(context, ticket);
  return updateTicketRow(context, ticket.id, { categoryId, lastActivityAt: context.clock.now() });
}
