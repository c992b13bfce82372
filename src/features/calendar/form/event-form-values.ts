import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';
import { convertToApiDay, type EventTimes, getEventTimes } from '@/domains/calendar/event-times';
import type { CalendarEventInput } from '@/infrastructure/api/generated';
import { zCalendarEventInput } from '@/infrastructure/api/generated/zod.gen';
import { getDefaultReminder } from '../event-reminders';

const DEFAULT_START_HOUR = 9;

function hasOrderedTimes({ start, end, isAllDay }: EventTimes): boolean {
  return isAllDay ? differenceInCalendarDays(end, start) >= 0 : end > start;
}

/** With `isAllDay`, `end` is on the last day, and the hours stay for when the switch is turned off again. */
export const eventFormSchema = zCalendarEventInput
  .extend({
    title: z.string().trim().pipe(zCalendarEventInput.shape.title),
    location: z.string().trim().pipe(zCalendarEventInput.shape.location.unwrap()),
    start: z.date(),
    end: z.date(),
  })
  .refine(hasOrderedTimes, { path: ['end'], when: () => true });

export type EventFormValues = z.infer<typeof eventFormSchema>;

/** The next full hour today, and the morning on another day. */
export function getDefaultStart(day: Date, now: Date): Date {
  return startOfHour(isSameDay(day, now) ? addHours(now, 1) : setHours(day, DEFAULT_START_HOUR));
}

export function createFormValues(start: Date): EventFormValues {
  const times = { start, end: addHours(start, 1), isAllDay: false };
  return { ...times, title: '', location: '', attendeeIds: [], reminderMinutes: getDefaultReminder(false) };
}

function convertToFormTimes({ start, end, isAllDay }: EventTimes): EventTimes {
  if (!isAllDay) return { start, end, isAllDay };
  return {
    start: setHours(start, DEFAULT_START_HOUR),
    end: setHours(addDays(end, -1), DEFAULT_START_HOUR + 1),
    isAllDay,
  };
}

export function convertToFormValues(event: CalendarEventInput): EventFormValues {
  const { title, location, attendeeIds, reminderMinutes } = event;
  return { ...convertToFormTimes(getEventTimes(event)), title, location: location ?? '', attendeeIds, reminderMinutes };
}

export function convertToEventInput({ start, end, ...values }: EventFormValues): CalendarEventInput {
  return {
    ...values,
    start: values.isAllDay ? convertToApiDay(start) : start.toISOString(),
    end: values.isAllDay ? convertToApiDay(addDays(end, 1)) : end.toISOString(),
    location: values.location === '' ? null : values.location,
    attendeeIds: [...values.attendeeIds].sort(),
  };
}

/** Returns the end that keeps the duration when the start moves. */
export function getMovedEnd({ start, end }: EventTimes, newStart: Date): Date {
  return end > start ? addMinutes(newStart, differenceInMinutes(end, start)) : addHours(newStart, 1);
}
