import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isAfter } from 'date-fns/isAfter';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/display/icon';
import type { Ticket, TicketDeadline, TicketStatus } from '@/infrastructure/api/generated';
import { formatDeadlineDuration } from '@/infrastructure/i18n/durations';
import type { Tone } from '@/styles/theme';

export interface DeadlineStatus {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** The calendar time to or from a due time: "14 min", "47 h" or "2 days", rounded down. */
function formatCountdown(t: TFunction, minutes: number): string {
  if (minutes >= 2 * minutesInDay) return t('helpdesk.deadlines.days', { count: Math.floor(minutes / minutesInDay) });
  return formatDeadlineDuration(minutes);
}

function getRunningStatus(t: TFunction, dueAt: string, warningAt: string | null, now: Date): DeadlineStatus {
  const duration = formatCountdown(t, Math.abs(differenceInMinutes(dueAt, now)));
  if (!isAfter(dueAt, now)) return { label: t('helpdesk.deadlines.overdue', { duration }), tone: 'danger' };
  const isNear = warningAt !== null && !isAfter(warningAt, now);
  return {
    label: t('helpdesk.deadlines.left', { duration }),
    tone: isNear ? 'warning' : 'neutral',
    icon: 'time-outline',
  };
}

function getPausedStatus(t: TFunction): DeadlineStatus {
  return { label: t('helpdesk.deadlines.paused'), tone: 'neutral', icon: 'pause' };
}

/** The next deadline of a ticket in a list. A finished ticket has none. */
export function getNextDeadlineStatus(t: TFunction, ticket: Ticket, now: Date): DeadlineStatus | null {
  if (ticket.status === 'waiting') return getPausedStatus(t);
  return ticket.dueAt === null ? null : getRunningStatus(t, ticket.dueAt, ticket.warningAt, now);
}

/** Returns the due time while the deadline's timer runs. */
export function getRunningDueAt({ dueAt, completedAt }: TicketDeadline, status: TicketStatus): string | null {
  return completedAt === null && (status === 'new' || status === 'in_progress') ? dueAt : null;
}

export function getDeadlineStatus(
  t: TFunction,
  deadline: TicketDeadline,
  status: TicketStatus,
  now: Date,
): DeadlineStatus {
  const runningDueAt = getRunningDueAt(deadline, status);
  if (runningDueAt !== null) return getRunningStatus(t, runningDueAt, deadline.warningAt, now);
  if (deadline.completedAt === null) {
    return status === 'waiting' ? getPausedStatus(t) : { label: t('helpdesk.deadlines.stopped'), tone: 'neutral' };
  }

  const duration = formatDeadlineDuration(deadline.elapsedMinutes ?? 0);
  const isLate = deadline.dueAt !== null && isAfter(deadline.completedAt, deadline.dueAt);
  return isLate
    ? { label: t('helpdesk.deadlines.late', { duration }), tone: 'danger', icon: 'alert-circle' }
    : { label: t('helpdesk.deadlines.met', { duration }), tone: 'success', icon: 'checkmark-circle' };
}
