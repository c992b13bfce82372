import { z } from 'zod';
import { emailCredentialsSchema, emailSettingsSchema } from '../email/email.schemas.ts';
import { webchatSettingsSchema } from '../webchat/webchat-settings.schemas.ts';
import { whatsappCredentialsSchema, whatsappSettingsSchema } from '../whatsapp/whatsapp-channel.schemas.ts';
import { nameSchema } from '../../infrastructure/http/common.schemas.ts';

export const channelTypeSchema = z.enum(['webchat', 'email', 'whatsapp']).meta({ id: 'ChannelType' });

export const channelParamsSchema = z.object({ channelId: z.uuid() });

const channelFaultSchema = z
  .enum([
    'credentials_rejected',
    'invalid_settings',
    'host_unreachable',
    'private_address',
    'insecure_connection',
    'account_restricted',
    'payment_required',
    'storage_full',
  ])
  .meta({ id: 'ChannelFault' });

/** What every agent may know about a channel. */
export const channelSummarySchema = z
  .object({
    id: z.uuid(),
    type: channelTypeSchema,
    name: z.string(),
    status: z.enum(['connected', 'broken', 'disconnected']),
    fault: channelFaultSchema.nullable(),
  })
  .meta({ id: 'ChannelSummary' });

export const channelSchema = z
  .discriminatedUnion('type', [
    channelSummarySchema.extend({ type: z.literal('webchat'), settings: webchatSettingsSchema, widgetKey: z.string() }),
    channelSummarySchema.extend({ type: z.literal('email'), settings: emailSettingsSchema }),
    channelSummarySchema.extend({ type: z.literal('whatsapp'), settings: whatsappSettingsSchema }),
  ])
  .meta({ id: 'Channel' });

/** Absent `credentials` keep the stored ones; a new or disconnected channel has none to keep. */
export const channelInputSchema = z
  .discriminatedUnion('type', [
    z
      .object({ type: z.literal('webchat'), name: nameSchema, settings: webchatSettingsSchema })
      .meta({ id: 'WebchatChannelInput' }),
    z
      .object({
        type: z.literal('email'),
        name: nameSchema,
        settings: emailSettingsSchema,
        credentials: emailCredentialsSchema.optional(),
      })
      .meta({ id: 'EmailChannelInput' }),
    z
      .object({
        type: z.literal('whatsapp'),
        name: nameSchema,
        settings: whatsappSettingsSchema,
        credentials: whatsappCredentialsSchema.optional(),
      })
      .meta({ id: 'WhatsappChannelInput' }),
  ])
  .meta({ id: 'ChannelInput' });

export const newChannelSchema = z.object({ id: z.uuid() }).and(channelInputSchema);

export type Channel = z.infer<typeof channelSummarySchema>;
export type ChannelDetail = z.infer<typeof channelSchema>;
export type ChannelInput = z.infer<typeof channelInputSchema>;
export type NewChannel = z.infer<typeof newChannelSchema>;
