import { getLocale } from './i18n.ts';

/** Formats in the current language. Pass the company's `timeZone` for a business date. */
export function formatDate(date: string | Date, options: Intl.DateTimeFormatOptions = { dateStyle: 'medium' }): string {
  return new Intl.DateTimeFormat(getLocale(), options).format(new Date(date));
}
