import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import { deleteRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { LessonReference, LessonSource, LessonSummary } from './lessons.schemas.ts';

const summariesQuery = new PreparedQuery((context, { courseId }: Placeholders<{ courseId: string }>) =>
  context.database
    .selectFrom('lessons')
    .select(['id', 'type', 'title', 'passMark', 'durationSec'])
    .where('companyId', '=', context.companyId)
    .where('courseId', '=', courseId)
    .orderBy('sortIndex'),
);

export function selectLessonSummaries(context: Context, courseId: string): Promise<LessonSummary[]> {
  return summariesQuery.execute(context, { courseId });
}

const sourceQuery = new PreparedQuery((context, { courseId, lessonId }: Placeholders<LessonReference>) =>
  context.database
    .selectFrom('lessons')
    .select(['type', 'title', 'content', 'passMark'])
    .where('companyId', '=', context.companyId)
    .where('courseId', '=', courseId)
    .where('id', '=', lessonId)
    .$castTo<LessonSource>(),
);

export function findLessonSource(
  context: Context,
  { courseId, lessonId }: LessonReference,
): Promise<LessonSource | undefined> {
  return sourceQuery.executeTakeFirst(context, { courseId, lessonId });
}

export function findLessonReference(context: Context, lessonId: string): Promise<LessonReference | undefined> {
  return context.database
    .selectFrom('lessons')
    .select(['courseId', 'id as lessonId'])
    .where('companyId', '=', context.companyId)
    .where('id', '=', lessonId)
    .executeTakeFirst();
}

/** Appends the lesson, or replaces it in place. Returns false when the id has another course or another type. */
export async function upsertLesson(
  context: Context,
  { courseId, lessonId }: LessonReference,
  lesson: LessonSource & { durationSec: number | null },
): Promise<boolean> {
  const values = { ...lesson, content: JSON.stringify(lesson.content) };
  const sortIndex = sql<number>`(select coalesce(max(sort_index), 0) + 1 from lessons where course_id = ${courseId})`;
  const row = await context.database
    .insertInto('lessons')
    .values({ ...values, id: lessonId, companyId: context.companyId, courseId, sortIndex })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(values)
        .where('lessons.courseId', '=', courseId)
        .where('lessons.type', '=', lesson.type),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Lessons that `lessonIds` omits, such as one that a colleague has just added, follow in their previous order. */
export async function updateLessonOrder(context: Context, courseId: string, lessonIds: string[]): Promise<void> {
  await sql`
    update lessons set sort_index = ordered.sort_index
    from (
      select id, row_number() over (order by array_position(${lessonIds}::uuid[], id), sort_index) as sort_index
      from lessons where company_id = ${context.companyId} and course_id = ${courseId}
    ) ordered
    where lessons.id = ordered.id
  `.execute(context.database);
}

export async function deleteLessonRow(context: Context, id: string): Promise<void> {
  await deleteRowById(context, 'lessons', id);
}
