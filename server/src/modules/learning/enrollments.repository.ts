import { type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import { deleteRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { DB, Enrollments } from '../../infrastructure/database/schema.generated.ts';

export type EnrollmentRow = Selectable<Enrollments>;

export type DueSchedule = Pick<EnrollmentRow, 'dueDate' | 'dueAt' | 'remindAt' | 'reportOverdueAt'>;

export type EnrollmentKey = { id: string } | { courseId: string; memberId: string };

function buildLockingQuery(context: QueryContext): SelectQueryBuilder<DB, 'enrollments', EnrollmentRow> {
  return context.database.selectFrom('enrollments').selectAll().where('companyId', '=', context.companyId).forUpdate();
}

const lockingQuery = new PreparedQuery((context, key: Placeholders<EnrollmentKey>) =>
  buildLockingQuery(context).where((where) => where.and(key)),
);

export function findEnrollmentForUpdate(context: Context, key: EnrollmentKey): Promise<EnrollmentRow | undefined> {
  return lockingQuery.executeTakeFirst(context, key);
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

const progressUpdate = new PreparedQuery(
  (context, { id, ...values }: Placeholders<Updateable<Enrollments> & { id: string }>) =>
    context.database
      .updateTable('enrollments')
      .set(values)
      .where('companyId', '=', context.companyId)
      .where('id', '=', id),
);

export function updateProgressRows(context: Context, enrollments: EnrollmentRow[]): void {
  for (const { id, status, completedLessonIds, progressPct, completedAt } of enrollments) {
    progressUpdate.executeDeferred(context, { id, status, completedLessonIds, progressPct, completedAt });
  }
}

export async function deleteEnrollmentRow(context: Context, id: string): Promise<void> {
  await deleteRowById(context, 'enrollments', id);
}
