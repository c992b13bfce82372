import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';

let company;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
});

function updateConversation(changes) {
  return company.agent.client.patch(conversation.path, changes);
}

describe('tags', () => {
  it('returns the existing tag for a name that differs only in case', async () => {
    const tag = await createTestTag(company, { name: 'VIP' });

    expect(await createTestTag(company, { name: ' vip ' })).toEqual(tag);
  });

  it('returns 409 when the id belongs to another tag', async () => {
    const { id } = await createTestTag(company);

    expect((await createTestTag(company, { id, name: 'Repair' })).code).toBe('id_conflict');
  });

  it.each(['', ' ', 'a'.repeat(41)])('returns 400 for the name "%s"', async (name) => {
    const response = await company.agent.client.post('/tags', { id: randomUUID(), name, tone: 'teal' });

    expect(response.status).toBe(400);
  });

  it('pages in name order, ignoring case', async () => {
    for (const name of ['VIP', 'repair', 'Quote']) await createTestTag(company, { name });
    const { nextCursor } = (await company.agent.client.get('/tags?limit=1')).body;

    const response = await company.agent.client.get(`/tags?cursor=${nextCursor}`);

    expect(response.body.items.map(({ name }) => name)).toEqual(['repair', 'VIP']);
  });
});

describe("a conversation's tags", () => {
  it('keeps the tags that a request does not name', async () => {
    const [keptTag, removedTag] = [await createTestTag(company), await createTestTag(company, { name: 'Repair' })];
    await updateConversation({ addTagIds: [keptTag.id, removedTag.id] });

    const response = await updateConversation({ removeTagIds: [removedTag.id] });

    expect(response.body.tagIds).toEqual([keptTag.id]);
  });

  it("returns 404 for another company's tag", async () => {
    const foreignTag = await createTestTag(await createTestCompany());

    expect((await updateConversation({ addTagIds: [foreignTag.id] })).status).toBe(404);
  });
});
