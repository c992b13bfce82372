import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { formatIsoDate } from '@/infrastructure/i18n/iso-date';

/* A `date` is one of the company's calendar days, as YYYY-MM-DD. Today's date comes from the server. */

export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function getWeekRange(date: string): DateRange {
  const fromDate = formatIsoDate(startOfISOWeek(parseISO(date)));
  return { fromDate, toDate: addDaysToDate(fromDate, 6) };
}

export function getMonthRange(date: string): DateRange {
  return { fromDate: formatIsoDate(startOfMonth(parseISO(date))), toDate: formatIsoDate(endOfMonth(parseISO(date))) };
}
