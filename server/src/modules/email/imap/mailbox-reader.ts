import type { Context } from '../../../infrastructure/context.ts';
import type { ChannelFault } from '../../../infrastructure/database/schema.generated.ts';
import { runInNewTransaction } from '../../../infrastructure/database/new-transaction.ts';
import { waitForTimeout } from '../../../infrastructure/periodic-task.ts';
import { isStorageFullError } from '../../../infrastructure/storage/storage-full.ts';
import { ChannelFaultError } from '../../channels/channel-errors.ts';
import { setChannelFaults } from '../../channels/channel-health.service.ts';
import type { ChannelRow } from '../../channels/channels.repository.ts';
import { resolveMailEndpoint } from '../mail-endpoint.ts';
import { openInbox } from './imap-connection.ts';
import { importNewEmails } from './mailbox-sync.service.ts';

// Covers a missed IDLE notification. Each poll also restarts IDLE, which servers end after 29 minutes.
const POLL_INTERVAL_MS = 60_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
// Providers lock an account after a burst of refused logins.
const FAULT_RETRY_DELAY_MS = 300_000;
// About a minute of failures, so that a mail server's restart alerts nobody.
const FAILURE_COUNT_OF_OUTAGE = 7;

async function reportFault(context: Context, channelId: string, inboundFault: ChannelFault | null): Promise<void> {
  try {
    await runInNewTransaction(context, (transaction) => setChannelFaults(transaction, channelId, { inboundFault }));
  } catch (error) {
    context.logger.warn({ err: error, channelId }, 'Saving the channel status failed');
  }
}

/** Imports mail over one connection, until it fails or `signal` aborts. */
async function runImapSession(
  context: Context,
  channel: ChannelRow,
  signal: AbortSignal,
  onSynchronized: () => Promise<void>,
): Promise<void> {
  const inbox = await openInbox(await resolveMailEndpoint(context.config, channel, 'imap'), signal);
  const closeConnection = (): void => inbox.client.close();
  signal.addEventListener('abort', closeConnection);

  // Replaced before each import, so that a mail which arrives during the import cancels the wait after it.
  let pollWait = new AbortController();
  inbox.client.on('exists', () => pollWait.abort()).on('close', () => pollWait.abort());
  try {
    while (!signal.aborted) {
      pollWait = new AbortController();
      // Some servers search a snapshot of the mailbox until a NOOP refreshes it.
      await inbox.client.noop();
      await importNewEmails(context, channel, inbox);
      await onSynchronized();
      await waitForTimeout(POLL_INTERVAL_MS, pollWait.signal);
    }
  } finally {
    signal.removeEventListener('abort', closeConnection);
    closeConnection();
  }
}

/** Returns the delay before the next connection, in milliseconds. */
async function handleFailure(
  context: Context,
  channelId: string,
  error: unknown,
  failureCount: number,
): Promise<number> {
  context.logger.warn({ err: error, channelId, failureCount }, 'Reading the mailbox failed');
  if (error instanceof ChannelFaultError) {
    await reportFault(context, channelId, error.fault);
    return FAULT_RETRY_DELAY_MS;
  }
  if (isStorageFullError(error)) await reportFault(context, channelId, 'storage_full');
  else if (failureCount >= FAILURE_COUNT_OF_OUTAGE) await reportFault(context, channelId, 'host_unreachable');
  return Math.min(500 * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
}

/** Reads the channel's mailbox, reconnecting with backoff, until `signal` aborts. Never rejects. */
export async function readMailbox(context: Context, channel: ChannelRow, signal: AbortSignal): Promise<void> {
  let failureCount = 0;

  function handleSynchronized(): Promise<void> {
    failureCount = 0;
    return reportFault(context, channel.id, null);
  }

  do {
    try {
      await runImapSession(context, channel, signal, handleSynchronized);
    } catch (error) {
      if (signal.aborted) return;
      failureCount += 1;
      await waitForTimeout(await handleFailure(context, channel.id, error, failureCount), signal);
    }
  } while (!signal.aborted);
}
