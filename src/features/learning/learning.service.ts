import {
  completeLesson,
  type Course,
  type Enrollment,
  type EnrollmentCounts,
  type EnrollmentFilter,
  getCourse,
  getLesson,
  type GetLessonData,
  getOwnEnrollmentCounts,
  type Lesson,
  listOwnEnrollments,
  type QuizAnswer,
  type QuizResult,
  submitQuizAttempt,
} from '@/infrastructure/api/generated';
import { zCourse, zEnrollment, zEnrollmentCounts, zLesson } from '@/infrastructure/api/generated/zod.gen';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query, ResourceReference } from '@/infrastructure/cache/query';
import { getQueryController } from '@/infrastructure/cache/query-registry';

export type LessonReference = GetLessonData['path'];

/** Without `courseId`, the references match every course. */
export function listCourseResources(courseId?: string): ResourceReference[] {
  return [
    { resource: 'course', id: courseId },
    { resource: 'course_enrollments', id: courseId },
  ];
}

export const ownEnrollmentCountsQuery: Query<EnrollmentCounts> = {
  key: 'own-enrollment-counts',
  dependsOn: listCourseResources(),
  fetchData: () => getOwnEnrollmentCounts(),
  persistSchema: zEnrollmentCounts,
};

export function createOwnEnrollmentsQuery(filter: EnrollmentFilter): PaginatedQuery<Enrollment> {
  return definePaginatedQuery({
    key: `own-enrollments:${filter}`,
    dependsOn: listCourseResources(),
    fetchPage: (query) => listOwnEnrollments({ query: { ...query, filter } }),
    persistItemSchema: zEnrollment,
  });
}

export function createCourseQuery(courseId: string): Query<Course> {
  return {
    key: `course:${courseId}`,
    dependsOn: listCourseResources(courseId),
    fetchData: () => getCourse({ path: { courseId } }),
    persistSchema: zCourse,
  };
}

export function createLessonQuery(path: LessonReference): Query<Lesson> {
  return {
    key: `lesson:${path.courseId}:${path.lessonId}`,
    dependsOn: [{ resource: 'course', id: path.courseId }],
    fetchData: () => getLesson({ path }),
    persistSchema: zLesson,
  };
}

function cacheEnrollment(courseId: string, enrollment: Enrollment | null): void {
  getQueryController(createCourseQuery(courseId)).updateData((course) => ({ ...course, enrollment }));
}

export async function saveLessonCompletion(path: LessonReference): Promise<Enrollment> {
  const enrollment = await runMutation({
    request: completeLesson({ path }),
    changes: { resource: 'course_enrollments', id: path.courseId },
  });
  cacheEnrollment(path.courseId, enrollment);
  return enrollment;
}

export async function saveQuizAttempt(path: LessonReference, answers: QuizAnswer[]): Promise<QuizResult> {
  const result = await runMutation({
    request: submitQuizAttempt({ path, body: { answers } }),
    // This also refetches the questions, which a `quiz_changed` refusal needs.
    changes: { resource: 'course', id: path.courseId },
  });
  cacheEnrollment(path.courseId, result.enrollment);
  return result;
}
