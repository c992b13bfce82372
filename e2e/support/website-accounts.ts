import { createMemberClient, createUniqueEmail } from './api';
import { getButton } from './app';
import { waitForMail } from './mail';

/** Submits the sign-up or forgot-password form, and returns the emailed link. */
export async function requestEmailLink(page, email) {
  await getButton(page, 'Email me a link').waitFor();
  await page.getByLabel('Work email').fill(email);
  await getButton(page, 'Email me a link').click();
  return (await waitForMail(email)).links[0];
}

export async function createInvitationLink(company, email = createUniqueEmail('rosa')) {
  const admin = await createMemberClient(company, 'elena');
  await admin.post('/invitations', { invitees: [{ email, name: 'Rosa Costa' }], role: 'agent' });
  return (await waitForMail(email, /invited you/)).links[0];
}

export function openNavigationLink(page, name) {
  return page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
}

export async function selectSearchableOption(page, fieldName, optionName) {
  await page.getByRole('textbox', { name: fieldName, exact: true }).fill(optionName);
  await page.getByRole('option', { name: optionName, exact: true }).click();
  await page.getByRole('textbox', { name: fieldName, exact: true }).blur();
}
