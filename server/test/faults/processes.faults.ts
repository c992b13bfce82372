import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { addSeconds } from 'date-fns';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { SERVER_DIRECTORY } from '../../src/infrastructure/config.ts';
import { startImapServer } from '../email/imap-server.ts';
import { createRawEmail } from '../email/sample-emails.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { createTestEmailChannel, listThreads } from '../factories/email.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { createClient } from '../support/http-client.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { server } from '../support/test-server.ts';
import { startServerProcess } from './support/server-process.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function connectAgentSocket(instance) {
  return connectSocket(await company.agent.getAccessToken(), instance.url);
}

describe('an instance with RUN_JOBS=false', () => {
  it('has its timers run by a separate process', async () => {
    const [apiInstance] = await Promise.all([startServerProcess({ RUN_JOBS: 'false' }), startServerProcess()]);
    const conversation = await createTestConversation(company);
    const followUp = { dueAt: addSeconds(new Date(), 1), isConditional: false };

    await createClient(company.agent.getAccessToken, apiInstance.url).patch(conversation.path, { followUp });

    await expect.poll(() => listNotifications(company.agent, 'follow_up_due')).toHaveLength(1);
  });

  it('reports its members as online', async () => {
    await connectAgentSocket(await startServerProcess({ RUN_JOBS: 'false' }));

    const listOnlineIds = async () => (await company.admin.client.get('/online-members')).body.memberIds;
    await expect.poll(listOnlineIds).toEqual([company.agent.id]);
  });
});

describe('an instance that loses its database connections', () => {
  /** Resolves with the reason once the instance has recovered, and has closed the socket. */
  async function interruptDatabase(instance) {
    const disconnection = waitForEvent(await connectAgentSocket(instance), 'disconnect');
    await instance.terminateDatabaseConnections();
    return disconnection;
  }

  it('makes its clients reconnect, because they may have missed events', async () => {
    expect(await interruptDatabase(await startServerProcess())).toBe('transport close');
  });

  it('runs a job that it had locked but never received', async () => {
    const { database } = server.runtime;
    await sql`delete from worker_heartbeats`.execute(database);
    const instance = await startServerProcess();
    const { workerPoolId } = await vi.waitUntil(
      () => database.selectFrom('workerHeartbeats').selectAll().executeTakeFirst(),
      { timeout: 60_000 },
    );
    const { id, path } = await createTestConversation(company);
    await company.agent.client.patch(path, { followUp: { dueAt: addSeconds(new Date(), 20), isConditional: false } });
    await sql`
      update graphile_worker._private_jobs set locked_by = ${workerPoolId}, locked_at = now() where key = ${`follow_up:${id}`}
    `.execute(database);

    await instance.terminateDatabaseConnections();

    await expect.poll(() => listNotifications(company.agent, 'follow_up_due')).toHaveLength(1);
  });

  it("relays another instance's events after more outages than its pool has connections", async () => {
    const instance = await startServerProcess();
    const conversation = await createTestConversation(company);
    for (let index = 0; index < 6; index += 1) await interruptDatabase(instance);
    const pendingEvent = waitForEvent(await connectAgentSocket(instance), 'inbox:new');

    await sendTestReply(company.manager, conversation, { body: 'It ships today.' });

    expect(await pendingEvent).toMatchObject({ body: 'It ships today.' });
  });
});

describe('an instance that is killed', () => {
  it('no longer has its visitors reported as online', async () => {
    const instance = await startServerProcess();
    const { path, visitor } = await createTestConversation(company);
    const getPresence = async () => (await company.agent.client.get(`${path}/visitor-presence`)).body;
    await connectSocket(visitor.token, `${instance.url}/webchat`);
    await expect.poll(getPresence).toEqual({ isOnline: true });

    await instance.kill();

    expect(await getPresence()).toEqual({ isOnline: false });
  });

  it('has its mailbox read by another instance once the lease expires', async () => {
    const imap = await startImapServer();
    const channel = await createTestEmailChannel(company, imap.channelOptions);
    onTestFinished(() => company.admin.client.post(`${channel.path}/disconnect`));
    const firstInstance = await startServerProcess();
    await expect.poll(() => imap.searchCount).toBe(1);
    await startServerProcess();

    await firstInstance.kill();
    imap.deliverEmail(createRawEmail({}, 'After the crash'));
    await sql`update mailbox_leases set expires_at = now()`.execute(server.runtime.database);

    await expect.poll(() => listThreads(company)).toMatchObject([{ messages: [{ body: 'After the crash' }] }]);
  });
});

it('survives a log that cannot be written', async () => {
  const readOnlyFile = await open(import.meta.filename, 'r');
  onTestFinished(() => readOnlyFile.close());
  const script = `
    import { createLogger } from './dist/infrastructure/logger.js';
    createLogger({ LOG_LEVEL: 'info' }).info('Server listening');`;

  const child = spawn(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', readOnlyFile.fd, 'inherit'],
  });

  const [exitCode] = await once(child, 'exit');
  expect(exitCode).toBe(0);
});
