import { useState } from 'react';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Course, Enrollment } from '@/infrastructure/api/generated';
import { findNextLesson } from '../course-progress';

/** What every kind of lesson is rendered from, besides its content. */
export interface LessonProps {
  course: Course;
  lessonId: string;
}

interface LessonFlow {
  nextStepLabelKey: 'learning.lesson.next' | 'learning.lesson.finish';
  /** `enrollment` is the one that the server returned for this lesson. */
  openNextStep: (enrollment: Enrollment | null) => void;
}

/** After a lesson comes the completion screen if it finished the course, or else the next lesson, or the course. */
export function useLessonFlow({ course, lessonId }: LessonProps): LessonFlow {
  const navigation = useAppNavigation();
  const [initialStatus] = useState(course.enrollment?.status);
  const courseId = course.id;

  function hasFinishedCourse(enrollment: Enrollment | null): boolean {
    return enrollment?.status === 'completed' && initialStatus !== 'completed';
  }

  function openNextStep(enrollment: Enrollment | null): void {
    // The member may have left while the lesson was being saved.
    if (!navigation.isFocused()) return;
    const nextLesson = findNextLesson({ ...course, enrollment }, lessonId);
    if (hasFinishedCourse(enrollment)) navigation.replace('CourseCompletion', { courseId });
    else if (nextLesson) navigation.replace('Lesson', { courseId, lessonId: nextLesson.id });
    else navigation.popTo('Course', { courseId });
  }

  const hasNextLesson = !hasFinishedCourse(course.enrollment) && findNextLesson(course, lessonId) !== undefined;
  return { openNextStep, nextStepLabelKey: hasNextLesson ? 'learning.lesson.next' : 'learning.lesson.finish' };
}
