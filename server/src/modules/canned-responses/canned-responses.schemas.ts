import { z } from 'zod';
import { typedTextSchema } from '../../infrastructure/http/common.schemas.ts';

const MAX_SHORTCUT_LENGTH = 40;

export const cannedResponseParamsSchema = z.object({ cannedResponseId: z.uuid() });

export const cannedResponseSchema = z
  .object({
    id: z.uuid(),
    shortcut: z.string(),
    body: z.string(),
    isShared: z.boolean(),
    authorId: z.uuid(),
    canEdit: z.boolean(),
  })
  .meta({ id: 'CannedResponse' });

export const cannedResponseInputSchema = z
  .object({
    shortcut: z
      .string()
      .trim()
      .toLowerCase()
      .max(MAX_SHORTCUT_LENGTH)
      .regex(/^[^\s/]+$/)
      .meta({ description: 'What an agent types after "/".' }),
    body: typedTextSchema.min(1).meta({ description: 'The app replaces variables such as {{contact.firstName}}.' }),
    isShared: z.boolean(),
  })
  .meta({ id: 'CannedResponseInput' });

export const newCannedResponseSchema = cannedResponseInputSchema
  .extend({ id: z.uuid() })
  .meta({ id: 'NewCannedResponse' });

export type CannedResponse = z.infer<typeof cannedResponseSchema>;
export type CannedResponseInput = z.infer<typeof cannedResponseInputSchema>;
export type NewCannedResponse = z.infer<typeof newCannedResponseSchema>;
