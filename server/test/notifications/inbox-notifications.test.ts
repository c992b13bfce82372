import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { listNotifications, listPushMessages, registerTestDevice } from '../factories/notification.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, START_TIME } from '../support/test-server.ts';

let agent;
let manager;
let conversation;

beforeEach(async () => {
  const company = await createTestCompany();
  ({ agent, manager } = company);
  conversation = await createTestConversation(company);
});

function readFirstMessage(member) {
  return member.client.post(`${conversation.path}/read`, { lastReadSequence: 1 });
}

describe('customer message notification', () => {
  it('goes to every agent when the conversation is unassigned', async () => {
    await runDueJobs();

    const expected = [{ type: 'customer_message', subject: 'Tom Becker', preview: 'Is the order ready?' }];
    expect(await listNotifications(agent)).toMatchObject(expected);
    expect(await listNotifications(manager)).toMatchObject(expected);
  });

  it('goes only to the assignee', async () => {
    await agent.client.patch(conversation.path, { assigneeId: agent.id });

    await runDueJobs();

    expect(await listNotifications(agent)).toMatchObject([{ type: 'customer_message' }]);
    expect(await listNotifications(manager)).toEqual([]);
  });

  it('collapses repeated messages into one', async () => {
    await conversation.visitor.sendMessage('Hello?');

    await runDueJobs();

    expect(await listNotifications(agent)).toMatchObject([{ eventCount: 2, preview: 'Hello?' }]);
  });

  it('is pushed once for messages that arrive together', async () => {
    await registerTestDevice(agent);
    await conversation.visitor.sendMessage('Hello?');

    await runDueJobs();

    expect(listPushMessages(agent)).toMatchObject([{ preview: 'Hello?' }]);
  });

  it('becomes read with its conversation', async () => {
    await runDueJobs();

    await readFirstMessage(agent);

    expect(await listNotifications(agent)).toMatchObject([{ readAt: START_TIME }]);
  });

  it('is skipped for a member who read the message before the job ran', async () => {
    await readFirstMessage(agent);

    await runDueJobs();

    expect(await listNotifications(agent)).toEqual([]);
  });

  it('does not collapse into one that has been read', async () => {
    await runDueJobs();
    await readFirstMessage(agent);
    clock.advanceTime({ minutes: 1 });

    await conversation.visitor.sendMessage('Hello?');
    await runDueJobs();

    expect(await listNotifications(agent)).toMatchObject([{ eventCount: 1, readAt: null }, { readAt: START_TIME }]);
  });

  it("is removed from colleagues' lists when an agent takes the conversation", async () => {
    await runDueJobs();

    await sendTestReply(agent, conversation);
    await runDueJobs();

    expect(await listNotifications(manager)).toEqual([]);
  });
});

describe('assignment notification', () => {
  it('tells the assignee who assigned the conversation', async () => {
    await manager.client.patch(conversation.path, { assigneeId: agent.id });

    await runDueJobs();

    expect(await listNotifications(agent, 'conversation_assigned')).toMatchObject([
      { entityId: conversation.id, actorName: 'Maya Ortiz' },
    ]);
  });

  it('is skipped for a self-assignment', async () => {
    await agent.client.patch(conversation.path, { assigneeId: agent.id });

    await runDueJobs();

    expect(await listNotifications(agent, 'conversation_assigned')).toEqual([]);
  });

  it('is skipped when the assignment was undone before the job ran', async () => {
    await manager.client.patch(conversation.path, { assigneeId: agent.id });
    await manager.client.patch(conversation.path, { assigneeId: null });

    await runDueJobs();

    expect(await listNotifications(agent, 'conversation_assigned')).toEqual([]);
  });
});
