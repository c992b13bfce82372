import { z } from 'zod';
import { timestampSchema, typedTextSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { attachmentSchema, storageKeysSchema, textOrFileCheck } from '../files/files.schemas.ts';
import { mentionSchema } from '../mentions/mentions.schemas.ts';
import { ticketParamsSchema } from '../tickets/ticket-input.schemas.ts';
import { commentVisibilitySchema } from '../tickets/tickets.schemas.ts';

export const commentParamsSchema = ticketParamsSchema.extend({ commentId: z.uuid() });

export const commentQuerySchema = pageQuerySchema.extend({ visibility: commentVisibilitySchema.default('public') });

export const ticketCommentSchema = z
  .object({
    id: z.uuid(),
    ticketId: z.uuid(),
    visibility: commentVisibilitySchema,
    sequence: z.int32().meta({ description: "Gapless among the ticket's comments of one visibility." }),
    version: z.int32(),
    authorId: z.uuid().nullable().meta({ description: 'Null when an automation wrote the comment.' }),
    authorName: z.string().nullable(),
    body: z.string(),
    mentions: z.array(mentionSchema),
    attachments: z.array(attachmentSchema),
    createdAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'TicketComment' });

export const newTicketCommentSchema = z
  .object({
    id: z.uuid(),
    visibility: commentVisibilitySchema,
    body: typedTextSchema,
    storageKeys: storageKeysSchema.optional(),
  })
  .check(textOrFileCheck)
  .meta({ id: 'NewTicketComment' });

export type CommentQuery = z.infer<typeof commentQuerySchema>;
export type TicketComment = z.infer<typeof ticketCommentSchema>;
export type NewTicketComment = z.infer<typeof newTicketCommentSchema>;
