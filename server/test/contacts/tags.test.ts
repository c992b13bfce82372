import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact, getTestContact } from '../factories/contact.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';

let company, client;

beforeEach(async () => {
  company = await createTestCompany();
  client = company.manager.client;
});

describe('tags', () => {
  let tag, contact;

  beforeEach(async () => {
    tag = await createTestTag(company, { name: 'VIP' });
    contact = await createTestContact(company);
    await client.patch(`${contact.path}/tags`, { addTagIds: [tag.id] });
  });

  it('filter the contact list', async () => {
    await createTestContact(company, { name: 'Ben Carter' });

    expect((await client.get(`/contacts?tagId=${tag.id}`)).body.items).toMatchObject([{ id: contact.id }]);
  });

  it('can be removed from a contact', async () => {
    await client.patch(`${contact.path}/tags`, { removeTagIds: [tag.id] });

    expect((await getTestContact(company, contact.id)).tagIds).toEqual([]);
  });

  it('can be edited', async () => {
    await client.put(`/tags/${tag.id}`, { name: 'Key account', tone: 'violet' });

    expect((await client.get('/tags')).body.items).toEqual([{ id: tag.id, name: 'Key account', tone: 'violet' }]);
  });

  it("cannot take another tag's name", async () => {
    await createTestTag(company, { name: 'Trade' });

    const response = await client.put(`/tags/${tag.id}`, { name: 'trade', tone: 'violet' });

    expect(response.body.code).toBe('tag_name_conflict');
  });

  it('leave their contacts when deleted', async () => {
    await client.delete(`/tags/${tag.id}`);

    expect((await getTestContact(company, contact.id)).tagIds).toEqual([]);
  });
});
