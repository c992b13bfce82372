import { isIP } from 'node:net';
import { isLoopbackHost, PrivateAddressError, resolveAllowedAddress } from '../../infrastructure/address-guard.ts';
import type { Config } from '../../infrastructure/config.ts';
import { decryptCredentials } from '../channels/channel-credentials.ts';
import { ChannelFaultError, HostUnreachableError } from '../channels/channel-errors.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';
import { emailCredentialsSchema, emailSettingsSchema, type MailServer } from './email.schemas.ts';

export const CONNECTION_TIMEOUT_MS = 10_000;

/** `host` is an IP address that the address guard has allowed; `servername` is what its certificate must name. */
export interface MailEndpoint extends MailServer {
  servername: string | undefined;
  password: string;
}

async function resolveHost(config: Config, host: string): Promise<string> {
  try {
    return await resolveAllowedAddress(config, host);
  } catch (error) {
    if (error instanceof PrivateAddressError) throw new ChannelFaultError('private_address');
    throw new HostUnreachableError(`DNS lookup of "${host}" failed.`);
  }
}

export async function resolveMailEndpoint(
  config: Config,
  channel: ChannelRow,
  protocol: 'smtp' | 'imap',
): Promise<MailEndpoint> {
  const server = emailSettingsSchema.parse(channel.settings)[protocol];
  if (!server) throw new ChannelFaultError('invalid_settings');

  const host = await resolveHost(config, server.host);
  if (server.security === 'none' && !isLoopbackHost(host)) throw new ChannelFaultError('insecure_connection');

  const credentials = await decryptCredentials(config, channel, emailCredentialsSchema);
  return {
    ...server,
    host,
    servername: isIP(server.host) ? undefined : server.host,
    password: credentials[`${protocol}Password`] ?? '',
  };
}

/** Matches the codes that Node and OpenSSL give a failed handshake or an untrusted certificate. */
export function isTlsErrorCode(code: string | undefined): boolean {
  return /CERT|TLS|SSL|UNABLE_TO_VERIFY/.test(code ?? '');
}
