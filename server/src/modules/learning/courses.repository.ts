import { type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import { deleteRowById, updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { Courses, DB } from '../../infrastructure/database/schema.generated.ts';
import { selectTextOrderedPage } from '../../infrastructure/database/text-ordered-page.repository.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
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

export function selectCoursePage(context: Context, query: PageQuery): Promise<Page<CourseSummary>> {
  return selectTextOrderedPage(buildSummaryQuery(context), 'title', query);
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
  await updateRowById(context, 'courses', id, values);
}

export async function deleteCourseRow(context: Context, id: string): Promise<void> {
  await deleteRowById(context, 'courses', id);
}
