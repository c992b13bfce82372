import { minutesInHour } from 'date-fns/constants';

/** Pickers and formatters take a Date. Its day is one without a daylight saving change. */
export function convertToTime(minuteOfDay: number): Date {
  return new Date(2020, 0, 15, 0, minuteOfDay);
}

export function convertToMinuteOfDay(time: Date): number {
  return time.getHours() * minutesInHour + time.getMinutes();
}
