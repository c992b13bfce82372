import { beforeEach, describe, expect, it } from 'vitest';
import { checkIn, checkOut, createTestShift } from '../factories/attendance.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

let company;
let agent;
let colleague;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  agent = company.agent;
  colleague = company.manager;
  conversation = await createTestConversation(company);
  await assignConversation(agent.id);
  await checkIn(colleague);
});

function assignConversation(assigneeId) {
  return agent.client.patch(conversation.path, { assigneeId });
}

async function replyWithFollowUp(dueAt) {
  await sendTestReply(agent, conversation);
  await agent.client.patch(conversation.path, { followUp: { dueAt, isConditional: false } });
}

describe('the handover offer', () => {
  async function getOffer() {
    return (await agent.client.get('/handover')).body;
  }

  it("lists the agent's waiting customer", async () => {
    expect((await getOffer()).items).toMatchObject([
      { conversationId: conversation.id, contactName: 'Tom Becker', reason: 'waiting' },
    ]);
  });

  it('omits a customer who has a reply', async () => {
    await sendTestReply(agent, conversation);

    expect((await getOffer()).items).toEqual([]);
  });

  it('omits an unassigned waiting customer', async () => {
    await assignConversation(null);

    expect((await getOffer()).items).toEqual([]);
  });

  it.each([
    ['2027-01-15T07:59:00.000Z', ['follow_up']],
    ['2027-01-15T08:00:00.000Z', []],
  ])('with the next shift on the 15th at 8:00, lists a follow-up at %s as %j', async (dueAt, expectedReasons) => {
    await createTestShift(company, { memberId: agent.id, date: '2027-01-15', startTime: '08:00' });

    await replyWithFollowUp(dueAt);

    expect((await getOffer()).items.map(({ reason }) => reason)).toEqual(expectedReasons);
  });

  it.each([
    ['2027-01-13T08:59:00.000Z', ['follow_up']],
    ['2027-01-13T09:00:00.000Z', []],
  ])('without a next shift, lists a follow-up at %s as %j', async (dueAt, expectedReasons) => {
    await replyWithFollowUp(dueAt);

    expect((await getOffer()).items.map(({ reason }) => reason)).toEqual(expectedReasons);
  });

  it('lists only other checked-in members with inbox access', async () => {
    await checkIn(agent);
    await checkIn(company.member);

    expect((await getOffer()).colleagueIds).toEqual([colleague.id]);
  });

  it('omits a colleague who forgot to check out the day before', async () => {
    clock.advanceTime({ days: 1 });
    await runDueJobs();

    expect((await getOffer()).colleagueIds).toEqual([]);
  });
});

describe('a handover', () => {
  function submitHandover(overrides = {}) {
    const handover = { conversationIds: [conversation.id], assigneeId: colleague.id, note: 'Needs a delivery date.' };
    return agent.client.post('/handover', { ...handover, ...overrides });
  }

  async function getAssigneeId() {
    return (await agent.client.get(conversation.path)).body.assigneeId;
  }

  async function listNotes() {
    return (await agent.client.get(`/notes?conversationId=${conversation.id}`)).body.items;
  }

  it('assigns the conversation to the colleague', async () => {
    await submitHandover();

    expect(await getAssigneeId()).toBe(colleague.id);
  });

  it("includes an unassigned conversation with the agent's follow-up", async () => {
    await replyWithFollowUp('2027-01-12T18:00:00.000Z');
    await assignConversation(null);

    await submitHandover();

    expect(await getAssigneeId()).toBe(colleague.id);
  });

  it('adds the note to the conversation', async () => {
    await submitHandover();

    expect(await listNotes()).toMatchObject([{ authorId: agent.id, body: 'Needs a delivery date.' }]);
  });

  it('adds no blank note', async () => {
    await submitHandover({ note: ' ' });

    expect(await listNotes()).toEqual([]);
  });

  it('notifies the colleague', async () => {
    await submitHandover();
    await runDueJobs();

    expect(await listNotifications(colleague, 'conversation_assigned')).toMatchObject([{ actorName: 'Priya Nair' }]);
  });

  it('adds the note once when it is repeated', async () => {
    await submitHandover();
    await submitHandover();

    expect(await listNotes()).toHaveLength(1);
  });

  it('returns the first result when it is repeated after the colleague checked out', async () => {
    await submitHandover();
    await checkOut(colleague);

    expect((await submitHandover()).body).toEqual({ reassignedCount: 1 });
  });

  it('skips a conversation that another member took meanwhile', async () => {
    await assignConversation(company.admin.id);

    await submitHandover();

    expect(await getAssigneeId()).toBe(company.admin.id);
  });

  it('skips a conversation that was closed meanwhile', async () => {
    await agent.client.patch(conversation.path, { status: 'closed' });

    await submitHandover();

    expect(await getAssigneeId()).toBe(agent.id);
  });

  it('refuses a colleague who has checked out', async () => {
    await checkOut(colleague);

    expect((await submitHandover()).body.code).toBe('colleague_not_checked_in');
  });
});
