import { z } from 'zod';
import { actorTypeSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';

export const conversationActivitySchema = z
  .object({
    id: z.uuid(),
    type: z.enum([
      'assigned',
      'unassigned',
      'reopened',
      'snoozed',
      'closed',
      'tag_added',
      'tag_removed',
      'follow_up_set',
      'follow_up_due',
      'follow_up_cancelled',
      'follow_up_completed',
    ]),
    actorType: actorTypeSchema,
    actorId: z.uuid().nullable(),
    actorName: z.string().nullable(),
    assigneeId: z.uuid().nullable(),
    assigneeName: z.string().nullable(),
    tagName: z.string().nullable(),
    followUpAt: timestampSchema.nullable(),
    occurredAt: timestampSchema,
  })
  .meta({ id: 'ConversationActivity' });

export type ConversationActivity = z.infer<typeof conversationActivitySchema>;
