import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { WeeklyInterval } from '@/infrastructure/api/generated';

export const MIN_INTERVAL_MINUTES = 15;
export const MAX_INTERVALS_PER_DAY = 4;

/** In display order, with the API's numbers. */
export const WEEKDAYS = [
  { weekday: 1, name: 'monday' },
  { weekday: 2, name: 'tuesday' },
  { weekday: 3, name: 'wednesday' },
  { weekday: 4, name: 'thursday' },
  { weekday: 5, name: 'friday' },
  { weekday: 6, name: 'saturday' },
  { weekday: 0, name: 'sunday' },
] as const;

export function endsNextDay({ startMinute, endMinute }: WeeklyInterval): boolean {
  return endMinute <= startMinute;
}

export function getLengthMinutes(interval: WeeklyInterval): number {
  return interval.endMinute - interval.startMinute + (endsNextDay(interval) ? minutesInDay : 0);
}

/** Suggests 9:00 to 17:00, or two hours that start one hour after `previousInterval`. */
export function suggestInterval(weekday: number, previousInterval?: WeeklyInterval): WeeklyInterval {
  if (!previousInterval) return { weekday, startMinute: 9 * minutesInHour, endMinute: 17 * minutesInHour };
  const startMinute = (previousInterval.endMinute + minutesInHour) % minutesInDay;
  return { weekday, startMinute, endMinute: (startMinute + 2 * minutesInHour) % minutesInDay };
}

/** Gives each of `weekdays` the times of `dayIntervals`, and keeps the other days. */
export function replaceDayIntervals(
  intervals: WeeklyInterval[],
  weekdays: number[],
  dayIntervals: WeeklyInterval[],
): WeeklyInterval[] {
  return [
    ...intervals.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) => dayIntervals.map((interval) => ({ ...interval, weekday }))),
  ].sort((first, second) => first.weekday - second.weekday || first.startMinute - second.startMinute);
}
