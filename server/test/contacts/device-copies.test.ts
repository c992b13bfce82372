import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';

describe("what phones learn of a contact's erasure", () => {
  let company, contactPath, ids;

  beforeEach(async () => {
    company = await createTestCompany();
    const { id: conversationId, contactId } = await createTestConversation(company);
    const note = await createTestNote(company.agent, { conversationId });
    contactPath = `/contacts/${contactId}`;
    ids = [contactId, conversationId, note.id];
  });

  async function findExistingIds() {
    return (await company.agent.client.post('/contact-erasures/lookup', { ids })).body.existingIds;
  }

  it('counts each erasure', async () => {
    const otherContact = await createTestContact(company);

    await company.manager.client.post(`${contactPath}/erase`);
    await company.manager.client.post(`${otherContact.path}/erase`);

    expect((await company.member.client.get('/contact-erasures/count')).body).toEqual({ count: 2 });
  });

  it('finds no record of an erased contact', async () => {
    await company.manager.client.post(`${contactPath}/erase`);

    expect(await findExistingIds()).toEqual([]);
  });

  it('finds the records of a deleted contact', async () => {
    await company.manager.client.delete(contactPath);

    expect(new Set(await findExistingIds())).toEqual(new Set(ids));
  });
});
