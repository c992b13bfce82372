import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { correctionSchema } from '../attendance-corrections/corrections.schemas.ts';
import { attendanceSessionSchema } from '../attendance/attendance.schemas.ts';
import { countDates } from '../shifts/company-days.ts';
import { companyDateSchema, shiftSchema } from '../shifts/shifts.schemas.ts';

const MAX_TIMESHEET_DAYS = 366;

/** In the order of the Team list. A member has the first status that applies. */
export const TEAM_STATUSES = ['absent', 'missing_check_out', 'late', 'in', 'off'] as const;

const totalsShape = {
  workedMinutes: z.int32().meta({ description: 'Of the closed sessions without a flag.' }),
  scheduledMinutes: z.int32(),
};

const attendanceDaySchema = z
  .object({
    ...totalsShape,
    date: z.iso.date(),
    sessions: z.array(attendanceSessionSchema),
    missedShifts: z.array(shiftSchema),
    requestedSessions: z.array(correctionSchema).meta({ description: 'Additions that are pending or rejected.' }),
  })
  .meta({ id: 'AttendanceDay' });

export const attendanceWeekSchema = z
  .object({ ...totalsShape, fromDate: z.iso.date(), toDate: z.iso.date(), days: z.array(attendanceDaySchema) })
  .meta({ id: 'AttendanceWeek' });

export const weekQuerySchema = z.object({
  memberId: z.uuid().optional().meta({ description: 'Defaults to the caller. Others need the role manager.' }),
  date: companyDateSchema.optional().meta({ description: 'A day of the week. Defaults to today.' }),
});

const teamStatusSchema = z.enum(TEAM_STATUSES).meta({ id: 'TeamAttendanceStatus' });

export const teamDayQuerySchema = z.object({ date: companyDateSchema.optional(), teamId: z.uuid().optional() });

export const teamListQuerySchema = pageQuerySchema.extend({
  ...teamDayQuerySchema.shape,
  status: teamStatusSchema.optional(),
});

export const memberAttendanceSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    status: teamStatusSchema,
    shiftStart: timestampSchema.nullable().meta({ description: 'Of the first shift that has no check-in.' }),
    lateMinutes: z.int32().nullable(),
    checkInAt: timestampSchema.nullable().meta({ description: "The day's first." }),
    checkOutAt: timestampSchema.nullable().meta({ description: "The day's last; null while a session is open." }),
    workedMinutes: totalsShape.workedMinutes,
  })
  .meta({ id: 'MemberAttendance' });

export const teamCountsSchema = z.object({ items: z.array(z.object({ status: teamStatusSchema, count: z.int32() })) });

export const timesheetFilterSchema = z
  .object({
    fromDate: companyDateSchema,
    toDate: companyDateSchema,
    teamId: z.uuid().optional(),
    language: z.enum(['en', 'es']).default('en').meta({ description: 'Of the headers and statuses.' }),
  })
  .refine((range) => countDates(range) >= 1 && countDates(range) <= MAX_TIMESHEET_DAYS, {
    path: ['toDate'],
    error: `expected one of the ${MAX_TIMESHEET_DAYS} days from fromDate`,
  });

export type AttendanceWeek = z.infer<typeof attendanceWeekSchema>;
export type WeekQuery = z.infer<typeof weekQuerySchema>;
export type TeamDayQuery = z.infer<typeof teamDayQuerySchema>;
export type TeamListQuery = z.infer<typeof teamListQuerySchema>;
export type MemberAttendance = z.infer<typeof memberAttendanceSchema>;
export type TeamCounts = z.infer<typeof teamCountsSchema>;
export type TimesheetFilter = z.infer<typeof timesheetFilterSchema>;
