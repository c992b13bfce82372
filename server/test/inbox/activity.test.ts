import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

let company;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
});

function updateConversation(changes) {
  return company.agent.client.patch(conversation.path, changes);
}

async function getActivityPage(query = '') {
  return (await company.agent.client.get(`${conversation.path}/activity?${query}`)).body;
}

describe("a conversation's activity", () => {
  it('names the member who assigned it', async () => {
    await updateConversation({ assigneeId: company.manager.id });

    expect((await getActivityPage()).items).toMatchObject([
      { type: 'assigned', actorType: 'member', actorName: 'Priya Nair', assigneeName: 'Maya Ortiz' },
    ]);
  });

  it('names the customer who reopened it', async () => {
    await updateConversation({ status: 'closed' });

    await conversation.visitor.sendMessage('Hello again');

    expect((await getActivityPage()).items[0]).toMatchObject({ type: 'reopened', actorName: 'Tom Becker' });
  });

  it('attributes the end of a snooze to the system', async () => {
    const dueAt = '2027-01-12T10:00:00.000Z';
    await updateConversation({ status: 'snoozed', followUp: { dueAt, isConditional: false } });

    clock.setTime(dueAt);
    await runDueJobs();

    expect((await getActivityPage()).items).toMatchObject([
      { type: 'reopened', actorType: 'system' },
      { type: 'follow_up_due', actorType: 'system' },
      { type: 'snoozed', actorType: 'member' },
      { type: 'follow_up_set', followUpAt: dueAt },
    ]);
  });

  it('lists a tag once when it is added twice', async () => {
    const { id } = await createTestTag(company);
    await updateConversation({ addTagIds: [id] });

    await updateConversation({ addTagIds: [id] });

    expect((await getActivityPage()).items).toMatchObject([{ type: 'tag_added', tagName: 'VIP' }]);
  });

  it('continues from the cursor', async () => {
    await updateConversation({ assigneeId: company.manager.id });
    await updateConversation({ assigneeId: null, status: 'closed' });
    const { nextCursor } = await getActivityPage('limit=1');

    const { items } = await getActivityPage(`cursor=${nextCursor}`);

    expect(items.map(({ type }) => type)).toEqual(['unassigned', 'assigned']);
  });
});
