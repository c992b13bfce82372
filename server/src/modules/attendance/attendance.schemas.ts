import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { shiftSchema } from '../shifts/shifts.schemas.ts';

export const attendanceSessionSchema = z
  .object({
    id: z.uuid(),
    memberId: z.uuid(),
    date: z.iso.date().meta({ description: 'The day of the check-in, company time. The session counts on it.' }),
    checkInAt: timestampSchema,
    checkOutAt: timestampSchema.nullable(),
    source: z.enum(['app']),
    minutes: z.int32().nullable(),
    flag: z.enum(['night_shift', 'missing_check_out']).nullable().meta({
      description: 'Set when the session was open at 23:59. A check-out clears night_shift, a review clears either.',
    }),
    lateMinutes: z
      .int32()
      .nullable()
      .meta({ description: "0 when on time; null unless it is a shift's first session." }),
    hasPendingCorrection: z.boolean(),
  })
  .meta({ id: 'AttendanceSession' });

export const attendanceTodaySchema = z
  .object({
    date: z.iso.date(),
    shift: shiftSchema
      .nullable()
      .meta({ description: "The attended or running shift, else today's next, else today's last." }),
    nextShift: shiftSchema.nullable().meta({ description: 'The first shift that has not started.' }),
    sessions: z
      .array(attendanceSessionSchema)
      .meta({ description: "Today's, and earlier ones that are open or part of shift." }),
  })
  .meta({ id: 'AttendanceToday' });

export type AttendanceSession = z.infer<typeof attendanceSessionSchema>;
export type AttendanceToday = z.infer<typeof attendanceTodaySchema>;
