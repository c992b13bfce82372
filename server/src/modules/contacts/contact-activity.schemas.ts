import { z } from 'zod';
import { actorTypeSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { channelTypeSchema } from '../channels/channels.schemas.ts';
import { conversationSchema } from '../conversations/conversations.schemas.ts';
import { ticketStatusSchema } from '../tickets/tickets.schemas.ts';
import { contactStageSchema } from './contacts.schemas.ts';

export const FOLLOW_UP_ACTIONS = ['set', 'cancelled', 'completed'] as const;

export const CONTACT_CHANGE_ACTIONS = [
  'created',
  'updated',
  'stage_changed',
  'owner_changed',
  'tag_added',
  'tag_removed',
  'blocked',
  'unblocked',
  'deleted',
  'restored',
  'merged',
  'merge_undone',
] as const;

const entrySchema = z.object({
  id: z.uuid().meta({ description: 'The id of the record or event that the entry shows.' }),
  occurredAt: timestampSchema,
});

export const timelineEntrySchema = z
  .discriminatedUnion('kind', [
    entrySchema.extend({
      kind: z.literal('conversation'),
      channel: channelTypeSchema,
      status: conversationSchema.shape.status,
      assigneeName: z.string().nullable(),
      preview: z.string(),
    }),
    entrySchema.extend({ kind: z.literal('ticket'), number: z.int32(), title: z.string(), status: ticketStatusSchema }),
    entrySchema.extend({ kind: z.literal('note'), authorName: z.string().nullable(), preview: z.string() }),
    entrySchema.extend({
      kind: z.literal('follow_up'),
      action: z.enum(FOLLOW_UP_ACTIONS),
      actorName: z.string().nullable(),
      conversationId: z.uuid(),
      followUpAt: z.iso.datetime(),
    }),
    entrySchema.extend({
      kind: z.literal('change'),
      action: z.enum(CONTACT_CHANGE_ACTIONS),
      actorType: actorTypeSchema,
      actorName: z.string().nullable(),
      changedFields: z.array(z.string()),
      stage: contactStageSchema.nullable(),
      subjectName: z.string().nullable().meta({ description: 'The new owner, the tag or the merged contact.' }),
    }),
  ])
  .meta({ id: 'ContactTimelineEntry' });

export const contactOverviewSchema = z
  .object({
    conversationCount: z.int32(),
    noteCount: z.int32(),
    colleagueCount: z.int32(),
    channels: z.array(channelTypeSchema),
    unverifiedEmails: z.array(z.string()).meta({ description: 'Typed in web chat, and not among `emails`.' }),
    nextFollowUp: z
      .object({ conversationId: z.uuid(), followUpAt: timestampSchema, assigneeName: z.string().nullable() })
      .nullable(),
    undoableMerge: z.object({ id: z.uuid(), sourceName: z.string() }).nullable(),
  })
  .meta({ id: 'ContactOverview' });

export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
export type ContactOverview = z.infer<typeof contactOverviewSchema>;
