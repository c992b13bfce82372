import { subHours, subMinutes } from 'date-fns';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import {
  createJsonPageBuilder,
  type JsonPage,
  selectJsonPage,
} from '../../infrastructure/database/json-page.repository.ts';
import { buildOpaqueParameter } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { decodeCursor } from '../../infrastructure/http/pagination.ts';
import type { TimeRange } from '../shifts/company-days.ts';
import { buildAbsenceCondition, LATE_TOLERANCE_MINUTES } from '../shifts/shift-arrivals.repository.ts';
import { buildTeamCondition } from '../shifts/shift-plan.repository.ts';
import { MAX_SHIFT_HOURS } from '../shifts/shifts.repository.ts';
import {
  type MemberAttendance,
  memberAttendanceSchema,
  TEAM_STATUSES,
  type TeamCounts,
  type TeamListQuery,
} from './reports.schemas.ts';

const cursorSchema = z.tuple([z.enum(TEAM_STATUSES), z.string(), z.uuid()]);
const buildJsonPage = createJsonPageBuilder(memberAttendanceSchema);

export interface TeamDay extends TimeRange {
  date: string;
  teamId: string | undefined;
}

/** Today also includes what continues from earlier days: a running shift and an open session. */
function buildMemberDayQuery(context: Context, { date, start, end, teamId }: TeamDay): RawBuilder<MemberAttendance> {
  const { companyId } = context;
  const now = context.clock.now();
  const isToday = start <= now && now < end;
  const earliestShiftStart = isToday ? subHours(now, MAX_SHIFT_HOURS) : start;
  return sql`
    with day_shifts as (
      select member_id,
        min(start_at) filter (where arrived_at is null) as shift_start,
        max(late_minutes) as late_minutes,
        min(arrived_at) as arrived_at,
        bool_or(${buildAbsenceCondition(now)}) as is_absent
      from shifts
      where company_id = ${companyId}
        and start_at >= ${buildOpaqueParameter(earliestShiftStart, 'timestamptz')} and start_at < ${buildOpaqueParameter(end, 'timestamptz')}
        and (start_at >= ${start} or end_at > ${now})
      group by member_id
    ), day_sessions as (
      select member_id,
        min(check_in_at) as check_in_at,
        case when bool_and(check_out_at is not null) then max(check_out_at) end as check_out_at,
        sum(minutes) filter (where flag is null) as worked_minutes,
        bool_or(flag = 'missing_check_out') as is_check_out_missing
      from attendance_sessions
      where company_id = ${companyId} and (date = ${date} or ${isToday ? sql`check_out_at is null` : sql`false`})
      group by member_id
    )
    select members.id, name, shift_start, late_minutes, check_out_at,
      coalesce(check_in_at, arrived_at) as check_in_at,
      coalesce(worked_minutes, 0)::integer as worked_minutes,
      case
        when is_absent then 'absent'
        when is_check_out_missing then 'missing_check_out'
        when late_minutes > 0 or shift_start < ${subMinutes(now, LATE_TOLERANCE_MINUTES)} then 'late'
        when check_in_at is not null and check_out_at is null then 'in'
        when ${!isToday} and coalesce(check_in_at, arrived_at) is not null then 'in'
        else 'off'
      end as status
    from members
    left join day_shifts on day_shifts.member_id = members.id
    left join day_sessions on day_sessions.member_id = members.id
    where members.company_id = ${companyId} and ${buildTeamCondition('members.id', teamId)}
      and (
        day_sessions.member_id is not null
        or members.status = 'active' and (members.created_at < ${end} or day_shifts.member_id is not null)
      )`;
}

export function selectMemberAttendancePage(
  context: Context,
  day: TeamDay,
  { status, cursor, limit }: TeamListQuery,
): Promise<JsonPage<MemberAttendance>> {
  const sortKey = sql`array_position(${TEAM_STATUSES}, status), name, id`;
  const conditions = [status ? sql`status = ${status}` : sql`true`];
  if (cursor) {
    const [lastStatus, name, id] = decodeCursor(cursor, cursorSchema);
    conditions.push(sql`(${sortKey}) > (${TEAM_STATUSES.indexOf(lastStatus) + 1}, ${name}, ${id})`);
  }
  const pageQuery = sql<MemberAttendance>`(
    select * from (${buildMemberDayQuery(context, day)}) as member_days
    where ${sql.join(conditions, sql` and `)}
    order by ${sortKey}
    limit ${sql.lit(limit + 1)}
  )`;
  return selectJsonPage(context, buildJsonPage(pageQuery, limit), (row) => [row.status, row.name, row.id]);
}

/** Leaves out a status that no member has. */
export async function selectStatusCounts(context: Context, day: TeamDay): Promise<TeamCounts['items']> {
  const { rows } = await sql<TeamCounts['items'][number]>`
    select status, count(*)::integer from (${buildMemberDayQuery(context, day)}) as member_days
    group by status order by status
  `.execute(context.database);
  return rows;
}
