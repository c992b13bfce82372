import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { t } from 'i18next';
import type { CalendarEvent } from '@/infrastructure/api/generated';
import type { Formatters } from '@/infrastructure/i18n/formatters';

export const DAY_FORMAT = 'yyyy-MM-dd';

/** In the phone's time zone. `end` is exclusive. */
export interface EventTimes {
  start: Date;
  end: Date;
  isAllDay: boolean;
}

/** The API writes a day as its midnight in UTC. */
export function convertToApiDay(day: Date): string {
  return `${format(day, DAY_FORMAT)}T00:00:00.000Z`;
}

export function getEventTimes({ start, end, isAllDay }: Pick<CalendarEvent, keyof EventTimes>): EventTimes {
  const parseTime = (time: string): Date => parseISO(isAllDay ? time.slice(0, DAY_FORMAT.length) : time);
  return { start: parseTime(start), end: parseTime(end), isAllDay };
}

/** `{ days: "Tue 12 Jan", hours: "11:00–11:30" }`, or `{ days: "Tue 12 Jan – Thu 14 Jan", hours: "All day" }` */
export function formatEventTimes(
  { start, end, isAllDay }: EventTimes,
  { formatTime, formatWeekdayDate }: Formatters,
): { days: string; hours: string } {
  const lastDay = isAllDay ? subDays(end, 1) : end;
  return {
    days: (isSameDay(start, lastDay) ? [start] : [start, lastDay]).map(formatWeekdayDate).join(' – '),
    hours: isAllDay ? t('calendar.allDay') : `${formatTime(start)}–${formatTime(end)}`,
  };
}
