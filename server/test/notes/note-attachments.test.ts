import { beforeEach, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { countStoredObjects, downloadTestFile, PDF_CONTENT, uploadTestFile } from '../factories/file.factory.ts';
import { createTestNote, postTestNote } from '../factories/note.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

let company;
let conversation;
let storageKey;
let note;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
  storageKey = await uploadTestFile(company.agent);
  note = await createTestNote(company.agent, { conversationId: conversation.id, body: '', storageKeys: [storageKey] });
});

it("lets a colleague download a note's file", async () => {
  expect(await (await downloadTestFile(company.manager, storageKey)).text()).toBe(PDF_CONTENT);
});

it('returns 404 for the file to a member without inbox access', async () => {
  expect((await company.member.client.get(`/files/${storageKey}`)).status).toBe(404);
});

it("returns 404 for the file to the conversation's visitor", async () => {
  expect((await conversation.visitor.client.get(`/webchat/files/${storageKey}`)).status).toBe(404);
});

it('returns the attachment when the author repeats the request', async () => {
  const values = { id: note.id, conversationId: conversation.id, body: '', storageKeys: [storageKey] };

  expect((await postTestNote(company.agent, values)).body.attachments).toMatchObject([{ name: 'Quote.pdf' }]);
});

it('deletes the file with the note', async () => {
  await company.agent.client.delete(note.path);
  await runDueJobs();

  expect(await countStoredObjects(company)).toBe(0);
});
