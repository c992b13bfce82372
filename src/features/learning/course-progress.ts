import type { Course, LessonSummary } from '@/infrastructure/api/generated';

export function isLessonCompleted({ enrollment }: Course, lessonId: string): boolean {
  return enrollment?.completedLessonIds.includes(lessonId) ?? false;
}

/** Returns undefined for a manager who previews the course. */
export function findUnfinishedLesson(course: Course): LessonSummary | undefined {
  return course.enrollment ? course.lessons.find(({ id }) => !isLessonCompleted(course, id)) : undefined;
}

/** Returns the lesson after `lessonId`; after the last one, the first that was skipped. */
export function findNextLesson(course: Course, lessonId: string): LessonSummary | undefined {
  const lessonIndex = course.lessons.findIndex(({ id }) => id === lessonId);
  return course.lessons[lessonIndex + 1] ?? findUnfinishedLesson(course);
}
