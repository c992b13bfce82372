import { max as getLatestTime, startOfSecond, subDays } from 'date-fns';
import type { ImapFlow, SearchObject } from 'imapflow';
import type { Context } from '../../../infrastructure/context.ts';
import { TemporaryChannelError } from '../../channels/channel-errors.ts';
import type { ChannelRow } from '../../channels/channels.repository.ts';
import { MAX_RAW_EMAIL_SIZE_BYTES } from '../email.schemas.ts';
import { receiveEmail } from '../inbound-email.service.ts';
import type { ImapInbox } from './imap-connection.ts';
import { findMailboxCursor, type MailboxCursor, saveMailboxCursor } from './mailboxes.repository.ts';

// The extra byte lets `receiveEmail` recognize a mail that was cut off.
const FETCH_QUERY = { source: { maxLength: MAX_RAW_EMAIL_SIZE_BYTES + 1 }, internalDate: true };

interface FetchedEmail {
  uid: number;
  raw: Buffer;
  receivedAt: Date;
}

/** Downloads one mail at a time, in UID order. */
async function* fetchEmails(
  client: ImapFlow,
  afterUid: number,
  filter: SearchObject = {},
): AsyncGenerator<FetchedEmail> {
  const uids = await client.search({ ...filter, uid: `${afterUid + 1}:*` }, { uid: true });
  if (!Array.isArray(uids)) throw new TemporaryChannelError('IMAP SEARCH failed.');

  // The range "n:*" includes the last mail even when its UID is below n.
  for (const uid of uids.filter((candidate) => candidate > afterUid).sort((first, second) => first - second)) {
    const message = await client.fetchOne(String(uid), FETCH_QUERY, { uid: true });
    if (!client.usable) throw new TemporaryChannelError('The IMAP connection closed.');
    // Without a source, another client has deleted the mail since the search.
    if (message && message.source) yield { uid, raw: message.source, receivedAt: new Date(message.internalDate ?? 0) };
  }
}

/** After a mailbox is rebuilt, only dates tell what is new. `receiveEmail` ignores the overlap. */
async function rescanMailbox(context: Context, channel: ChannelRow, client: ImapFlow, startTime: Date): Promise<void> {
  // SINCE compares calendar days in the server's time zone.
  for await (const { raw, receivedAt } of fetchEmails(client, 0, { since: subDays(startTime, 1) })) {
    if (receivedAt >= startTime) await receiveEmail(context, channel, raw);
  }
}

/** A new channel starts after the mail that the mailbox already has. */
async function loadCursor(context: Context, channel: ChannelRow, inbox: ImapInbox): Promise<MailboxCursor> {
  const storedCursor = await findMailboxCursor(context, channel.id);
  if (storedCursor?.mailboxKey === inbox.mailboxKey) return storedCursor;
  if (storedCursor) await rescanMailbox(context, channel, inbox.client, storedCursor.lastReceivedAt);

  const cursor = {
    mailboxKey: inbox.mailboxKey,
    lastUid: inbox.lastAssignedUid,
    lastReceivedAt: storedCursor?.lastReceivedAt ?? startOfSecond(context.clock.now()),
  };
  await saveMailboxCursor(context, channel.id, cursor);
  return cursor;
}

/** The cursor moves after each mail is committed, so an interruption repeats a mail rather than skipping it. */
export async function importNewEmails(context: Context, channel: ChannelRow, inbox: ImapInbox): Promise<void> {
  let cursor = await loadCursor(context, channel, inbox);
  for await (const { uid, raw, receivedAt } of fetchEmails(inbox.client, cursor.lastUid)) {
    await receiveEmail(context, channel, raw);
    cursor = { ...cursor, lastUid: uid, lastReceivedAt: getLatestTime([cursor.lastReceivedAt, receivedAt]) };
    await saveMailboxCursor(context, channel.id, cursor);
  }
}
