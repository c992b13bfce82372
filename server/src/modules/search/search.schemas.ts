import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { excerptSchema, searchTermSchema } from '../../infrastructure/search/search.schemas.ts';
import { channelTypeSchema } from '../channels/channels.schemas.ts';

export const searchQuerySchema = pageQuerySchema.extend({ term: searchTermSchema });

export const messageSearchQuerySchema = searchQuerySchema.extend({
  conversationId: z.uuid().optional().meta({ description: 'Restricts the search to one thread.' }),
});

const matchSchema = z.object({
  id: z.uuid(),
  contactId: z.uuid(),
  contactName: z.string(),
  authorId: z.uuid().nullable(),
  authorName: z.string().nullable(),
  excerpt: excerptSchema,
});

export const messageMatchSchema = matchSchema
  .extend({ conversationId: z.uuid(), sequence: z.int32(), channel: channelTypeSchema, sentAt: timestampSchema })
  .meta({ id: 'MessageMatch' });

export const noteMatchSchema = matchSchema.extend({ conversationId: z.uuid().nullable() }).meta({ id: 'NoteMatch' });

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type MessageSearchQuery = z.infer<typeof messageSearchQuerySchema>;
export type MessageMatch = z.infer<typeof messageMatchSchema>;
export type NoteMatch = z.infer<typeof noteMatchSchema>;
