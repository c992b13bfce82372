import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { t } from 'i18next';
import type { CalendarEvent } from '@/infrastructure/api/generated';
import type { Formatters } from '@/infrastructure/i18n/formatters';
import { formatIsoDate } from '@/infrastructure/i18n/iso-date';

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** In the phone's time zone. `end` is exclusive. */
export interface EventTimes {
  start: Date;
  end: Date;
  isAllDay: boolean;
}

/** The API writes a day as its midnight in UTC. */
export function convertToApiDay(day: Date): string {
  return `${formatIsoDate(day)}T00:00:00.000Z`;
}

export function getEventTimes({ start, end, isAllDay }: Pick<CalendarEvent, keyof EventTimes>): EventTimes {
  const parseTime = (time: string): Date => parseISO(isAllDay ? time.slice(0, ISO_DATE_LENGTH) : time);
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
