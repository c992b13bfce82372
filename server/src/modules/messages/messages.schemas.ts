import { z } from 'zod';
import { timestampSchema, typedTextSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { messageDetailsSchema } from '../channels/message-details.schemas.ts';
import { conversationParamsSchema, messageDirectionSchema } from '../conversations/conversations.schemas.ts';
import { deliveryFailureReasonSchema } from '../delivery/delivery.schemas.ts';
import { emailHeadersSchema } from '../email/email.schemas.ts';
import { attachmentSchema, storageKeysSchema, textOrFileCheck } from '../files/files.schemas.ts';
import { templateSelectionSchema } from '../whatsapp/whatsapp.schemas.ts';

export const messageParamsSchema = conversationParamsSchema.extend({ messageId: z.uuid() });

export const messagePageQuerySchema = pageQuerySchema.extend({
  maxSequence: z.coerce
    .number()
    .check(z.int32())
    .min(1)
    .optional()
    .meta({ description: 'Starts the page at this sequence instead of the newest message.' }),
});

const messageQuoteSchema = z
  .object({
    sequence: z.int32(),
    direction: messageDirectionSchema,
    authorName: z.string().nullable(),
    preview: z.string(),
    isDeleted: z.boolean(),
  })
  .meta({ id: 'MessageQuote' });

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
    attachments: z.array(attachmentSchema),
    quote: messageQuoteSchema.nullable(),
    deliveryState: z.enum(['pending', 'sent', 'failed']),
    failureReason: deliveryFailureReasonSchema.nullable(),
    details: messageDetailsSchema,
    isAutomatic: z.boolean().meta({ description: 'A machine sent the message, so automations never answer it.' }),
    sentAt: timestampSchema,
    deliveredAt: timestampSchema.nullable(),
    readAt: timestampSchema.nullable(),
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'CustomerMessage' });

export const newReplySchema = z
  .object({
    id: z.uuid(),
    body: typedTextSchema,
    storageKeys: storageKeysSchema.optional(),
    details: z.object({ email: emailHeadersSchema.optional() }).optional(),
    template: templateSelectionSchema.optional().meta({ description: 'Its text replaces `body`.' }),
    quotedSequence: z.int32().min(1).optional(),
    lastSeenSequence: z
      .int32()
      .min(0)
      .optional()
      .meta({ description: "A colleague's reply after this sequence gives 409 reply_conflict." }),
  })
  .check(textOrFileCheck)
  .meta({ id: 'NewReply' });

export type CustomerMessage = z.infer<typeof customerMessageSchema>;
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;
export type NewReply = z.infer<typeof newReplySchema>;
