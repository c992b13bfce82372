import { secondsInMinute } from 'date-fns/constants';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { attachFiles } from '../files/attachments.service.ts';
import type { Attachment } from '../files/files.schemas.ts';
import { COURSE_LIMITS } from './course-limits.schemas.ts';
import { updateCourseRow } from './courses.repository.ts';
import { getCourseRow, getCourseSummary } from './courses.service.ts';
import { getPlainText } from './formatted-text.schemas.ts';
import { emitCourseChanged } from './learning.events.ts';
import {
  deleteLessonRow,
  findLessonSource,
  selectLessonSummaries,
  updateLessonOrder,
  upsertLesson,
} from './lessons.repository.ts';
import { type LessonInput, type LessonReference, type LessonSource } from './lessons.schemas.ts';
import { getLessonSource } from './lessons.service.ts';
import { deleteLessonPositions } from './playback-positions.repository.ts';
import { recalculateProgress } from './progress.service.ts';

const READING_WORDS_PER_MINUTE = 200;
// The containers that both iOS and Android play.
const VIDEO_MIME_TYPES = ['video/mp4', 'video/x-m4v', 'video/quicktime'];

function getDurationSec(lesson: LessonSource): number | null {
  if (lesson.type === 'quiz') return null;
  if (lesson.type === 'video') return lesson.content.durationSec;
  const wordCount = getPlainText(lesson.content.blocks).split(/\s+/).length;
  return Math.ceil((wordCount * secondsInMinute) / READING_WORDS_PER_MINUTE);
}

async function attachVideo(context: Context, lessonId: string, storageKey: string): Promise<Attachment> {
  const [video] = await attachFiles(context, { holderType: 'lesson', holderId: lessonId }, [storageKey]);
  if (video && VIDEO_MIME_TYPES.includes(video.mime)) return video;
  throw new ApiError('lesson_video_unsupported', `storageKey: expected one of ${VIDEO_MIME_TYPES.join(', ')}.`);
}

function getVideoKey(lesson: LessonSource): string | undefined {
  return lesson.type === 'video' ? lesson.content.storageKey : undefined;
}

async function applyLessonSetChange(context: Context, courseId: string): Promise<void> {
  const lessonIds = (await selectLessonSummaries(context, courseId)).map(({ id }) => id);
  await updateCourseRow(context, courseId, { lessonCount: lessonIds.length });
  await recalculateProgress(context, courseId, lessonIds);
}

/** Appends a lesson, or replaces one. Whoever has completed a replaced lesson keeps it completed. */
export async function saveLesson(
  context: Context,
  reference: LessonReference,
  input: LessonInput,
): Promise<LessonSource> {
  const { courseId, lessonId } = reference;
  const { lessonCount } = await getCourseRow(context, courseId, 'exclusive');
  const previousLesson = await findLessonSource(context, reference);
  if (!previousLesson && lessonCount >= COURSE_LIMITS.maxLessonCount) {
    throw new ApiError('lesson_limit_reached', `A course has at most ${COURSE_LIMITS.maxLessonCount} lessons.`);
  }

  const lesson: LessonSource =
    input.type === 'video'
      ? { ...input, content: await attachVideo(context, lessonId, input.content.storageKey) }
      : input;
  const isSaved = await upsertLesson(context, reference, { ...lesson, durationSec: getDurationSec(lesson) });
  if (!isSaved) throw new ApiError('id_conflict', 'lessonId belongs to a lesson of another course or type.');

  if (!previousLesson) await applyLessonSetChange(context, courseId);
  else if (getVideoKey(previousLesson) !== getVideoKey(lesson)) await deleteLessonPositions(context, lessonId);
  emitCourseChanged(context, courseId);
  return lesson;
}

export async function deleteLesson(context: Context, reference: LessonReference): Promise<void> {
  const { id: courseId, lessonCount } = await getCourseRow(context, reference.courseId, 'exclusive');
  await getLessonSource(context, reference);
  if (lessonCount === 1 && (await getCourseSummary(context, courseId)).enrollmentCounts.toDo > 0) {
    throw new ApiError('last_lesson', 'A course with open enrollments must keep at least one lesson.');
  }

  await deleteLessonRow(context, reference.lessonId);
  await applyLessonSetChange(context, courseId);
  emitCourseChanged(context, courseId);
}

export async function reorderLessons(context: Context, courseId: string, lessonIds: string[]): Promise<void> {
  await getCourseRow(context, courseId, 'exclusive');
  await updateLessonOrder(context, courseId, lessonIds);
  emitCourseChanged(context, courseId);
}
