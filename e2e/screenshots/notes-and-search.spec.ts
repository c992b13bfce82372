import { createConversation } from '../support/api';
import { getButton, getVisibleText, goOffline, interceptApi, openPath, openTab, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('search and notes', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await openPath(page, '/search');
  await page.getByText('Find anything about a customer').waitFor();
  await captureScreen(page, 'search-start');

  await page.getByRole('textbox').fill('waln');
  await page.getByText('on Lucía Fernández').waitFor();
  await captureScreen(page, 'search');

  await page.getByText('on Lucía Fernández').click();
  await page.getByText('This conversation').waitFor();
  await captureScreen(page, 'notes');

  const ownNoteCard = page.getByText('can the workshop still make').locator('..');
  await getButton(ownNoteCard, 'Note actions').click();
  await captureScreen(page, 'notes-menu');

  await getButton(page, 'Edit').click();
  await getButton(page, 'Mention a colleague').click();
  await captureScreen(page, 'notes-mention');

  await openTab(page, 'Messages');
  await page.getByRole('textbox', { name: /^Reply / }).fill('/del');
  await getVisibleText(page, '/delivery').waitFor();
  await captureScreen(page, 'saved-reply-suggestions');
});

test('saved replies', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await openPath(page, '/saved-replies');
  await page.getByText('/delivery').waitFor();
  await captureScreen(page, 'saved-replies');

  await page.getByText('/delivery').click();
  await captureScreen(page, 'saved-reply-form');
});

test('search and saved reply states', async ({ page, company }) => {
  await signIn(page, company, 'maya');
  await openPath(page, '/saved-replies');
  await getButton(page, 'New saved reply').nth(1).waitFor();
  await captureScreen(page, 'saved-replies-empty');

  await openPath(page, '/search');
  await page.getByRole('textbox').fill('mahogany');
  await page.getByText('Nothing found').waitFor();
  await captureScreen(page, 'search-no-results');

  await interceptApi(page, '/search', 'failure');
  await page.getByRole('textbox').fill('walnut');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'search-error');
});

test('note states', async ({ page, company }) => {
  await signIn(page, company, 'maya');
  const restoreApi = await interceptApi(page, '/notes', 'failure');
  await openPath(page, `${(await createConversation(company)).path}?tab=notes`);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'notes-error');

  await restoreApi();
  await page.reload();
  await page.getByText('No notes yet').waitFor();
  await captureScreen(page, 'notes-empty');

  await goOffline(page);
  await page.getByLabel('Add a team note').fill('Tom prefers a call after 16:00.');
  await getButton(page, 'Send').click();
  await page.getByText('Queued').waitFor();
  await captureScreen(page, 'notes-offline');
});
