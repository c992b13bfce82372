import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { runFollowUpTimer } from '../../src/modules/conversations/follow-up-timer.service.ts';
import { sendReply } from '../../src/modules/messages/replies.service.ts';
import { createRawEmail } from '../email/sample-emails.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createTestConversation, listConversationIds, sendTestReply } from '../factories/conversation.factory.ts';
import { createTestEmailChannel, createTestEmailConversation } from '../factories/email.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { deletePendingJobs, runDueJobs } from '../support/jobs.ts';
import { clock, START_TIME } from '../support/test-server.ts';

const DUE_AT = '2027-01-12T10:00:00.000Z';
const LATER_DUE_AT = '2027-01-13T10:00:00.000Z';

let company;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
});

function updateConversation(changes) {
  return company.agent.client.patch(conversation.path, changes);
}

function setFollowUp({ dueAt = DUE_AT, isConditional = false, ...changes } = {}) {
  return updateConversation({ followUp: { dueAt, isConditional }, ...changes });
}

async function getConversation() {
  return (await company.agent.client.get(conversation.path)).body;
}

async function runJobsAt(time) {
  clock.setTime(time);
  await runDueJobs();
}

async function listDueEventData() {
  const events = await listDomainEvents(conversation.id);
  return events.filter(({ type }) => type === 'conversation.follow_up_due').map(({ data }) => data);
}

describe('snoozing', () => {
  it('removes the conversation from the open list', async () => {
    await setFollowUp({ status: 'snoozed' });

    expect(await listConversationIds(company.agent)).toEqual([]);
  });

  it.each([undefined, null, { dueAt: START_TIME, isConditional: false }])(
    'returns 400 with the follow-up %o',
    async (followUp) => {
      const response = await updateConversation({ status: 'snoozed', followUp });

      expect(response).toMatchObject({ status: 400, body: { code: 'snooze_time_not_in_future' } });
    },
  );

  it('ends when the follow-up is cancelled', async () => {
    await setFollowUp({ status: 'snoozed' });

    const response = await updateConversation({ followUp: null });

    expect(response.body.status).toBe('open');
  });
});

describe('the follow-up timer', () => {
  it('reopens a snoozed conversation under Follow-up due', async () => {
    await setFollowUp({ status: 'snoozed' });

    await runJobsAt(DUE_AT);

    expect(await listConversationIds(company.agent, 'filter=follow_up_due&status=open')).toEqual([conversation.id]);
  });

  it('names the assignee as the recipient', async () => {
    await setFollowUp({ assigneeId: company.manager.id });

    await runJobsAt(DUE_AT);

    expect(await listDueEventData()).toEqual([{ followUpAt: DUE_AT, recipientId: company.manager.id }]);
  });

  it('names the member who set the follow-up when nobody is assigned', async () => {
    await setFollowUp();

    await runJobsAt(DUE_AT);

    expect(await listDueEventData()).toMatchObject([{ recipientId: company.agent.id }]);
  });

  it('names no recipient when that member has lost inbox access', async () => {
    await setFollowUp();
    await company.admin.client.patch(`/members/${company.agent.id}`, { role: 'member' });

    await runJobsAt(DUE_AT);

    expect(await listDueEventData()).toMatchObject([{ recipientId: null }]);
  });

  it('fires after a day of downtime', async () => {
    await setFollowUp();

    await runJobsAt(LATER_DUE_AT);

    expect(await listDueEventData()).toHaveLength(1);
  });

  it('records one event when it runs twice', async () => {
    await setFollowUp();
    await runJobsAt(DUE_AT);

    await runAsSystem(company, (context) => runFollowUpTimer(context, conversation.id));

    expect(await listDueEventData()).toHaveLength(1);
  });

  it('reschedules itself when it runs early', async () => {
    await setFollowUp({ status: 'snoozed' });
    await deletePendingJobs();
    await runAsSystem(company, (context) => runFollowUpTimer(context, conversation.id));
    const earlyStatus = (await getConversation()).status;

    await runJobsAt(DUE_AT);

    expect([earlyStatus, (await getConversation()).status]).toEqual(['snoozed', 'open']);
  });

  it('fires again for a rescheduled follow-up', async () => {
    await setFollowUp();
    await runJobsAt(DUE_AT);
    await setFollowUp({ dueAt: LATER_DUE_AT });

    await runJobsAt(LATER_DUE_AT);

    expect(await listDueEventData()).toMatchObject([{ followUpAt: DUE_AT }, { followUpAt: LATER_DUE_AT }]);
  });

  it('does not fire again for a due follow-up that Undo restored', async () => {
    await setFollowUp();
    await runJobsAt(DUE_AT);
    await updateConversation({ status: 'closed' });

    await setFollowUp({ status: 'open' });
    await runDueJobs();

    expect(await listDueEventData()).toHaveLength(1);
  });

  it('does not fire for a cancelled follow-up', async () => {
    await setFollowUp();
    await updateConversation({ followUp: null });

    await runJobsAt(DUE_AT);

    expect(await listDueEventData()).toEqual([]);
  });
});

describe('a customer message', () => {
  it.each([
    { isConditional: false, followUpAt: DUE_AT },
    { isConditional: true, followUpAt: null },
  ])('reopens with followUpAt $followUpAt for isConditional $isConditional', async ({ isConditional, followUpAt }) => {
    await setFollowUp({ status: 'snoozed', isConditional });

    await conversation.visitor.sendMessage('Any news?');

    expect(await getConversation()).toMatchObject({ status: 'open', followUpAt });
  });

  it('keeps a conditional follow-up when it is an out-of-office answer', async () => {
    const channel = await createTestEmailChannel(company);
    conversation = await createTestEmailConversation(company, channel, { 'Message-ID': '<first@okafor.example>' });
    await setFollowUp({ isConditional: true });

    await channel.pipeEmail(
      createRawEmail({ 'In-Reply-To': '<first@okafor.example>', 'Auto-Submitted': 'auto-replied' }),
    );

    expect(await getConversation()).toMatchObject({ lastSequence: 2, followUpAt: DUE_AT });
  });
});

describe('a reply', () => {
  it('keeps a pending follow-up', async () => {
    await setFollowUp();

    await sendTestReply(company.agent, conversation);

    expect((await getConversation()).followUpAt).toBe(DUE_AT);
  });

  it('clears a due follow-up', async () => {
    await setFollowUp();
    await runJobsAt(DUE_AT);

    await sendTestReply(company.agent, conversation);

    expect((await getConversation()).followUpAt).toBeNull();
  });

  it('keeps a due follow-up when no member wrote it', async () => {
    await setFollowUp();
    await runJobsAt(DUE_AT);

    await runAsSystem(company, (context) => sendReply(context, conversation.id, { id: randomUUID(), body: 'Hello' }));

    expect((await getConversation()).followUpAt).toBe(DUE_AT);
  });

  it('does not leave the conversation snoozed when it precedes a late timer', async () => {
    await setFollowUp({ status: 'snoozed' });
    clock.setTime(DUE_AT);

    await sendTestReply(company.agent, conversation);
    await runDueJobs();

    expect((await getConversation()).status).toBe('open');
  });
});

describe('closing', () => {
  it('returns 409 while a follow-up is pending', async () => {
    await setFollowUp();

    const response = await updateConversation({ status: 'closed' });

    expect(response).toMatchObject({ status: 409, body: { code: 'follow_up_pending' } });
  });

  it('succeeds when the request cancels the pending follow-up', async () => {
    await setFollowUp();

    const response = await updateConversation({ status: 'closed', followUp: null });

    expect(response.body).toMatchObject({ status: 'closed', followUpAt: null });
  });

  it('clears a due follow-up', async () => {
    await setFollowUp();
    await runJobsAt(DUE_AT);

    const response = await updateConversation({ status: 'closed' });

    expect(response.body.followUpAt).toBeNull();
  });

  it('is reversed by a new follow-up', async () => {
    await updateConversation({ status: 'closed' });

    expect((await setFollowUp()).body.status).toBe('open');
  });
});
