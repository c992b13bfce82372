import { getButton, interceptApi, openPath, openTab, signIn, submitSignInForm } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('sign-in', async ({ page, company }) => {
  await openPath(page, '/');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'sign-in');

  allowErrorStatus(page, 401);
  await submitSignInForm(page, company.members.maya.email, 'incorrect');
  await page.getByText('Email or password is incorrect').waitFor();
  await captureScreen(page, 'sign-in-wrong-password');

  await submitSignInForm(page, company.emailWithoutCompany, company.password);
  await page.getByText('Set up your company on the website first').waitFor();
  await captureScreen(page, 'sign-in-no-company');

  const restoreApi = await interceptApi(page, '/auth/login', 'failure');
  await submitSignInForm(page, company.members.priya.email, company.password);
  await captureScreen(page, 'sign-in-network-failure');

  await restoreApi();
  await getButton(page, 'Retry').click();
  await page.getByText('Choose a company').waitFor();
  await captureScreen(page, 'company-picker');
});

test('more and settings', async ({ page, company }) => {
  await signIn(page, company, 'priya');
  await openTab(page, 'More');
  await captureScreen(page, 'more');

  await getButton(page, 'Switch company').click();
  await captureScreen(page, 'more-switch-company');

  await openPath(page, '/settings');
  await getButton(page, 'Sign out').waitFor();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Theme' }).click();
  await captureScreen(page, 'settings-theme');

  await page.getByRole('radio', { name: 'System' }).click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
});
