import type { z } from 'zod';
import type { Config } from '../../infrastructure/config.ts';
import { decryptSecret, encryptSecret } from '../../infrastructure/encryption.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { hasMailServerChanged } from '../email/email-settings.ts';
import { ChannelFaultError } from './channel-errors.ts';
import type { ChannelRow } from './channels.repository.ts';
import type { ChannelInput } from './channels.schemas.ts';

/** Returns the value to store: the input's credentials, or else those of `currentChannel`. */
export async function encryptCredentials(
  config: Config,
  input: ChannelInput,
  currentChannel?: ChannelRow,
): Promise<string | null> {
  if (input.type === 'webchat') return null;
  if (input.credentials) return encryptSecret(config, JSON.stringify(input.credentials));
  // Otherwise an admin could read a stored password by pointing the channel at their own server.
  if (input.type === 'email' && currentChannel && hasMailServerChanged(currentChannel.settings, input.settings)) {
    throw new ApiError('invalid_input', 'credentials: required when settings.smtp or settings.imap changes.');
  }
  if (currentChannel?.encryptedCredentials) return currentChannel.encryptedCredentials;
  throw new ApiError('invalid_input', 'credentials: required to connect the channel.');
}

/** Credentials that are erased, or unreadable after ENCRYPTION_SECRET changed, count as rejected. */
export async function decryptCredentials<TCredentials>(
  config: Config,
  channel: ChannelRow,
  schema: z.ZodType<TCredentials>,
): Promise<TCredentials> {
  try {
    return schema.parse(JSON.parse(await decryptSecret(config, channel.encryptedCredentials ?? '')));
  } catch {
    throw new ChannelFaultError('credentials_rejected');
  }
}
