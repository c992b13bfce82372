import { millisecondsToMinutes, minutesToMilliseconds } from 'date-fns';
import type { TicketStatus } from '../../infrastructure/database/schema.generated.ts';
import type { BusinessSchedule } from '../business-hours/business-time.ts';
import type { SlaPolicy } from '../sla-policies/sla-policies.schemas.ts';
import { calculateDueAt, calculateElapsedMs, type SlaTimer } from './sla-timer.ts';
import type { TicketRow } from './tickets.repository.ts';
import type { DeadlineType } from './tickets.schemas.ts';

/** The warning comes when this share of a target has elapsed. */
const WARNING_RATIO = 0.75;

export type DeadlineInput = SlaTimer & SlaPolicy & Pick<TicketRow, 'firstRespondedAt' | 'resolvedAt'>;
type FirstResponseColumns = Pick<TicketRow, 'firstResponseWarningAt' | 'firstResponseDueAt' | 'firstResponseMinutes'>;
type ResolutionColumns = Pick<TicketRow, 'resolutionWarningAt' | 'resolutionDueAt' | 'resolutionMinutes'>;

interface Deadline {
  warningAt: Date | null;
  dueAt: Date | null;
  elapsedMinutes: number | null;
}

export interface DeadlineAlert {
  /** Identifies the alert in the ticket's `recordedAlertKeys`. */
  key: string;
  eventType: 'ticket.deadline_near' | 'ticket.deadline_missed';
  deadline: DeadlineType;
  alertAt: Date;
  dueAt: Date;
}

export function isTimerRunning(status: TicketStatus): boolean {
  return status === 'new' || status === 'in_progress';
}

function calculateDeadline(
  schedule: BusinessSchedule,
  timer: SlaTimer,
  targetMinutes: number,
  completedAt: Date | null,
): Deadline {
  const targetMs = minutesToMilliseconds(targetMinutes);
  return {
    warningAt: calculateDueAt(schedule, timer, targetMs * WARNING_RATIO),
    dueAt: calculateDueAt(schedule, timer, targetMs),
    elapsedMinutes: completedAt && millisecondsToMinutes(calculateElapsedMs(schedule, timer, completedAt)),
  };
}

export function calculateFirstResponse(schedule: BusinessSchedule, input: DeadlineInput): FirstResponseColumns {
  const deadline = calculateDeadline(schedule, input, input.firstResponseTargetMinutes, input.firstRespondedAt);
  return {
    firstResponseWarningAt: deadline.warningAt,
    firstResponseDueAt: deadline.dueAt,
    firstResponseMinutes: deadline.elapsedMinutes,
  };
}

export function calculateResolution(schedule: BusinessSchedule, input: DeadlineInput): ResolutionColumns {
  const deadline = calculateDeadline(schedule, input, input.resolutionTargetMinutes, input.resolvedAt);
  return {
    resolutionWarningAt: deadline.warningAt,
    resolutionDueAt: deadline.dueAt,
    resolutionMinutes: deadline.elapsedMinutes,
  };
}

function createAlerts(deadline: DeadlineType, warningAt: Date | null, dueAt: Date | null): DeadlineAlert[] {
  if (!warningAt || !dueAt) return [];
  return [
    { key: `${deadline}_near`, eventType: 'ticket.deadline_near', deadline, alertAt: warningAt, dueAt },
    { key: `${deadline}_missed`, eventType: 'ticket.deadline_missed', deadline, alertAt: dueAt, dueAt },
  ];
}

/** Lists the past and future alerts of the deadlines whose timer is running. */
export function listDeadlineAlerts(ticket: TicketRow): DeadlineAlert[] {
  if (!isTimerRunning(ticket.status)) return [];
  const resolutionAlerts = createAlerts('resolution', ticket.resolutionWarningAt, ticket.resolutionDueAt);
  if (ticket.firstRespondedAt) return resolutionAlerts;
  return [
    ...createAlerts('first_response', ticket.firstResponseWarningAt, ticket.firstResponseDueAt),
    ...resolutionAlerts,
  ];
}
