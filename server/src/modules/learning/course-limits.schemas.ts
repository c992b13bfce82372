import { z } from 'zod';

/** Each limit is its field's default value, which generated clients can read. */
export const courseLimitsSchema = z.object({
  maxLessonCount: z.int32().default(100),
  maxCharacterCount: z.int32().default(50_000),
  maxQuestionCount: z.int32().default(50),
  minOptionCount: z.int32().default(2),
  maxOptionCount: z.int32().default(8),
});

export const COURSE_LIMITS = courseLimitsSchema.parse({});
