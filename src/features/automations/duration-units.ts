import { minutesInDay, minutesInHour } from 'date-fns/constants';

export const DURATION_UNITS = ['minutes', 'hours', 'days'] as const;

export type DurationUnit = (typeof DURATION_UNITS)[number];

export const MINUTES_PER_UNIT: Record<DurationUnit, number> = { minutes: 1, hours: minutesInHour, days: minutesInDay };

/** Uses the largest unit that gives a whole count. */
export function splitMinutes(minutes: number): { unit: DurationUnit; count: number } {
  const wholeUnits = DURATION_UNITS.filter((unit) => minutes > 0 && minutes % MINUTES_PER_UNIT[unit] === 0);
  const unit = wholeUnits.at(-1) ?? 'minutes';
  return { unit, count: minutes / MINUTES_PER_UNIT[unit] };
}
