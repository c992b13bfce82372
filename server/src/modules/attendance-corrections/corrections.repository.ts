import { startOfMinute } from 'date-fns';
import { type Insertable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { QueryContext } from '../../infrastructure/database/prepared-query.ts';
import { updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { AttendanceCorrections, DB } from '../../infrastructure/database/schema.generated.ts';
import type { Correction } from './corrections.schemas.ts';

export function buildCorrectionQuery(
  context: QueryContext,
): SelectQueryBuilder<DB, 'attendanceCorrections', Correction> {
  return context.database
    .selectFrom('attendanceCorrections')
    .select(['id', 'memberId', 'sessionId', 'authorId', 'reason', 'originalCheckInAt', 'originalCheckOutAt'])
    .select(['checkInAt', 'checkOutAt', 'status', 'createdAt', 'reviewerId', 'reviewNote', 'reviewedAt'])
    .where('companyId', '=', context.companyId);
}

export function findCorrection(context: Context, correctionId: string): Promise<Correction | undefined> {
  return buildCorrectionQuery(context).where('id', '=', correctionId).executeTakeFirst();
}

export function selectSessionCorrections(context: Context, sessionId: string): Promise<Correction[]> {
  return buildCorrectionQuery(context).where('sessionId', '=', sessionId).orderBy('createdAt', 'desc').execute();
}

export async function insertCorrection(
  context: Context,
  values: Omit<Insertable<AttendanceCorrections>, 'companyId' | 'createdAt' | 'status'>,
): Promise<void> {
  await context.database
    .insertInto('attendanceCorrections')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now(), status: 'pending' })
    .execute();
}

export async function updateCorrectionRow(
  context: Context,
  correctionId: string,
  values: Updateable<AttendanceCorrections>,
): Promise<void> {
  await updateRowById(context, 'attendanceCorrections', correctionId, values);
}

/**
 * Compares whole minutes, as the app shows them: a correction can start at 13:00 after a check-out at 13:00:40.
 * A null check-out, of the correction or of another session, is an unbounded end.
 */
export async function hasOverlappingSession(
  context: Context,
  {
    memberId,
    sessionId,
    checkInAt,
    checkOutAt,
  }: Pick<Correction, 'memberId' | 'sessionId' | 'checkInAt' | 'checkOutAt'>,
): Promise<boolean> {
  const sessionRange = sql`tstzrange(date_trunc('minute', check_in_at), date_trunc('minute', check_out_at))`;
  const correctedRange = sql`tstzrange(${startOfMinute(checkInAt)}, ${checkOutAt && startOfMinute(checkOutAt)})`;
  const session = await context.database
    .selectFrom('attendanceSessions')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('memberId', '=', memberId)
    .where('id', 'is distinct from', sessionId)
    .where(sql<boolean>`${sessionRange} && ${correctedRange}`)
    .limit(1)
    .executeTakeFirst();
  return session !== undefined;
}
