import { v4 as createUuid } from 'uuid';
import type { EmailChannelInput, EmailCredentials, EmailSettings, MailServer } from '../../../generated/index.ts';
import { type ChannelOf, isConnectedOrBroken } from '../channels.service.ts';

export const EMAIL_PROVIDERS = ['gmail', 'microsoft', 'other'] as const;

export const DEFAULT_PORTS = {
  imap: { tls: 993, starttls: 143, none: 143 },
  smtp: { tls: 465, starttls: 587, none: 25 },
};

export type MailProtocol = keyof typeof DEFAULT_PORTS;

export interface EmailValues {
  name: string;
  settings: EmailSettings & { imap: MailServer };
  credentials: Required<EmailCredentials>;
  provider: (typeof EMAIL_PROVIDERS)[number];
  inboundMethod: 'imap' | 'pipe';
  /** The server takes changed mail servers only together with their passwords. */
  isReplacingCredentials: boolean;
}

function buildBlankServer(protocol: MailProtocol): MailServer {
  return { host: '', port: DEFAULT_PORTS[protocol].tls, security: 'tls', username: '' };
}

function buildGmailServer(protocol: MailProtocol, address: string): MailServer {
  return { ...buildBlankServer(protocol), host: `${protocol}.gmail.com`, username: address };
}

function isGmailMailbox({ address, imap, smtp }: EmailSettings): boolean {
  return [imap, smtp].every((server) => server?.host.endsWith('.gmail.com') && server.username === address);
}

export function buildEmailValues(
  channel: ChannelOf<'email'> | undefined,
  defaults: { name: string; senderName: string },
): EmailValues {
  const blankSettings = { address: '', senderName: defaults.senderName, signature: '', smtp: buildBlankServer('smtp') };
  return {
    name: channel?.name ?? defaults.name,
    settings: { ...(channel?.settings ?? blankSettings), imap: channel?.settings.imap ?? buildBlankServer('imap') },
    credentials: { smtpPassword: '', imapPassword: '', inboundSecret: createUuid() },
    provider: !channel || isGmailMailbox(channel.settings) ? 'gmail' : 'other',
    inboundMethod: channel?.settings.imap === null ? 'pipe' : 'imap',
    isReplacingCredentials: !isConnectedOrBroken(channel),
  };
}

export function buildEmailInput(values: EmailValues): EmailChannelInput {
  const { provider, inboundMethod, isReplacingCredentials } = values;
  const { smtpPassword, imapPassword, inboundSecret } = values.credentials;
  const address = values.settings.address.trim();
  const imap = inboundMethod === 'imap' ? values.settings.imap : null;
  const input: EmailChannelInput = {
    type: 'email',
    name: values.name.trim(),
    settings: { ...values.settings, address, imap },
  };
  if (!isReplacingCredentials) return input;

  if (provider === 'gmail') {
    // Google displays an app password in groups of four letters.
    const appPassword = imapPassword.replace(/\s/g, '');
    const servers = { imap: buildGmailServer('imap', address), smtp: buildGmailServer('smtp', address) };
    return {
      ...input,
      settings: { ...input.settings, ...servers },
      credentials: { imapPassword: appPassword, smtpPassword: appPassword },
    };
  }
  return { ...input, credentials: imap ? { smtpPassword, imapPassword } : { smtpPassword, inboundSecret } };
}

/** Returns the form paths of the passwords that a login needs but that are empty. */
export function listMissingPasswords({ settings, credentials }: EmailChannelInput): string[] {
  return (['imap', 'smtp'] as const)
    .filter((protocol) => credentials && settings[protocol]?.username && !credentials[`${protocol}Password`])
    .map((protocol) => `credentials.${protocol}Password`);
}
