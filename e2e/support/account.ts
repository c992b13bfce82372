import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getButton, openPath } from './app';
import { createInvitationLink } from './website-accounts';

/** Returns the invitation's token, read from its mail. */
export async function createInvitation(company, email?) {
  return (await createInvitationLink(company, email)).split('/').at(-1);
}

export async function acceptInvitationInApp(page, token, { name = 'Rosa Costa', password = randomUUID() } = {}) {
  await openPath(page, `/invite/${token}`);
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel(/^(Choose a password|Password)$/).fill(password);
  await getButton(page, 'Join the team').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
}

export async function submitPassword(page, password, buttonName) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, buttonName).click();
}

/** Ends on Settings. */
export async function enableLock(page, company) {
  await openPath(page, '/settings');
  await page.getByRole('switch', { name: 'Unlock with fingerprint' }).click();
  await submitPassword(page, company.password, 'Turn on');
  await getButton(page, 'Matching finger').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

// React Native for Web derives AppState from the document's visibility.
function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function suspendApp(page, durationMinutes) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + durationMinutes * 60_000);
  await setVisibility(page, 'visible');
}
