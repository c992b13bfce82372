import { z } from 'zod';
import { ticketPrioritySchema } from '../sla-policies/sla-policies.schemas.ts';
import { conversationReferenceSchema } from './cards.schemas.ts';

export const proposalParamsSchema = z.object({ proposalId: z.uuid() });

const namedRecordSchema = z.object({ id: z.uuid(), name: z.string() });

const proposedActionSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('event'),
      title: z.string(),
      start: z.iso.datetime(),
      end: z.iso.datetime(),
      location: z.string().nullable(),
      attendees: z.array(namedRecordSchema),
    }),
    z.object({
      type: z.literal('ticket'),
      title: z.string(),
      description: z.string(),
      category: namedRecordSchema,
      priority: ticketPrioritySchema,
    }),
    conversationReferenceSchema.extend({ type: z.literal('follow_up'), dueAt: z.iso.datetime() }),
    z.object({ type: z.literal('note'), contact: namedRecordSchema, text: z.string() }),
    z.object({ type: z.literal('chat_message'), colleague: namedRecordSchema, text: z.string() }),
  ])
  .meta({ id: 'ProposedAction' });

export const proposalSchema = z
  .object({
    id: z.uuid().meta({ description: 'Also the id of the record that a confirmation creates.' }),
    status: z.enum(['pending', 'confirmed', 'dismissed']),
    action: proposedActionSchema,
  })
  .meta({ id: 'AssistantProposal' });

export type NamedRecord = z.infer<typeof namedRecordSchema>;
export type ProposedAction = z.infer<typeof proposedActionSchema>;
export type Proposal = z.infer<typeof proposalSchema>;
