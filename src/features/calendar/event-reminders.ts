import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';
import { formatDuration } from '@/infrastructure/i18n/durations';

const TIMED_REMINDER_MINUTES = [0, 5, 10, 30, minutesInHour, minutesInDay];
const ALL_DAY_REMINDER_MINUTES = [0, minutesInDay, 7 * minutesInDay];

export function listReminderOptions(isAllDay: boolean): (number | null)[] {
  return [null, ...(isAllDay ? ALL_DAY_REMINDER_MINUTES : TIMED_REMINDER_MINUTES)];
}

export function getDefaultReminder(isAllDay: boolean): number {
  return isAllDay ? 0 : 10;
}

export function formatReminder(minutes: number | null, isAllDay: boolean): string {
  if (minutes === null) return t('calendar.reminders.none');
  if (minutes === 0) return t(isAllDay ? 'calendar.reminders.thatMorning' : 'calendar.reminders.atStart');
  if (minutes % minutesInDay === 0) return t('calendar.reminders.daysBefore', { count: minutes / minutesInDay });
  return t('calendar.reminders.before', { duration: formatDuration(minutes) });
}
