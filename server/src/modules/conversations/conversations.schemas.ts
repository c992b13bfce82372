import { z } from 'zod';
import { timeInputSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { channelTypeSchema } from '../channels/channels.schemas.ts';
import { deliveryFailureReasonSchema } from '../delivery/delivery.schemas.ts';
import { tagIdsSchema } from '../tags/tags.schemas.ts';
import { attachmentKindSchema } from '../files/files.schemas.ts';
import { ticketReferenceSchema } from '../tickets/tickets.schemas.ts';

const MAX_BULK_UPDATE_COUNT = 100;

export const conversationParamsSchema = z.object({ conversationId: z.uuid() });

const conversationStatusSchema = z.enum(['open', 'snoozed', 'closed']).meta({ id: 'ConversationStatus' });

export const messageDirectionSchema = z.enum(['in', 'out']);

const conversationFilterSchema = z
  .enum(['all', 'mine', 'unassigned', 'follow_up_due'])
  .meta({ id: 'ConversationFilter' });

export const conversationQuerySchema = pageQuerySchema.extend({
  filter: conversationFilterSchema.default('all'),
  status: conversationStatusSchema.optional().meta({ description: 'Defaults to open, except for follow_up_due.' }),
  channel: channelTypeSchema.optional(),
  tagId: z.uuid().optional(),
  assigneeId: z.uuid().optional(),
  readState: z.enum(['unread']).optional(),
  sort: z
    .enum(['longest_waiting'])
    .optional()
    .meta({ description: 'longest_waiting lists only conversations that await a reply. Defaults to last activity.' }),
});

export const conversationSchema = z
  .object({
    id: z.uuid(),
    channel: channelTypeSchema,
    channelId: z.uuid(),
    replyWindowEndsAt: timestampSchema
      .nullable()
      .meta({ description: 'On WhatsApp, only templates can be sent after this time, or while it is null.' }),
    status: conversationStatusSchema,
    contactId: z.uuid(),
    contactName: z.string(),
    contactOrg: z.string().nullable(),
    assigneeId: z.uuid().nullable(),
    assigneeName: z.string().nullable(),
    tagIds: z.array(z.uuid()),
    linkedTicket: ticketReferenceSchema.nullable().meta({ description: 'The latest one that is not closed.' }),
    followUpAt: timestampSchema.nullable(),
    isFollowUpConditional: z.boolean(),
    waitingSince: timestampSchema
      .nullable()
      .meta({ description: "When the first customer message without a member's reply arrived. Null once closed." }),
    lastMessageAt: timestampSchema,
    lastMessagePreview: z.string(),
    lastMessageAttachmentKind: attachmentKindSchema.nullable(),
    lastMessageDirection: messageDirectionSchema,
    lastMessageAuthorId: z.uuid().nullable(),
    lastMessageFailureReason: deliveryFailureReasonSchema.nullable(),
    lastSequence: z.int32(),
    lastReadSequence: z.int32(),
    unreadCount: z.int32(),
    isMarkedUnread: z.boolean(),
  })
  .meta({ id: 'Conversation' });

export const conversationDetailSchema = conversationSchema
  .extend({
    unreadBy: z.array(z.uuid()).meta({ description: 'Members with inbox access who have an unread customer message.' }),
    unverifiedEmail: z.string().nullable(),
  })
  .meta({ id: 'ConversationDetail' });

const followUpSchema = z.object({
  dueAt: timeInputSchema,
  isConditional: z.boolean().meta({ description: 'Whether a customer message cancels the follow-up.' }),
});

export const conversationChangesSchema = z
  .object({
    assigneeId: z.uuid().nullable(),
    status: conversationStatusSchema,
    followUp: followUpSchema.nullable(),
    addTagIds: tagIdsSchema,
    removeTagIds: tagIdsSchema,
    lastSeenSequence: z
      .int32()
      .min(0)
      .meta({ description: 'Closing or snoozing is refused when the customer wrote after this sequence.' }),
  })
  .partial()
  .meta({ id: 'ConversationChanges' });

const conversationUpdateSchema = z
  .object({ id: z.uuid(), changes: conversationChangesSchema })
  .meta({ id: 'ConversationUpdate' });

export const bulkUpdateSchema = z.object({
  updates: z.array(conversationUpdateSchema).min(1).max(MAX_BULK_UPDATE_COUNT),
});

const conversationConflictSchema = z.enum(['unseen_customer_message', 'follow_up_pending']);

export const bulkUpdateResultSchema = z.object({
  skipped: z.array(
    z.object({ id: z.uuid(), conflict: conversationConflictSchema }).meta({ id: 'SkippedConversation' }),
  ),
});

export const readStateSchema = z.object({ lastReadSequence: z.int32().min(0) });

export const conversationCountsSchema = z
  .object({
    all: z.int32(),
    mine: z.int32(),
    unassigned: z.int32(),
    followUpDue: z.int32(),
    hasConversations: z.boolean().meta({ description: 'Whether the company has a conversation of any status.' }),
    unread: z
      .int32()
      .meta({ description: "Open conversations, the caller's or unassigned, that the caller has not read." }),
  })
  .meta({ id: 'ConversationCounts' });

export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;
export type ConversationChanges = z.infer<typeof conversationChangesSchema>;
export type FollowUp = z.infer<typeof followUpSchema>;
export type ConversationUpdate = z.infer<typeof conversationUpdateSchema>;
export type ConversationConflict = z.infer<typeof conversationConflictSchema>;
export type BulkUpdateResult = z.infer<typeof bulkUpdateResultSchema>;
export type ConversationCounts = z.infer<typeof conversationCountsSchema>;
