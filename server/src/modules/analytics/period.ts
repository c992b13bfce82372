import type { BusinessSchedule } from '../business-hours/business-time.ts';
import {
  addDaysToDate,
  convertToInstant,
  convertToTimeRange,
  countDates,
  type DateRange,
  getLocalClockTime,
  listDates,
  type TimeRange,
} from '../shifts/company-days.ts';

/** Consecutive days of one company. */
export interface Period extends DateRange, TimeRange {
  schedule: BusinessSchedule;
  /** Totals include only what had finished by this time. */
  cutoffAt: Date;
}

export interface DailyPeriod extends Period {
  /** The first instant of each day. */
  dayStarts: Date[];
}

export function createPeriod(schedule: BusinessSchedule, toDate: string, dayCount: number, cutoffAt: Date): Period {
  const dateRange = { fromDate: addDaysToDate(toDate, 1 - dayCount), toDate };
  return { ...dateRange, ...convertToTimeRange(schedule.timeZone, dateRange), schedule, cutoffAt };
}

/** Its last day is cut off at the current time of day, so that its totals compare with an incomplete today. */
export function getPreviousPeriod(period: Period): Period {
  const { timeZone } = period.schedule;
  const toDate = addDaysToDate(period.fromDate, -1);
  const cutoffAt = convertToInstant(timeZone, toDate, getLocalClockTime(timeZone, period.cutoffAt));
  return createPeriod(period.schedule, toDate, countDates(period), cutoffAt);
}

export function splitIntoDays(period: Period): DailyPeriod {
  return { ...period, dayStarts: listDates(period).map((date) => convertToInstant(period.schedule.timeZone, date)) };
}
