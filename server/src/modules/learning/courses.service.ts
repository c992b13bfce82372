import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { deleteNotifications } from '../notifications/notifications.service.ts';
import {
  type CourseLockMode,
  type CourseRow,
  deleteCourseRow,
  findCourseRow,
  findCourseSummary,
  insertCourse,
  updateCourseRow,
} from './courses.repository.ts';
import type { Course, CourseInput, CourseSummary, NewCourse } from './courses.schemas.ts';
import { emitCourseChanged } from './learning.events.ts';
import { authorizeCourseAccess } from './learning.policy.ts';
import { selectLessonSummaries } from './lessons.repository.ts';

/** Does not authorize the actor. A transaction locks the course before any of its enrollments. */
export async function getCourseRow(context: Context, courseId: string, lockMode?: CourseLockMode): Promise<CourseRow> {
  return requireRecord(await findCourseRow(context, courseId, lockMode), 'Course');
}

export async function getCourse(context: RequestContext, courseId: string): Promise<Course> {
  const [enrollment, { id, title, description }, lessons] = await Promise.all([
    authorizeCourseAccess(context, courseId),
    getCourseRow(context, courseId),
    selectLessonSummaries(context, courseId),
  ]);
  return { id, title, description, enrollment, lessons };
}

export async function getCourseSummary(context: Context, courseId: string): Promise<CourseSummary> {
  return requireRecord(await findCourseSummary(context, courseId), 'Course');
}

export async function createCourse(context: RequestContext, input: NewCourse): Promise<Course> {
  await insertCourse(context, input);
  const course = await findCourseRow(context, input.id);
  if (course?.createdBy !== context.actor.id) throw new ApiError('id_conflict', 'The id belongs to another course.');
  emitCourseChanged(context, course.id);
  return getCourse(context, course.id);
}

export async function updateCourse(context: RequestContext, courseId: string, input: CourseInput): Promise<Course> {
  await updateCourseRow(context, courseId, input);
  emitCourseChanged(context, courseId);
  return getCourse(context, courseId);
}

/** Also deletes its lessons, videos and enrollments. */
export async function deleteCourse(context: Context, courseId: string): Promise<void> {
  await getCourseRow(context, courseId, 'exclusive');
  await deleteCourseRow(context, courseId);
  await deleteNotifications(context, { entityId: courseId });
  emitCourseChanged(context, courseId);
}
