import { beforeEach, describe, expect, it } from 'vitest';
import { updateConversationRow } from '../../src/modules/conversations/conversations.repository.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createTestConversation, listConversationIds } from '../factories/conversation.factory.ts';
import { clock } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function createMixedInbox() {
  const valuesByName = {
    unassigned: { assigneeId: null },
    own: { assigneeId: company.agent.id },
    due: { assigneeId: company.manager.id, followUpAt: clock.now() },
    notYetDue: { assigneeId: company.manager.id, followUpAt: '2027-02-01T00:00:00Z' },
    closed: { status: 'closed', followUpAt: clock.now() },
  };
  for (const [name, values] of Object.entries(valuesByName)) {
    const { id } = await createTestConversation(company, { name });
    await runAsSystem(company, (context) => updateConversationRow(context, id, values));
    clock.advanceTime({ seconds: 1 });
  }
}

describe('GET /conversations', () => {
  it.each([
    { query: 'filter=all', expectedNames: ['notYetDue', 'due', 'own', 'unassigned'] },
    { query: 'filter=mine', expectedNames: ['own'] },
    { query: 'filter=unassigned', expectedNames: ['unassigned'] },
    { query: 'filter=follow_up_due', expectedNames: ['due'] },
    { query: 'status=closed', expectedNames: ['closed'] },
  ])('lists $expectedNames for $query', async ({ query, expectedNames }) => {
    await createMixedInbox();

    const response = await company.agent.client.get(`/conversations?${query}`);

    expect(response.body.items.map(({ contactName }) => contactName)).toEqual(expectedNames);
  });

  it('moves a conversation to the top on a new message', async () => {
    const olderConversation = await createTestConversation(company);
    clock.advanceTime({ seconds: 1 });
    const newerConversation = await createTestConversation(company);
    clock.advanceTime({ seconds: 1 });

    await olderConversation.visitor.sendMessage('Any news?');

    expect(await listConversationIds(company.agent)).toEqual([olderConversation.id, newerConversation.id]);
  });

  it('pages through conversations with equal timestamps without repeats', async () => {
    await Promise.all(Array.from({ length: 3 }, () => createTestConversation(company)));
    const firstPage = (await company.agent.client.get('/conversations?limit=2')).body;

    const secondPageIds = await listConversationIds(company.agent, `cursor=${firstPage.nextCursor}`);

    expect(secondPageIds).toHaveLength(1);
    expect(firstPage.items.map(({ id }) => id)).not.toContain(secondPageIds[0]);
  });
});

describe('GET /conversations/counts', () => {
  it('counts each filter', async () => {
    await createMixedInbox();

    const response = await company.agent.client.get('/conversations/counts');

    expect(response.body).toMatchObject({ all: 4, mine: 1, unassigned: 1, followUpDue: 1, unread: 2 });
  });
});
