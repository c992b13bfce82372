import { z } from 'zod';

export const channelTypeSchema = z.enum(['webchat', 'email', 'whatsapp']).meta({ id: 'ChannelType' });

export const channelSchema = z
  .object({ id: z.uuid(), type: channelTypeSchema, name: z.string(), widgetKey: z.string().nullable() })
  .meta({ id: 'Channel' });

export type Channel = z.infer<typeof channelSchema>;
