import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';

/** "02:14" or "1:02:14" */
export function formatCallTimer(durationSec: number): string {
  const hours = Math.floor(durationSec / secondsInHour);
  const minutesAndSeconds = [Math.floor((durationSec % secondsInHour) / secondsInMinute), durationSec % secondsInMinute]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "42 s", "12 min" or "1 h 2 min" */
export function formatCallDuration(durationSec: number): string {
  return durationSec < secondsInMinute ? `${durationSec} s` : formatHoursAndMinutes(durationSec / secondsInMinute);
}
