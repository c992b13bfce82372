import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import {
  createJsonPage,
  createJsonPageBuilder,
  type JsonPage,
} from '../../infrastructure/database/json-page.repository.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeKeysetCursor,
  type KeysetCursor,
  type Page,
  type PageQuery,
  textCursorSchema,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { EnrollmentKey } from './enrollments.repository.ts';
import {
  type Enrollment,
  type EnrollmentCounts,
  type EnrollmentQuery,
  enrollmentSchema,
} from './enrollments.schemas.ts';

type MemberPageInput = KeysetCursor<Date> & { memberId: string };
type CoursePageInput = KeysetCursor<string> & { courseId: string };

// Sorts an enrollment without a due date after every other.
const LATEST_TIME = new Date('9999-12-31T23:59:59.999Z');

export function buildEnrollmentQuery(
  context: QueryContext,
): SelectQueryBuilder<DB, 'enrollments' | 'courses' | 'members', Enrollment> {
  return context.database
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .innerJoin('members', 'members.id', 'enrollments.memberId')
    .select(['enrollments.id', 'enrollments.status', 'courseId', 'courses.title as courseTitle', 'lessonCount'])
    .select(['enrollments.memberId', 'members.name as memberName'])
    .select(['completedLessonIds', 'progressPct', 'dueDate', 'dueAt', 'completedAt'])
    .where('enrollments.companyId', '=', context.companyId);
}

/** Counts the active members' enrollments that match `condition`. */
export function buildEnrollmentCounts(context: Context, condition: RawBuilder<unknown>): RawBuilder<EnrollmentCounts> {
  return sql`(
    select json_build_object(
      'toDo', count(*) filter (where completed_at is null),
      'overdue', count(*) filter (where completed_at is null and due_at <= ${context.clock.now()}),
      'completed', count(completed_at)
    )
    from enrollments join members on members.id = enrollments.member_id
    where members.company_id = ${context.companyId} and members.status = 'active' and ${condition}
  )`;
}

export async function selectMemberCounts(context: Context, memberId: string): Promise<EnrollmentCounts> {
  const counts = buildEnrollmentCounts(context, sql`enrollments.member_id = ${memberId}`).as('counts');
  return (await context.database.selectNoFrom(counts).executeTakeFirstOrThrow()).counts;
}

const enrollmentQuery = new PreparedQuery((context, key: Placeholders<EnrollmentKey>) => {
  const query = buildEnrollmentQuery(context);
  if ('id' in key) return query.where('enrollments.id', '=', key.id);
  return query.where('courseId', '=', key.courseId).where('enrollments.memberId', '=', key.memberId);
});

export function findEnrollment(context: Context, key: EnrollmentKey): Promise<Enrollment | undefined> {
  return enrollmentQuery.executeTakeFirst(context, key);
}

const memberPageQuery = new PreparedQuery(
  (context, input: Placeholders<MemberPageInput>, { filter, limit }: EnrollmentQuery) => {
    const isCompleted = filter === 'completed';
    const sortKey = sql`(coalesce(completed_at, due_at, ${LATEST_TIME}), enrollments.id)`;
    let query = buildEnrollmentQuery(context)
      .where('enrollments.memberId', '=', input.memberId)
      .where('completedAt', isCompleted ? 'is not' : 'is', null)
      .orderBy(sortKey, isCompleted ? 'desc' : 'asc');
    if (filter === 'overdue') query = query.where('dueAt', '<=', context.clock.now());
    if (input.cursorId)
      query = query.where(sortKey, isCompleted ? '<' : '>', sql`(${input.cursorValue}, ${input.cursorId})`);
    return query.limit(sql.lit(limit + 1));
  },
);

/** Completed enrollments come latest first, and the others earliest due first. */
export async function selectMemberEnrollmentPage(
  context: Context,
  memberId: string,
  { filter, cursor, limit }: EnrollmentQuery,
): Promise<Page<Enrollment>> {
  const input = { memberId, ...decodeKeysetCursor(cursor, timeCursorSchema) };
  const rows = await memberPageQuery.execute(context, input, { filter, limit });
  return createPage(rows, limit, ({ completedAt, dueAt, id }) => [completedAt ?? dueAt ?? LATEST_TIME, id]);
}

const buildJsonPage = createJsonPageBuilder(enrollmentSchema);

const coursePageQuery = new PreparedQuery((context, input: Placeholders<CoursePageInput>, limit: number) => {
  const { courseId, cursorValue, cursorId } = input;
  let query = buildEnrollmentQuery(context)
    .where('courseId', '=', courseId)
    .where('members.companyId', '=', context.companyId)
    .where('members.status', '=', 'active')
    .orderBy('members.name')
    .orderBy('members.id')
    .limit(sql.lit(limit + 1));
  if (cursorId) query = query.where(sql<boolean>`(members.name, members.id) > (${cursorValue}, ${cursorId})`);
  return buildJsonPage(query, limit);
});

/** Selects the active members' enrollments in name order. */
export async function selectCourseEnrollmentPage(
  context: Context,
  courseId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonPage<Enrollment>> {
  const input = { courseId, ...decodeKeysetCursor(cursor, textCursorSchema) };
  const pageRow = await coursePageQuery.executeTakeFirstOrThrow(context, input, limit);
  return createJsonPage(pageRow, ({ memberName, memberId }) => [memberName, memberId]);
}

export function selectPendingReminders(
  context: Context,
  memberId: string,
  limit: number,
): Promise<(Enrollment & { remindAt: Date })[]> {
  return buildEnrollmentQuery(context)
    .select(sql<Date>`remind_at`.as('remindAt'))
    .where('enrollments.memberId', '=', memberId)
    .where('completedAt', 'is', null)
    .where('remindAt', '>', context.clock.now())
    .orderBy('remindAt')
    .limit(limit)
    .execute();
}
