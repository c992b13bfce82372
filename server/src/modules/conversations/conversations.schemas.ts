import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { channelTypeSchema } from '../channels/channels.schemas.ts';

export const conversationParamsSchema = z.object({ conversationId: z.uuid() });

const conversationStatusSchema = z.enum(['open', 'snoozed', 'closed']).meta({ id: 'ConversationStatus' });

export const messageDirectionSchema = z.enum(['in', 'out']);

const conversationFilterSchema = z
  .enum(['all', 'mine', 'unassigned', 'follow_up_due'])
  .meta({ id: 'ConversationFilter' });

export const conversationQuerySchema = pageQuerySchema.extend({
  filter: conversationFilterSchema.default('all'),
  status: conversationStatusSchema.optional().meta({ description: 'Defaults to open, except for follow_up_due.' }),
});

export const conversationSchema = z
  .object({
    id: z.uuid(),
    channel: channelTypeSchema,
    status: conversationStatusSchema,
    contactId: z.uuid(),
    contactName: z.string(),
    contactOrg: z.string().nullable(),
    assigneeId: z.uuid().nullable(),
    assigneeName: z.string().nullable(),
    followUpAt: timestampSchema.nullable(),
    lastMessageAt: timestampSchema,
    lastMessagePreview: z.string(),
    lastMessageDirection: messageDirectionSchema,
    lastMessageAuthorId: z.uuid().nullable(),
    lastSequence: z.int32(),
    lastReadSequence: z.int32(),
    unreadCount: z.int32(),
  })
  .meta({ id: 'Conversation' });

export const conversationDetailSchema = conversationSchema
  .extend({
    unreadBy: z.array(z.uuid()).meta({ description: 'Members with inbox access who have an unread customer message.' }),
    unverifiedEmail: z.string().nullable(),
  })
  .meta({ id: 'ConversationDetail' });

export const conversationChangesSchema = z
  .object({ assigneeId: z.uuid().nullable(), status: z.enum(['open', 'closed']) })
  .partial()
  .meta({ id: 'ConversationChanges' });

export const readStateSchema = z.object({ lastReadSequence: z.int32().min(0) });

export const conversationCountsSchema = z
  .object({
    all: z.int32(),
    mine: z.int32(),
    unassigned: z.int32(),
    followUpDue: z.int32(),
    unread: z
      .int32()
      .meta({ description: "Open conversations, the caller's or unassigned, that the caller has not read." }),
  })
  .meta({ id: 'ConversationCounts' });

export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;
export type ConversationChanges = z.infer<typeof conversationChangesSchema>;
export type ConversationCounts = z.infer<typeof conversationCountsSchema>;
