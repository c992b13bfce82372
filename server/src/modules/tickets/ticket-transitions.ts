import { addHours } from 'date-fns';
import type { Actor, Context } from '../../infrastructure/context.ts';
import type { TicketStatus } from '../../infrastructure/database/schema.generated.ts';
import type { ApiError } from '../../infrastructure/http/api-error.ts';
import { canManageTicket, hasManagerRights, isRaiser } from './tickets.policy.ts';
import type { TicketRow } from './tickets.repository.ts';
import { ticketStatusSchema } from './tickets.schemas.ts';

const REOPEN_WINDOW_DAYS = 14;

type Permission = (actor: Actor, ticket: TicketRow) => boolean;

/** By current status, then next status. An actor needs any one of the permissions. */
const TRANSITIONS: Record<TicketStatus, Partial<Record<TicketStatus, Permission[]>>> = {
  new: { in_progress: [canManageTicket], resolved: [canManageTicket], closed: [isRaiser] },
  in_progress: { waiting: [canManageTicket], resolved: [canManageTicket], closed: [isRaiser] },
  waiting: { in_progress: [canManageTicket], resolved: [canManageTicket], closed: [canManageTicket, isRaiser] },
  resolved: { in_progress: [isRaiser, hasManagerRights], closed: [isRaiser, hasManagerRights] },
  closed: {},
};

/** Until this time a resolved ticket can be reopened; then the system closes it. Null in any other status. */
export function getReopenWindowEnd({ status, resolvedAt }: TicketRow): Date | null {
  return status === 'resolved' && resolvedAt ? addHours(resolvedAt, REOPEN_WINDOW_DAYS * 24) : null;
}

export function findTransitionError(
  context: Context,
  ticket: TicketRow,
  status: TicketStatus,
): Pick<ApiError, 'code' | 'message'> | undefined {
  const permissions = TRANSITIONS[ticket.status][status];
  if (!permissions) {
    return { code: 'ticket_transition_invalid', message: `status cannot change from ${ticket.status} to ${status}.` };
  }
  if (!permissions.some((isGranted) => isGranted(context.actor, ticket))) {
    return { code: 'forbidden', message: `The actor may not change status from ${ticket.status} to ${status}.` };
  }
  const reopenWindowEnd = getReopenWindowEnd(ticket);
  if (status === 'in_progress' && reopenWindowEnd && context.clock.now() > reopenWindowEnd) {
    return { code: 'reopen_window_expired', message: `A ticket can be reopened for ${REOPEN_WINDOW_DAYS} days.` };
  }
  return undefined;
}

export function listAllowedTransitions(context: Context, ticket: TicketRow): TicketStatus[] {
  return ticketStatusSchema.options.filter((status) => !findTransitionError(context, ticket, status));
}
