import { z } from 'zod';
import { actorTypeSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { excerptSchema } from '../../infrastructure/search/search.schemas.ts';
import { channelTypeSchema } from '../channels/channels.schemas.ts';
import { attachmentSchema } from '../files/files.schemas.ts';
import { ticketPrioritySchema } from '../sla-policies/sla-policies.schemas.ts';

export const ticketStatusSchema = z
  .enum(['new', 'in_progress', 'waiting', 'resolved', 'closed'])
  .meta({ id: 'TicketStatus' });

export const commentVisibilitySchema = z.enum(['public', 'internal']).meta({ id: 'CommentVisibility' });

const closeReasonSchema = z.enum(['completed', 'withdrawn', 'unanswered', 'duplicate']);
const deadlineTypeSchema = z.enum(['first_response', 'resolution']);

export const ticketReferenceSchema = z
  .object({ id: z.uuid(), number: z.int32(), status: ticketStatusSchema })
  .meta({ id: 'TicketReference' });

export const ticketSchema = ticketReferenceSchema
  .extend({
    title: z.string(),
    categoryId: z.uuid(),
    category: z.string().meta({ description: "The category's name." }),
    priority: ticketPrioritySchema,
    raisedBy: z.uuid().nullable().meta({ description: 'Null when an automation raised the ticket.' }),
    raiserName: z.string().nullable(),
    assigneeId: z.uuid().nullable(),
    assigneeName: z.string().nullable(),
    createdAt: timestampSchema,
    lastActivityAt: timestampSchema,
    resolvedAt: timestampSchema.nullable(),
    dueAt: timestampSchema.nullable().meta({ description: 'The next deadline. Null while waiting and once finished.' }),
    warningAt: timestampSchema.nullable(),
    unreadCount: z.int32().meta({ description: 'Unread comments, for the raiser and the assignee.' }),
    isUnread: z.boolean().meta({ description: 'Also true for a change or a new ticket that the caller has not seen.' }),
  })
  .meta({ id: 'Ticket' });

const deadlineSchema = z
  .object({
    warningAt: timestampSchema.nullable(),
    dueAt: timestampSchema.nullable().meta({ description: 'Null when the timer stopped before reaching the target.' }),
    completedAt: timestampSchema.nullable(),
    elapsedMinutes: z.int32().nullable().meta({ description: 'Business time until completedAt, without pauses.' }),
  })
  .meta({ id: 'TicketDeadline' });

const linkedCustomerSchema = z
  .object({
    contactId: z.uuid(),
    contactName: z.string(),
    conversationId: z.uuid().nullable(),
    channel: channelTypeSchema.nullable(),
  })
  .meta({ id: 'LinkedCustomer' });

const ticketLinkSchema = z
  .object({
    excerpt: z.string(),
    attachments: z.array(attachmentSchema),
    customer: linkedCustomerSchema.nullable().meta({ description: 'Null for a caller without inbox access.' }),
  })
  .meta({ id: 'TicketLink' });

const relatedTicketSchema = ticketReferenceSchema.extend({ canView: z.boolean() }).meta({ id: 'RelatedTicket' });

export const ticketRatingSchema = z
  .object({ score: z.int32().min(1).max(5), comment: z.string().trim().max(1000) })
  .meta({ id: 'TicketRating' });

export const ticketReadStateSchema = z
  .object({ lastReadPublicSequence: z.int32().min(0), lastReadInternalSequence: z.int32().min(0) })
  .meta({ id: 'TicketReadState' });

export const ticketDetailSchema = ticketSchema
  .extend({
    raiserName: z.string().nullable().meta({ description: "The member's name, or else the automation's." }),
    description: z.string(),
    attachments: z.array(attachmentSchema),
    firstResponse: deadlineSchema,
    resolution: deadlineSchema,
    link: ticketLinkSchema.nullable(),
    previousTicket: relatedTicketSchema.nullable(),
    duplicateOf: relatedTicketSchema.nullable(),
    closeReason: closeReasonSchema.nullable(),
    rating: ticketRatingSchema.nullable(),
    reopenWindowEndsAt: timestampSchema.nullable(),
    readState: ticketReadStateSchema,
    transitions: z.array(ticketStatusSchema).meta({ description: 'The statuses that the caller may set now.' }),
    canManage: z.boolean().meta({ description: 'Whether the caller is a manager or the assignee.' }),
  })
  .meta({ id: 'TicketDetail' });

export const ticketCountsSchema = z
  .object({
    open: z.int32(),
    assigned: z.int32(),
    unassigned: z.int32(),
    overdue: z.int32(),
    raised: z.int32(),
    unread: z.int32().meta({ description: 'Unread tickets that are not closed.' }),
  })
  .meta({ id: 'TicketCounts' });

export const ticketMatchSchema = z
  .object({
    id: z.uuid().meta({ description: 'The id of the ticket or the comment that matches.' }),
    ticket: ticketSchema,
    excerpt: excerptSchema,
    visibility: commentVisibilitySchema,
  })
  .meta({ id: 'TicketMatch' });

export const ticketActivitySchema = z
  .object({
    id: z.uuid(),
    type: z.enum(['assigned', 'status_changed', 'priority_changed', 'category_changed', 'deadline_missed', 'rated']),
    actorType: actorTypeSchema,
    actorId: z.uuid().nullable(),
    actorName: z.string().nullable(),
    subjectName: z.string().nullable().meta({ description: 'The new assignee or category.' }),
    data: z
      .object({
        status: ticketStatusSchema,
        previousStatus: ticketStatusSchema,
        closeReason: closeReasonSchema.nullable(),
        priority: ticketPrioritySchema,
        deadline: deadlineTypeSchema,
        score: z.int32(),
      })
      .partial(),
    occurredAt: timestampSchema,
  })
  .meta({ id: 'TicketActivity' });

export type DeadlineType = z.infer<typeof deadlineTypeSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
export type TicketLink = z.infer<typeof ticketLinkSchema>;
export type RelatedTicket = z.infer<typeof relatedTicketSchema>;
export type TicketRating = z.infer<typeof ticketRatingSchema>;
export type TicketReadState = z.infer<typeof ticketReadStateSchema>;
export type TicketDetail = z.infer<typeof ticketDetailSchema>;
export type TicketCounts = z.infer<typeof ticketCountsSchema>;
export type TicketMatch = z.infer<typeof ticketMatchSchema>;
export type TicketActivity = z.infer<typeof ticketActivitySchema>;
