import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import type { CourseRow } from './courses.repository.ts';
import {
  type EnrollmentRow,
  findEnrollmentForUpdate,
  selectOpenEnrollmentsForUpdate,
  updateProgressRows,
} from './enrollments.repository.ts';
import type { Enrollment } from './enrollments.schemas.ts';
import { emitEnrollmentsChanged } from './learning.events.ts';
import { applyProgress } from './progress.ts';

function recordCompletion(context: Context, { id, courseId, memberId }: EnrollmentRow): void {
  recordDomainEvent(context, { type: 'enrollment.completed', entityId: id, data: { courseId, memberId } });
}

/** Adds the lesson to the actor's enrollment. The caller holds a lock on `course`. */
export async function addCompletedLesson(
  context: RequestContext,
  { id: courseId, title: courseTitle, lessonCount }: CourseRow,
  lessonId: string,
): Promise<Enrollment> {
  const { id: memberId, name: memberName } = context.actor;
  const previousRow = requireRecord(await findEnrollmentForUpdate(context, { courseId, memberId }), 'Enrollment');
  const completedLessonIds = [...new Set([...previousRow.completedLessonIds, lessonId])];
  const row = applyProgress(previousRow, { completedLessonIds, lessonCount, now: context.clock.now() });

  updateProgressRows(context, [row]);
  if (row.status === 'completed' && previousRow.status !== 'completed') recordCompletion(context, row);
  emitEnrollmentsChanged(context, courseId, [memberId]);
  return { courseTitle, lessonCount, memberName, ...row };
}

/** For a course whose set of lessons has changed. The caller holds the course's exclusive lock. */
export async function recalculateProgress(context: Context, courseId: string, lessonIds: string[]): Promise<void> {
  const rows = (await selectOpenEnrollmentsForUpdate(context, courseId)).map((row) =>
    applyProgress(row, {
      completedLessonIds: row.completedLessonIds.filter((id) => lessonIds.includes(id)),
      lessonCount: lessonIds.length,
      now: context.clock.now(),
    }),
  );
  updateProgressRows(context, rows);
  for (const row of rows.filter(({ status }) => status === 'completed')) recordCompletion(context, row);
}
