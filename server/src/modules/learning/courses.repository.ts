import { type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { Courses, DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  textCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { CourseSummary, NewCourse } from './courses.schemas.ts';
import { buildEnrollmentCounts } from './enrollment-view.repository.ts';

export type CourseRow = Selectable<Courses>;

/** Recording progress shares the lock. Editing and assigning take it exclusively. */
export type CourseLockMode = 'shared' | 'exclusive';

function buildCourseQuery(context: QueryContext): SelectQueryBuilder<DB, 'courses', object> {
  return context.database.selectFrom('courses').where('companyId', '=', context.companyId);
}

function buildSummaryQuery(context: Context): SelectQueryBuilder<DB, 'courses', CourseSummary> {
  return buildCourseQuery(context)
    .select(['id', 'title', 'description', 'lessonCount'])
    .select(buildEnrollmentCounts(context, sql`enrollments.course_id = courses.id`).as('enrollmentCounts'));
}

const rowQuery = new PreparedQuery((context, { id }: Placeholders<{ id: string }>, lockMode?: CourseLockMode) =>
  buildCourseQuery(context)
    .selectAll()
    .where('id', '=', id)
    .$if(lockMode === 'shared', (query) => query.forShare())
    .$if(lockMode === 'exclusive', (query) => query.forUpdate()),
);

export function findCourseRow(context: Context, id: string, lockMode?: CourseLockMode): Promise<CourseRow | undefined> {
  return rowQuery.executeTakeFirst(context, { id }, lockMode);
}

export function findCourseSummary(context: Context, id: string): Promise<CourseSummary | undefined> {
  return buildSummaryQuery(context).where('id', '=', id).executeTakeFirst();
}

export async function selectCoursePage(context: Context, { cursor, limit }: PageQuery): Promise<Page<CourseSummary>> {
  let query = buildSummaryQuery(context).orderBy('title').orderBy('id');
  if (cursor) {
    const [title, id] = decodeCursor(cursor, textCursorSchema);
    query = query.where(sql<boolean>`(title, id) > (${title}, ${id})`);
  }
  return createPage(await query.limit(limit + 1).execute(), limit, ({ title, id }) => [title, id]);
}

export function selectCourseTitles(context: Context): Promise<{ id: string; title: string }[]> {
  return buildCourseQuery(context).select(['id', 'title']).orderBy('title').execute();
}

/** Does nothing when the id is taken. */
export async function insertCourse(context: Context, values: NewCourse): Promise<void> {
  const { companyId, clock } = context;
  await context.database
    .insertInto('courses')
    .values({ ...values, companyId, createdBy: getActorMemberId(context), createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateCourseRow(context: Context, id: string, values: Updateable<Courses>): Promise<void> {
  await context.database
    .updateTable('courses')
    .set(values)
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
}

export async function deleteCourseRow(context: Context, id: string): Promise<void> {
  await context.database
    .deleteFrom('courses')
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
}
