import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { attendanceTodaySchema } from '../attendance/attendance.schemas.ts';
import { calendarEventSchema } from '../calendar/calendar.schemas.ts';
import { enrollmentSchema } from '../learning/enrollments.schemas.ts';

const priorityItemSchema = z
  .object({
    type: z.enum(['first_reply', 'next_reply', 'follow_up', 'ticket_first_response', 'ticket_resolution']),
    entityId: z.uuid().meta({ description: 'The record that a tap opens.' }),
    title: z.string(),
    personId: z.uuid().meta({ description: 'The person who is waiting.' }),
    dueAt: timestampSchema,
  })
  .meta({ id: 'PriorityItem' });

const unreadCountsSchema = z
  .object({
    inbox: z.int32().nullable().meta({ description: 'Null without inbox access.' }),
    chat: z.int32(),
    helpdesk: z.int32(),
    notifications: z.int32(),
  })
  .meta({ id: 'UnreadCounts' });

export const homeSchema = z
  .object({
    attendance: attendanceTodaySchema,
    unreadCounts: unreadCountsSchema,
    priorityItems: z.array(priorityItemSchema).meta({ description: 'Earliest dueAt first.' }),
    nextEvent: calendarEventSchema.nullable(),
    courses: z.array(enrollmentSchema).meta({ description: 'The unfinished courses that are due first.' }),
  })
  .meta({ id: 'Home' });

export type PriorityItem = z.infer<typeof priorityItemSchema>;
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;
export type Home = z.infer<typeof homeSchema>;
