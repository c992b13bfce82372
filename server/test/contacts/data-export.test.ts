import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getContactData } from '../../src/modules/contacts/contact-data-export.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { fetchSignedUrl, uploadTestFile } from '../factories/file.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';
import { clock } from '../support/test-server.ts';

describe("a contact's data export", () => {
  let company, contactId, visitor;

  beforeEach(async () => {
    company = await createTestCompany();
    ({ contactId, visitor } = await createTestConversation(company, { name: 'Tom Becker', email: 'tom@example.com' }));
  });

  async function getArchiveUrl() {
    return (await company.manager.client.get(`/contacts/${contactId}/export`)).body.url;
  }

  // The entries are not compressed, so their names and content occur in the archive as they are.
  async function downloadArchiveText() {
    return (await fetchSignedUrl(await getArchiveUrl())).text();
  }

  it('has the record with its identities, messages and notes', async () => {
    await createTestNote(company.agent, { contactId, body: 'Prefers oak.' });

    const data = await runAsSystem(company, (context) => getContactData(context, contactId));

    expect(data).toMatchObject({
      contact: { name: 'Tom Becker' },
      identities: [{ channel: 'webchat', unverifiedEmail: 'tom@example.com' }],
      conversations: [{ messages: [{ body: 'Is the order ready?', sentAt: expect.any(String) }] }],
      notes: [{ body: 'Prefers oak.' }],
    });
  });

  it('has the record in the archive', async () => {
    expect(await downloadArchiveText()).toContain('"name": "Tom Becker"');
  });

  it("has the content of a message's file", async () => {
    const storageKeys = [await uploadTestFile(visitor, { name: 'Sizes.csv', content: 'width,height' })];
    await visitor.client.post('/webchat/messages', { id: randomUUID(), body: '', storageKeys });

    expect(await downloadArchiveText()).toContain('width,height');
  });

  it("has the content of a note's file", async () => {
    const storageKeys = [await uploadTestFile(company.agent, { name: 'Prices.csv', content: 'item,price' })];
    await createTestNote(company.agent, { contactId, storageKeys });

    expect(await downloadArchiveText()).toContain('item,price');
  });

  it('returns 404 for a URL older than 5 minutes', async () => {
    const url = await getArchiveUrl();
    clock.advanceTime({ minutes: 6 });

    expect((await fetchSignedUrl(url)).status).toBe(404);
  });
});
