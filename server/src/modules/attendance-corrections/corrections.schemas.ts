import { differenceInMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { timeInputSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { attendanceSessionSchema } from '../attendance/attendance.schemas.ts';

const MAX_TEXT_LENGTH = 500;
export const MAX_SESSION_MINUTES = 2 * minutesInDay;

export const newCorrectionSchema = z
  .object({
    id: z.uuid(),
    memberId: z.uuid(),
    sessionId: z.uuid().nullable().meta({ description: 'Null adds a session that was never recorded.' }),
    checkInAt: timeInputSchema,
    checkOutAt: timeInputSchema.nullable().meta({ description: 'Null leaves a running session open.' }),
    reason: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
  })
  .refine(
    ({ checkInAt, checkOutAt }) =>
      !checkOutAt || (checkOutAt > checkInAt && differenceInMinutes(checkOutAt, checkInAt) <= MAX_SESSION_MINUTES),
    { path: ['checkOutAt'], error: `expected a time after checkInAt, by at most ${MAX_SESSION_MINUTES} minutes` },
  )
  .meta({ id: 'NewAttendanceCorrection' });

export const correctionReviewSchema = z
  .object({
    status: z.enum(['approved', 'rejected']),
    note: z.string().trim().max(MAX_TEXT_LENGTH).optional(),
  })
  .meta({ id: 'AttendanceCorrectionReview' });

export const correctionSchema = z
  .object({
    id: z.uuid(),
    memberId: z.uuid(),
    sessionId: z.uuid().nullable(),
    authorId: z.uuid(),
    reason: z.string(),
    originalCheckInAt: timestampSchema.nullable(),
    originalCheckOutAt: timestampSchema.nullable(),
    checkInAt: timestampSchema,
    checkOutAt: timestampSchema.nullable(),
    status: z.enum(['pending', 'approved', 'rejected']),
    createdAt: timestampSchema,
    reviewerId: z.uuid().nullable(),
    reviewNote: z.string().nullable(),
    reviewedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'AttendanceCorrection' });

export const attendanceRecordSchema = z
  .object({
    memberId: z.uuid(),
    session: attendanceSessionSchema.nullable().meta({ description: 'Null while an added session is not approved.' }),
    corrections: z.array(correctionSchema).meta({ description: 'Newest first.' }),
    canReview: z.boolean(),
  })
  .meta({ id: 'AttendanceRecord' });

export const reviewItemSchema = z
  .object({
    id: z.uuid().meta({ description: 'The id of the attendance record.' }),
    memberId: z.uuid(),
    memberName: z.string(),
    kind: z.enum(['missing_check_out', 'correction']),
    checkInAt: timestampSchema,
  })
  .meta({ id: 'AttendanceReviewItem' });

export type NewCorrection = z.infer<typeof newCorrectionSchema>;
export type CorrectionReview = z.infer<typeof correctionReviewSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;
export type ReviewItem = z.infer<typeof reviewItemSchema>;
