import type { BusinessSchedule } from '../business-hours/business-time.ts';
import {
  addDaysToDate,
  convertToInstant,
  convertToTimeRange,
  countDates,
  type DateRange,
  listDates,
  type TimeRange,
} from '../shifts/company-days.ts';

/** Consecutive days of one company. */
export interface Period extends DateRange, TimeRange {
  schedule: BusinessSchedule;
}

export interface DailyPeriod extends Period {
  /** The first instant of each day. */
  dayStarts: Date[];
}

export function createPeriod(schedule: BusinessSchedule, toDate: string, dayCount: number): Period {
  const dateRange = { fromDate: addDaysToDate(toDate, 1 - dayCount), toDate };
  return { ...dateRange, ...convertToTimeRange(schedule.timeZone, dateRange), schedule };
}

export function getPreviousPeriod(period: Period): Period {
  return createPeriod(period.schedule, addDaysToDate(period.fromDate, -1), countDates(period));
}

export function splitIntoDays(period: Period): DailyPeriod {
  return { ...period, dayStarts: listDates(period).map((date) => convertToInstant(period.schedule.timeZone, date)) };
}
