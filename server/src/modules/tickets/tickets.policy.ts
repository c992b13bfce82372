import type { Actor, MemberActor } from '../../infrastructure/context.ts';
import type { TicketStatus } from '../../infrastructure/database/schema.generated.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { hasRole } from '../members/members.policy.ts';
import type { TicketRow } from './tickets.repository.ts';

/** Whose rights are checked: the actor of a context, or any member. */
type Principal = Actor | Pick<MemberActor, 'id' | 'role'>;

/** Automations and the system act with a manager's rights. */
export function hasManagerRights(principal: Principal): boolean {
  return 'role' in principal ? hasRole(principal, 'manager') : principal.type !== 'contact';
}

export function isRaiser(principal: Principal, ticket: TicketRow): boolean {
  return 'role' in principal && principal.id === ticket.raisedBy;
}

/** Assignment delegates the ticket: its status, priority, category and internal notes. */
export function canManageTicket(principal: Principal, ticket: TicketRow): boolean {
  return hasManagerRights(principal) || principal.id === ticket.assigneeId;
}

/** An automation's comment or status change does not stop the first response timer. */
export function canGiveFirstResponse(actor: Actor, ticket: TicketRow): boolean {
  return actor.type === 'member' && canManageTicket(actor, ticket);
}

/** Agents share the inbox, so each of them may follow a ticket that is about a customer. */
export function canViewTicket(principal: Principal, ticket: TicketRow): boolean {
  const isAgent = 'role' in principal && hasRole(principal, 'agent');
  return canManageTicket(principal, ticket) || isRaiser(principal, ticket) || (ticket.isLinked && isAgent);
}

export function isFinishedStatus(status: TicketStatus): boolean {
  return status === 'resolved' || status === 'closed';
}

export function assertCanManageTicket(principal: Principal, ticket: TicketRow): void {
  if (!canManageTicket(principal, ticket)) throw new ApiError('forbidden', 'Requires a manager or the assignee.');
}

export function assertNotClosed(ticket: TicketRow): void {
  if (ticket.status === 'closed') throw new ApiError('ticket_closed', 'A closed ticket cannot be changed.');
}
