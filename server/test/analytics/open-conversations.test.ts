import { beforeEach, describe, expect, it } from 'vitest';
import { getTestMetric, listTestGroups, listTestRecords, runAt } from '../factories/analytics.factory.ts';
import { advanceTo } from '../factories/attendance.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';

describe('open conversations', () => {
  let company;
  let conversation;

  function updateConversationAt(time, changes) {
    return runAt(time, () => company.agent.client.patch(conversation.path, changes));
  }

  async function getDailyValues() {
    return (await getTestMetric(company, 'open_conversations')).dailyValues;
  }

  beforeEach(async () => {
    company = await createTestCompany();
    conversation = await runAt('2027-01-07T10:00', () => createTestConversation(company));
  });

  it('has a gap before the first conversation', async () => {
    expect(await getDailyValues()).toEqual([null, 1, 1, 1, 1, 1, 1]);
  });

  it('counts zero between closing and reopening', async () => {
    await updateConversationAt('2027-01-09T23:59', { status: 'closed' });
    await runAt('2027-01-11T00:00', () => conversation.visitor.sendMessage('One more thing.'));

    expect(await getDailyValues()).toEqual([null, 1, 1, 0, 0, 1, 1]);
  });

  it('does not count a snoozed conversation', async () => {
    await updateConversationAt('2027-01-09T10:00', {
      status: 'snoozed',
      followUp: { dueAt: '2027-02-01T09:00:00Z', isConditional: false },
    });
    await updateConversationAt('2027-01-11T10:00', { status: 'closed' });

    expect(await getDailyValues()).toEqual([null, 1, 1, 0, 0, 0, 0]);
  });

  it('compares the ends of the two periods', async () => {
    await runAt('2026-12-01T10:00', () => createTestConversation(company));

    expect(await getTestMetric(company, 'open_conversations')).toMatchObject({ value: 2, previousValue: 1 });
  });

  it('lists the conversations that were open at the end of a past day', async () => {
    await updateConversationAt('2027-01-09T10:00', { status: 'closed' });
    await runAt('2027-01-10T10:00', () => createTestConversation(company, { name: 'Hiro Sato' }));

    expect(await listTestRecords(company, 'open_conversations', { date: '2027-01-08' })).toEqual([['Tom Becker', 1]]);
  });

  it('puts unassigned conversations in a group without a name', async () => {
    expect(await listTestGroups(company, 'open_conversations', 'member')).toEqual([[null, 1, 1]]);
  });

  describe('after a contact is deleted', () => {
    beforeEach(async () => {
      const { contactId } = await runAt('2027-01-09T10:00', () => createTestConversation(company));
      await runAt('2027-01-11T10:00', () => company.manager.client.delete(`/contacts/${contactId}`));
    });

    it('leaves their conversation out of every day', async () => {
      expect(await getDailyValues()).toEqual([null, 1, 1, 1, 1, 1, 1]);
    });

    it('stays the same once the contact is purged', async () => {
      await advanceTo('2027-02-12T10:00');

      const { points } = await getTestMetric(company, 'open_conversations', { range: '90d', time: '2027-02-12T10:00' });

      expect(new Set(points.map(({ value }) => value))).toEqual(new Set([null, 1]));
    });
  });
});
