import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';

const MAX_COMMENT_LENGTH = 1000;

export const newRatingSchema = z.object({
  id: z.uuid(),
  score: z.int32().min(1).max(5),
  comment: z.string().trim().max(MAX_COMMENT_LENGTH).default(''),
});

export const ratingSchema = z
  .object({ id: z.uuid(), score: z.int32(), comment: z.string(), createdAt: timestampSchema })
  .meta({ id: 'ConversationRating' });

export const ratingRequestSchema = z
  .object({ state: z.enum(['not_requested', 'requested', 'submitted']) })
  .meta({ id: 'RatingRequest' });

export type NewRating = z.infer<typeof newRatingSchema>;
export type Rating = z.infer<typeof ratingSchema>;
export type RatingRequest = z.infer<typeof ratingRequestSchema>;
