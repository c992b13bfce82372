import { getButton, openTab, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('company settings', async ({ page, company }) => {
  await signIn(page, company, 'maya');
  await openTab(page, 'More');
  await captureScreen(page, 'more-manager');
  await getButton(page, 'Company').click();
  await captureScreen(page, 'company');

  await getButton(page, 'Business hours and reply target').click();
  await getButton(page, 'Add a holiday').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Stocktaking');
  await captureScreen(page, 'business-hours-holiday');
  await getButton(page, 'Done').click();

  await page.getByRole('switch', { name: 'Open around the clock' }).click();
  await getButton(page, 'Add hours: Thursday').click();
  await captureScreen(page, 'business-hours-interval');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'business-hours');
});
