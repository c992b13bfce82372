import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { getCalendars, getLocales } from 'expo-localization';
import { getFixedT } from 'i18next';
import { capitalizeText } from './capitalize-text';

type DateInput = Date | string;
type DateFormatter = (date: DateInput) => string;

export interface Formatters {
  /** The BCP 47 tag: the app's language, with the phone's region when the phone uses that language. */
  locale: string;
  /** "9:38" */
  formatTime: DateFormatter;
  /** Like `formatTime`, in an IANA time zone. */
  formatZonedTime: (date: DateInput, timeZone: string) => string;
  /** "Tuesday" */
  formatWeekday: DateFormatter;
  /** "Tue" */
  formatShortWeekday: DateFormatter;
  /** "January 2027" */
  formatMonth: DateFormatter;
  /** "12 Jan" */
  formatDayAndMonth: DateFormatter;
  /** "Tue 12 Jan" */
  formatWeekdayDate: DateFormatter;
  /** "18 Dec 2026" */
  formatFullDate: DateFormatter;
  /** "Today", "Yesterday", "Tomorrow", "Sunday" within the past week, "4 Jan" or "18 Dec 2026" */
  formatDay: DateFormatter;
  /** The time for today, and the day otherwise. */
  formatTimeOrDay: DateFormatter;
  formatNumber: (value: number) => string;
}

function createFormatters(language: string): Formatters {
  const t = getFixedT(language);
  const locale = getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;

  function createDateFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
    const dateTimeFormat = new Intl.DateTimeFormat(locale, options);
    return (date) => dateTimeFormat.format(new Date(date));
  }

  const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : undefined;
  const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit', hourCycle };
  const timeFormattersByZone = new Map<string, DateFormatter>();
  const formatTime = createDateFormatter(timeOptions);
  const formatWeekday = createDateFormatter({ weekday: 'long' });
  const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });
  const formatFullDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatMonthAndYear = createDateFormatter({ month: 'long', year: 'numeric' });
  const numberFormat = new Intl.NumberFormat(locale);

  function formatZonedTime(date: DateInput, timeZone: string): string {
    try {
      const formatter = timeFormattersByZone.get(timeZone) ?? createDateFormatter({ ...timeOptions, timeZone });
      timeFormattersByZone.set(timeZone, formatter);
      return formatter(date);
    } catch {
      // An old operating system rejects a recent `timeZone` name, such as Europe/Kyiv.
      return formatTime(date);
    }
  }

  function formatDay(date: DateInput): string {
    const ageDays = differenceInCalendarDays(new Date(), date);
    if (ageDays === 0) return t('common.today');
    if (ageDays === 1) return t('common.yesterday');
    if (ageDays === -1) return t('common.tomorrow');
    if (ageDays > 0 && ageDays < daysInWeek) return capitalizeText(formatWeekday(date));
    return isThisYear(date) ? formatDayAndMonth(date) : formatFullDate(date);
  }

  return {
    locale,
    formatTime,
    formatZonedTime,
    formatDay,
    formatDayAndMonth,
    formatFullDate,
    formatWeekday,
    formatShortWeekday: createDateFormatter({ weekday: 'short' }),
    formatMonth: (date) => capitalizeText(formatMonthAndYear(date)),
    formatWeekdayDate: createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatTimeOrDay: (date) => (differenceInCalendarDays(new Date(), date) === 0 ? formatTime(date) : formatDay(date)),
    formatNumber: (value) => numberFormat.format(value),
  };
}

// Constructing an Intl formatter is slow on Hermes, so each language's set is built once.
const formattersByLanguage = new Map<string, Formatters>();

export function getFormatters(language: string): Formatters {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}

export function clearFormatters(): void {
  formattersByLanguage.clear();
}
