import { z } from 'zod';
import { COURSE_LIMITS } from './course-limits.schemas.ts';
import { enrollmentSchema } from './enrollments.schemas.ts';

const uniqueIdsCheck = z.refine<{ id: string }[]>(
  (items) => new Set(items.map(({ id }) => id)).size === items.length,
  'expected unique ids',
);

const optionSchema = z.object({ id: z.uuid(), text: z.string().trim().min(1).max(300) });

/** What a member sees: no correct answers and no explanation. */
export const quizQuestionSchema = z
  .object({
    id: z.uuid(),
    prompt: z.string().trim().min(1).max(500),
    isMultipleChoice: z.boolean(),
    options: z.array(optionSchema),
  })
  .meta({ id: 'QuizQuestion' });

const questionSourceSchema = quizQuestionSchema
  .extend({
    options: z
      .array(optionSchema.extend({ isCorrect: z.boolean() }).meta({ id: 'OptionSource' }))
      .min(COURSE_LIMITS.minOptionCount)
      .max(COURSE_LIMITS.maxOptionCount)
      .check(uniqueIdsCheck),
    explanation: z.string().trim().max(1000).meta({ description: 'Shown after a wrong answer.' }),
  })
  .refine(
    ({ isMultipleChoice, options }) => {
      const correctCount = options.filter(({ isCorrect }) => isCorrect).length;
      return isMultipleChoice ? correctCount >= 1 : correctCount === 1;
    },
    { path: ['options'], error: 'expected one correct option, or at least one when isMultipleChoice is true' },
  )
  .meta({ id: 'QuestionSource' });

export const quizSourceSchema = z
  .object({ questions: z.array(questionSourceSchema).min(1).max(COURSE_LIMITS.maxQuestionCount).check(uniqueIdsCheck) })
  .meta({ id: 'QuizSource' });

const quizAnswerSchema = z
  .object({ questionId: z.uuid(), optionIds: z.array(z.uuid()).min(1).max(COURSE_LIMITS.maxOptionCount) })
  .meta({ id: 'QuizAnswer' });

export const quizAttemptSchema = z.object({ answers: z.array(quizAnswerSchema).max(COURSE_LIMITS.maxQuestionCount) });

export const quizResultSchema = z
  .object({
    score: z.int32().meta({ description: 'The percentage of questions that were answered correctly.' }),
    passMark: z.int32(),
    isPassed: z.boolean(),
    wrongAnswers: z.array(z.object({ questionId: z.uuid(), explanation: z.string() })),
    enrollment: enrollmentSchema.nullable().meta({ description: 'Null for a manager who previews the course.' }),
  })
  .meta({ id: 'QuizResult' });

export type QuizQuestion = z.infer<typeof quizQuestionSchema>;
export type QuestionSource = z.infer<typeof questionSourceSchema>;
export type QuizAnswer = z.infer<typeof quizAnswerSchema>;
export type QuizResult = z.infer<typeof quizResultSchema>;
