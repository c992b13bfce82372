import { millisecondsInWeek, minutesInHour } from 'date-fns/constants';
import type { PlannedShift } from '../../generated/index.ts';
import { formatDate } from '../../i18n/formatters.ts';
import { getLocale } from '../../i18n/i18n.ts';

/* The plan holds the company's dates (YYYY-MM-DD) and times (HH:mm). UTC keeps the browser's zone from moving them. */

export function addWeeksToDate(date: string, weekCount: number): string {
  return new Date(Date.parse(date) + weekCount * millisecondsInWeek).toISOString().slice(0, 10);
}

export function formatPlanDate(
  date: string,
  options: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short' },
): string {
  return formatDate(date, { ...options, timeZone: 'UTC' });
}

export function formatDateRange(fromDate: string, toDate: string): string {
  const format = new Intl.DateTimeFormat(getLocale(), { dateStyle: 'medium', timeZone: 'UTC' });
  return format.formatRange(new Date(fromDate), new Date(toDate));
}

export function formatShiftTimes({ startTime, endTime }: PlannedShift): string {
  return [startTime, endTime].map((time) => formatPlanDate(`1970-01-01T${time}Z`, { timeStyle: 'short' })).join('–');
}

export function formatTotalHours(shifts: PlannedShift[]): string {
  const hours = shifts.reduce((total, { minutes }) => total + minutes, 0) / minutesInHour;
  return `${hours.toLocaleString(getLocale(), { maximumFractionDigits: 2 })} h`;
}
