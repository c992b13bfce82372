import { z } from 'zod';

const MAX_SEARCH_TERM_LENGTH = 100;

export const searchTermSchema = z.string().trim().min(1).max(MAX_SEARCH_TERM_LENGTH);

export const textRangeSchema = z
  .object({ start: z.int32(), end: z.int32() })
  .meta({ id: 'TextRange', description: 'UTF-16 offsets; end is exclusive.' });

export const excerptSchema = z
  .object({ text: z.string(), highlights: z.array(textRangeSchema) })
  .meta({ id: 'Excerpt' });

export type TextRange = z.infer<typeof textRangeSchema>;
export type Excerpt = z.infer<typeof excerptSchema>;
