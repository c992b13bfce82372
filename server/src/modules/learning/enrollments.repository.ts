import { type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB, Enrollments } from '../../infrastructure/database/schema.generated.ts';

export type EnrollmentRow = Selectable<Enrollments>;

export type DueSchedule = Pick<EnrollmentRow, 'dueDate' | 'dueAt' | 'remindAt' | 'reportOverdueAt'>;

export type EnrollmentKey = { id: string } | { courseId: string; memberId: string };

function buildLockingQuery(context: Context): SelectQueryBuilder<DB, 'enrollments', EnrollmentRow> {
  return context.database.selectFrom('enrollments').selectAll().where('companyId', '=', context.companyId).forUpdate();
}

export function findEnrollmentForUpdate(context: Context, key: EnrollmentKey): Promise<EnrollmentRow | undefined> {
  return buildLockingQuery(context)
    .where((where) => where.and(key))
    .executeTakeFirst();
}

export function selectOpenEnrollmentsForUpdate(context: Context, courseId: string): Promise<EnrollmentRow[]> {
  return buildLockingQuery(context).where('courseId', '=', courseId).where('status', '<>', 'completed').execute();
}

/** Returns the rows of the members who were not enrolled yet. */
export async function insertEnrollments(
  { database, companyId, clock }: Context,
  courseId: string,
  memberIds: string[],
): Promise<Pick<EnrollmentRow, 'id' | 'memberId'>[]> {
  const { rows } = await sql<{ id: string; memberId: string }>`
    insert into enrollments (company_id, course_id, member_id, assigned_at)
    select ${companyId}, ${courseId}, unnest(${memberIds}::uuid[]), ${clock.now()}
    on conflict do nothing
    returning id, member_id
  `.execute(database);
  return rows;
}

export async function updateEnrollmentRows(
  context: Context,
  ids: string[],
  values: Updateable<Enrollments>,
): Promise<void> {
  await context.database
    .updateTable('enrollments')
    .set(values)
    .where('companyId', '=', context.companyId)
    .where('id', '=', sql<string>`any(${ids}::uuid[])`)
    .execute();
}

/** Writes each row's progress columns in one statement. */
export async function updateProgressRows(context: Context, enrollments: EnrollmentRow[]): Promise<void> {
  await sql`
    update enrollments
    set status = progress.status, completed_lesson_ids = progress."completedLessonIds",
      progress_pct = progress."progressPct", completed_at = progress."completedAt"
    from jsonb_to_recordset(${JSON.stringify(enrollments)}) as progress (
      id uuid, status enrollment_status, "completedLessonIds" uuid[], "progressPct" integer, "completedAt" timestamptz
    )
    where enrollments.company_id = ${context.companyId} and enrollments.id = progress.id
      and enrollments.id = any(${enrollments.map(({ id }) => id)}::uuid[])
  `.execute(context.database);
}

export async function deleteEnrollmentRow(context: Context, id: string): Promise<void> {
  await context.database
    .deleteFrom('enrollments')
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
}
