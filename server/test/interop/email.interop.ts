import { randomUUID } from 'node:crypto';
import { readFile, rm, utimes } from 'node:fs/promises';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import { beforeEach, describe, expect, inject, it, onTestFinished } from 'vitest';
import { createBrokenEmail, createMultipartEmail, createRawEmail } from '../email/sample-emails.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { sendTestReply } from '../factories/conversation.factory.ts';
import {
  createTestEmailChannel,
  createTestEmailConversation,
  listThreads,
  startSupervisor,
} from '../factories/email.factory.ts';
import { deletePendingJobs, runDueJobs } from '../support/jobs.ts';
import { clock, server, startSecondInstance } from '../support/test-server.ts';
import { startDovecot } from './dovecot.ts';

const BURST_BODIES = Array.from({ length: 40 }, (_, index) => `Mail ${index + 10}`);

let company;

beforeEach(async () => {
  // Dovecot dates each mail by the system's clock.
  clock.setTime(new Date());
  company = await createTestCompany();
});

describe('IMAP against Dovecot', () => {
  let dovecot;

  beforeEach(async () => {
    dovecot = await startDovecot();
  });

  async function createImapChannel({ security = 'tls', imapPassword = dovecot.password } = {}) {
    const settings = { imap: dovecot.getSettings(security) };
    const channel = await createTestEmailChannel(company, { settings, credentials: { imapPassword } });
    onTestFinished(() => company.admin.client.post(`${channel.path}/disconnect`));
    return channel;
  }

  function selectCompanyRows(table) {
    return server.runtime.database.selectFrom(table).selectAll().where('companyId', '=', company.id).execute();
  }

  async function waitForCursor() {
    await expect.poll(() => selectCompanyRows('mailboxCursors')).toHaveLength(1);
  }

  async function connectMailbox(options?) {
    await createImapChannel(options);
    const stopSupervisor = startSupervisor();
    await waitForCursor();
    return stopSupervisor;
  }

  async function listBodies() {
    return (await selectCompanyRows('customerMessages')).map(({ body }) => body).sort();
  }

  async function waitForFirstMessage() {
    await expect.poll(listBodies, { interval: 5 }).not.toEqual([]);
  }

  function deliverText(body) {
    return dovecot.deliverEmail(createRawEmail({}, body));
  }

  async function getFault(channel) {
    return (await company.admin.client.get(channel.path)).body.fault;
  }

  it.each(['tls', 'starttls', 'none'])('receives a mail by IDLE with security %s', async (security) => {
    await connectMailbox({ security });
    await deliverText('First');
    await waitForFirstMessage();

    await deliverText('Second');

    await expect.poll(listBodies).toEqual(['First', 'Second']);
  });

  it('skips the mail that was there before the channel', async () => {
    await deliverText('Old');
    await connectMailbox();

    await deliverText('New');

    await expect.poll(listBodies).toEqual(['New']);
  });

  it('leaves the mail unseen in the mailbox', async () => {
    await connectMailbox();

    await deliverText('First');
    await waitForFirstMessage();

    expect(await dovecot.listUnseenFileNames()).toHaveLength(1);
  });

  it('continues after a mail that cannot be parsed', async () => {
    await connectMailbox();
    await dovecot.deliverEmail(createBrokenEmail());
    await waitForFirstMessage();

    await deliverText('Next');

    await expect.poll(listBodies).toEqual(['', 'Next']);
  });

  it('shows the text of a mail over 70 MB with a notice', async () => {
    await connectMailbox();
    const videoPart = `Content-Type: video/mp4; name=tour.mp4\n\n${`${'x'.repeat(998)}\n`.repeat(75_000)}`;

    await dovecot.deliverEmail(createMultipartEmail('mixed', ['Content-Type: text/plain\n\nOur lobby', videoPart]));
    await waitForFirstMessage();

    expect((await listThreads(company))[0].messages).toMatchObject([
      { body: 'Our lobby', details: { notices: [{ type: 'attachment_too_large', fileName: 'tour.mp4' }] } },
    ]);
  });

  it('stores each mail once when Dovecot is killed during an import', async () => {
    await connectMailbox();
    await Promise.all(BURST_BODIES.map(deliverText));
    await waitForFirstMessage();

    await dovecot.killServer();
    await deliverText('While down');
    await dovecot.startServer();

    await expect.poll(listBodies).toEqual([...BURST_BODIES, 'While down']);
  });

  it('stores each mail once when the reader restarts during an import', async () => {
    const stopSupervisor = await connectMailbox();
    await Promise.all(BURST_BODIES.map(deliverText));
    await waitForFirstMessage();

    await stopSupervisor();
    await deliverText('While down');
    startSupervisor();

    await expect.poll(listBodies).toEqual([...BURST_BODIES, 'While down']);
  });

  it('stores each mail once after a reader crashed before saving its cursor', async () => {
    const stopSupervisor = await connectMailbox();
    await deliverText('First');
    await waitForFirstMessage();
    await stopSupervisor();
    await sql`
      with cursors as (update mailbox_cursors set last_uid = 0 where company_id = ${company.id} returning *)
      insert into mailbox_leases select company_id, channel_id, gen_random_uuid(), now() from cursors
    `.execute(server.runtime.database);

    await deliverText('Second');
    startSupervisor();

    await expect.poll(listBodies).toEqual(['First', 'Second']);
  });

  it('imports only the new mail after UIDVALIDITY changes', async () => {
    const oldTime = subHours(new Date(), 1);
    await utimes(await deliverText('Old'), oldTime, oldTime);
    const deletedPath = await deliverText('Deleted');
    const stopSupervisor = await connectMailbox();
    await deliverText('First');
    await waitForFirstMessage();
    await stopSupervisor();

    await dovecot.killServer();
    await Promise.all([rm(deletedPath), deliverText('Second'), dovecot.resetUids()]);
    await dovecot.startServer();
    startSupervisor();

    await expect.poll(listBodies).toEqual(['First', 'Second']);
  });

  it('connects when an instance starts its jobs', async () => {
    await createImapChannel();
    await deletePendingJobs();

    (await startSecondInstance()).startJobs();

    await expect.poll(dovecot.countLogins).toBe(1);
  });

  it('has one reader across instances', async () => {
    await createImapChannel();

    startSupervisor();
    startSupervisor((await startSecondInstance()).runtime);
    await waitForCursor();
    await deliverText('First');
    await waitForFirstMessage();

    expect(await dovecot.countLogins()).toBe(1);
  });

  it('reports a refused password when an admin tests the channel', async () => {
    const channel = await createImapChannel({ imapPassword: randomUUID() });

    await company.admin.client.post(`${channel.path}/test`);

    expect(await getFault(channel)).toBe('credentials_rejected');
  });

  it('recovers when an admin corrects a refused password', async () => {
    const channel = await createImapChannel({ imapPassword: randomUUID() });
    startSupervisor();
    await expect.poll(() => getFault(channel)).toBe('credentials_rejected');

    await company.admin.client.put(channel.path, { ...channel.input, credentials: { imapPassword: dovecot.password } });

    await expect.poll(() => getFault(channel)).toBeNull();
  });
});

describe('SMTP with a trusted certificate', () => {
  it.each(['tls', 'starttls'])('sends a reply with security %s', async (security) => {
    const { keyPath, certificatePath } = inject('certificate');
    const smtpOptions = { security, key: await readFile(keyPath), cert: await readFile(certificatePath) };
    const channel = await createTestEmailChannel(company, { smtpOptions });

    await sendTestReply(company.agent, await createTestEmailConversation(company, channel));
    await runDueJobs();

    expect(channel.smtp.emails).toMatchObject([{ isEncrypted: true }]);
  });
});
