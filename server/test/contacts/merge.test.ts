import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { acquireImportLock } from '../../src/modules/contact-imports/contact-imports.repository.ts';
import { lockContactsForEdit } from '../../src/modules/contact-imports/contact-lookup.repository.ts';
import { mergeContacts } from '../../src/modules/contact-merges/contact-merges.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import {
  buildMergeInput,
  createTestContact,
  createTestContactField,
  editTestContact,
  getTestContact,
  mergeTestContacts,
  resolveTestIdentity,
} from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { clock, server } from '../support/test-server.ts';

let company, client, target, source, conversation;

beforeEach(async () => {
  company = await createTestCompany();
  client = company.agent.client;
  target = await createTestContact(company, { name: 'Thomas Becker', email: 'thomas@example.com' });
  conversation = await createTestConversation(company, { name: 'Tom Becker' });
  source = await editTestContact(company, conversation.contactId, {
    org: 'Becker Joinery',
    emails: [{ value: 'tom@example.com' }],
  });
});

async function listNoteBodies(contact) {
  return (await client.get(`/notes?contactId=${contact.id}`)).body.items.map(({ body }) => body).sort();
}

async function addTag(contact, name) {
  const tag = await createTestTag(company, { name });
  await client.patch(`/contacts/${contact.id}/tags`, { addTagIds: [tag.id] });
  return tag.id;
}

async function countBlockedQueries() {
  const query = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await query.execute(server.runtime.database)).rows.length;
}

function undoMerge(merge) {
  return client.delete(`/contact-merges/${merge.id}`);
}

describe('POST /contact-merges', () => {
  it('takes the chosen fields from the source', async () => {
    await mergeTestContacts(company, target, source, { sourceFields: ['name', 'emails'] });

    expect(await getTestContact(company, target.id)).toMatchObject({
      name: 'Tom Becker',
      emails: [{ value: 'tom@example.com' }, { value: 'thomas@example.com' }],
    });
  });

  it("fills only the target's empty fields by default", async () => {
    await mergeTestContacts(company, target, source);

    expect(await getTestContact(company, target.id)).toMatchObject({ name: 'Thomas Becker', org: 'Becker Joinery' });
  });

  it('moves the conversations', async () => {
    await mergeTestContacts(company, target, source);

    expect((await client.get(`${target.path}/conversations`)).body.items).toMatchObject([{ id: conversation.id }]);
  });

  it('moves the notes', async () => {
    await createTestNote(company.agent, { contactId: source.id, body: 'On the contact' });
    await createTestNote(company.agent, { conversationId: conversation.id, body: 'On the conversation' });

    await mergeTestContacts(company, target, source);

    expect(await listNoteBodies(target)).toEqual(['On the contact', 'On the conversation']);
  });

  it("adds the source's tags", async () => {
    const tagId = await addTag(source, 'VIP');

    await mergeTestContacts(company, target, source);

    expect((await getTestContact(company, target.id)).tagIds).toEqual([tagId]);
  });

  it('removes the source from the list', async () => {
    await mergeTestContacts(company, target, source);

    expect((await client.get('/contacts')).body.items).toMatchObject([{ id: target.id }]);
  });

  it("answers the source's id with the target", async () => {
    await mergeTestContacts(company, target, source);

    expect((await getTestContact(company, source.id)).id).toBe(target.id);
  });

  it('stores a note that was queued for the source on the target', async () => {
    await mergeTestContacts(company, target, source);

    await createTestNote(company.agent, { contactId: source.id, body: 'Written offline' });

    expect(await listNoteBodies(target)).toEqual(['Written offline']);
  });

  it('stores a queued note on the survivor of two merges', async () => {
    const survivor = await createTestContact(company);
    await mergeTestContacts(company, target, source);
    await mergeTestContacts(company, survivor, await getTestContact(company, target.id));

    await createTestNote(company.agent, { contactId: source.id, body: 'Written offline.' });

    expect(await listNoteBodies(survivor)).toEqual(['Written offline.']);
  });

  it('stores a note that arrives before the merge commits on the target', async () => {
    let noteRequest;

    await runAsSystem(company, async (context) => {
      await mergeContacts(context, buildMergeInput(target, source));
      noteRequest = createTestNote(company.agent, { contactId: source.id, body: 'Just called.' });
      await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBeGreaterThan(0);
    });
    await noteRequest;

    expect(await listNoteBodies(target)).toEqual(['Just called.']);
  });

  it('waits for an import batch that locks its contacts in descending id order', async () => {
    const [lowerId, higherId] = [target.id, source.id].sort();
    let mergeRequest;

    await runAsSystem(company, async (context) => {
      await acquireImportLock(context);
      await lockContactsForEdit(context, [higherId]);
      mergeRequest = mergeTestContacts(company, target, source);
      await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBeGreaterThan(0);
      await lockContactsForEdit(context, [lowerId]);
    });

    expect((await mergeRequest).response.status).toBe(204);
  });

  it('closes the conversations that move to a blocked contact', async () => {
    await client.put(`${target.path}/block`, { isBlocked: true });

    await mergeTestContacts(company, await getTestContact(company, target.id), source);

    expect((await client.get(conversation.path)).body.status).toBe('closed');
  });

  it('returns 409 when a contact changed after it was compared', async () => {
    await editTestContact(company, source.id, { name: 'Tommy Becker' });

    const { response } = await mergeTestContacts(company, target, source);

    expect(response.body.code).toBe('contact_version_conflict');
  });

  it('returns 400 for merging a contact with itself', async () => {
    const { response } = await mergeTestContacts(company, target, target);

    expect(response.status).toBe(400);
  });

  it('accepts a retry', async () => {
    const { id } = await mergeTestContacts(company, target, source);

    const { response } = await mergeTestContacts(company, target, source, { id });

    expect(response.status).toBe(204);
  });

  it('keeps every message that arrives during the merge', async () => {
    const sendings = Array.from({ length: 8 }, (_value, index) => conversation.visitor.sendMessage(`Message ${index}`));

    await Promise.all([mergeTestContacts(company, target, source), ...sendings]);

    expect((await client.get(conversation.path)).body).toMatchObject({ contactId: target.id, lastSequence: 9 });
  });

  it('leaves no identity that is created during the merge on the source', async () => {
    const senders = Array.from({ length: 6 }, () => ({ externalId: randomUUID(), email: 'tom@example.com' }));
    const resolveSenders = () => Promise.all(senders.map((sender) => resolveTestIdentity(company, 'email', sender)));

    await Promise.all([mergeTestContacts(company, target, source), resolveSenders()]);

    expect(new Set((await resolveSenders()).map(({ contactId }) => contactId))).toEqual(new Set([target.id]));
  });
});

describe('DELETE /contact-merges/:mergeId', () => {
  it('gives both contacts their values back', async () => {
    await undoMerge(await mergeTestContacts(company, target, source, { sourceFields: ['name', 'emails'] }));

    expect((await client.get('/contacts')).body.items).toMatchObject([
      { id: target.id, name: 'Thomas Becker', org: null, email: 'thomas@example.com' },
      { id: source.id, name: 'Tom Becker', org: 'Becker Joinery', email: 'tom@example.com' },
    ]);
  });

  it('reverts a custom field', async () => {
    const field = await createTestContactField(company);
    target = await editTestContact(company, target.id, { customFields: { [field.id]: '30 days' } });
    source = await editTestContact(company, source.id, { customFields: { [field.id]: '60 days' } });

    await undoMerge(await mergeTestContacts(company, target, source, { sourceFields: [field.id] }));

    expect((await getTestContact(company, target.id)).customFields).toEqual({ [field.id]: '30 days' });
  });

  it('keeps a later edit on the target', async () => {
    const merge = await mergeTestContacts(company, target, source);
    const emails = [{ value: 'tom@example.com' }, { value: 'office@example.com' }];
    await editTestContact(company, target.id, { org: 'Becker & Sons', emails });

    await undoMerge(merge);

    expect(await getTestContact(company, target.id)).toMatchObject({
      org: 'Becker & Sons',
      emails: [{ value: 'office@example.com' }],
    });
  });

  it('returns a conversation with its later messages', async () => {
    const merge = await mergeTestContacts(company, target, source);
    await conversation.visitor.sendMessage('Any news?');

    await undoMerge(merge);

    expect((await client.get(conversation.path)).body).toMatchObject({ contactId: source.id, lastSequence: 2 });
  });

  it("returns an identity that the source's email created after the merge", async () => {
    const merge = await mergeTestContacts(company, target, source);
    const sender = { externalId: 'tom@example.com', email: 'tom@example.com' };
    await resolveTestIdentity(company, 'email', sender);

    await undoMerge(merge);

    expect((await resolveTestIdentity(company, 'email', sender)).contactId).toBe(source.id);
  });

  it('returns only the notes that the merge moved', async () => {
    await createTestNote(company.agent, { contactId: source.id, body: 'Before' });
    const merge = await mergeTestContacts(company, target, source);
    await createTestNote(company.agent, { contactId: target.id, body: 'After' });

    await undoMerge(merge);

    expect(await listNoteBodies(source)).toEqual(['Before']);
  });

  it('removes only the tags that the merge added', async () => {
    const sharedTagId = await addTag(target, 'VIP');
    await addTag(source, 'VIP');
    await addTag(source, 'Trade');

    await undoMerge(await mergeTestContacts(company, target, source));

    expect((await getTestContact(company, target.id)).tagIds).toEqual([sharedTagId]);
  });

  it('leaves an email with the third contact that has it now', async () => {
    const merge = await mergeTestContacts(company, target, source);
    await editTestContact(company, target.id, { emails: [] });
    await createTestContact(company, { email: 'tom@example.com' });

    await undoMerge(merge);

    expect(await getTestContact(company, source.id)).toMatchObject({ id: source.id, email: null });
  });

  it('returns 409 after 30 days', async () => {
    const merge = await mergeTestContacts(company, target, source);
    clock.advanceTime({ days: 30, seconds: 1 });

    expect((await undoMerge(merge)).body.code).toBe('merge_not_undoable');
  });

  it('returns 409 for a merge that is not the latest', async () => {
    const merge = await mergeTestContacts(company, target, source);
    await mergeTestContacts(company, await getTestContact(company, target.id), await createTestContact(company));

    expect((await undoMerge(merge)).body.code).toBe('merge_not_undoable');
  });
});
