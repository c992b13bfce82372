import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestAutomation } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { createTestNote, postTestNote } from '../factories/note.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { waitForEvent } from '../support/sockets.ts';
import { clock, server } from '../support/test-server.ts';

let company;
let conversation;
let conversationId;
let contactId;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
  ({ id: conversationId, contactId } = conversation);
});

async function listNoteBodies(query) {
  const response = await company.agent.client.get(`/notes?${new URLSearchParams(query)}`);
  return response.body.items.map(({ body }) => body);
}

async function createNoteOnEachParent() {
  await createTestNote(company.agent, { contactId, body: 'On the contact' });
  clock.advanceTime({ minutes: 1 });
  await createTestNote(company.agent, { conversationId, body: 'On the conversation' });
}

describe('GET /notes', () => {
  beforeEach(createNoteOnEachParent);

  it("lists only a conversation's own notes", async () => {
    expect(await listNoteBodies({ conversationId })).toEqual(['On the conversation']);
  });

  it("lists a contact's notes with those of its conversations, newest first", async () => {
    expect(await listNoteBodies({ contactId })).toEqual(['On the conversation', 'On the contact']);
  });

  it('continues from a cursor', async () => {
    const { nextCursor } = (await company.agent.client.get(`/notes?contactId=${contactId}&limit=1`)).body;

    expect(await listNoteBodies({ contactId, cursor: nextCursor })).toEqual(['On the contact']);
  });

  it('follows a conversation that moves to another contact', async () => {
    const { contactId: otherContactId } = await createTestConversation(company);

    await server.runtime.database
      .updateTable('conversations')
      .set({ contactId: otherContactId })
      .where('id', '=', conversationId)
      .execute();

    expect(await listNoteBodies({ contactId: otherContactId })).toEqual(['On the conversation']);
  });
});

describe('POST /notes', () => {
  it('stores one note when the author sends the same id twice at once', async () => {
    const values = { id: randomUUID(), conversationId, body: 'Call first.' };

    const responses = await Promise.all([postTestNote(company.agent, values), postTestNote(company.agent, values)]);

    expect(responses[1].body).toEqual(responses[0].body);
    expect(await listNoteBodies({ conversationId })).toEqual(['Call first.']);
  });

  it('stores a note for a merged contact on the surviving contact', async () => {
    const { contactId: survivorId } = await createTestConversation(company);
    await server.runtime.database
      .updateTable('contacts')
      .set({ mergedIntoId: survivorId, deletedAt: clock.now() })
      .where('id', '=', contactId)
      .execute();

    await createTestNote(company.agent, { contactId, body: 'Call first.' });

    expect(await listNoteBodies({ contactId: survivorId })).toEqual(['Call first.']);
  });

  it('returns 409 when another member reuses the id', async () => {
    const { id } = await createTestNote(company.agent, { conversationId });

    expect((await postTestNote(company.manager, { id, conversationId })).body.code).toBe('id_conflict');
  });

  it('returns 409 when the id is reused under another parent', async () => {
    const { id } = await createTestNote(company.agent, { conversationId });

    expect((await postTestNote(company.agent, { id, contactId })).body.code).toBe('id_conflict');
  });

  it.each([
    ['no parent', () => ({})],
    ['two parents', () => ({ contactId, conversationId })],
    ['a blank body', () => ({ contactId, body: ' ' })],
    ['a body over 10,000 characters', () => ({ contactId, body: 'x'.repeat(10_001) })],
  ])('returns 400 for %s', async (_name, buildValues) => {
    expect((await postTestNote(company.agent, buildValues())).status).toBe(400);
  });

  it("tells colleagues' sockets that the contact's notes changed", async () => {
    const pendingEvent = waitForEvent(await company.manager.connectSocket(), 'resource:changed');

    await createTestNote(company.agent, { conversationId });

    expect(await pendingEvent).toEqual({ resource: 'contact_notes', id: contactId });
  });

  it("is absent from the customer's history", async () => {
    await createTestNote(company.agent, { conversationId, body: 'Pays late.' });

    const response = await conversation.visitor.client.get('/webchat/messages');

    expect(response.body.items.map(({ body }) => body)).toEqual(['Is the order ready?']);
  });

  it("sends nothing to the customer's socket", async () => {
    const socket = await conversation.visitor.connectSocket();
    const firstPayload = new Promise((resolve) => socket.onAny((_eventName, payload) => resolve(payload)));

    await createTestNote(company.agent, { conversationId, body: 'Pays late.' });
    await sendTestReply(company.agent, conversation, { body: 'It ships today.' });

    expect(await firstPayload).toMatchObject({ body: 'It ships today.' });
  });
});

describe('changing a note', () => {
  let note;

  beforeEach(async () => {
    note = await createTestNote(company.agent, { contactId, body: 'Rear door.' });
  });

  it('records when the author edited it', async () => {
    const response = await company.agent.client.patch(note.path, { body: 'Side door.' });

    expect(response.body).toMatchObject({ body: 'Side door.', editedAt: clock.now().toISOString() });
  });

  it.each(['patch', 'delete'])('returns 403 when an admin who is not the author sends %s', async (method) => {
    expect((await company.admin.client[method](note.path, { body: 'Side door.' })).status).toBe(403);
  });

  it("deletes the author's note", async () => {
    await company.agent.client.delete(note.path);

    expect(await listNoteBodies({ contactId })).toEqual([]);
  });

  it("shows a note that a colleague pinned in the summary of the contact's conversation", async () => {
    await company.manager.client.patch(note.path, { isPinned: true });

    const response = await company.agent.client.get(`/notes/summary?conversationId=${conversationId}`);

    expect(response.body).toMatchObject({ noteCount: 0, pinnedNotes: [{ body: 'Rear door.', editedAt: null }] });
  });

  it('removes an unpinned note from the summary', async () => {
    await company.agent.client.patch(note.path, { isPinned: true });

    await company.agent.client.patch(note.path, { isPinned: false });

    const response = await company.agent.client.get(`/notes/summary?contactId=${contactId}`);
    expect(response.body).toEqual({ noteCount: 1, pinnedNotes: [] });
  });
});

it.each([
  { role: 'manager', expectedStatus: 204 },
  { role: 'agent', expectedStatus: 403 },
])("returns $expectedStatus when the $role deletes an automation's note", async ({ role, expectedStatus }) => {
  await createTestAutomation(company);
  const { id } = await createTestConversation(company);
  await runDueJobs();
  const [note] = (await company.agent.client.get(`/notes?conversationId=${id}`)).body.items;

  const response = await company[role].client.delete(`/notes/${note.id}`);

  expect(response.status).toBe(expectedStatus);
});

it("deletes every note with its contact's row", async () => {
  const { database } = server.runtime;
  await createNoteOnEachParent();

  await database.deleteFrom('contacts').where('id', '=', contactId).execute();

  expect(await database.selectFrom('notes').select('id').where('companyId', '=', company.id).execute()).toEqual([]);
});
