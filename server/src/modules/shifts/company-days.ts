import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { convertWallClockToTimeMs } from '../../infrastructure/wall-clock.ts';

/* A `date` is a calendar day as YYYY-MM-DD. Arithmetic on it runs in UTC, where every day has the same length. */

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

function formatLocalIsoTime(timeZone: string, time: Date): string {
  return addMinutes(time, tzOffset(timeZone, time)).toISOString();
}

export function getLocalDate(timeZone: string, time: Date): string {
  return formatLocalIsoTime(timeZone, time).slice(0, 10);
}

/** Returns HH:mm. */
export function getLocalClockTime(timeZone: string, time: Date): string {
  return formatLocalIsoTime(timeZone, time).slice(11, 16);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Sunday is 0. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function countDates({ fromDate, toDate }: DateRange): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDates(range) }, (_value, index) => addDaysToDate(range.fromDate, index));
}

/** Weeks start on Monday. */
export function getWeekRange(date: string): DateRange {
  const daysSinceMonday = (getWeekday(date) + daysInWeek - 1) % daysInWeek;
  const fromDate = addDaysToDate(date, -daysSinceMonday);
  return { fromDate, toDate: addDaysToDate(fromDate, daysInWeek - 1) };
}

/** `clockTime` is HH:mm. */
export function convertToInstant(timeZone: string, date: string, clockTime = '00:00'): Date {
  return new Date(convertWallClockToTimeMs(timeZone, new Date(`${date}T${clockTime}Z`)));
}

export function convertToTimeRange(timeZone: string, { fromDate, toDate }: DateRange): TimeRange {
  return { start: convertToInstant(timeZone, fromDate), end: convertToInstant(timeZone, addDaysToDate(toDate, 1)) };
}
