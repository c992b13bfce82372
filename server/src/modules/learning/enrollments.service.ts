import type { Context } from '../../infrastructure/context.ts';
import type { JsonPage } from '../../infrastructure/database/json-page.repository.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import type { PageQuery } from '../../infrastructure/http/pagination.ts';
import { deleteNotifications } from '../notifications/notifications.service.ts';
import { assertTeamsExist } from '../teams/teams.service.ts';
import { selectAssignees } from './assignees.repository.ts';
import { getCourseRow } from './courses.service.ts';
import { applyDueSchedule, buildDueSchedule } from './due-dates.service.ts';
import { findEnrollment, selectCourseEnrollmentPage } from './enrollment-view.repository.ts';
import { deleteEnrollmentRow, insertEnrollments, selectOpenEnrollmentsForUpdate } from './enrollments.repository.ts';
import type { CourseAssignment, Enrollment } from './enrollments.schemas.ts';
import { emitEnrollmentsChanged } from './learning.events.ts';

async function getEnrollment(context: Context, id: string): Promise<Enrollment> {
  return requireRecord(await findEnrollment(context, { id }), 'Enrollment');
}

async function listActiveAssigneeIds(context: Context, assignment: CourseAssignment): Promise<string[]> {
  await assertTeamsExist(context, assignment.teamIds);
  const members = await selectAssignees(context, assignment);
  const existingIds = new Set(members.map(({ id }) => id));
  const missingId = assignment.memberIds.find((id) => !existingIds.has(id));
  if (missingId) throw new ApiError('not_found', `Member ${missingId} not found.`);
  return members.filter(({ status }) => status === 'active').map(({ id }) => id);
}

/** Enrolls the members and the teams' current members. One who is still taking the course gets the new due date. */
export async function assignCourse(
  context: Context,
  courseId: string,
  assignment: CourseAssignment,
): Promise<{ assignedCount: number }> {
  const { lessonCount } = await getCourseRow(context, courseId, 'exclusive');
  if (lessonCount === 0) throw new ApiError('course_empty', 'A course without lessons cannot be assigned.');

  const memberIds = await listActiveAssigneeIds(context, assignment);
  const createdRows = await insertEnrollments(context, courseId, memberIds);
  for (const { id, memberId } of createdRows) {
    recordDomainEvent(context, { type: 'enrollment.created', entityId: id, data: { courseId, memberId } });
  }

  if (assignment.dueDate !== null) {
    const rescheduledIds = (await selectOpenEnrollmentsForUpdate(context, courseId))
      .filter(({ memberId, dueDate }) => dueDate !== assignment.dueDate && memberIds.includes(memberId))
      .map(({ id }) => id);
    await applyDueSchedule(context, rescheduledIds, await buildDueSchedule(context, assignment.dueDate));
  }
  emitEnrollmentsChanged(context, courseId, memberIds);
  return { assignedCount: createdRows.length };
}

export async function listCourseEnrollments(
  context: Context,
  courseId: string,
  query: PageQuery,
): Promise<JsonPage<Enrollment>> {
  await getCourseRow(context, courseId);
  return selectCourseEnrollmentPage(context, courseId, query);
}

export async function setEnrollmentDueDate(context: Context, id: string, dueDate: string | null): Promise<Enrollment> {
  const enrollment = await getEnrollment(context, id);
  if (enrollment.dueDate === dueDate) return enrollment;

  await applyDueSchedule(context, [enrollment.id], await buildDueSchedule(context, dueDate));
  emitEnrollmentsChanged(context, enrollment.courseId, [enrollment.memberId]);
  return getEnrollment(context, id);
}

export async function deleteEnrollment(context: Context, id: string): Promise<void> {
  const { courseId, memberId } = await getEnrollment(context, id);
  await getCourseRow(context, courseId, 'exclusive');
  await deleteEnrollmentRow(context, id);
  await deleteNotifications(context, { entityId: courseId, memberId });
  emitEnrollmentsChanged(context, courseId, [memberId]);
}
