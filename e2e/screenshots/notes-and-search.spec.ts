import { getButton, getVisibleText, openPath, openTab, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test.beforeEach(({ page, seededCompany }) => signIn(page, seededCompany, 'maya'));

test('search and notes', async ({ page }) => {
  await openPath(page, '/search');
  await page.getByText('Find anything about a customer').waitFor();
  await captureScreen(page, 'search-start');

  await page.getByRole('textbox').fill('waln');
  await page.getByText('on Lucía Fernández').waitFor();
  await captureScreen(page, 'search');

  await page.getByText('on Lucía Fernández').click();
  await page.getByText('This conversation').waitFor();
  await captureScreen(page, 'notes');

  await getButton(page, 'Note actions').nth(1).click();
  await captureScreen(page, 'notes-menu');

  await getButton(page, 'Edit').click();
  await getButton(page, 'Mention a colleague').click();
  await captureScreen(page, 'notes-mention');

  await openTab(page, 'Messages');
  await page.getByRole('textbox', { name: /^Reply / }).fill('/del');
  await getVisibleText(page, '/delivery').waitFor();
  await captureScreen(page, 'saved-reply-suggestions');
});

test('saved replies', async ({ page }) => {
  await openPath(page, '/saved-replies');
  await page.getByText('/delivery').waitFor();
  await captureScreen(page, 'saved-replies');

  await page.getByText('/delivery').click();
  await captureScreen(page, 'saved-reply-form');
});
