import { z } from 'zod';
import { channelTypeSchema } from '../channels/channels.schemas.ts';
import { ticketStatusSchema } from '../tickets/tickets.schemas.ts';

const timeRangeShape = { start: z.iso.datetime(), end: z.iso.datetime() };

export const conversationReferenceSchema = z.object({
  conversationId: z.uuid(),
  contactId: z.uuid(),
  contactName: z.string(),
  channel: channelTypeSchema,
});

export const cardSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('event'), id: z.uuid(), title: z.string(), ...timeRangeShape, isAllDay: z.boolean() }),
    z.object({ type: z.literal('shift'), ...timeRangeShape }),
    z.object({ type: z.literal('hours'), fromDate: z.iso.date(), workedMinutes: z.int32() }),
    z.object({
      type: z.literal('ticket'),
      id: z.uuid(),
      number: z.int32(),
      title: z.string(),
      status: ticketStatusSchema,
    }),
    z.object({ type: z.literal('course'), id: z.uuid(), title: z.string(), progressPct: z.int32() }),
    z.object({ type: z.literal('contact'), id: z.uuid(), name: z.string(), detail: z.string().nullable() }),
    z.object({ type: z.literal('document'), id: z.uuid() }),
    conversationReferenceSchema.extend({ type: z.literal('follow_up'), dueAt: z.iso.datetime() }),
    conversationReferenceSchema.extend({ type: z.literal('waiting_customer') }),
    conversationReferenceSchema.extend({ type: z.literal('draft'), text: z.string() }),
  ])
  .meta({ id: 'AssistantCard', description: 'A record as it was when the assistant answered, or a drafted reply.' });

export type ConversationReference = z.infer<typeof conversationReferenceSchema>;
export type Card = z.infer<typeof cardSchema>;
