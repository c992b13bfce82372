import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, goOffline, goOnline, openTab } from '../support/app';
import {
  backdateCheckIn,
  createMissingCheckOut,
  DAYTIME_ZONE,
  moveToDaytimeZone,
  openAttendance,
} from '../support/attendance';
import { allowErrorStatus } from '../support/console';
import { expect, test } from '../support/website';

test.use({ timezoneId: DAYTIME_ZONE });
test.beforeEach(({ company }) => moveToDaytimeZone(company));

test('acceptance 8: a second check-in is refused, and a session shows its 90 minutes', async ({ page, company }) => {
  await openAttendance(page, company, 'jonas');
  await getButton(page, 'Check in').click();
  await expect(getButton(page, 'Check out')).toBeVisible();

  const secondDevice = await createMemberClient(company, 'jonas');
  await expect(secondDevice.post('/attendance/check-in')).rejects.toThrow('409');

  await backdateCheckIn(company, 'jonas', 90);
  await getButton(page, 'Check out').click();
  await page.getByRole('button', { name: 'Checked out 1 h 30 min' }).click();
  await expect(getVisibleText(page, '90 minutes')).toBeVisible();
});

test('a check-in without a connection is not queued', async ({ page, company }) => {
  await openAttendance(page, company, 'jonas');
  await expect(getVisibleText(page, 'Nothing yet today')).toBeVisible();
  await goOffline(page);

  await getButton(page, 'No connection — try again').click();
  await expect(page.getByRole('alert')).toHaveText(/No connection — try again/);
  await goOnline(page);

  await expect(getButton(page, 'Check in')).toBeVisible();
  expect((await (await createMemberClient(company, 'jonas')).get('/attendance/today')).sessions).toEqual([]);
});

test('a manager approves the end time of a forgotten check-out', async ({ page, company, openDevice }) => {
  await createMissingCheckOut(company, 'jonas');
  const managerPage = await openDevice();
  await openAttendance(managerPage, company, 'maya');
  await openTab(managerPage, 'Team');
  await openAttendance(page, company, 'jonas');

  await getButton(page, 'Enter your end time').click();
  await getButton(page, 'Send for approval').click();
  await expect(getButton(page, 'Check in')).toBeVisible();
  await managerPage.getByRole('button', { name: /Jonas Meyer.*Correction/ }).click();
  await expect(getVisibleText(managerPage, 'Forgot to check out')).toBeVisible();
  await getButton(managerPage, 'Approve').click();

  await expect(getVisibleText(managerPage, /worked · \d{3} minutes/)).toBeVisible();
});

test('shifts planned on the website reach the member', async ({ page, company, openWebsite }) => {
  await openAttendance(page, company, 'jonas');
  const website = await openWebsite(company, 'maya', '/shifts');
  const row = website.getByRole('row', { name: 'Jonas Meyer' });
  await getButton(website, 'Next week').click();
  await expect(getButton(website, 'Today')).toBeVisible();

  await test.step('repeat a shift', async () => {
    await row.getByRole('button', { name: 'Add a shift' }).first().click();
    await website.getByRole('switch', { name: 'Repeat every week' }).check();
    await website.getByRole('checkbox', { name: 'Tue' }).check();
    await getButton(website, 'Save').click();
    await expect(getButton(row, '09:00–17:00')).toHaveCount(2);
  });

  await test.step('refuse an overlap', async () => {
    await getButton(row, '09:00–17:00').first().click();
    allowErrorStatus(website, 409);
    await website.getByLabel('Starts').fill('22:00');
    await getButton(website, 'Save').click();
    await expect(website.getByText('This overlaps another of their shifts')).toBeVisible();
  });

  await test.step('edit the shift', async () => {
    await website.getByLabel('Ends').fill('06:00');
    await getButton(website, 'Save').click();
    await expect(getVisibleText(page, /22:00–0?6:00/)).toHaveCount(1);
  });

  await test.step('copy the week', async () => {
    await getButton(website, 'Next week').click();
    await expect(getButton(row, '22:00–06:00')).toBeHidden();
    await getButton(website, 'Copy last week').click();
    await getButton(website, 'Copy shifts').click();
    await expect(website.getByText('1 shift copied. 1 overlapped and was skipped.')).toBeVisible();
    await expect(getVisibleText(page, /22:00–0?6:00/)).toHaveCount(2);
  });
});
