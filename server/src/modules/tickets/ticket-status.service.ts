import type { Context } from '../../infrastructure/context.ts';
import type { TicketCloseReason, TicketStatus } from '../../infrastructure/database/schema.generated.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { defineJob, enqueueJob } from '../../infrastructure/jobs/job.ts';
import { emitConversationChanged } from '../conversations/conversations.events.ts';
import { endPause, startPause } from './sla-timer.ts';
import { clearDisabledAssignee } from './ticket-assignment.service.ts';
import { updateTicketDeadlines } from './ticket-deadlines.service.ts';
import { isTimerRunning } from './ticket-deadlines.ts';
import { upsertUnseenChange } from './ticket-reads.repository.ts';
import { findTransitionError, getReopenWindowEnd } from './ticket-transitions.ts';
import { emitTicketChanged } from './tickets.events.ts';
import { canGiveFirstResponse, isRaiser } from './tickets.policy.ts';
import { findTicketForUpdate, type TicketRow, updateTicketRow } from './tickets.repository.ts';

export const autoCloseJob = defineJob<{ ticketId: string }>('tickets.auto_close');

function scheduleAutoClose(context: Context, ticket: TicketRow): void {
  const runAt = getReopenWindowEnd(ticket);
  if (runAt) enqueueJob(context, autoCloseJob, { ticketId: ticket.id }, { runAt, jobKey: `ticket_close:${ticket.id}` });
}

function getCloseReason({ actor }: Context, ticket: TicketRow): TicketCloseReason {
  if (ticket.duplicateOfId) return 'duplicate';
  if (ticket.status === 'resolved') return 'completed';
  return isRaiser(actor, ticket) ? 'withdrawn' : 'unanswered';
}

function saveStatus(context: Context, ticket: TicketRow, status: TicketStatus): Promise<TicketRow> {
  const now = context.clock.now();
  const closeReason = status === 'closed' ? getCloseReason(context, ticket) : null;
  const values = { status, closeReason, lastActivityAt: now };
  if (closeReason === 'completed') return updateTicketRow(context, ticket.id, values);

  // Closing and reopening are no answer to the raiser.
  const isResponse = canGiveFirstResponse(context.actor, ticket) && status !== 'closed' && ticket.status !== 'resolved';
  return updateTicketDeadlines(context, ticket, {
    ...values,
    pauses: isTimerRunning(status) ? endPause(ticket.pauses, now) : startPause(ticket.pauses, now),
    firstRespondedAt: ticket.firstRespondedAt ?? (isResponse ? now : null),
    resolvedAt: status === 'resolved' ? now : null,
  });
}

/** Does not consult the transition table: the caller authorizes the change. `ticket` must be locked. */
export async function applyTicketStatus(context: Context, ticket: TicketRow, status: TicketStatus): Promise<TicketRow> {
  const updatedTicket = await saveStatus(context, ticket, status);
  if (status !== 'closed') upsertUnseenChange(context, ticket.id, [ticket.raisedBy, ticket.assigneeId]);
  recordDomainEvent(context, {
    type: 'ticket.status_changed',
    entityId: ticket.id,
    data: { status, previousStatus: ticket.status, closeReason: updatedTicket.closeReason },
  });
  scheduleAutoClose(context, updatedTicket);
  emitTicketChanged(context, updatedTicket);
  if (ticket.conversationId) emitConversationChanged(context, ticket.conversationId);

  const isReopened = ticket.status === 'resolved' && status === 'in_progress';
  return isReopened ? clearDisabledAssignee(context, updatedTicket) : updatedTicket;
}

/** `ticket` must be locked. Returns the updated row. */
export async function setTicketStatus(context: Context, ticket: TicketRow, status: TicketStatus): Promise<TicketRow> {
  if (status === ticket.status) return ticket;
  const transitionError = findTransitionError(context, ticket, status);
  if (transitionError) throw new ApiError(transitionError.code, transitionError.message);
  return applyTicketStatus(context, ticket, status);
}

export async function runAutoCloseTimer(context: Context, ticketId: string): Promise<void> {
  const ticket = await findTicketForUpdate(context, ticketId);
  const reopenWindowEnd = ticket && getReopenWindowEnd(ticket);
  if (!reopenWindowEnd) return;
  if (reopenWindowEnd > context.clock.now()) scheduleAutoClose(context, ticket);
  else await setTicketStatus(context, ticket, 'closed');
}
