import { TZDate } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

// Constructing a TZDate calls Intl several times, and requests convert the same day starts and opening hours.
const timesMs = new LRUCache<string, number>({ max: 50_000 });

/** Returns the instant at which clocks in `timeZone` show the UTC date, hour and minute of `wallClockTime`. */
export function convertWallClockToTimeMs(timeZone: string, wallClockTime: Date): number {
  const key = `${timeZone} ${wallClockTime.getTime()}`;
  const cachedTimeMs = timesMs.get(key);
  if (cachedTimeMs !== undefined) return cachedTimeMs;

  const [year, month, day] = [wallClockTime.getUTCFullYear(), wallClockTime.getUTCMonth(), wallClockTime.getUTCDate()];
  const [hour, minute] = [wallClockTime.getUTCHours(), wallClockTime.getUTCMinutes()];
  const timeMs = new TZDate(year, month, day, hour, minute, timeZone).getTime();
  timesMs.set(key, timeMs);
  return timeMs;
}
