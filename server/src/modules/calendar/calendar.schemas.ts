import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { nameSchema, timeInputSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { shiftSchema } from '../shifts/shifts.schemas.ts';

const MAX_ATTENDEE_COUNT = 100;
const MAX_LOCATION_LENGTH = 200;
const MAX_REMINDER_MINUTES = 7 * minutesInDay;
const MAX_CALENDAR_DAY_COUNT = 100;

const rangeShape = { from: timeInputSchema, to: timeInputSchema };

export const eventParamsSchema = z.object({ eventId: z.uuid() });

export const eventQuerySchema = pageQuerySchema.extend(rangeShape);

export const calendarQuerySchema = z
  .object(rangeShape)
  .refine(({ from, to }) => to > from && to.getTime() - from.getTime() <= MAX_CALENDAR_DAY_COUNT * millisecondsInDay, {
    path: ['to'],
    error: `expected a time after from, by at most ${MAX_CALENDAR_DAY_COUNT} days`,
    when: ({ issues }) => issues.length === 0,
  });

const isAllDaySchema = z.boolean().meta({
  description: 'When true, start is 00:00 UTC of the first day, and end is 00:00 UTC of the day after the last.',
});

const reminderMinutesSchema = z.int32().min(0).max(MAX_REMINDER_MINUTES).nullable().meta({
  description: 'Minutes before start; for an all-day event, before 9:00 company time on its first day.',
});

export const calendarEventSchema = z
  .object({
    id: z.uuid(),
    companyId: z.uuid(),
    ownerId: z.uuid(),
    title: z.string(),
    start: timestampSchema,
    end: timestampSchema,
    isAllDay: isAllDaySchema,
    location: z.string().nullable(),
    attendeeIds: z.array(z.uuid()).meta({ description: 'In ascending order, without the owner.' }),
    reminderMinutes: reminderMinutesSchema,
  })
  .meta({ id: 'CalendarEvent' });

const eventInputShape = {
  title: nameSchema,
  start: timeInputSchema,
  end: timeInputSchema,
  isAllDay: isAllDaySchema,
  location: z.string().trim().max(MAX_LOCATION_LENGTH).nullable(),
  attendeeIds: z.array(z.uuid().toLowerCase()).max(MAX_ATTENDEE_COUNT),
  reminderMinutes: reminderMinutesSchema,
};

export const eventInputSchema = z.object(eventInputShape).meta({ id: 'CalendarEventInput' });

export const newEventSchema = z.object({ id: z.uuid(), ...eventInputShape }).meta({ id: 'NewCalendarEvent' });

const followUpSchema = z.object({ conversationId: z.uuid(), contactName: z.string(), followUpAt: timestampSchema });

export const calendarSchema = z
  .object({
    events: z.array(calendarEventSchema),
    shifts: z.array(shiftSchema),
    followUps: z.array(followUpSchema),
    isTruncated: z.boolean().meta({ description: 'True when the latest events or follow-ups were left out.' }),
  })
  .meta({ id: 'Calendar' });

export type CalendarEvent = z.infer<typeof calendarEventSchema>;
export type CalendarEventInput = z.infer<typeof eventInputSchema>;
export type NewCalendarEvent = z.infer<typeof newEventSchema>;
export type CalendarEventQuery = z.infer<typeof eventQuerySchema>;
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;
export type Calendar = z.infer<typeof calendarSchema>;
