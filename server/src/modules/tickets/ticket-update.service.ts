import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Member } from '../members/members.schemas.ts';
import { getOptionalMember } from '../members/members.service.ts';
import { setTicketAssignee } from './ticket-assignment.service.ts';
import { setTicketCategory, setTicketPriority } from './ticket-fields.service.ts';
import type { BulkTicketResult, BulkTicketUpdate, TicketChanges } from './ticket-input.schemas.ts';
import { setTicketStatus } from './ticket-status.service.ts';
import { findTransitionError } from './ticket-transitions.ts';
import { selectTicketsForUpdate, type TicketRow } from './tickets.repository.ts';
import { getTicketForUpdate } from './tickets.service.ts';

/** `assignee` is the member that `changes.assigneeId` names. */
async function applyChanges(
  context: Context,
  lockedTicket: TicketRow,
  changes: TicketChanges,
  assignee: Member | null,
): Promise<TicketRow> {
  const { assigneeId, categoryId, priority, status } = changes;
  let ticket = lockedTicket;
  if (assigneeId !== undefined) ticket = setTicketAssignee(context, ticket, assignee);
  if (categoryId) ticket = await setTicketCategory(context, ticket, categoryId);
  if (priority) ticket = await setTicketPriority(context, ticket, priority);
  if (status) ticket = await setTicketStatus(context, ticket, status);
  return ticket;
}

function canApplyChanges(context: Context, ticket: TicketRow, { status = ticket.status }: TicketChanges): boolean {
  if (ticket.status === 'closed') return false;
  return status === ticket.status || !findTransitionError(context, ticket, status);
}

export async function updateTicket(context: Context, ticketId: string, changes: TicketChanges): Promise<TicketRow> {
  const [ticket, assignee] = await Promise.all([
    getTicketForUpdate(context, ticketId),
    getOptionalMember(context, changes.assigneeId),
  ]);
  return applyChanges(context, ticket, changes, assignee);
}

/** Skips and reports each ticket whose status forbids the changes. Any other refusal rolls back every update. */
export async function updateTickets(
  context: Context,
  { ticketIds, changes }: BulkTicketUpdate,
): Promise<BulkTicketResult> {
  const tickets = await selectTicketsForUpdate(context, ticketIds);
  if (tickets.length < new Set(ticketIds).size) throw new ApiError('not_found', 'Ticket not found.');

  const assignee = await getOptionalMember(context, changes.assigneeId);
  const skippedIds: string[] = [];
  for (const ticket of tickets) {
    if (canApplyChanges(context, ticket, changes)) await applyChanges(context, ticket, changes, assignee);
    else skippedIds.push(ticket.id);
  }
  return { skippedIds };
}
