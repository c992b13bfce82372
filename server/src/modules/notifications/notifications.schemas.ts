import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { NOTIFICATION_TYPES } from './notification-types.ts';

const notificationTypeSchema = z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' });

export const pushMessageSchema = z
  .object({
    type: notificationTypeSchema,
    entityId: z.uuid().meta({ description: 'The record that a tap opens.' }),
    subject: z.string().nullable().meta({ description: "The record's name or title." }),
    preview: z.string().nullable(),
    actorName: z.string().nullable().meta({ description: 'Null unless a member caused it.' }),
  })
  .meta({ id: 'PushMessage' });

export const notificationSchema = pushMessageSchema
  .extend({
    id: z.uuid(),
    eventCount: z.int32().meta({ description: 'The number of events collapsed into it.' }),
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'MemberNotification' });

export const reminderSchema = pushMessageSchema
  .extend({
    triggerAt: timestampSchema,
    startsAt: timestampSchema.optional().meta({ description: 'The start of the event that it announces.' }),
  })
  .meta({ id: 'Reminder' });

export const notificationFilterSchema = z
  .object({ entityId: z.uuid(), type: notificationTypeSchema })
  .partial()
  .meta({ id: 'NotificationFilter', description: "An empty filter matches all of the caller's notifications." });

export const notificationPrefsSchema = z
  .object({
    inbox: z.boolean(),
    chat: z.boolean(),
    calls: z.boolean(),
    attendance: z.boolean(),
    learning: z.boolean(),
    helpdesk: z.boolean(),
    calendar: z.boolean(),
  })
  .meta({ id: 'NotificationPrefs' });

export const deviceRegistrationSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().min(16).max(512),
});

export type PushMessage = z.infer<typeof pushMessageSchema>;
export type MemberNotification = z.infer<typeof notificationSchema>;
export type NotificationFilter = z.infer<typeof notificationFilterSchema>;
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
