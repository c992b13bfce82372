import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

const DUE_AT = '2027-01-12T10:00:00.000Z';

let company;
let agent;
let conversation;

function setFollowUp(dueAt) {
  return agent.client.patch(conversation.path, { followUp: { dueAt, isConditional: false } });
}

async function runJobsAt(time) {
  clock.setTime(time);
  await runDueJobs();
}

async function listReminders(member) {
  return (await member.client.get('/reminders')).body.items;
}

beforeEach(async () => {
  company = await createTestCompany();
  agent = company.agent;
  conversation = await createTestConversation(company);
  await setFollowUp(DUE_AT);
});

describe('due follow-up notification', () => {
  it('goes to the member who set it when nobody is assigned', async () => {
    await runJobsAt(DUE_AT);

    expect(await listNotifications(agent, 'follow_up_due')).toMatchObject([{ entityId: conversation.id }]);
  });

  it('goes only to the assignee', async () => {
    await agent.client.patch(conversation.path, { assigneeId: company.manager.id });

    await runJobsAt(DUE_AT);

    expect(await listNotifications(company.manager, 'follow_up_due')).toHaveLength(1);
    expect(await listNotifications(agent, 'follow_up_due')).toHaveLength(0);
  });

  it('is repeated for a rescheduled follow-up', async () => {
    await runJobsAt(DUE_AT);
    await setFollowUp('2027-01-12T11:00:00.000Z');

    await runJobsAt('2027-01-12T11:00:00.000Z');

    expect(await listNotifications(agent, 'follow_up_due')).toHaveLength(2);
  });
});

describe('reminders', () => {
  it("lists the member's pending follow-up", async () => {
    expect(await listReminders(agent)).toMatchObject([
      { type: 'follow_up_due', entityId: conversation.id, subject: 'Tom Becker', triggerAt: DUE_AT },
    ]);
  });

  it.each([
    ['it is due', () => clock.setTime(DUE_AT)],
    ['it is cancelled', () => agent.client.patch(conversation.path, { followUp: null })],
    ['a colleague is assigned', () => agent.client.patch(conversation.path, { assigneeId: company.manager.id })],
    ['the inbox category is off', () => agent.client.patch('/me/notification-prefs', { inbox: false })],
    ['the agent is demoted', () => company.admin.client.patch(`/members/${agent.id}`, { role: 'member' })],
  ])('omits the follow-up when %s', async (_condition, arrangeCondition) => {
    await arrangeCondition();

    expect(await listReminders(agent)).toEqual([]);
  });
});
