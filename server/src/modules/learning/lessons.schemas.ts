import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { nameSchema } from '../../infrastructure/http/common.schemas.ts';
import { attachmentSchema } from '../files/files.schemas.ts';
import { COURSE_LIMITS } from './course-limits.schemas.ts';
import { formattedTextSchema } from './formatted-text.schemas.ts';
import { quizQuestionSchema, quizSourceSchema } from './quiz.schemas.ts';

export const lessonParamsSchema = z.object({ courseId: z.uuid(), lessonId: z.uuid().toLowerCase() });

const textLessonSchema = z.object({ type: z.literal('text'), title: nameSchema, content: formattedTextSchema });
const videoLessonSchema = z.object({ type: z.literal('video'), title: nameSchema, content: attachmentSchema });
const quizLessonSchema = z.object({
  type: z.literal('quiz'),
  title: nameSchema,
  content: quizSourceSchema,
  passMark: z.int32().min(1).max(100).meta({ id: 'PassMark' }),
});

/** What an author edits. */
export const lessonSourceSchema = z
  .discriminatedUnion('type', [textLessonSchema, videoLessonSchema, quizLessonSchema])
  .meta({ id: 'LessonSource' });

export const lessonInputSchema = z
  .discriminatedUnion('type', [
    textLessonSchema,
    videoLessonSchema.extend({ content: z.object({ storageKey: z.uuid().toLowerCase() }) }),
    quizLessonSchema,
  ])
  .meta({ id: 'LessonInput' });

export const playbackPositionSchema = z.object({ positionSec: z.int32().min(0).max(secondsInDay) });

/** What a member takes. */
export const lessonSchema = z
  .discriminatedUnion('type', [
    textLessonSchema,
    videoLessonSchema.extend(playbackPositionSchema.shape),
    quizLessonSchema.extend({ content: z.object({ questions: z.array(quizQuestionSchema) }) }),
  ])
  .meta({ id: 'Lesson' });

export const lessonSummarySchema = z
  .object({
    id: z.uuid(),
    type: z.enum(['text', 'video', 'quiz']).meta({ id: 'LessonType' }),
    title: z.string(),
    passMark: z.int32().nullable(),
    durationSec: z.int32().nullable().meta({ description: "A video's length, or a text's reading time." }),
  })
  .meta({ id: 'LessonSummary' });

export const lessonOrderSchema = z.object({ lessonIds: z.array(z.uuid()).max(COURSE_LIMITS.maxLessonCount) });

export type Lesson = z.infer<typeof lessonSchema>;
export type LessonSource = z.infer<typeof lessonSourceSchema>;
export type LessonInput = z.infer<typeof lessonInputSchema>;
export type LessonSummary = z.infer<typeof lessonSummarySchema>;
export type LessonReference = z.infer<typeof lessonParamsSchema>;
