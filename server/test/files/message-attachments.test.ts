import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { countStoredObjects, createTestImage, requestTestUpload, uploadTestFile } from '../factories/file.factory.ts';
import { createClient } from '../support/http-client.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server, startSecondInstance } from '../support/test-server.ts';

let company;
let agent;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  agent = company.agent;
  conversation = await createTestConversation(company);
});

async function sendPhotoReply() {
  const storageKey = await uploadTestFile(agent, { name: 'Hinge.jpg', content: await createTestImage().toBuffer() });
  const reply = (await sendTestReply(agent, conversation, { body: '', storageKeys: [storageKey] })).body;
  return { storageKey, reply };
}

describe('attaching files to a message', () => {
  it('describes the file of a reply without text', async () => {
    const { storageKey, reply } = await sendPhotoReply();

    expect(reply.attachments).toMatchObject([
      { storageKey, name: 'Hinge.jpg', mime: 'image/jpeg', kind: 'image', width: 1600, height: 1200 },
    ]);
  });

  it('keeps the order of the storage keys', async () => {
    const firstKey = await uploadTestFile(agent, { name: 'First.pdf' });
    const secondKey = await uploadTestFile(agent, { name: 'Second.pdf' });

    const response = await sendTestReply(agent, conversation, { storageKeys: [secondKey, firstKey] });

    expect(response.body.attachments.map(({ name }) => name)).toEqual(['Second.pdf', 'First.pdf']);
  });

  it("shows a visitor's file to agents", async () => {
    const { visitor } = conversation;
    const storageKeys = [await uploadTestFile(visitor)];

    await visitor.client.post('/webchat/messages', { id: randomUUID(), body: '', storageKeys });

    const { items } = (await agent.client.get(`${conversation.path}/messages`)).body;
    expect(items[0].attachments).toMatchObject([{ name: 'Quote.pdf', kind: 'pdf' }]);
  });

  it("names the last message's attachment kind in the inbox list", async () => {
    await sendPhotoReply();

    const { items } = (await agent.client.get('/conversations')).body;

    expect(items[0].lastMessageAttachmentKind).toBe('image');
  });

  it.each([
    ["a colleague's upload", () => uploadTestFile(company.manager)],
    ['an incomplete upload', async () => (await requestTestUpload(agent)).body.storageKey],
    ["another message's file", async () => (await sendPhotoReply()).storageKey],
  ])('refuses %s', async (_description, createStorageKey) => {
    const response = await sendTestReply(agent, conversation, { storageKeys: [await createStorageKey()] });

    expect(response.body.code).toBe('upload_not_found');
  });

  it.each(['WEBCHAT_UPLOADS_PER_VISITOR', 'WEBCHAT_UPLOADS_PER_CHANNEL'])('enforces %s', async (limitName) => {
    const instance = await startSecondInstance({ [limitName]: '1' });
    const visitor = { client: createClient(conversation.visitor.token, instance.url) };
    await requestTestUpload(visitor);

    expect((await requestTestUpload(visitor)).status).toBe(429);
  });
});

describe("downloading a message's file", () => {
  it.each([
    ['manager', 200],
    ['member', 404],
  ])('answers a %s with %i', async (role, expectedStatus) => {
    const { storageKey } = await sendPhotoReply();

    expect((await company[role].client.get(`/files/${storageKey}`)).status).toBe(expectedStatus);
  });

  it('returns 404 to another visitor of the company', async () => {
    const { storageKey } = await sendPhotoReply();
    const { visitor: otherVisitor } = await createTestConversation(company);

    expect((await otherVisitor.client.get(`/webchat/files/${storageKey}`)).status).toBe(404);
  });
});

describe("the lifetime of a message's file", () => {
  it('outlasts the deletion of abandoned uploads', async () => {
    await sendPhotoReply();
    clock.advanceTime({ hours: 25 });

    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(2);
  });

  it('ends when the reply is deleted', async () => {
    const { reply } = await sendPhotoReply();

    await agent.client.delete(`${conversation.path}/messages/${reply.id}`);
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });

  it('ends when a cascade deletes the message', async () => {
    await sendPhotoReply();
    await runDueJobs();

    await server.runtime.database.deleteFrom('contacts').where('id', '=', conversation.contactId).execute();
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });
});
