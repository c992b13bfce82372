import { describe, expect, it } from 'vitest';
import {
  buildStep,
  createNotifyingAutomation,
  createTestAutomation,
  listRunsAfter,
} from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { clock } from '../support/test-server.ts';

describe('schedules', () => {
  it("keeps the company's local time when the clocks change", async () => {
    clock.setTime('2027-03-27T08:00:00.000Z');
    const company = await createTestCompany();
    await createNotifyingAutomation(company, 'schedule.daily', { minuteOfDay: 9 * 60 });
    await listRunsAfter(company, { hours: 1 });

    const runs = await listRunsAfter(company, { hours: 23 });

    expect(runs.map(({ ranAt }) => ranAt)).toEqual(['2027-03-28T08:00:00.000Z', '2027-03-27T09:00:00.000Z']);
  });

  it('runs once after an outage of several days', async () => {
    const company = await createTestCompany();
    await createNotifyingAutomation(company, 'schedule.daily', { minuteOfDay: 0 });

    expect(await listRunsAfter(company, { days: 5 })).toHaveLength(1);
  });

  it('does not run after it is turned off', async () => {
    const company = await createTestCompany();
    const { path } = await createNotifyingAutomation(company, 'schedule.daily', { minuteOfDay: 0 });

    await company.manager.client.patch(path, { enabled: false });

    expect(await listRunsAfter(company, { days: 1 })).toEqual([]);
  });

  it('notifies managers', async () => {
    const company = await createTestCompany();
    await createTestAutomation(company, {
      name: 'Lock up',
      trigger: buildStep('schedule.daily', { minuteOfDay: 18 * 60 }),
      actions: [buildStep('company.notify', { recipients: ['managers'] })],
    });

    await listRunsAfter(company, { hours: 9 });

    expect(await listNotifications(company.manager, 'automation_reminder')).toMatchObject([{ subject: 'Lock up' }]);
  });
});
