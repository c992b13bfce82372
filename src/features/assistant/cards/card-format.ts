import { formatEventTimes, getEventTimes } from '@/domains/calendar/event-times';
import type { Formatters } from '@/infrastructure/i18n/formatters';

/** "Thu 14 Jan · 14:00–15:00" */
export function formatTimeRange(
  { start, end, isAllDay = false }: { start: string; end: string; isAllDay?: boolean },
  formatters: Formatters,
): string {
  const { days, hours } = formatEventTimes(getEventTimes({ start, end, isAllDay }), formatters);
  return `${days} · ${hours}`;
}

/** "Thu 14 Jan · 14:00" */
export function formatDueTime(dueAt: string, { formatWeekdayDate, formatTime }: Formatters): string {
  return `${formatWeekdayDate(dueAt)} · ${formatTime(dueAt)}`;
}
