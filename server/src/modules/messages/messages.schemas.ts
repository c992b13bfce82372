import { z } from 'zod';
import { timestampSchema, typedTextSchema } from '../../infrastructure/http/common.schemas.ts';
import { messageDirectionSchema } from '../conversations/conversations.schemas.ts';

export const customerMessageSchema = z
  .object({
    id: z.uuid(),
    conversationId: z.uuid(),
    sequence: z.int32(),
    version: z.int32(),
    direction: messageDirectionSchema,
    authorId: z.uuid().nullable(),
    authorName: z.string().nullable(),
    body: z.string(),
    deliveryState: z.enum(['pending', 'sent', 'failed']),
    sentAt: timestampSchema,
    deliveredAt: timestampSchema.nullable(),
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'CustomerMessage' });

export const newReplySchema = z.object({ id: z.uuid(), body: typedTextSchema.min(1) }).meta({ id: 'NewReply' });

export type CustomerMessage = z.infer<typeof customerMessageSchema>;
export type NewReply = z.infer<typeof newReplySchema>;
