import { randomUUID } from 'node:crypto';
import { createInvitation, enableLock, submitPassword } from '../support/account';
import { createCompany, createMemberClient } from '../support/api';
import { getButton, interceptApi, openPath, signIn } from '../support/app';
import { chooseFiles, PHOTO_FILE } from '../support/attachments';
import { allowErrorStatus } from '../support/console';
import { waitForMail } from '../support/mail';
import { captureScreen } from '../support/screenshots';
import { captureWebsite, test } from '../support/website';

async function capturePath(page, path, expectedText, name) {
  await openPath(page, path);
  await page.getByText(expectedText).waitFor();
  await captureScreen(page, name);
}

test('invitation in the app', async ({ page, company }) => {
  const path = `/invite/${await createInvitation(company)}`;
  const restoreApi = await interceptApi(page, '/auth/preview-invite', 'no_response');
  await openPath(page, path);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'invitation-loading');

  await restoreApi();
  await openPath(page, path);
  await page.getByLabel('Your name').fill('Rosa Costa');
  await page.getByLabel('Choose a password').fill(randomUUID().slice(0, 13));
  await captureScreen(page, 'invitation');

  const token = await createInvitation(await createCompany(), company.members.jonas.email);
  await capturePath(page, `/invite/${token}`, 'Join the team', 'invitation-existing-account');
  allowErrorStatus(page, 410);
  await capturePath(page, '/invite/unknown', 'Ask your admin', 'invitation-expired');

  await signIn(page, company, 'maya');
  await capturePath(page, path, 'Sign out to continue', 'invitation-other-account');
});

test('account settings', async ({ page, company, openWebsite }) => {
  const tablet = await createMemberClient(company, 'maya');
  await tablet.put('/me/session', { name: 'iPad Air', platform: 'ios', language: 'en' });
  await (await openWebsite(company, 'maya')).close();
  await signIn(page, company, 'maya');

  await capturePath(page, '/settings/devices', 'iPad Air', 'settings-devices');
  await capturePath(page, '/settings/password', 'Current password', 'settings-password');
  await capturePath(page, '/settings/data-deletion', 'What is deleted', 'settings-data-deletion');

  await openPath(page, '/settings/notifications');
  await page.getByText('Email summary').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-digest');

  await capturePath(page, '/settings/profile', 'Add a photo', 'settings-profile');
  await getButton(page, 'Add a photo').click();
  await chooseFiles(page, getButton(page, 'Choose a photo'), PHOTO_FILE);
  await getButton(page, 'Change photo').click();
  await captureScreen(page, 'settings-profile-photo');

  await interceptApi(page, '/me/sessions', 'failure');
  await capturePath(page, '/settings/devices', 'Couldn’t load your devices', 'settings-devices-error');
});

test('lock', async ({ page, company }) => {
  await signIn(page, company, 'maya');
  await openPath(page, '/settings');
  await page.getByRole('switch').click();
  await captureScreen(page, 'lock-setup');

  await enableLock(page, company);
  await page.reload();
  await getButton(page, 'Wrong finger').click();
  await captureScreen(page, 'lock');

  await getButton(page, 'Use password').click();
  allowErrorStatus(page, 401);
  await submitPassword(page, 'incorrect', 'Unlock');
  await page.getByText('That password isn’t right').waitFor();
  await captureScreen(page, 'lock-password');
});

test('deletion requests', async ({ company, openWebsite }) => {
  await (await createMemberClient(company, 'jonas')).post('/me/deletion-request', { password: company.password });
  const page = await openWebsite(company, 'elena', '/deletion-requests');
  await page.getByText('Jonas Meyer').waitFor();
  await captureWebsite(page, 'deletion-requests');

  await getButton(page, 'Review and delete').click();
  await captureWebsite(page, 'deletion-requests-dialog');

  await getButton(page, 'Delete data').click();
  await page.getByText('No requests waiting').waitFor();
  await captureWebsite(page, 'deletion-requests-completed');

  await waitForMail(company.members.elena.email);
  await page.goto(`${process.env.E2E_API_URL}/dev/mail?index=0`);
  await captureWebsite(page, 'sent-mail');
});
