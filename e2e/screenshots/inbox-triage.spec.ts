import { createConversation } from '../support/api';
import { getButton, getVisibleText, openTab, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { startSelection, swipeRow } from '../support/touch';

function getRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}, .*(Assigned to|Unassigned)`) }).first();
}

async function openInbox(page, company) {
  await signIn(page, company, 'maya');
  await openTab(page, 'Inbox');
}

test('follow-up, tags and activity', async ({ page, seededCompany }) => {
  await openInbox(page, seededCompany);
  await getRow(page, 'Hiro Sato').click();
  await getVisibleText(page, 'set by Maya').waitFor();
  await captureScreen(page, 'conversation-follow-up-due');

  await getButton(page, 'Status: Open').click();
  await page.getByRole('radio', { name: 'Snoozed' }).click();
  await captureScreen(page, 'follow-up-sheet');
  await page.getByRole('radio', { name: 'Pick a date and time' }).click();
  await captureScreen(page, 'date-time-sheet');
  await getButton(page, 'Done').click();
  await getButton(page, 'Set follow-up').click();

  await getButton(page, 'More actions').click();
  await captureScreen(page, 'conversation-menu');
  await getButton(page, 'Edit tags').click();
  await page.getByRole('checkbox', { name: 'Delivery' }).click();
  await captureScreen(page, 'tag-picker');
  await page.getByLabel('Search or create a tag').fill('Fitting');
  await page.getByRole('radio', { name: 'Amber' }).click();
  await captureScreen(page, 'tag-create');
  await getButton(page, 'Create “Fitting”').click();
  await page.getByRole('checkbox', { name: 'Fitting', checked: true }).waitFor();
  await getButton(page, 'Save').click();

  await getButton(page, 'Status: Snoozed').click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await captureScreen(page, 'close-with-follow-up');
});

test('inbox swipe, selection and filters', async ({ page, seededCompany }) => {
  await openInbox(page, seededCompany);
  await getRow(page, 'Amara Okafor').click();
  await page.getByRole('textbox', { name: /^Reply / }).fill('I can hold that price until');
  await getButton(page, 'Back').click();
  await swipeRow(getRow(page, 'Tom Becker'), 'left');
  await captureScreen(page, 'inbox-swipe');

  await startSelection(getRow(page, 'Lucía Fernández'));
  await page.getByRole('checkbox', { name: 'Amara Okafor' }).first().click();
  await captureScreen(page, 'inbox-selection');
  await getButton(page, 'Clear selection').click();

  await getButton(page, 'Filter and sort').click();
  await page.getByRole('switch', { name: 'Unread only' }).click();
  await page.getByRole('button', { name: /^Tag/ }).click();
  await page.getByRole('checkbox', { name: 'Repair' }).click();
  await captureScreen(page, 'inbox-filters');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'inbox-no-matches');
});

test('inbox with nothing open', async ({ page, company }) => {
  await createConversation(company);
  await openInbox(page, company);
  await swipeRow(getRow(page, 'Tom Becker'), 'left');
  await getButton(page, 'Close').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'inbox-caught-up');
});
