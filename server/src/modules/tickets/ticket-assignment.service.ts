import { type Context, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Member } from '../members/members.schemas.ts';
import { getMember, getOptionalMember } from '../members/members.service.ts';
import { upsertUnseenChange } from './ticket-reads.repository.ts';
import { emitTicketChanged, emitTicketChangedToMember } from './tickets.events.ts';
import { assertNotClosed, hasManagerRights } from './tickets.policy.ts';
import { selectOpenTicketsForUpdate, setTicketColumns, type TicketRow } from './tickets.repository.ts';

export async function isActiveMember(context: Context, memberId: string): Promise<boolean> {
  return (await getMember(context, memberId)).status === 'active';
}

export function assertCanBeAssigned(assignee: Member | null): void {
  if (!assignee || assignee.status === 'active') return;
  throw new ApiError('assignee_unavailable', 'The assignee must be an active member.');
}

/** `ticket` must be locked. Returns the updated row. */
export function setTicketAssignee(context: Context, ticket: TicketRow, assignee: Member | null): TicketRow {
  const assigneeId = assignee?.id ?? null;
  const previousAssigneeId = ticket.assigneeId;
  if (assigneeId === previousAssigneeId) return ticket;
  if (!hasManagerRights(context.actor)) throw new ApiError('forbidden', 'Only a manager can change assigneeId.');
  assertNotClosed(ticket);
  assertCanBeAssigned(assignee);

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

/** `ticket` must be locked. Returns the updated row. */
export async function assignTicket(context: Context, ticket: TicketRow, assigneeId: string | null): Promise<TicketRow> {
  return setTicketAssignee(context, ticket, await getOptionalMember(context, assigneeId));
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
