import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { timelineEntrySchema } from '../../src/modules/contacts/contact-activity.schemas.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact, editTestContact } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';
import { clock } from '../support/test-server.ts';

const FOLLOW_UP_TIME = '2027-01-13T09:00:00.000Z';

describe("a contact's activity", () => {
  let company, client, conversation, contactPath;

  beforeAll(async () => {
    company = await createTestCompany();
    client = company.agent.client;
    conversation = await createTestConversation(company, { email: 'tom@example.com' });
    contactPath = `/contacts/${conversation.contactId}`;
    const steps = [
      () => editTestContact(company, conversation.contactId, { org: 'Becker Joinery' }),
      () => editTestContact(company, conversation.contactId, { ownerId: company.manager.id }),
      () => createTestContact(company, { name: 'Anna Becker', org: 'becker joinery' }),
      () => client.patch(conversation.path, { followUp: { dueAt: FOLLOW_UP_TIME, isConditional: false } }),
      () => createTestNote(company.agent, { conversationId: conversation.id, body: 'Prefers oak.' }),
      () => conversation.visitor.sendMessage('Any news?'),
    ];
    for (const runStep of steps) {
      clock.advanceTime({ minutes: 5 });
      await runStep();
    }
  });

  it('lists every kind of entry, newest first', async () => {
    const response = await client.get(`${contactPath}/timeline`);

    expect(response.body.items).toMatchObject([
      { kind: 'conversation', id: conversation.id, preview: 'Any news?', status: 'open' },
      { kind: 'note', preview: 'Prefers oak.', authorName: 'Priya Nair' },
      { kind: 'follow_up', action: 'set', followUpAt: FOLLOW_UP_TIME },
      { kind: 'change', action: 'owner_changed', subjectName: 'Maya Ortiz' },
      { kind: 'change', action: 'updated', changedFields: ['org'], actorName: 'Priya Nair' },
      { kind: 'change', action: 'created' },
    ]);
  });

  it('builds entries that match the response schema', async () => {
    const { items } = (await client.get(`${contactPath}/timeline`)).body;

    const entries = items.map((entry) => ({ ...entry, occurredAt: new Date(entry.occurredAt) }));

    expect(z.array(timelineEntrySchema).parse(entries)).toEqual(entries);
  });

  it('continues on the next page', async () => {
    const { nextCursor } = (await client.get(`${contactPath}/timeline?limit=4`)).body;

    const response = await client.get(`${contactPath}/timeline?cursor=${nextCursor}`);

    expect(response.body.items.map(({ action }) => action)).toEqual(['updated', 'created']);
  });

  it('is summarized in the overview', async () => {
    const response = await client.get(`${contactPath}/overview`);

    expect(response.body).toEqual({
      conversationCount: 1,
      noteCount: 1,
      colleagueCount: 1,
      channels: ['webchat'],
      unverifiedEmails: ['tom@example.com'],
      nextFollowUp: { conversationId: conversation.id, followUpAt: FOLLOW_UP_TIME, assigneeName: null },
      undoableMerge: null,
    });
  });

  it('sorts the contact with the latest message first', async () => {
    const response = await client.get('/contacts?sort=activity');

    expect(response.body.items.map(({ name }) => name)).toEqual(['Tom Becker', 'Anna Becker']);
  });
});
