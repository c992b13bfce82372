import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createEmailWithFile } from '../email/sample-emails.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { createTestEmailChannel, listThreads } from '../factories/email.factory.ts';
import { countStoredObjects, fetchSignedUrl, requestTestUpload } from '../factories/file.factory.ts';
import { simulateFullDisk } from '../support/full-disk.ts';
import { server } from '../support/test-server.ts';

// Larger than the socket buffers, so that the client is still sending when the server fails.
const LARGE_CONTENT = Buffer.alloc(20 * 1024 * 1024);

let company;

beforeEach(async () => {
  company = await createTestCompany();
  // The test server prints every failed request, and these failures are expected.
  vi.spyOn(console, 'error').mockReturnValue();
});

describe('an upload to a full disk', () => {
  let putContent;
  let freeDiskSpace;

  beforeEach(async () => {
    const { target } = (await requestTestUpload(company.agent)).body;
    putContent = () => fetchSignedUrl(target.url, { method: 'PUT', body: LARGE_CONTENT });
    freeDiskSpace = simulateFullDisk();
  });

  it('returns storage_full', async () => {
    const response = await putContent();

    expect(await response.json()).toMatchObject({ code: 'storage_full' });
  });

  it('leaves no partial file', async () => {
    await putContent();

    expect(await countStoredObjects(company)).toBe(0);
  });

  it('succeeds when it is repeated with free space', async () => {
    await putContent();
    freeDiskSpace();

    const response = await putContent();

    expect(response.status).toBe(204);
  });
});

describe('a piped mail whose file meets a full disk', () => {
  it('is not acknowledged', async () => {
    const channel = await createTestEmailChannel(company);
    simulateFullDisk();

    const response = await channel.pipeEmail(createEmailWithFile());

    expect(response.status).toBe(507);
  });

  it('is stored with the file when it is repeated with free space', async () => {
    const channel = await createTestEmailChannel(company);
    const rawEmail = createEmailWithFile();
    const freeDiskSpace = simulateFullDisk();
    await channel.pipeEmail(rawEmail);
    freeDiskSpace();

    await channel.pipeEmail(rawEmail);

    expect(await listThreads(company)).toMatchObject([{ messages: [{ attachments: [{ name: 'order.csv' }] }] }]);
  });
});

describe('a reply to a full database', () => {
  const freeDatabaseSpace = () => sql`drop function if exists raise_disk_full cascade`.execute(server.runtime.database);
  let conversation;

  beforeEach(async () => {
    conversation = await createTestConversation(company);
    const { database } = server.runtime;
    await sql`
      create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end'
    `.execute(database);
    await sql`
      create trigger raise_disk_full before insert on domain_events execute function raise_disk_full()
    `.execute(database);
    onTestFinished(freeDatabaseSpace);
  });

  it('returns storage_full', async () => {
    const response = await sendTestReply(company.agent, conversation);

    expect(response).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  });

  it('gets the next sequence when it is repeated with free space', async () => {
    const id = randomUUID();
    await sendTestReply(company.agent, conversation, { id });
    await freeDatabaseSpace();

    const response = await sendTestReply(company.agent, conversation, { id });

    expect(response.body).toMatchObject({ id, sequence: 2 });
  });
});
