import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { cardSchema } from './cards.schemas.ts';
import { proposalSchema } from './proposals.schemas.ts';

export const MAX_INPUT_LENGTH = 4000;
export const MAX_CLIP_DURATION_SEC = 60;

const languageSchema = z.enum(['en', 'es']).default('en').meta({ description: "The language of the member's app." });

// The service checks the length, because the refusal is 429 and not a validation error.
const inputTextSchema = z
  .string()
  .trim()
  .min(1)
  .meta({ description: `More than ${MAX_INPUT_LENGTH} characters give 429 assistant_input_too_long.` });

export const assistantStatusSchema = z
  .object({
    modelName: z.string().nullable().meta({ description: 'Null when no language model is configured.' }),
    canTranscribe: z.boolean(),
    remainingRequestCount: z.int32(),
    maxInputLength: z.int32(),
    maxClipDurationSec: z.int32(),
  })
  .meta({ id: 'AssistantStatus' });

export const assistantMessageSchema = z
  .object({
    id: z.uuid(),
    memberId: z.uuid(),
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    isDictated: z.boolean(),
    cards: z.array(cardSchema),
    proposals: z.array(proposalSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AssistantMessage' });

export const newAssistantMessageSchema = z
  .object({ id: z.uuid(), text: inputTextSchema, language: languageSchema, isDictated: z.boolean().default(false) })
  .meta({ id: 'NewAssistantMessage' });

export const exchangeSchema = z.object({ question: assistantMessageSchema, answer: assistantMessageSchema });

export const transcriptionInputSchema = z.object({
  storageKey: z.uuid().meta({ description: "The caller's unattached upload, in m4a or WebM. The request deletes it." }),
  language: languageSchema,
});

const writingTaskSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('draft') }),
    z.object({ type: z.literal('summarize') }),
    z.object({ type: z.literal('rewrite'), text: inputTextSchema, style: z.enum(['friendly', 'formal', 'short']) }),
    z.object({ type: z.literal('translate'), text: inputTextSchema, target: z.enum(['customer', 'en', 'es']) }),
  ])
  .meta({ id: 'WritingTask' });

export const writingRequestSchema = z.object({ task: writingTaskSchema, language: languageSchema });

export const generatedTextSchema = z.object({ text: z.string() });

export type Language = z.infer<typeof languageSchema>;
export type AssistantStatus = z.infer<typeof assistantStatusSchema>;
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;
export type NewAssistantMessage = z.infer<typeof newAssistantMessageSchema>;
export type Exchange = z.infer<typeof exchangeSchema>;
export type TranscriptionInput = z.infer<typeof transcriptionInputSchema>;
export type WritingTask = z.infer<typeof writingTaskSchema>;
export type WritingRequest = z.infer<typeof writingRequestSchema>;
