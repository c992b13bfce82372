import { z } from 'zod';
import { typedTextSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { searchTermSchema } from '../../infrastructure/search/search.schemas.ts';
import { storageKeysSchema } from '../files/files.schemas.ts';
import { ticketPrioritySchema } from '../sla-policies/sla-policies.schemas.ts';
import { ticketStatusSchema } from './tickets.schemas.ts';

const MAX_TITLE_LENGTH = 200;
const MAX_BULK_UPDATE_COUNT = 100;

export const ticketParamsSchema = z.object({ ticketId: z.uuid() });

const ticketFilterSchema = z
  .enum(['open', 'assigned', 'unassigned', 'overdue', 'raised', 'finished'])
  .meta({ id: 'TicketFilter' });

export const ticketQuerySchema = pageQuerySchema.extend({
  filter: ticketFilterSchema.default('open'),
  status: ticketStatusSchema.optional().meta({ description: 'Replaces the statuses that `filter` implies.' }),
  categoryId: z.uuid().optional(),
  priority: ticketPrioritySchema.optional(),
  assigneeId: z.uuid().optional(),
  sort: z.enum(['deadline']).optional().meta({ description: 'Defaults to last activity.' }),
});

export const ticketSearchQuerySchema = pageQuerySchema.extend({ term: searchTermSchema });

const newTicketLinkSchema = z
  .object({
    contactId: z.uuid().optional().meta({ description: 'Exactly one of contactId and conversationId is required.' }),
    conversationId: z.uuid().optional(),
    excerpt: typedTextSchema.optional(),
    storageKeys: storageKeysSchema.optional().meta({ description: "Files of the conversation's messages, to copy." }),
  })
  .meta({ id: 'NewTicketLink' });

export const newTicketSchema = z
  .object({
    id: z.uuid(),
    title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
    categoryId: z.uuid(),
    priority: ticketPrioritySchema,
    description: typedTextSchema,
    storageKeys: storageKeysSchema.optional(),
    link: newTicketLinkSchema.optional(),
    previousTicketId: z.uuid().optional().meta({ description: 'The ticket that this one continues.' }),
  })
  .meta({ id: 'NewTicket' });

export const ticketChangesSchema = z
  .object({
    assigneeId: z.uuid().toLowerCase().nullable(),
    status: ticketStatusSchema,
    priority: ticketPrioritySchema,
    categoryId: z.uuid().toLowerCase(),
  })
  .partial()
  .meta({ id: 'TicketChanges' });

export const bulkTicketUpdateSchema = z.object({
  ticketIds: z.array(z.uuid().toLowerCase()).min(1).max(MAX_BULK_UPDATE_COUNT),
  changes: ticketChangesSchema,
});

export const bulkTicketResultSchema = z.object({
  skippedIds: z.array(z.uuid()).meta({ description: 'Tickets whose status does not allow the changes.' }),
});

export const reopeningSchema = z.object({
  commentId: z.uuid().meta({ description: 'The id of the comment that stores the reason.' }),
  reason: typedTextSchema.min(1),
});

export const duplicateSchema = z.object({ originalTicketId: z.uuid().toLowerCase() });

export type TicketQuery = z.infer<typeof ticketQuerySchema>;
export type TicketSearchQuery = z.infer<typeof ticketSearchQuerySchema>;
export type NewTicketLink = z.infer<typeof newTicketLinkSchema>;
export type NewTicket = z.infer<typeof newTicketSchema>;
export type TicketChanges = z.infer<typeof ticketChangesSchema>;
export type BulkTicketUpdate = z.infer<typeof bulkTicketUpdateSchema>;
export type BulkTicketResult = z.infer<typeof bulkTicketResultSchema>;
export type Reopening = z.infer<typeof reopeningSchema>;
