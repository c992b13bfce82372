import type { ChatParameters } from '../../src/modules/assistant/prompts.ts';
import { addDaysToDate, type DateRange, getWeekday, getWeekRange } from '../../src/modules/shifts/company-days.ts';

export type LocalTime = Pick<ChatParameters, 'today' | 'time'>;

const WEEKDAY_PATTERNS = [
  'sunday|domingo',
  'monday|lunes',
  'tuesday|martes',
  'wednesday|mi[eé]rcoles',
  'thursday|jueves',
  'friday|viernes',
  'saturday|s[aá]bado',
];
const DAY_PATTERN = new RegExp(
  `(?:\\b(?:for|on|next|this|para|el) ){0,2}\\b(today|hoy|tomorrow|mañana|${WEEKDAY_PATTERNS.join('|')})\\b`,
  'i',
);
const CLOCK_TIME_PATTERN = /\b(?:at|a las?) (?<hour>\d{1,2})(?:[:.](?<minute>\d\d))? ?(?<period>am|pm)?/i;
const EARLIEST_MORNING_HOUR = 7;

function findDate(text: string, today: string): string | undefined {
  const day = DAY_PATTERN.exec(text)?.[1]?.toLowerCase();
  if (!day) return undefined;
  if (['today', 'hoy'].includes(day)) return today;
  if (['tomorrow', 'mañana'].includes(day)) return addDaysToDate(today, 1);

  const weekday = WEEKDAY_PATTERNS.findIndex((pattern) => new RegExp(pattern).test(day));
  return addDaysToDate(today, ((weekday - getWeekday(today) + 6) % 7) + 1);
}

/** "At 2" is 14:00. Without a time, it is 09:00. */
function parseClockTime(text: string): string {
  const { hour = '9', minute = '00', period } = CLOCK_TIME_PATTERN.exec(text)?.groups ?? {};
  const isAfternoon = period ? period.toLowerCase() === 'pm' : Number(hour) < EARLIEST_MORNING_HOUR;
  return `${String(isAfternoon ? (Number(hour) % 12) + 12 : hour).padStart(2, '0')}:${minute}`;
}

/** Without a day, it is the next occurrence of the time. */
export function parseDateAndTime(text: string, now: LocalTime): { date: string; time: string } {
  const time = parseClockTime(text);
  return { date: findDate(text, now.today) ?? addDaysToDate(now.today, time > now.time ? 0 : 1), time };
}

export function parseDateRange(text: string, { today }: LocalTime): DateRange {
  if (/last week|semana pasada/i.test(text)) return getWeekRange(addDaysToDate(today, -7));
  if (/next week|próxima semana|semana que viene/i.test(text)) return getWeekRange(addDaysToDate(today, 7));
  if (/week|semana/i.test(text)) return { ...getWeekRange(today), fromDate: today };

  const date = findDate(text, today) ?? today;
  return { fromDate: date, toDate: date };
}

export function removeTimePhrases(text: string): string {
  return text.replace(DAY_PATTERN, '').replace(CLOCK_TIME_PATTERN, '');
}
