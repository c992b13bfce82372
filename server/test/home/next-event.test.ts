import { beforeEach, describe, expect, it } from 'vitest';
import { createTestEvent } from '../factories/calendar-event.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { clock } from '../support/test-server.ts';

const ALL_DAY_TODAY = { isAllDay: true, start: '2027-01-12T00:00:00.000Z', end: '2027-01-13T00:00:00.000Z' };

describe('the next event', () => {
  let company;
  let member;

  async function getNextEventTitle() {
    const { nextEvent } = (await member.client.get('/home')).body;
    return nextEvent && nextEvent.title;
  }

  beforeEach(async () => {
    company = await createTestCompany({ timeZone: 'America/New_York' });
    member = company.member;
  });

  it.each([
    ['2027-01-12T09:00:00.000Z', 'Review'],
    ['2027-01-12T11:29:00.000Z', 'Review'],
    ['2027-01-12T11:30:00.000Z', 'Lunch'],
    ['2027-01-12T13:00:00.000Z', null],
  ])('at %s is %s', async (time, expectedTitle) => {
    await createTestEvent(member, { title: 'Review' });
    await createTestEvent(member, { title: 'Lunch', start: '2027-01-12T11:30:00Z', end: '2027-01-12T13:00:00Z' });

    clock.setTime(time);

    expect(await getNextEventTitle()).toBe(expectedTitle);
  });

  it('is not hidden by an all-day event in progress', async () => {
    await createTestEvent(member, { title: 'Stocktake', ...ALL_DAY_TODAY });
    await createTestEvent(member, { title: 'Review' });

    expect(await getNextEventTitle()).toBe('Review');
  });

  it('is an all-day event until midnight in company time', async () => {
    await createTestEvent(member, { title: 'Stocktake', ...ALL_DAY_TODAY });

    clock.setTime('2027-01-13T04:59:00.000Z');

    expect(await getNextEventTitle()).toBe('Stocktake');
  });

  it("is never a colleague's private event", async () => {
    await createTestEvent(company.manager);

    expect(await getNextEventTitle()).toBeNull();
  });
});
