import { addSeconds } from 'date-fns';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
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

    const expectedNotification = expect.objectContaining({ type: 'follow_up_due' });
    await expect.poll(() => listNotifications(company.agent)).toContainEqual(expectedNotification);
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
