import { getButton, getVisibleText, goOffline, interceptApi, openPath, openTab } from '../support/app';
import { openAttendance } from '../support/attendance';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { captureWebsite, expect, test } from '../support/website';

test('own attendance', async ({ page, seededCompany }) => {
  await openAttendance(page, seededCompany, 'maya');
  await captureWhenVisible(page, 'This week', 'attendance-me');
  await getVisibleText(page, /^\d h$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'attendance-schedule');
  await getButton(page, 'Earlier weeks and corrections').click();
  await getButton(page, 'Previous week').click();
  await captureWhenVisible(page, 'Total', 'attendance-history');
  await page.getByRole('button', { name: 'On time' }).first().click();
  await captureWhenVisible(page, 'Request a correction', 'attendance-session');
  await getButton(page, 'Request a correction').click();
  await getButton(page, 'Send for approval').click();
  await captureWhenVisible(page, 'Say what happened.', 'attendance-correction-form');
  await openPath(page, '/attendance/checked-in');
  await captureWhenVisible(
    page,
    /Delivery|Office|Sales|Showroom|Workshop|No colleagues are in/,
    'attendance-checked-in',
  );
});

test('team attendance', async ({ page, seededCompany }) => {
  await openAttendance(page, seededCompany, 'maya');
  await openTab(page, 'Team');
  await captureWhenVisible(page, 'To review', 'attendance-team');
  await page.getByRole('checkbox', { name: 'Missing check-out' }).click();
  await captureWhenVisible(page, 'Matches', 'attendance-team-filtered');
  await page.getByRole('checkbox', { name: 'Missing check-out' }).click();
  await page.getByRole('button', { name: /Inês Carvalho.*Correction/ }).click();
  await captureWhenVisible(page, 'Waiting for approval', 'attendance-review');
  await getButton(page, 'Back').click();
  await getButton(page, 'Export timesheet').click();
  await captureWhenVisible(page, 'Last month', 'attendance-timesheet');
  await openPath(page, '/attendance/reviews');
  await captureWhenVisible(page, 'Missing check-out', 'attendance-reviews');
});

test('missing check-out', async ({ page, seededCompany }) => {
  await openAttendance(page, seededCompany, 'jonas');
  await captureWhenVisible(page, 'This week', 'attendance-missing-check-out');
  await getButton(page, 'Enter your end time').click();
  await captureWhenVisible(page, 'When did you finish?', 'attendance-end-time');
});

test('attendance states', async ({ page, company }) => {
  const restoreResponses = await interceptApi(page, '/attendance', 'no_response');
  await openAttendance(page, company, 'jonas');
  await captureScreen(page, 'attendance-loading');
  await restoreResponses();
  const restoreApi = await interceptApi(page, '/attendance/week', 'failure');
  await openPath(page, `/attendance/members/${company.members.jonas.id}`);
  await captureWhenVisible(page, 'Couldn’t load attendance', 'attendance-error');
  await restoreApi();
  await page.reload();
  await captureWhenVisible(page, 'No hours this week', 'attendance-history-empty');
  await openPath(page, '/attendance');
  await captureWhenVisible(page, 'No upcoming shifts', 'attendance-empty');
  await goOffline(page);
  await captureScreen(page, 'attendance-offline');
});

test('shift planner', async ({ seededCompany, openWebsite }) => {
  const page = await openWebsite(seededCompany, 'maya', '/shifts');
  await expect(page.getByRole('row', { name: 'Jonas Meyer' })).toBeVisible();
  await captureWebsite(page, 'shifts');
  await getButton(page, 'Add shift').click();
  await page.getByRole('switch', { name: 'Repeat every week' }).check();
  await captureWebsite(page, 'shift-form');
});
