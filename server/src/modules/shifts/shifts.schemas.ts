import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { countDates } from './company-days.ts';

const MAX_REPEAT_DAYS = 366;

export const companyDateSchema = z.iso
  .date()
  .refine((date) => date >= '2000' && date < '2100', 'expected a date in the years 2000 to 2099');

const clockTimeSchema = z.iso.time({ precision: -1 }).meta({ description: 'HH:mm, company time.' });

export const shiftSchema = z
  .object({ id: z.uuid(), memberId: z.uuid(), start: timestampSchema, end: timestampSchema })
  .meta({ id: 'Shift' });

export const shiftValuesSchema = z
  .object({
    memberId: z.uuid(),
    date: companyDateSchema,
    startTime: clockTimeSchema,
    endTime: clockTimeSchema.meta({ description: 'On the next day when it is not after startTime.' }),
  })
  .meta({ id: 'ShiftValues' });

const repetitionSchema = z.object({
  weekdays: z.array(z.int32().min(0).max(6)).min(1).max(7).meta({ description: '0 is Sunday.' }),
  untilDate: companyDateSchema,
});

export const newShiftSchema = z
  .object({ ...shiftValuesSchema.shape, id: z.uuid(), repetition: repetitionSchema.optional() })
  .refine(
    ({ date, repetition }) => {
      const dayCount = countDates({ fromDate: date, toDate: repetition?.untilDate ?? date });
      return dayCount >= 1 && dayCount <= MAX_REPEAT_DAYS;
    },
    { path: ['repetition', 'untilDate'], error: `expected one of the ${MAX_REPEAT_DAYS} days from date` },
  );

const plannedShiftSchema = z
  .object({
    id: z.uuid(),
    memberId: z.uuid(),
    date: z.iso.date(),
    startTime: z.string(),
    endTime: z.string(),
    minutes: z.int32(),
    isRepeating: z.boolean(),
  })
  .meta({ id: 'PlannedShift' });

export const shiftPlanSchema = z
  .object({
    today: z.iso.date(),
    fromDate: z.iso.date(),
    toDate: z.iso.date(),
    dates: z.array(z.iso.date()),
    shifts: z.array(plannedShiftSchema),
  })
  .meta({ id: 'ShiftPlan' });

export const weekCopySchema = z.object({
  date: companyDateSchema.meta({ description: 'A day of the week that receives the shifts of the week before it.' }),
  teamId: z.uuid().optional(),
});

export type Shift = z.infer<typeof shiftSchema>;
export type ShiftValues = z.infer<typeof shiftValuesSchema>;
export type NewShift = z.infer<typeof newShiftSchema>;
export type PlannedShift = z.infer<typeof plannedShiftSchema>;
export type ShiftPlan = z.infer<typeof shiftPlanSchema>;
export type WeekCopy = z.infer<typeof weekCopySchema>;
