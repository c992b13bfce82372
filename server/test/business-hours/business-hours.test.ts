import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createClient } from '../support/http-client.ts';

const holiday = { date: '2027-01-05', name: 'Stocktaking' };
const settings = {
  isAlwaysOpen: false,
  intervals: [{ weekday: 2, startMinute: 540, endMinute: 1020 }],
  holidays: [holiday],
  replyTargetMinutes: 15,
};

describe('business hours', () => {
  let company;

  beforeEach(async () => {
    company = await createTestCompany({ timeZone: 'Europe/Madrid' });
  });

  it('is always open for a new company', async () => {
    const response = await company.member.client.get('/business-hours');

    expect(response.body).toMatchObject({ isAlwaysOpen: true, replyTargetMinutes: 60 });
  });

  it('returns what a manager saved last', async () => {
    await company.manager.client.put('/business-hours', { ...settings, replyTargetMinutes: 30 });
    await company.manager.client.put('/business-hours', settings);

    const response = await company.member.client.get('/business-hours');

    expect(response.body).toEqual({ ...settings, timeZone: 'Europe/Madrid' });
  });

  it("leaves another company's hours unchanged", async () => {
    const otherCompany = await createTestCompany();

    await company.manager.client.put('/business-hours', settings);

    expect((await otherCompany.member.client.get('/business-hours')).body.isAlwaysOpen).toBe(true);
  });

  it.each([
    ['no interval', { intervals: [] }],
    ['an interval under 15 minutes', { intervals: [{ weekday: 1, startMinute: 1435, endMinute: 5 }] }],
    ['a repeated holiday', { holidays: [holiday, holiday] }],
    ['a date that does not exist', { holidays: [{ ...holiday, date: '2027-02-30' }] }],
    ['a reply target of zero', { replyTargetMinutes: 0 }],
  ])('returns 400 for %s', async (_name, changes) => {
    const response = await company.manager.client.put('/business-hours', { ...settings, ...changes });

    expect(response.status).toBe(400);
  });

  it('gives the widget no reply target while the company is closed', async () => {
    await company.manager.client.put('/business-hours', {
      ...settings,
      holidays: [{ ...holiday, date: '2027-01-12' }],
    });

    const response = await createClient().get(`/webchat/widgets/${company.webchatChannel.widgetKey}`);

    expect(response.body.replyTargetMinutes).toBeNull();
  });

  it('resolves the open periods around today to instants', async () => {
    await company.manager.client.put('/business-hours', settings);

    const { openPeriods } = (await company.agent.client.get('/business-hours/reply-target')).body;

    expect(openPeriods.slice(-2)).toEqual([
      { start: '2026-12-29T08:00:00.000Z', end: '2026-12-29T16:00:00.000Z' },
      { start: '2027-01-12T08:00:00.000Z', end: '2027-01-12T16:00:00.000Z' },
    ]);
  });
});
