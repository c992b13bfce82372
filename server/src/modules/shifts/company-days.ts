import { tz, TZDate } from '@date-fns/tz';
import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';

/* A `date` is a calendar day as YYYY-MM-DD. Arithmetic on it runs in UTC, where every day has the same length. */

const DATE_FORMAT = 'yyyy-MM-dd';
const IN_UTC = { in: tz('UTC') };

/** Includes `start` and excludes `end`. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Includes both dates. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function getLocalDate(timeZone: string, time: Date): string {
  return format(time, DATE_FORMAT, { in: tz(timeZone) });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date, IN_UTC), dayCount), DATE_FORMAT);
}

/** Weeks start on Monday. */
export function getWeekRange(date: string): DateRange {
  const fromDate = format(startOfISOWeek(parseISO(date, IN_UTC)), DATE_FORMAT);
  return { fromDate, toDate: addDaysToDate(fromDate, 6) };
}

/** `clockTime` is HH:mm. */
export function convertToInstant(timeZone: string, date: string, clockTime = '00:00'): Date {
  const time = new Date(`${date}T${clockTime}Z`);
  const [year, month, day] = [time.getUTCFullYear(), time.getUTCMonth(), time.getUTCDate()];
  return new Date(new TZDate(year, month, day, time.getUTCHours(), time.getUTCMinutes(), timeZone).getTime());
}

export function convertToTimeRange(timeZone: string, { fromDate, toDate }: DateRange): TimeRange {
  return { start: convertToInstant(timeZone, fromDate), end: convertToInstant(timeZone, addDaysToDate(toDate, 1)) };
}
