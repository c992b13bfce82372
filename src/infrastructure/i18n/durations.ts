import { minutesInDay, minutesInHour } from 'date-fns/constants';

// The unit symbols "d", "h" and "min" are the same in every supported language.
function joinUnits(...units: [value: number, symbol: string][]): string {
  const texts = units.filter(([value]) => value > 0).map(([value, symbol]) => `${value} ${symbol}`);
  return texts.length > 0 ? texts.join(' ') : '0 min';
}

/** "12 min", "1 h 43 min" or "38 h" */
export function formatHoursAndMinutes(minutes: number): string {
  return joinUnits([Math.floor(minutes / minutesInHour), 'h'], [Math.floor(minutes % minutesInHour), 'min']);
}

/** "14 min" or "47 h", rounded down but at least "1 min". It has no days, since a target counts business time. */
export function formatDeadlineDuration(minutes: number): string {
  return formatHoursAndMinutes(minutes >= minutesInHour ? minutes - (minutes % minutesInHour) : Math.max(minutes, 1));
}

/** "12 min", "1 h 43 min" or, from 24 hours on, "2 d 3 h". Not for business time, whose days are shorter. */
export function formatDuration(minutes: number): string {
  if (minutes < minutesInDay) return formatHoursAndMinutes(minutes);
  const hours = Math.floor((minutes % minutesInDay) / minutesInHour);
  return joinUnits([Math.floor(minutes / minutesInDay), 'd'], [hours, 'h']);
}
