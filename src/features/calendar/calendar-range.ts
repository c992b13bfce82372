import { addWeeks } from 'date-fns/addWeeks';
import { daysInWeek } from 'date-fns/constants';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getFirstWeekdayIndex } from '@/components/date-time/month-grid';

export const CALENDAR_VIEWS = ['day', 'week', 'list'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export const VIEW_DAY_COUNTS: Record<CalendarView, number> = { day: 1, week: daysInWeek, list: 30 };

// Covers every view of every day in a month, so that moving within the month needs no request.
const LOADED_WEEK_COUNT = 10;

function getWeekStart(day: Date): Date {
  return addDays(startOfDay(day), -((day.getDay() - getFirstWeekdayIndex() + daysInWeek) % daysInWeek));
}

export function listVisibleDays(view: CalendarView, selectedDay: Date): Date[] {
  const firstDay = view === 'week' ? getWeekStart(selectedDay) : selectedDay;
  return Array.from({ length: VIEW_DAY_COUNTS[view] }, (_value, index) => startOfDay(addDays(firstDay, index)));
}

export function getLoadedRange(selectedDay: Date): { from: string; to: string } {
  const firstDay = getWeekStart(startOfMonth(selectedDay));
  return { from: firstDay.toISOString(), to: addWeeks(firstDay, LOADED_WEEK_COUNT).toISOString() };
}
