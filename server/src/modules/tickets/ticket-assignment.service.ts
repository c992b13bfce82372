import { type Context, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { getMember } from '../members/members.service.ts';
import { upsertUnseenChange } from './ticket-reads.repository.ts';
import { emitTicketChanged, emitTicketChangedToMember } from './tickets.events.ts';
import { assertNotClosed, hasManagerRights } from './tickets.policy.ts';
import { selectOpenTicketsForUpdate, setTicketColumns, type TicketRow } from './tickets.repository.ts';

export async function isActiveMember(context: Context, memberId: string): Promise<boolean> {
  return (await getMember(context, memberId)).status === 'active';
}

export async function assertCanBeAssigned(context: Context, memberId: string | null): Promise<void> {
  if (memberId === null || (await isActiveMember(context, memberId))) return;
  throw new ApiError('assignee_unavailable', 'The assignee must be an active member.');
}

/** `ticket` must be locked. Returns the updated row. */
export async function assignTicket(context: Context, ticket: TicketRow, assigneeId: string | null): Promise<TicketRow> {
  const previousAssigneeId = ticket.assigneeId;
  if (assigneeId === previousAssigneeId) return ticket;
  if (!hasManagerRights(context.actor)) throw new ApiError('forbidden', 'Only a manager can change assigneeId.');
  assertNotClosed(ticket);
  await assertCanBeAssigned(context, assigneeId);

  const assignedTicket = setTicketColumns(context, ticket, { assigneeId, lastActivityAt: context.clock.now() });
  upsertUnseenChange(context, ticket.id, [assigneeId]);
  recordDomainEvent(context, {
    type: 'ticket.assigned',
    entityId: ticket.id,
    data: { assigneeId, previousAssigneeId },
  });
  emitTicketChanged(context, assignedTicket);
  if (previousAssigneeId) emitTicketChangedToMember(context, ticket.id, previousAssigneeId);
  return assignedTicket;
}

/** A resolved ticket keeps its assignee for history, who may have been disabled since. */
export async function clearDisabledAssignee(context: Context, ticket: TicketRow): Promise<TicketRow> {
  if (ticket.assigneeId === null || (await isActiveMember(context, ticket.assigneeId))) return ticket;
  return assignTicket({ ...context, actor: SYSTEM_ACTOR }, ticket, null);
}

export async function unassignDisabledMember(context: Context, memberId: string): Promise<void> {
  if (await isActiveMember(context, memberId)) return;
  for (const ticket of await selectOpenTicketsForUpdate(context, memberId)) await assignTicket(context, ticket, null);
}
