import { z } from 'zod';
import { timestampSchema, typedTextSchema } from '../../infrastructure/http/common.schemas.ts';

export const MAX_HANDOVER_COUNT = 100;

const handoverItemSchema = z
  .object({
    conversationId: z.uuid(),
    contactId: z.uuid(),
    contactName: z.string(),
    reason: z.enum(['waiting', 'follow_up']),
    time: timestampSchema.meta({ description: 'When the wait began, or when the follow-up is due.' }),
  })
  .meta({ id: 'HandoverItem' });

export const handoverOfferSchema = z
  .object({
    items: z.array(handoverItemSchema).meta({ description: 'Earliest time first.' }),
    hasMoreItems: z.boolean(),
    colleagueIds: z.array(z.uuid()).meta({ description: 'The other members with inbox access who are checked in.' }),
  })
  .meta({ id: 'HandoverOffer' });

export const handoverSchema = z
  .object({
    conversationIds: z.array(z.uuid().toLowerCase()).min(1).max(MAX_HANDOVER_COUNT),
    assigneeId: z.uuid().toLowerCase(),
    note: typedTextSchema.meta({ description: 'Unless empty, it is added to each conversation as an internal note.' }),
  })
  .meta({ id: 'Handover' });

export const handoverResultSchema = z.object({
  reassignedCount: z.int32().meta({ description: 'How many of the conversations the assignee now has.' }),
});

export type HandoverItem = z.infer<typeof handoverItemSchema>;
export type HandoverOffer = z.infer<typeof handoverOfferSchema>;
export type Handover = z.infer<typeof handoverSchema>;
export type HandoverResult = z.infer<typeof handoverResultSchema>;
