import { min } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { defineJob, enqueueJob } from '../../infrastructure/jobs/job.ts';
import { getBusinessHours } from '../business-hours/business-hours.service.ts';
import {
  calculateFirstResponse,
  calculateResolution,
  type DeadlineAlert,
  type DeadlineInput,
  isTimerRunning,
  listDeadlineAlerts,
} from './ticket-deadlines.ts';
import { emitTicketChanged } from './tickets.events.ts';
import { findTicketForUpdate, type TicketRow, updateTicketRow } from './tickets.repository.ts';

export const deadlineTimerJob = defineJob<{ ticketId: string }>('tickets.deadline_timer');

type DeadlineChanges = Partial<
  DeadlineInput & Pick<TicketRow, 'status' | 'closeReason' | 'priority' | 'lastActivityAt'>
>;

function listPendingAlerts(ticket: TicketRow): DeadlineAlert[] {
  return listDeadlineAlerts(ticket).filter(({ key }) => !ticket.recordedAlertKeys.includes(key));
}

export function scheduleDeadlineTimer(context: Context, ticket: TicketRow): void {
  const alertTimes = listPendingAlerts(ticket).map(({ alertAt }) => alertAt);
  if (alertTimes.length === 0) return;
  const options = { runAt: min(alertTimes), jobKey: `ticket_deadline:${ticket.id}` };
  enqueueJob(context, deadlineTimerJob, { ticketId: ticket.id }, options);
}

/** Saves `changes` together with the deadlines that follow from them. `ticket` must be locked. */
export async function updateTicketDeadlines(
  context: Context,
  ticket: TicketRow,
  changes: DeadlineChanges,
): Promise<TicketRow> {
  const schedule = await getBusinessHours(context);
  const changedTicket = { ...ticket, ...changes };
  const isStillResolved = ticket.resolvedAt !== null && changedTicket.resolvedAt !== null;
  // A completed deadline stays measured against the target of its time.
  const deadlines = {
    ...(ticket.firstRespondedAt === null && calculateFirstResponse(schedule, changedTicket)),
    ...(!isStillResolved && calculateResolution(schedule, changedTicket)),
  };
  // An alert that has moved into the future is recorded again when its new time comes.
  const futureAlertKeys = listDeadlineAlerts({ ...changedTicket, ...deadlines })
    .filter(({ alertAt }) => alertAt > context.clock.now())
    .map(({ key }) => key);

  const updatedTicket = await updateTicketRow(context, ticket.id, {
    ...changes,
    ...deadlines,
    pauses: JSON.stringify(changedTicket.pauses),
    recordedAlertKeys: ticket.recordedAlertKeys.filter((key) => !futureAlertKeys.includes(key)),
  });
  scheduleDeadlineTimer(context, updatedTicket);
  return updatedTicket;
}

export async function recalculateDeadlines(context: Context, ticketId: string): Promise<void> {
  const ticket = await findTicketForUpdate(context, ticketId);
  if (!ticket || !isTimerRunning(ticket.status)) return;
  emitTicketChanged(context, await updateTicketDeadlines(context, ticket, {}));
}

/** Records each alert once, however often the timer runs. */
export async function runDeadlineTimer(context: Context, ticketId: string): Promise<void> {
  const ticket = await findTicketForUpdate(context, ticketId);
  if (!ticket) return;

  const now = context.clock.now();
  const dueAlerts = listPendingAlerts(ticket).filter(({ alertAt }) => alertAt <= now);
  if (dueAlerts.length === 0) return scheduleDeadlineTimer(context, ticket);

  for (const { eventType, deadline, dueAt } of dueAlerts) {
    const isObsoleteWarning = eventType === 'ticket.deadline_near' && dueAt <= now;
    if (isObsoleteWarning) continue;
    recordDomainEvent(context, { type: eventType, entityId: ticketId, data: { deadline, dueAt: dueAt.toISOString() } });
  }
  const recordedAlertKeys = [...ticket.recordedAlertKeys, ...dueAlerts.map(({ key }) => key)];
  scheduleDeadlineTimer(context, await updateTicketRow(context, ticketId, { recordedAlertKeys }));
  emitTicketChanged(context, ticket);
}
