import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';

const priorityItemSchema = z
  .object({
    type: z.enum(['first_reply', 'next_reply', 'follow_up', 'ticket_first_response', 'ticket_resolution']),
    entityId: z.uuid().meta({ description: 'The record that a tap opens.' }),
    title: z.string(),
    personId: z.uuid().meta({ description: 'The person who is waiting.' }),
    dueAt: timestampSchema,
  })
  .meta({ id: 'PriorityItem' });

export const homeSchema = z
  .object({
    priorityItems: z.array(priorityItemSchema).meta({ description: 'Earliest dueAt first.' }),
  })
  .meta({ id: 'Home' });

export type PriorityItem = z.infer<typeof priorityItemSchema>;
export type Home = z.infer<typeof homeSchema>;
