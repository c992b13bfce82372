import type { ChannelClients } from './modules/channels/channel-client.ts';
import { emailClient } from './modules/email/email-client.ts';
import { whatsappClient } from './modules/whatsapp/whatsapp-client.ts';

/** The real clients. Dev and tests use them too, against local servers. */
export const channelClients: ChannelClients = {
  // One per line.
  email: emailClient,
  whatsapp: whatsappClient,
};
