import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { getCourseRow } from './courses.service.ts';
import type { Enrollment } from './enrollments.schemas.ts';
import { authorizeCourseAccess } from './learning.policy.ts';
import { findLessonReference, findLessonSource } from './lessons.repository.ts';
import type { Lesson, LessonReference, LessonSource } from './lessons.schemas.ts';
import { selectPositionSec, upsertPosition } from './playback-positions.repository.ts';
import { addCompletedLesson } from './progress.service.ts';
import { gradeQuiz, removeCorrectAnswers } from './quiz-grading.ts';
import type { QuizAnswer, QuizResult } from './quiz.schemas.ts';

/** Includes a quiz's correct answers. Does not authorize the actor. */
export async function getLessonSource(context: Context, reference: LessonReference): Promise<LessonSource> {
  return requireRecord(await findLessonSource(context, reference), 'Lesson');
}

export async function getLesson(context: RequestContext, reference: LessonReference): Promise<Lesson> {
  const enrollment = await authorizeCourseAccess(context, reference.courseId);
  const lesson = await getLessonSource(context, reference);
  switch (lesson.type) {
    case 'text':
      return lesson;
    case 'video':
      return {
        ...lesson,
        positionSec: enrollment ? await selectPositionSec(context, enrollment.id, reference.lessonId) : 0,
      };
    case 'quiz':
      return { ...lesson, content: { questions: lesson.content.questions.map(removeCorrectAnswers) } };
  }
}

export async function canDownloadLessonVideo(context: RequestContext, lessonId: string): Promise<boolean> {
  const { courseId } = requireRecord(await findLessonReference(context, lessonId), 'Lesson');
  await authorizeCourseAccess(context, courseId);
  return true;
}

export async function completeLesson(context: RequestContext, reference: LessonReference): Promise<Enrollment> {
  const [course, { type }] = await Promise.all([
    getCourseRow(context, reference.courseId, 'shared'),
    getLessonSource(context, reference),
  ]);
  if (type !== 'quiz') return addCompletedLesson(context, course, reference.lessonId);

  await authorizeCourseAccess(context, course.id);
  throw new ApiError('invalid_input', 'lessonId: a quiz is completed only by a passing attempt.');
}

export async function submitQuizAttempt(
  context: RequestContext,
  reference: LessonReference,
  answers: QuizAnswer[],
): Promise<QuizResult> {
  const course = await getCourseRow(context, reference.courseId, 'shared');
  const enrollment = await authorizeCourseAccess(context, course.id);
  const lesson = await getLessonSource(context, reference);
  if (lesson.type !== 'quiz') throw new ApiError('invalid_input', `lessonId: expected a quiz, not ${lesson.type}.`);

  const grade = gradeQuiz(lesson.content.questions, lesson.passMark, answers);
  if (!grade.isPassed || !enrollment) return { ...grade, enrollment };
  return { ...grade, enrollment: await addCompletedLesson(context, course, reference.lessonId) };
}

/** Stores nothing for a manager who previews the course. */
export async function savePlaybackPosition(
  context: RequestContext,
  reference: LessonReference,
  positionSec: number,
): Promise<void> {
  await getCourseRow(context, reference.courseId, 'shared');
  const enrollment = await authorizeCourseAccess(context, reference.courseId);
  const { type } = await getLessonSource(context, reference);
  if (type !== 'video') throw new ApiError('invalid_input', `lessonId: expected a video, not ${type}.`);
  if (!enrollment) return;
  await upsertPosition(context, { enrollmentId: enrollment.id, lessonId: reference.lessonId, positionSec });
}
