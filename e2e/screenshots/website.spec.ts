import { captureWebsite, openWebsitePath, selectRowAction, test } from '../support/website';

test('website members', async ({ company, openWebsite, openBrowser }) => {
  const page = await openWebsite(company, 'elena', '/');
  await page.getByRole('table').waitFor();
  await captureWebsite(page, 'members');
  await selectRowAction(page, 'Maya Ortiz', 'Edit');
  await captureWebsite(page, 'member-form');

  const signedOutPage = await openBrowser();
  await openWebsitePath(signedOutPage, '/');
  await signedOutPage.getByLabel('Work email').waitFor();
  await captureWebsite(signedOutPage, 'sign-in');
});
