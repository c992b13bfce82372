import { type Insertable, type RawBuilder, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { buildOpaqueParameter } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import { updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { AttendanceSessions, DB } from '../../infrastructure/database/schema.generated.ts';
import type { AttendanceSession } from './attendance.schemas.ts';

export type OpenSession = Pick<AttendanceSession, 'id' | 'memberId' | 'checkInAt' | 'flag'> & { cutoffAt: Date };

const lateMinutes = sql<number | null>`(
  select late_minutes from shifts
  where member_id = attendance_sessions.member_id and arrived_at = check_in_at
    and start_at between check_in_at - interval '26 hours' and check_in_at + interval '26 hours'
  order by start_at limit 1
)`;

const hasPendingCorrection = sql<boolean>`exists (
  select from attendance_corrections
  where company_id = attendance_sessions.company_id and session_id = attendance_sessions.id and status = 'pending'
)`;

export function buildSessionQuery(
  context: QueryContext,
): SelectQueryBuilder<DB, 'attendanceSessions', AttendanceSession> {
  return context.database
    .selectFrom('attendanceSessions')
    .select(['id', 'memberId', 'date', 'checkInAt', 'checkOutAt', 'source', 'minutes', 'flag'])
    .select([lateMinutes.as('lateMinutes'), hasPendingCorrection.as('hasPendingCorrection')])
    .where('companyId', '=', context.companyId);
}

const sessionQuery = new PreparedQuery((context, { sessionId }: Placeholders<{ sessionId: string }>) =>
  buildSessionQuery(context).where('id', '=', sessionId),
);

export function findSession(context: Context, sessionId: string): Promise<AttendanceSession | undefined> {
  return sessionQuery.executeTakeFirst(context, { sessionId });
}

const recentSessionsQuery = new PreparedQuery(
  (context, { memberId, fromDate }: Placeholders<{ memberId: string; fromDate: string }>) =>
    buildSessionQuery(context)
      .where('memberId', '=', memberId)
      .where((where) =>
        where.or([where('date', '>=', buildOpaqueParameter(fromDate, 'date')), where('checkOutAt', 'is', null)]),
      )
      .orderBy('checkInAt'),
);

/** Selects the sessions since `fromDate`, and the open session whatever its date. */
export function selectRecentSessions(
  context: Context,
  memberId: string,
  fromDate: string,
): Promise<AttendanceSession[]> {
  return recentSessionsQuery.execute(context, { memberId, fromDate });
}

const openSessionQuery = new PreparedQuery((context, { memberId }: Placeholders<{ memberId: string }>) =>
  context.database
    .selectFrom('attendanceSessions')
    .select(['id', 'memberId', 'checkInAt', 'cutoffAt', 'flag'])
    .where('companyId', '=', context.companyId)
    .where('memberId', '=', memberId)
    .where('checkOutAt', 'is', null),
);

export function findOpenSession(context: Context, memberId: string): Promise<OpenSession | undefined> {
  return openSessionQuery.executeTakeFirst(context, { memberId });
}

/** Returns false when `values` is an open session and the member already has one. */
export async function insertSession(
  context: Context,
  values: Omit<Insertable<AttendanceSessions>, 'companyId'>,
): Promise<boolean> {
  const result = await context.database
    .insertInto('attendanceSessions')
    .values({ ...values, companyId: context.companyId })
    .onConflict((conflict) => conflict.columns(['companyId', 'memberId']).where('checkOutAt', 'is', null).doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateSessionRow(
  context: Context,
  sessionId: string,
  values: Updateable<AttendanceSessions>,
): Promise<void> {
  await updateRowById(context, 'attendanceSessions', sessionId, values);
}

/** A condition on a query of `members`. A member whose check-out is missing is not checked in. */
export const isMemberCheckedIn: RawBuilder<boolean> = sql`exists (
  select from attendance_sessions
  where company_id = members.company_id and member_id = members.id
    and check_out_at is null and flag is distinct from 'missing_check_out'
)`;

export async function selectCheckedInMemberIds(context: Context): Promise<string[]> {
  const members = await context.database
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('status', '=', 'active')
    .where(isMemberCheckedIn)
    .orderBy('id')
    .execute();
  return members.map(({ id }) => id);
}
