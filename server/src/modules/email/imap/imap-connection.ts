import { ImapFlow, type ImapFlowError } from 'imapflow';
import { ChannelFaultError, TemporaryChannelError } from '../../channels/channel-errors.ts';
import { CONNECTION_TIMEOUT_MS, isTlsErrorCode, type MailEndpoint } from '../mail-endpoint.ts';

const IDLE_DELAY_MS = 100;
// After the greeting, ImapFlow would wait five minutes for each response.
const OPEN_TIMEOUT_MS = 30_000;

export interface ImapInbox {
  client: ImapFlow;
  /** UIDs are comparable only under one key. Two accounts can have the same UIDVALIDITY. */
  mailboxKey: string;
  /** The highest UID that the server had assigned when the mailbox was opened. */
  lastAssignedUid: number;
}

function convertImapError({ authenticationFailed, serverResponseCode, tlsFailed, code }: ImapFlowError): Error {
  if (tlsFailed || isTlsErrorCode(code)) return new ChannelFaultError('insecure_connection');
  // ImapFlow also flags a login that a dropped connection (`code`) or an outage (RFC 5530) interrupted.
  const isLoginRefused = authenticationFailed && !code && serverResponseCode !== 'UNAVAILABLE';
  if (isLoginRefused) return new ChannelFaultError('credentials_rejected');
  return new TemporaryChannelError(`IMAP failed with ${code ?? serverResponseCode ?? 'no code'}.`);
}

/** Opens INBOX read-only, so that people who use the same mailbox see no change. `signal` cancels the opening. */
export async function openInbox(endpoint: MailEndpoint, signal?: AbortSignal): Promise<ImapInbox> {
  const { host, port, servername, security, username, password } = endpoint;
  if (!username || !password) throw new ChannelFaultError('credentials_rejected');

  const client = new ImapFlow({
    host,
    port,
    servername,
    secure: security === 'tls',
    doSTARTTLS: security === 'starttls',
    auth: { user: username, pass: password },
    autoIdleDelay: IDLE_DELAY_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    logger: false,
  });
  // Closing rejects the command in progress, which is how callers learn of the error.
  const closeClient = (): void => client.close();
  client.on('error', closeClient);
  signal?.addEventListener('abort', closeClient);
  const timer = setTimeout(closeClient, OPEN_TIMEOUT_MS);

  try {
    await client.connect();
    const { uidValidity, uidNext } = await client.mailboxOpen('INBOX', { readOnly: true });
    return { client, mailboxKey: `${username} ${servername ?? host} ${uidValidity}`, lastAssignedUid: uidNext - 1 };
  } catch (error) {
    closeClient();
    throw convertImapError(error as ImapFlowError);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', closeClient);
  }
}
