import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { addSeconds } from 'date-fns';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createDatabaseIfMissing, createTemporaryDatabaseUrl, dropDatabase } from '../../dev/database-admin.ts';
import { FAKE_CREDENTIALS } from '../../dev/whatsapp/fake-webhook.ts';
import { createTestAutomation } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { PDF_CONTENT, uploadTestFile } from '../factories/file.factory.ts';
import { createTestWhatsappChannel } from '../factories/whatsapp.factory.ts';
import { createClient } from '../support/http-client.ts';
import { server } from '../support/test-server.ts';
import { ServerProcess } from './support/server-process.ts';

const runCommand = promisify(execFile);

let backupDirectory;
let restoredDatabaseUrl;
let restoredInstance;
let records;
let adminClient;

/** No worker runs on the original database, so the follow-up's timer is pending in the backup. */
async function createRecords() {
  const company = await createTestCompany();
  const conversation = await createTestConversation(company, { body: '¿Cuándo llega el sillón?' });
  const storageKey = await uploadTestFile(company.admin);
  await sendTestReply(company.admin, conversation, { body: 'Here is the quote.', storageKeys: [storageKey] });
  const followUp = { dueAt: addSeconds(new Date(), 5), isConditional: false };
  await company.admin.client.patch(conversation.path, { followUp });
  await createTestAutomation(company);
  return { company, conversation, storageKey, whatsappChannel: await createTestWhatsappChannel(company) };
}

// These are the steps of "Backup and restore" in docs/deployment.md.
beforeAll(async () => {
  records = await createRecords();
  const { DATABASE_URL, STORAGE_DIRECTORY } = server.runtime.config;
  backupDirectory = await mkdtemp(path.join(tmpdir(), 'kontor-backup-'));
  restoredDatabaseUrl = createTemporaryDatabaseUrl(DATABASE_URL);
  const dumpPath = path.join(backupDirectory, 'kontor.dump');
  const storageDirectory = path.join(backupDirectory, 'storage');

  await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, DATABASE_URL]);
  await cp(STORAGE_DIRECTORY, storageDirectory, { recursive: true });

  await createDatabaseIfMissing(restoredDatabaseUrl);
  await runCommand('pg_restore', ['--no-owner', '--dbname', restoredDatabaseUrl, dumpPath]);
  restoredInstance = new ServerProcess({ DATABASE_URL: restoredDatabaseUrl, STORAGE_DIRECTORY: storageDirectory });
  await restoredInstance.start();
  adminClient = createClient(records.company.admin.getAccessToken, restoredInstance.url);
});

afterAll(async () => {
  await restoredInstance?.dispose();
  await dropDatabase(restoredDatabaseUrl);
  await rm(backupDirectory, { recursive: true });
});

async function listItems(listPath) {
  return (await adminClient.get(listPath)).body.items;
}

describe('a restored backup', () => {
  it('signs a member in', async () => {
    const { email, password } = records.company.agent.user;

    const response = await createClient(undefined, restoredInstance.url).post('/auth/login', { email, password });

    expect(response.status).toBe(200);
  });

  it('has the messages', async () => {
    const messages = await listItems(`${records.conversation.path}/messages?maxSequence=2`);

    expect(messages).toMatchObject([{ body: 'Here is the quote.' }, { body: '¿Cuándo llega el sillón?' }]);
  });

  it('finds a message without its accents', async () => {
    expect(await listItems('/search/messages?term=sillon')).toHaveLength(1);
  });

  it('serves a file', async () => {
    const { url } = (await adminClient.get(`/files/${records.storageKey}`)).body;

    const response = await fetch(restoredInstance.url + new URL(url).pathname);

    expect(await response.text()).toBe(PDF_CONTENT);
  });

  it("decrypts a channel's credentials", async () => {
    const query = `hub.mode=subscribe&hub.challenge=42&hub.verify_token=${FAKE_CREDENTIALS.verifyToken}`;

    const response = await fetch(`${restoredInstance.url}${records.whatsappChannel.path}/whatsapp-webhook?${query}`);

    expect(await response.text()).toBe('42');
  });

  it('fires a timer that was pending', async () => {
    const expectedNotification = expect.objectContaining({ type: 'follow_up_due' });

    await expect.poll(() => listItems('/notifications')).toContainEqual(expectedNotification);
  });

  it('runs an automation for a new message', async () => {
    const visitorClient = createClient(records.conversation.visitor.token, restoredInstance.url);

    await visitorClient.post('/webchat/messages', { id: randomUUID(), body: 'Gracias' });

    await expect.poll(() => listItems('/automation-runs')).toContainEqual(expect.objectContaining({ status: 'ok' }));
  });
});
