import { z } from 'zod';
import { COURSE_LIMITS } from './course-limits.schemas.ts';

const MAX_ITEM_COUNT = 1000;
const MAX_URL_LENGTH = 2000;

const textSpanSchema = z
  .object({
    text: z.string().min(1).max(COURSE_LIMITS.maxCharacterCount),
    isBold: z.boolean().optional(),
    isItalic: z.boolean().optional(),
    url: z
      .string()
      .max(MAX_URL_LENGTH)
      .regex(/^(https?:\/\/|mailto:|tel:)\S+$/)
      .optional(),
  })
  .meta({ id: 'TextSpan' });

const textBlockSchema = z
  .object({
    type: z.enum(['paragraph', 'heading', 'subheading', 'quote', 'bullet_list', 'numbered_list']),
    lines: z
      .array(z.array(textSpanSchema).min(1).max(MAX_ITEM_COUNT))
      .min(1)
      .max(MAX_ITEM_COUNT)
      .meta({ description: "A list's items, or the paragraphs of any other block." }),
  })
  .meta({ id: 'TextBlock' });

export type TextSpan = z.infer<typeof textSpanSchema>;
export type TextBlock = z.infer<typeof textBlockSchema>;

export function getPlainText(blocks: TextBlock[]): string {
  return blocks.flatMap(({ lines }) => lines.map((spans) => spans.map(({ text }) => text).join(''))).join('\n');
}

/** Plain strings with a closed set of attributes. No part of it is ever parsed as markup. */
export const formattedTextSchema = z
  .object({
    blocks: z
      .array(textBlockSchema)
      .min(1)
      .max(MAX_ITEM_COUNT)
      .refine(
        (blocks) => getPlainText(blocks).length <= COURSE_LIMITS.maxCharacterCount,
        `expected at most ${COURSE_LIMITS.maxCharacterCount} characters`,
      ),
  })
  .meta({ id: 'FormattedText' });
