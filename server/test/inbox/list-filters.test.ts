import { beforeAll, describe, expect, it } from 'vitest';
import { updateConversationRow } from '../../src/modules/conversations/conversations.repository.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { clock } from '../support/test-server.ts';

describe('GET /conversations with the filter sheet', () => {
  let company;
  let tag;

  async function createConversation(name) {
    clock.advanceTime({ seconds: 1 });
    return createTestConversation(company, { name });
  }

  async function listNames(query) {
    const response = await company.agent.client.get(`/conversations?${query}`);
    return response.body.items.map(({ contactName }) => contactName);
  }

  beforeAll(async () => {
    company = await createTestCompany();
    tag = await createTestTag(company);
    const { client } = company.agent;
    await client.patch((await createConversation('tagged')).path, { addTagIds: [tag.id] });
    await client.post(`${(await createConversation('read')).path}/read`, { lastReadSequence: 1 });
    await sendTestReply(company.manager, await createConversation('answered'));
    const { id } = await createConversation('email');
    await runAsSystem(company, (context) => updateConversationRow(context, id, { channel: 'email' }));
    await client.patch((await createConversation('closed')).path, { status: 'closed', addTagIds: [tag.id] });
    await client.patch((await createConversation('snoozed')).path, {
      status: 'snoozed',
      followUp: { dueAt: '2027-02-01T09:00:00.000Z', isConditional: false },
    });
  });

  it.each([
    { query: 'status=snoozed', expectedNames: ['snoozed'] },
    { query: 'channel=email', expectedNames: ['email'] },
    { query: 'readState=unread', expectedNames: ['email', 'answered', 'tagged'] },
    { query: 'sort=longest_waiting', expectedNames: ['tagged', 'read', 'email'] },
    { query: 'sort=longest_waiting&status=closed', expectedNames: [] },
    { query: 'filter=unassigned&channel=webchat&readState=unread', expectedNames: ['tagged'] },
  ])('lists $expectedNames for $query', async ({ query, expectedNames }) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('filters by tag', async () => {
    expect(await listNames(`tagId=${tag.id}`)).toEqual(['tagged']);
  });

  it('filters by assignee', async () => {
    expect(await listNames(`assigneeId=${company.manager.id}`)).toEqual(['answered']);
  });

  it('continues from the cursor in waiting order', async () => {
    const { nextCursor } = (await company.agent.client.get('/conversations?sort=longest_waiting&limit=1')).body;

    expect(await listNames(`sort=longest_waiting&cursor=${nextCursor}`)).toEqual(['read', 'email']);
  });
});
