import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { checkIn, createTestSession, createTestShift } from '../factories/attendance.factory.ts';
import { createNotifyingAutomation, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { completeTestLessons, createAssignedCourse } from '../factories/course.factory.ts';
import { acceptTestInvitation, createTestInvitation } from '../factories/invitation.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { createTestTicket, postTestComment } from '../factories/ticket.factory.ts';
import { createTestWhatsappChannel, listOpenConversations } from '../factories/whatsapp.factory.ts';
import { startCloudApi } from '../support/cloud-api.ts';
import { clock, server } from '../support/test-server.ts';

const RECIPIENT_UNREACHABLE_CODE = 131026;

async function changeConversation(company, ...changeSets) {
  const conversation = await createTestConversation(company);
  for (const changes of changeSets) await company.agent.client.patch(conversation.path, changes);
  return conversation;
}

async function changeTicket({ member, manager }, changes) {
  await manager.client.patch((await createTestTicket(member)).path, changes);
}

async function failDelivery(company) {
  (await startCloudApi()).failNextRequest(RECIPIENT_UNREACHABLE_CODE);
  const [{ id }] = await listOpenConversations(company);
  await sendTestReply(company.agent, { path: `/conversations/${id}` });
}

/** `causeTrigger` is what a person does. The run is expected `delayMinutes` later, and not before. */
const TRIGGER_CASES = [
  { type: 'conversation.message_received', causeTrigger: createTestConversation },
  { type: 'conversation.created', causeTrigger: createTestConversation },
  {
    type: 'conversation.reopened',
    causeTrigger: (company) => changeConversation(company, { status: 'closed' }, { status: 'open' }),
  },
  {
    type: 'conversation.assigned',
    causeTrigger: (company) => changeConversation(company, { assigneeId: company.agent.id }, { assigneeId: null }),
  },
  { type: 'conversation.closed', causeTrigger: (company) => changeConversation(company, { status: 'closed' }) },
  {
    type: 'conversation.tagged',
    causeTrigger: async (company) => changeConversation(company, { addTagIds: [(await createTestTag(company)).id] }),
  },
  {
    type: 'conversation.rated',
    causeTrigger: async (company) => {
      const { visitor } = await changeConversation(company, { status: 'closed' });
      await visitor.client.post('/webchat/rating', { id: randomUUID(), score: 4 });
    },
  },
  {
    type: 'conversation.delivery_failed',
    causeTrigger: async (company) => {
      await startCloudApi();
      await (await createTestWhatsappChannel(company)).receiveMessage();
      await listRunsAfter(company);
      await failDelivery(company);
    },
  },
  {
    type: 'conversation.no_agent_reply',
    params: { minutes: 30 },
    causeTrigger: createTestConversation,
    delayMinutes: 30,
  },
  {
    type: 'conversation.no_customer_reply',
    params: { minutes: 30 },
    causeTrigger: async (company) => sendTestReply(company.agent, await createTestConversation(company)),
    delayMinutes: 30,
  },
  {
    type: 'conversation.follow_up_overdue',
    params: { minutes: 30 },
    causeTrigger: (company) =>
      changeConversation(company, { followUp: { dueAt: '2027-01-12T10:00:00.000Z', isConditional: false } }),
    delayMinutes: 90,
  },
  { type: 'member.checked_in', causeTrigger: ({ member }) => checkIn(member) },
  { type: 'member.checked_out', causeTrigger: ({ member }) => createTestSession(member) },
  { type: 'member.late', causeTrigger: createTestShift, delayMinutes: 66 },
  { type: 'member.check_out_missed', causeTrigger: ({ member }) => checkIn(member), delayMinutes: 14 * 60 + 59 },
  { type: 'contact.created', causeTrigger: createTestContact },
  {
    type: 'contact.stage_changed',
    causeTrigger: async (company) => {
      const { path, version } = await createTestContact(company);
      await company.agent.client.patch(path, { stage: 'customer', version });
    },
  },
  { type: 'member.joined', causeTrigger: async (company) => acceptTestInvitation(await createTestInvitation(company)) },
  {
    type: 'enrollment.completed',
    causeTrigger: async (company) => completeTestLessons(company.member, (await createAssignedCourse(company)).lessons),
  },
  {
    type: 'enrollment.overdue',
    causeTrigger: (company) => createAssignedCourse(company, { dueDate: '2027-01-12' }),
    delayMinutes: 24 * 60,
  },
  { type: 'ticket.created', causeTrigger: ({ member }) => createTestTicket(member) },
  {
    type: 'ticket.commented',
    causeTrigger: async ({ member }) => postTestComment(member, await createTestTicket(member)),
  },
  { type: 'ticket.status_changed', causeTrigger: (company) => changeTicket(company, { status: 'resolved' }) },
  { type: 'ticket.priority_changed', causeTrigger: (company) => changeTicket(company, { priority: 'high' }) },
  {
    type: 'ticket.deadline_near',
    causeTrigger: async ({ member }) => {
      await createTestTicket(member, { priority: 'urgent' });
      clock.advanceTime({ minutes: 14 });
    },
  },
  {
    type: 'ticket.deadline_missed',
    causeTrigger: ({ member }) => createTestTicket(member, { priority: 'urgent' }),
    delayMinutes: 15,
  },
  {
    type: 'ticket.unchanged',
    params: { minutes: 30 },
    causeTrigger: ({ member }) => createTestTicket(member),
    delayMinutes: 30,
  },
  { type: 'schedule.daily', params: { minuteOfDay: 10 * 60 }, delayMinutes: 60 },
  { type: 'schedule.weekly', params: { weekdays: ['4'], minuteOfDay: 9 * 60 }, delayMinutes: 48 * 60 },
];

describe('triggers', () => {
  it('has a case for every trigger', () => {
    const getType = ({ type }) => type;

    expect(TRIGGER_CASES.map(getType).sort()).toEqual(server.runtime.automationRegistry.triggers.map(getType).sort());
  });

  it.each(TRIGGER_CASES)('$type fires once', async ({ type, params, causeTrigger, delayMinutes = 0 }) => {
    const company = await createTestCompany();
    await createNotifyingAutomation(company, type, params);

    await causeTrigger?.(company);

    expect(await listRunsAfter(company, { minutes: delayMinutes })).toMatchObject([{ status: 'ok' }]);
  });

  it.each(TRIGGER_CASES.filter(({ delayMinutes }) => delayMinutes))(
    '$type does not fire a minute early',
    async ({ type, params, causeTrigger, delayMinutes }) => {
      const company = await createTestCompany();
      await createNotifyingAutomation(company, type, params);

      await causeTrigger?.(company);

      expect(await listRunsAfter(company, { minutes: delayMinutes - 1 })).toEqual([]);
    },
  );

  it('conversation.tagged ignores a tag other than the chosen one', async () => {
    const company = await createTestCompany();
    await createNotifyingAutomation(company, 'conversation.tagged', { tagId: (await createTestTag(company)).id });

    await changeConversation(company, { addTagIds: [(await createTestTag(company, { name: 'Quote' })).id] });

    expect(await listRunsAfter(company)).toEqual([]);
  });

  it('ticket.commented ignores an internal note', async () => {
    const company = await createTestCompany();
    await createNotifyingAutomation(company, 'ticket.commented');

    await postTestComment(company.manager, await createTestTicket(company.member), { visibility: 'internal' });

    expect(await listRunsAfter(company)).toEqual([]);
  });
});
