import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { nameSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';

// The first two limits bound the number of days that one calculation iterates over.
const MIN_INTERVAL_MINUTES = 15;
const MAX_REPLY_TARGET_MINUTES = minutesInDay;
const MAX_INTERVAL_COUNT = 28;
const MAX_HOLIDAY_COUNT = 200;

const minuteOfDaySchema = z
  .int32()
  .min(0)
  .max(minutesInDay - 1);

const weeklyIntervalSchema = z
  .object({
    weekday: z.int32().min(0).max(6).meta({ description: 'The day on which it starts; 0 is Sunday.' }),
    startMinute: minuteOfDaySchema,
    endMinute: minuteOfDaySchema.meta({ description: 'On the next day when it is not after startMinute.' }),
  })
  .refine(
    ({ startMinute, endMinute }) =>
      endMinute + (endMinute <= startMinute ? minutesInDay : 0) - startMinute >= MIN_INTERVAL_MINUTES,
    `expected an interval of at least ${MIN_INTERVAL_MINUTES} minutes`,
  )
  .meta({ id: 'WeeklyInterval' });

const holidaySchema = z
  .object({ date: z.iso.date(), name: nameSchema })
  .meta({ id: 'Holiday', description: 'Closed from midnight to midnight, company time.' });

const settingsSchema = z.object({
  isAlwaysOpen: z.boolean().meta({ description: 'Open at all times except on holidays; intervals is then unused.' }),
  intervals: z.array(weeklyIntervalSchema).max(MAX_INTERVAL_COUNT),
  holidays: z.array(holidaySchema).max(MAX_HOLIDAY_COUNT),
  replyTargetMinutes: z.int32().min(1).max(MAX_REPLY_TARGET_MINUTES),
});

export const businessHoursSettingsSchema = settingsSchema
  .refine(({ isAlwaysOpen, intervals }) => isAlwaysOpen || intervals.length > 0, {
    path: ['intervals'],
    error: 'expected at least one interval when isAlwaysOpen is false',
  })
  .refine(({ holidays }) => new Set(holidays.map(({ date }) => date)).size === holidays.length, {
    path: ['holidays'],
    error: 'expected each date at most once',
  })
  .meta({ id: 'BusinessHoursSettings' });

export const businessHoursSchema = settingsSchema
  .extend({ timeZone: z.string().meta({ description: "The company's IANA time zone name." }) })
  .meta({ id: 'BusinessHours' });

export const replyTargetSchema = z
  .object({
    targetMinutes: z.int32(),
    windowStart: timestampSchema.meta({ description: 'openPeriods omits the time before this.' }),
    openPeriods: z.array(z.object({ start: timestampSchema, end: timestampSchema })),
  })
  .meta({ id: 'ReplyTarget' });

export type BusinessHoursSettings = z.infer<typeof businessHoursSettingsSchema>;
export type BusinessHours = z.infer<typeof businessHoursSchema>;
export type ReplyTarget = z.infer<typeof replyTargetSchema>;
