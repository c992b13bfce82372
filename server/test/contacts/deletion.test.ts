import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  createTestContact,
  getTestContact,
  mergeTestContacts,
  resolveTestIdentity,
} from '../factories/contact.factory.ts';
import { createTestConversation, listConversationIds } from '../factories/conversation.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

let company, client, conversation, contactPath;

beforeEach(async () => {
  company = await createTestCompany();
  client = company.manager.client;
  conversation = await createTestConversation(company);
  contactPath = `/contacts/${conversation.contactId}`;
});

describe('DELETE /contacts/:contactId', () => {
  it('lets an agent delete a contact that they created', async () => {
    const contact = await createTestContact(company);

    expect((await company.agent.client.delete(contact.path)).status).toBe(204);
  });

  it('returns 403 for an agent who did not create the contact', async () => {
    expect((await company.agent.client.delete(contactPath)).status).toBe(403);
  });

  it("returns 403 for an agent's contact that another was merged into", async () => {
    const contact = await createTestContact(company);
    await mergeTestContacts(company, contact, await getTestContact(company, conversation.contactId));

    expect((await company.agent.client.delete(contact.path)).status).toBe(403);
  });

  it.each([
    ['/contacts', 0],
    ['/contacts?status=deleted', 1],
    ['/conversations', 0],
    ['/conversations?status=closed', 0],
  ])('leaves %s with %i items', async (path, expectedCount) => {
    await client.delete(contactPath);

    expect((await client.get(path)).body.items).toHaveLength(expectedCount);
  });

  it('returns 404 for reopening one of its conversations', async () => {
    await client.delete(contactPath);

    expect((await client.patch(conversation.path, { status: 'open' })).status).toBe(404);
  });

  it.each([
    [29, 200],
    [30, 404],
  ])('after %i days answers for the contact with %i', async (days, expectedStatus) => {
    await client.delete(contactPath);
    clock.advanceTime({ days });

    await runDueJobs();

    expect((await client.get(contactPath)).status).toBe(expectedStatus);
  });
});

describe('restoring a contact', () => {
  it('returns its open conversation to the inbox', async () => {
    await client.delete(contactPath);

    await client.post(`${contactPath}/restore`);

    expect(await listConversationIds(company.agent)).toEqual([conversation.id]);
  });

  it('reopens a conversation whose snooze ended meanwhile', async () => {
    const followUp = { dueAt: '2027-01-13T09:00:00.000Z', isConditional: false };
    await client.patch(conversation.path, { status: 'snoozed', followUp });
    await client.delete(contactPath);
    clock.advanceTime({ days: 2 });
    await runDueJobs();

    await client.post(`${contactPath}/restore`);
    await runDueJobs();

    expect(await listConversationIds(company.agent, 'filter=follow_up_due&status=open')).toEqual([conversation.id]);
  });

  it('cancels the purge', async () => {
    await client.delete(contactPath);
    await client.post(`${contactPath}/restore`);
    clock.advanceTime({ days: 30 });

    await runDueJobs();

    expect((await client.get(contactPath)).status).toBe(200);
  });

  it('happens when the customer writes again', async () => {
    await client.delete(contactPath);

    await conversation.visitor.sendMessage('Hello again');

    expect((await client.get(conversation.path)).body).toMatchObject({ status: 'open', lastSequence: 2 });
  });

  it('happens when the customer writes on a new channel', async () => {
    const contact = await createTestContact(company, { email: 'lucia@example.com' });
    await client.delete(contact.path);

    await resolveTestIdentity(company, 'email', { email: 'lucia@example.com' });

    expect((await getTestContact(company, contact.id)).deletedAt).toBeNull();
  });
});
