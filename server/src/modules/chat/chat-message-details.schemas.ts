import { z } from 'zod';
import { callSummarySchema } from '../calls/calls.schemas.ts';

const chatActivitySchema = z
  .object({
    type: z.enum(['created', 'renamed', 'added', 'removed', 'left']),
    name: z.string().optional().meta({ description: "The group's new name." }),
    memberIds: z.array(z.uuid()).optional().meta({ description: 'Who was added or removed.' }),
  })
  .meta({ id: 'ChatActivity' });

/** What a message carries besides text and files, with one key per kind of content. Only the server writes it. */
export const chatMessageDetailsSchema = z
  .object({
    document: z.object({ id: z.uuid() }).optional(),
    activity: chatActivitySchema.optional(),
    call: callSummarySchema.optional(),
  })
  .meta({ id: 'ChatMessageDetails' });

export type ChatActivity = z.infer<typeof chatActivitySchema>;
