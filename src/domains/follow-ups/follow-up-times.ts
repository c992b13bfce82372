import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isFuture } from 'date-fns/isFuture';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { Conversation } from '@/infrastructure/api/generated';
import type { Formatters } from '@/infrastructure/i18n/formatters';

const MORNING_HOUR = 9;
const DAYS_PER_WEEK = 7;

export const FOLLOW_UP_PRESETS = ['inOneHour', 'tomorrow', 'nextWeek'] as const;

export type FollowUpPreset = (typeof FOLLOW_UP_PRESETS)[number];

export function getPresetTime(preset: FollowUpPreset, now: Date): Date {
  switch (preset) {
    case 'inOneHour':
      return startOfMinute(addHours(now, 1));
    case 'tomorrow':
      return setHours(startOfDay(addDays(now, 1)), MORNING_HOUR);
    case 'nextWeek':
      return setHours(startOfDay(nextMonday(now)), MORNING_HOUR);
  }
}

export function hasPendingFollowUp({ followUpAt }: Pick<Conversation, 'followUpAt'>): boolean {
  return followUpAt !== null && isFuture(followUpAt);
}

/** "10:41" for today, "Wed 9:00" within the coming week, and "Tue 26 Jan, 9:00" otherwise. */
export function formatFollowUpTime(date: Date | string, formatters: Formatters): string {
  const time = formatters.formatTime(date);
  const dayOffset = differenceInCalendarDays(date, new Date());
  if (dayOffset === 0) return time;
  if (dayOffset > 0 && dayOffset < DAYS_PER_WEEK) return `${formatters.formatShortWeekday(date)} ${time}`;
  return `${formatters.formatWeekdayDate(date)}, ${time}`;
}
