import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { AttendanceSession } from '../attendance/attendance.schemas.ts';
import { buildSessionQuery } from '../attendance/sessions.repository.ts';
import type { DateRange } from '../shifts/company-days.ts';
import { buildTeamCondition } from '../shifts/shift-plan.repository.ts';

export const TIMESHEET_HOLDER_TYPE = 'timesheet';

export interface TimesheetMember {
  id: string;
  name: string;
  email: string;
}

export type TimesheetSession = AttendanceSession & { correctionReason: string | null };

const correctionReason = sql<string | null>`(
  select reason from attendance_corrections
  where session_id = attendance_sessions.id and status = 'approved'
  order by reviewed_at desc limit 1
)`;

export function selectTimesheetMembers(context: Context, teamId: string | undefined): Promise<TimesheetMember[]> {
  return context.database
    .selectFrom('members')
    .select(['id', 'name', 'email'])
    .where('companyId', '=', context.companyId)
    .where(buildTeamCondition('members.id', teamId))
    .orderBy('name')
    .orderBy('id')
    .execute();
}

export function selectTimesheetSessions(
  context: Context,
  memberId: string,
  { fromDate, toDate }: DateRange,
): Promise<TimesheetSession[]> {
  return buildSessionQuery(context)
    .select(correctionReason.as('correctionReason'))
    .where('memberId', '=', memberId)
    .where((where) => where.between('date', fromDate, toDate))
    .orderBy('checkInAt')
    .execute();
}
