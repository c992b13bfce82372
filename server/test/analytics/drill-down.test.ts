import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAnsweredConversation,
  getDrillDown,
  getTestMetric,
  listTestRecords,
} from '../factories/analytics.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';

describe('analytics periods', () => {
  it.each([
    { range: '7d', expected: '2027-01-06' },
    { range: '30d', expected: '2026-12-14' },
    { range: '90d', expected: '2026-10-15' },
  ])('starts $range on $expected', async ({ range, expected }) => {
    const { points } = await getTestMetric(await createTestCompany(), 'hours_worked', { range });

    expect([points[0].date, points.at(-1).date]).toEqual([expected, '2027-01-12']);
  });

  it('has no value for any metric of a new company', async () => {
    const { body } = await (await createTestCompany()).manager.client.get('/analytics?range=7d');

    expect(body.metrics.map(({ value }) => value)).toEqual([null, null, null, null, null, null, null]);
  });

  it("dates a record by the company's day", async () => {
    const company = await createTestCompany({ timeZone: 'America/New_York' });
    await createAnsweredConversation(company, '2027-01-08T03:00', '2027-01-08T03:10');

    const { body } = await getDrillDown(company, 'first_reply_time/records');

    expect(body.items).toMatchObject([{ date: '2027-01-07' }]);
  });

  it("follows the company's days across a clock change", async () => {
    const company = await createTestCompany({ timeZone: 'America/New_York' });
    await createAnsweredConversation(company, '2026-11-01T04:00', '2026-11-01T04:10');
    await createAnsweredConversation(company, '2026-11-02T04:30', '2026-11-02T04:50');

    const { points } = await getTestMetric(company, 'first_reply_time', { range: '90d' });

    expect(points.filter(({ value }) => value !== null)).toEqual([{ date: '2026-11-01', value: 15 }]);
  });
});

describe('analytics drill-down', () => {
  let company;

  beforeEach(async () => {
    company = await createTestCompany();
    await createAnsweredConversation(company, '2027-01-07T10:00', '2027-01-07T10:04', { name: 'Tom' });
    await createAnsweredConversation(company, '2027-01-08T10:00', '2027-01-08T10:06', { name: 'Eva' });
    await createAnsweredConversation(company, '2027-01-08T11:00', '2027-01-08T11:09', {
      name: 'Ben',
      author: company.manager,
    });
  });

  it('lists the records of one day, newest first', async () => {
    expect(await listTestRecords(company, 'first_reply_time', { date: '2027-01-08' })).toEqual([
      ['Ben', 9],
      ['Eva', 6],
    ]);
  });

  it('lists the records of one group', async () => {
    const query = { dimension: 'member', groupId: company.manager.id };

    expect(await listTestRecords(company, 'first_reply_time', query)).toEqual([['Ben', 9]]);
  });

  it('lists the records without a team', async () => {
    expect(await listTestRecords(company, 'first_reply_time', { dimension: 'team', groupId: 'none' })).toHaveLength(3);
  });

  it.each([
    { list: 'records', query: { limit: 2 }, expected: { title: 'Tom' } },
    { list: 'groups', query: { limit: 1, dimension: 'member' }, expected: { name: 'Maya Ortiz' } },
  ])('continues the $list after a cursor', async ({ list, query, expected }) => {
    const { nextCursor } = (await getDrillDown(company, `first_reply_time/${list}`, query)).body;

    const { body } = await getDrillDown(company, `first_reply_time/${list}`, { ...query, cursor: nextCursor });

    expect(body).toMatchObject({ items: [expected], nextCursor: null });
  });

  it.each([
    { path: 'hours_worked/groups', query: { dimension: 'channel' } },
    { path: 'hours_worked/records', query: { dimension: 'team' } },
    { path: 'hours_worked/records', query: { range: '365d' } },
    { path: 'hours_worked/records', query: { date: '9999-12-31' } },
    { path: 'revenue/records', query: {} },
  ])('rejects $path with $query', async ({ path, query }) => {
    expect((await getDrillDown(company, path, query)).body.code).toBe('invalid_input');
  });
});
