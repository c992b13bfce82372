import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

/* A `date` is one of the company's calendar days, as YYYY-MM-DD. The server says which of them is today. */

export interface DateRange {
  fromDate: string;
  toDate: string;
}

function formatDate(day: Date): string {
  return format(day, 'yyyy-MM-dd');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatDate(addDays(parseISO(date), dayCount));
}

export function getWeekRange(date: string): DateRange {
  const fromDate = formatDate(startOfISOWeek(parseISO(date)));
  return { fromDate, toDate: addDaysToDate(fromDate, 6) };
}

export function getMonthRange(date: string): DateRange {
  return { fromDate: formatDate(startOfMonth(parseISO(date))), toDate: formatDate(endOfMonth(parseISO(date))) };
}
