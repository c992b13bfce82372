import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendReply } from '../../src/modules/messages/replies.service.ts';
import {
  createAnsweredConversation,
  getTestMetric,
  listTestGroups,
  listTestRecords,
  runAt,
} from '../factories/analytics.factory.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

describe('first reply time', () => {
  beforeEach(async () => {
    await createAnsweredConversation(company, '2027-01-05T10:00', '2027-01-05T10:20');
    await createAnsweredConversation(company, '2027-01-07T10:00', '2027-01-07T10:04');
    await createAnsweredConversation(company, '2027-01-07T11:00', '2027-01-07T11:10');
    await createAnsweredConversation(company, '2027-01-10T23:30', '2027-01-11T00:30', { author: company.manager });
  });

  it('is the median of each period', async () => {
    expect(await getTestMetric(company, 'first_reply_time')).toMatchObject({ value: 10, previousValue: 20 });
  });

  it('has a gap on each day without a first reply', async () => {
    const { dailyValues } = await getTestMetric(company, 'first_reply_time');

    expect(dailyValues).toEqual([null, 7, null, null, null, 60, null]);
  });

  it.each([
    {
      dimension: 'member',
      expected: [
        ['Priya Nair', 7, 2],
        ['Maya Ortiz', 60, 1],
      ],
    },
    { dimension: 'channel', expected: [['Website', 10, 3]] },
  ])('is broken down by $dimension', async ({ dimension, expected }) => {
    expect(await listTestGroups(company, 'first_reply_time', dimension)).toEqual(expected);
  });
});

describe('first reply time with business hours', () => {
  it.each([
    { description: 'a night', receivedAt: '2027-01-11T16:50', repliedAt: '2027-01-12T09:05', expected: 15 },
    { description: 'a weekend', receivedAt: '2027-01-09T12:00', repliedAt: '2027-01-11T09:30', expected: 30 },
    { description: 'a holiday', receivedAt: '2027-01-06T16:00', repliedAt: '2027-01-08T10:00', expected: 120 },
    { description: 'an evening', receivedAt: '2027-01-11T18:00', repliedAt: '2027-01-11T19:00', expected: 0 },
    {
      description: 'closed days before the range',
      receivedAt: '2026-12-14T09:00',
      repliedAt: '2027-01-06T09:00',
      expected: 8160,
    },
  ])('leaves out $description', async ({ receivedAt, repliedAt, expected }) => {
    await company.manager.client.put('/business-hours', {
      isAlwaysOpen: false,
      intervals: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMinute: 540, endMinute: 1020 })),
      holidays: [{ name: 'Stocktaking', date: '2027-01-07' }],
      replyTargetMinutes: 60,
    });
    await createAnsweredConversation(company, receivedAt, repliedAt);

    expect((await getTestMetric(company, 'first_reply_time')).value).toBe(expected);
  });
});

describe('first reply detection', () => {
  const STEPS = {
    message: (conversation) => conversation.visitor.sendMessage('Any news?'),
    reply: (conversation) => sendTestReply(company.agent, conversation),
    autoReply: ({ id }) => runAsSystem(company, (context) => sendReply(context, id, { id: randomUUID(), body: 'Hi!' })),
    close: ({ path }) => company.agent.client.patch(path, { status: 'closed' }),
    reopen: ({ path }) => company.agent.client.patch(path, { status: 'open' }),
    deleteFirstReply: async ({ path }) => {
      const { items } = (await company.agent.client.get(`${path}/messages`)).body;
      await company.agent.client.delete(`${path}/messages/${items.findLast(({ authorId }) => authorId).id}`);
      await runDueJobs();
    },
    migrate: migrateReleasedData,
  };

  const CASES = [
    { steps: ['message'], expected: [] },
    { steps: ['message', 'reply'], expected: [2] },
    { steps: ['autoReply', 'reply'], expected: [2] },
    { steps: ['reply', 'message', 'reply'], expected: [1] },
    { steps: ['reply', 'close', 'message', 'message', 'reply'], expected: [2, 1] },
    { steps: ['close', 'message', 'reply'], expected: [1] },
    { steps: ['close', 'reopen', 'reply'], expected: [3] },
    { steps: ['reply', 'close', 'reopen', 'message', 'reply'], expected: [1] },
  ];

  /** Removes what the versions before analytics did not store, then applies the migration that derives it. */
  async function migrateReleasedData() {
    const { database } = server.runtime;
    await database.deleteFrom('domainEvents').where('type', '=', 'conversation.first_replied').execute();
    await database.updateTable('conversations').set({ hasFirstReply: false }).execute();
    const migrationUrl = new URL('../../migrations/0126-first-reply-history.sql', import.meta.url);
    await sql.raw(await readFile(migrationUrl, 'utf8')).execute(database);
  }

  /** The steps follow the customer's first message at intervals of one minute. */
  async function measureWaits(steps) {
    const conversation = await runAt('2027-01-12T09:00', () => createTestConversation(company));
    for (const step of steps) {
      clock.advanceTime({ minutes: 1 });
      await STEPS[step](conversation);
    }
    return (await listTestRecords(company, 'first_reply_time')).map(([, value]) => value);
  }

  it.each(CASES)('measures $expected minutes for $steps', async ({ steps, expected }) => {
    expect(await measureWaits(steps)).toEqual(expected);
  });

  it.each([
    { steps: ['reply', 'deleteFirstReply'], expected: [] },
    { steps: ['reply', 'deleteFirstReply', 'reply'], expected: [3] },
    { steps: ['reply', 'reply', 'deleteFirstReply'], expected: [2] },
    { steps: ['reply', 'close', 'message', 'message', 'reply', 'deleteFirstReply'], expected: [2] },
  ])('ignores the deleted reply in $steps', async ({ steps, expected }) => {
    expect(await measureWaits(steps)).toEqual(expected);
  });

  it.each(CASES)('derives $expected minutes from a stored history of $steps', async ({ steps, expected }) => {
    expect(await measureWaits([...steps, 'migrate'])).toEqual(expected);
  });

  it.each([
    { steps: ['reply', 'migrate', 'message', 'reply'], expected: [1] },
    { steps: ['reply', 'close', 'message', 'migrate', 'reply'], expected: [2, 1] },
  ])('continues across the migration in $steps', async ({ steps, expected }) => {
    expect(await measureWaits(steps)).toEqual(expected);
  });
});
