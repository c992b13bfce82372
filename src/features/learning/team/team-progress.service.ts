import { t } from 'i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import {
  assignCourse,
  type CourseAssignment,
  type CourseSummary,
  deleteEnrollment,
  type Enrollment,
  getCourseSummary,
  listCourseEnrollments,
  listCourses,
  updateEnrollment,
} from '@/infrastructure/api/generated';
import { zCourseSummary } from '@/infrastructure/api/generated/zod.gen';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';
import { listCourseResources } from '../learning.service';

export const courseSummariesQuery: PaginatedQuery<CourseSummary> = definePaginatedQuery({
  key: 'course-summaries',
  dependsOn: listCourseResources(),
  fetchPage: (query) => listCourses({ query }),
  persistItemSchema: zCourseSummary,
});

export function createCourseSummaryQuery(courseId: string): Query<CourseSummary> {
  return {
    key: `course-summary:${courseId}`,
    dependsOn: listCourseResources(courseId),
    fetchData: () => getCourseSummary({ path: { courseId } }),
  };
}

export function createCourseEnrollmentsQuery(courseId: string): PaginatedQuery<Enrollment> {
  return definePaginatedQuery({
    key: `course-enrollments:${courseId}`,
    dependsOn: listCourseResources(courseId),
    fetchPage: (query) => listCourseEnrollments({ path: { courseId }, query }),
  });
}

function changeEnrollments<TResult>(courseId: string, request: Promise<{ data: TResult }>): Promise<TResult> {
  return runMutation({ request, changes: { resource: 'course_enrollments', id: courseId } });
}

export async function saveAssignment(courseId: string, body: CourseAssignment): Promise<void> {
  const { assignedCount: count } = await changeEnrollments(courseId, assignCourse({ path: { courseId }, body }));
  showToast({
    message: count > 0 ? t('learning.assignment.assigned', { count }) : t('learning.assignment.alreadyAssigned'),
  });
}

export function saveDueDate({ id: enrollmentId, courseId }: Enrollment, dueDate: string | null): void {
  changeEnrollments(courseId, updateEnrollment({ path: { enrollmentId }, body: { dueDate } })).then(
    () => showToast({ message: t('learning.progress.dueDateSaved') }),
    showErrorToast,
  );
}

export async function confirmEnrollmentDeletion({ id, courseId, memberName: name }: Enrollment): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('learning.progress.unassignTitle', { name }),
    message: t('learning.progress.unassignMessage'),
    confirmLabel: t('learning.progress.unassign'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await changeEnrollments(courseId, deleteEnrollment({ path: { enrollmentId: id } })).then(
    () => showToast({ message: t('learning.progress.unassignedToast', { name }) }),
    showErrorToast,
  );
}
