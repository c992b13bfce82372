import { TZDate } from '@date-fns/tz';
import { addMinutes } from 'date-fns';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import { convertWallClockToTimeMs } from '../../infrastructure/wall-clock.ts';
import type { BusinessHours } from './business-hours.schemas.ts';

export type BusinessSchedule = Pick<BusinessHours, 'timeZone' | 'isAlwaysOpen' | 'intervals' | 'holidays'>;

/** Includes `start` and excludes `end`. */
interface Range {
  start: number;
  end: number;
}

/** A calendar day is represented by its midnight in UTC, where every day has the same length. */
function getCalendarDay(timeZone: string, timeMs: number): Date {
  const localTime = new TZDate(timeMs, timeZone);
  return new Date(Date.UTC(localTime.getFullYear(), localTime.getMonth(), localTime.getDate()));
}

function convertToTimeMs(timeZone: string, day: Date, minuteOfDay: number): number {
  return convertWallClockToTimeMs(timeZone, addMinutes(day, minuteOfDay));
}

/** Lists a day's open ranges in wall-clock minutes, with the remainder of the previous day's overnight intervals. */
function listOpenMinuteRanges(schedule: BusinessSchedule, day: Date): Range[] {
  const isoDate = day.toISOString().slice(0, 10);
  if (schedule.holidays.some(({ date }) => date === isoDate)) return [];
  if (schedule.isAlwaysOpen) return [{ start: 0, end: minutesInDay }];

  return schedule.intervals.flatMap(({ weekday, startMinute, endMinute }) => {
    const isOvernight = endMinute <= startMinute;
    if (weekday === day.getUTCDay()) return { start: startMinute, end: isOvernight ? minutesInDay : endMinute };
    const isPreviousDay = (weekday + 1) % 7 === day.getUTCDay();
    return isPreviousDay && isOvernight ? { start: 0, end: endMinute } : [];
  });
}

/** Yields the open time between `fromMs` and `toMs`, as ascending and disjoint ranges of epoch milliseconds. */
function* iterateOpenRanges(schedule: BusinessSchedule, fromMs: number, toMs: number): Generator<Range> {
  const { timeZone, isAlwaysOpen, intervals } = schedule;
  if (!isAlwaysOpen && intervals.length === 0) return;

  let cursorMs = fromMs;
  let day = getCalendarDay(timeZone, fromMs);
  // A local day starts less than one day before its midnight in UTC.
  while (day.getTime() - millisecondsInDay < toMs) {
    const ranges = listOpenMinuteRanges(schedule, day).map(({ start, end }) => ({
      start: convertToTimeMs(timeZone, day, start),
      end: convertToTimeMs(timeZone, day, end),
    }));
    for (const range of ranges.sort((first, second) => first.start - second.start)) {
      const start = Math.max(range.start, cursorMs);
      const end = Math.min(range.end, toMs);
      if (start >= end) continue;
      yield { start, end };
      cursorMs = end;
    }
    day = new Date(day.getTime() + millisecondsInDay);
  }
}

/** Returns the earliest time at which `durationMs` of business time has passed since `from`. */
export function addBusinessTime(schedule: BusinessSchedule, from: Date, durationMs: number): Date {
  if (durationMs <= 0) return from;
  let remainingMs = durationMs;
  for (const { start, end } of iterateOpenRanges(schedule, from.getTime(), Infinity)) {
    if (remainingMs <= end - start) return new Date(start + remainingMs);
    remainingMs -= end - start;
  }
  throw new RangeError('schedule.intervals must not be empty unless schedule.isAlwaysOpen is true.');
}

/** Lists the open periods between `from` and `to`, clipped to them. Adjacent periods are merged. */
export function listOpenPeriods(schedule: BusinessSchedule, from: Date, to: Date): { start: Date; end: Date }[] {
  const periods: { start: Date; end: Date }[] = [];
  for (const { start, end } of iterateOpenRanges(schedule, from.getTime(), to.getTime())) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.end.getTime() === start) lastPeriod.end = new Date(end);
    else periods.push({ start: new Date(start), end: new Date(end) });
  }
  return periods;
}

/** Returns the business time between `from` and `to`, or 0 when `to` is not later. */
export function getBusinessDurationMs(schedule: BusinessSchedule, from: Date, to: Date): number {
  const ranges = [...iterateOpenRanges(schedule, from.getTime(), to.getTime())];
  return ranges.reduce((totalMs, { start, end }) => totalMs + end - start, 0);
}

export function isOpenAt(schedule: BusinessSchedule, time: Date): boolean {
  return getBusinessDurationMs(schedule, time, new Date(time.getTime() + 1)) > 0;
}
