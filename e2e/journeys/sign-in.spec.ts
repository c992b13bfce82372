import { createConversation, createMemberClient } from '../support/api';
import {
  getButton,
  getVisibleText,
  goOffline,
  interceptApi,
  openPath,
  openTab,
  signIn,
  submitSignInForm,
} from '../support/app';
import { allowErrorStatus } from '../support/console';
import { expect, test } from '../support/fixtures';

test('acceptance 2: a wrong password shows the error on Sign-in', async ({ page, company }) => {
  await openPath(page, '/');
  allowErrorStatus(page, 401);

  await submitSignInForm(page, company.members.maya.email, 'incorrect');

  await expect(page.getByText('Email or password is incorrect', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sign in to Kontor' })).toBeVisible();
});

test('an account without a company is sent to the website', async ({ page, company }) => {
  await openPath(page, '/');

  await submitSignInForm(page, company.emailWithoutCompany, company.password);

  await expect(page.getByText('Set up your company on the website first', { exact: true })).toBeVisible();
});

test('an account with two companies signs in to the one that it picks', async ({ page, company }) => {
  await openPath(page, '/');
  await submitSignInForm(page, company.members.priya.email, company.password);

  await page.getByRole('button', { name: 'Harbour Ceramics' }).click();

  await expect(getVisibleText(page, /^Harbour Ceramics · /)).toBeVisible();
});

test('Retry completes a sign-in after a network failure', async ({ page, company }) => {
  await openPath(page, '/');
  const restoreApi = await interceptApi(page, '/auth/login', 'failure');
  await submitSignInForm(page, company.members.maya.email, company.password);
  await getButton(page, 'Retry').waitFor();
  await restoreApi();

  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, /^Alder & Oak · /)).toBeVisible();
});

test('the session survives a restart while offline', async ({ page, company }) => {
  await signIn(page, company, 'maya');
  await goOffline(page);

  await page.reload();

  await expect(getVisibleText(page, /^Alder & Oak · /)).toBeVisible();
});

test('a deep link opens after the sign-in that it required', async ({ page, company }) => {
  const conversation = await createConversation(company);
  await openPath(page, conversation.path);

  await submitSignInForm(page, company.members.maya.email, company.password);

  await expect(page.getByRole('textbox', { name: 'Reply on web chat' })).toBeVisible();
});

test("switching company hides the previous company's conversations", async ({ page, company }) => {
  await createConversation(company);
  await signIn(page, company, 'priya', '/inbox');
  await page.getByRole('button', { name: 'Tom Becker' }).waitFor();

  await openTab(page, 'More');
  allowErrorStatus(page, 401);
  await getButton(page, 'Switch company').click();
  await page.getByRole('button', { name: 'Harbour Ceramics' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await openTab(page, 'Inbox');

  await expect(page.getByText('No customer conversations yet')).toBeVisible();
});

test('a disabled member is signed out', async ({ page, company }) => {
  await signIn(page, company, 'daniel');
  const admin = await createMemberClient(company, 'elena');
  allowErrorStatus(page, 403);

  await admin.patch(`/members/${company.members.daniel.id}`, { status: 'disabled' });

  await expect(page.getByText('Your account has been disabled')).toBeVisible();
});

test('a demoted agent loses the Inbox tab', async ({ page, company }) => {
  await signIn(page, company, 'daniel');
  const admin = await createMemberClient(company, 'elena');
  allowErrorStatus(page, 403);

  await admin.patch(`/members/${company.members.daniel.id}`, { role: 'member' });

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeHidden();
});

test("signing out erases the member's local data", async ({ page, company }) => {
  await signIn(page, company, 'maya', '/settings');
  allowErrorStatus(page, 401);

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out now').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(company.members.maya.id);
});
