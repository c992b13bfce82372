import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, goOffline, interceptApi, openPath, openTab, signIn } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { test } from '../support/fixtures';
import { captureScreen, captureWhenVisible } from '../support/screenshots';

async function createSimultaneousEvent(company, existingTitle) {
  const client = await createMemberClient(company, 'maya');
  const [from, to] = [-1, 1].map((dayOffset) => new Date(Date.now() + dayOffset * 86_400_000).toISOString());
  const { events } = await client.get(`/calendar?from=${from}&to=${to}`);
  const { start, end } = events.find(({ title }) => title === existingTitle);
  const defaults = { isAllDay: false, location: null, attendeeIds: [], reminderMinutes: null };
  await client.post('/events', { ...defaults, id: randomUUID(), title: 'Bank call', start, end });
}

test('calendar views', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya', '/calendar');
  await getVisibleText(page, 'Supplier call').waitFor();
  await captureScreen(page, 'calendar-day');

  await createSimultaneousEvent(seededCompany, 'Casa Verde visit');
  await openTab(page, 'Week');
  await captureWhenVisible(page, /^\+\d$/, 'calendar-week');

  await openTab(page, 'List');
  await captureScreen(page, 'calendar-list');

  await page.getByRole('button', { name: 'Go to a date' }).click();
  await captureScreen(page, 'calendar-month-picker');
});

test('calendar with an all-day event, offline', async ({ page, seededCompany }) => {
  const stocktakeDay = new Date(Date.now() + 3 * 86_400_000).toLocaleDateString('en-CA', { timeZone: 'Europe/London' });
  await signIn(page, seededCompany, 'maya', `/calendar?day=${stocktakeDay}`);
  await getVisibleText(page, 'Stocktake').waitFor();
  await captureScreen(page, 'calendar-all-day');

  await openTab(page, 'Week');
  await goOffline(page);
  await captureScreen(page, 'calendar-offline');
});

test('calendar event', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya', '/calendar');
  await getVisibleText(page, 'Weekly workshop review').click();
  await getVisibleText(page, 'Organiser').waitFor();
  await captureScreen(page, 'event');

  await getButton(page, 'Edit').click();
  await captureScreen(page, 'event-form');

  await getButton(page, 'Invite people').click();
  await captureScreen(page, 'event-attendees');

  allowErrorStatus(page, 404);
  await openPath(page, `/events/${randomUUID()}`);
  await captureWhenVisible(page, 'Go back', 'event-unavailable');
});

test('calendar tab of a new member', async ({ page, company }) => {
  await signIn(page, company, 'jonas');
  const restoreApi = await interceptApi(page, '/calendar', 'failure');
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar-error');

  await restoreApi();
  await getButton(page, 'Try again').click();
  await openTab(page, 'List');
  await captureScreen(page, 'calendar-empty');

  await getButton(page, 'Add an event').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'event-form-error');
});

test('calendar while loading', async ({ page, company }) => {
  await signIn(page, company, 'jonas');
  await interceptApi(page, '/calendar', 'no_response');
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar-loading');
});
