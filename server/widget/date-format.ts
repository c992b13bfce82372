import { isToday, isYesterday } from 'date-fns';
import { locale, texts } from './translations/locale.ts';

const timeFormat = new Intl.DateTimeFormat(locale, { timeStyle: 'short' });
const dayFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium' });

export function formatTime(timestamp: string): string {
  return timeFormat.format(new Date(timestamp));
}

export function formatDay(timestamp: string): string {
  if (isToday(timestamp)) return texts.today;
  return isYesterday(timestamp) ? texts.yesterday : dayFormat.format(new Date(timestamp));
}
