import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, openTab, signIn } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { expect, test } from '../support/fixtures';
import { listScheduledTitles, listShownNotifications, signInForPush } from '../support/notifications';
import { swipeRow } from '../support/touch';

// A fixed future day keeps the journeys independent of the time at which they run.
const DAY = '2040-03-14';

async function inviteDaniel(company) {
  const owner = await createMemberClient(company, 'maya');
  const times = { start: `${DAY}T09:00:00.000Z`, end: `${DAY}T10:00:00.000Z`, isAllDay: false, reminderMinutes: 10 };
  const attendeeIds = [company.members.daniel.id];
  return owner.post('/events', { ...times, id: randomUUID(), title: 'Timber delivery', location: null, attendeeIds });
}

test("a new event reaches its attendee's notifications, reminders and Home", async ({ page, company, openDevice }) => {
  const attendeePage = await openDevice();
  await signInForPush(attendeePage, company, 'jonas');
  await signIn(page, company, 'maya', `/calendar?day=${DAY}`);

  await getButton(page, 'New event').click();
  await page.getByLabel('Title').fill('Timber delivery');
  await page.getByLabel('Location').fill('Rear yard');
  await getButton(page, 'Invite people').click();
  await page.getByRole('checkbox', { name: 'Jonas Meyer' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /Timber delivery.*9:00–10:00 · Rear yard/ })).toBeVisible();
  await expect
    .poll(() => listShownNotifications(attendeePage))
    .toEqual([{ title: 'Timber delivery', body: 'Maya Ortiz invited you' }]);
  await expect.poll(() => listScheduledTitles(attendeePage)).toEqual(['Timber delivery']);
  await expect(getVisibleText(attendeePage, 'Timber delivery')).toBeVisible();
});

test('the owner moves an event, which keeps its duration', async ({ page, company }) => {
  await inviteDaniel(company);
  await signIn(page, company, 'maya');

  await getVisibleText(page, 'Timber delivery').click();
  await getButton(page, 'Edit').click();
  await page.getByRole('button', { name: /^Starts, 0?9:00/ }).click();
  await page.getByLabel('Hour', { exact: true }).fill('14');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '14:00–15:00')).toBeVisible();
});

test("deleting an event cancels its attendee's reminder", async ({ page, company, openDevice }) => {
  await inviteDaniel(company);
  const attendeePage = await openDevice();
  await signInForPush(attendeePage, company, 'daniel');
  await expect.poll(() => listScheduledTitles(attendeePage)).toEqual(['Timber delivery']);
  await signIn(page, company, 'maya');

  await getVisibleText(page, 'Timber delivery').click();
  allowErrorStatus(page, 404);
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete event').click();

  await expect.poll(() => listScheduledTitles(attendeePage)).toEqual([]);
});

test('a member without the inbox picks a day in the Calendar tab', async ({ page, company }) => {
  await signIn(page, company, 'jonas');
  await openTab(page, 'Calendar');

  await page.getByRole('button', { name: 'Go to a date' }).click();
  await getButton(page, 'Next month').click();
  await page.getByRole('dialog').getByRole('radio', { name: / 15 / }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('radio', { name: / 15 / })).toBeChecked();
});

test('a long press on a free hour starts an event at that hour', async ({ page, company }) => {
  await signIn(page, company, 'jonas', `/calendar?day=${DAY}`);
  await expect(getVisibleText(page, '13:00')).toBeInViewport();
  const hourLabel = await getVisibleText(page, '13:00').boundingBox();

  await page.mouse.click(hourLabel.x + 200, hourLabel.y + 40, { delay: 900 });

  await expect(getButton(page, 'Starts, 13:00')).toBeVisible();
});

test('a swipe on the week strip shows the next week', async ({ page, company }) => {
  await signIn(page, company, 'jonas', `/calendar?day=${DAY}`);

  await swipeRow(page.getByRole('radio', { name: 'Thu 15 Mar' }), 'left');

  await expect(page.getByRole('radio', { name: 'Wed 21 Mar' })).toBeChecked();
});
