import { randomUUID } from 'node:crypto';
import { acceptInvitationInApp, createInvitation, enableLock, submitPassword, suspendApp } from '../support/account';
import { createCompany, createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, openPath, signIn, submitSignInForm } from '../support/app';
import { chooseFiles, PHOTO_FILE } from '../support/attachments';
import { allowErrorStatus } from '../support/console';
import { getReplyInput } from '../support/inbox';
import { expect, test } from '../support/website';

async function openConversationWithLock(page, company) {
  const conversation = await createConversation(company);
  await signIn(page, company, 'maya');
  await enableLock(page, company);
  await openPath(page, conversation.path);
  await getButton(page, 'Matching finger').click();
  await getReplyInput(page).waitFor();
  return conversation;
}

test('acceptance 1: an invitation leads to an empty Home', async ({ page, company }) => {
  await acceptInvitationInApp(page, await createInvitation(company));

  await expect(getVisibleText(page, /^Alder & Oak · /)).toBeVisible();
  await expect(getVisibleText(page, 'You’re all caught up')).toBeVisible();
});

test('a signed-in member joins a second company with their existing password', async ({ page, company }) => {
  const secondCompany = await createCompany();
  const token = await createInvitation(secondCompany, company.members.jonas.email);
  await signIn(page, company, 'jonas');
  allowErrorStatus(page, 401);

  await acceptInvitationInApp(page, token, { name: 'Johannes Meyer', password: company.password });

  await expect(page.getByRole('heading', { name: /Johannes/ })).toBeVisible();
});

test('acceptance 12: after 6 minutes in the background, a fingerprint opens the last screen', async ({
  page,
  company,
}) => {
  await openConversationWithLock(page, company);
  const composer = getReplyInput(page);
  await composer.fill('It ships on');

  await suspendApp(page, 6);
  await expect(page.getByText('Kontor is locked')).toBeVisible();
  await expect(composer).toHaveCount(0);
  await getButton(page, 'Matching finger').click();

  await expect(composer).toHaveValue('It ships on');
});

test('a message that arrives behind the lock stays unread', async ({ page, company }) => {
  const { visitor } = await openConversationWithLock(page, company);
  await suspendApp(page, 6);

  await visitor.sendMessage('Are you there?');
  await page.getByText('Are you there?').last().waitFor({ state: 'attached' });

  const client = await createMemberClient(company, 'maya');
  expect((await client.get('/conversations/counts')).unread).toBe(1);
});

test("a new profile photo appears in a colleague's inbox", async ({ page, openDevice, company }) => {
  const conversation = await createConversation(company);
  await (await createMemberClient(company, 'maya')).patch(conversation.path, { assigneeId: company.members.maya.id });
  const colleaguePage = await openDevice();
  await signIn(colleaguePage, company, 'daniel', '/inbox');
  await signIn(page, company, 'maya', '/settings/profile');

  await getButton(page, 'Add a photo').click();
  await chooseFiles(page, getButton(page, 'Choose a photo'), PHOTO_FILE);

  await expect(colleaguePage.locator('img[src*="/avatars/"]')).toBeVisible();
});

test('changing the password signs out the other phone', async ({ page, openDevice, company }) => {
  const otherPhone = await openDevice();
  await signIn(otherPhone, company, 'maya');
  await signIn(page, company, 'maya', '/settings/password');

  allowErrorStatus(otherPhone, 401);
  await page.getByLabel('Current password').fill(company.password);
  await page.getByLabel('New password', { exact: true }).fill(randomUUID());
  await getButton(page, 'Save new password').click();

  await expect(otherPhone.getByText('You’ve been signed out')).toBeVisible();
});

test('an admin completes a deletion request on the website', async ({ page, openWebsite, company }) => {
  await signIn(page, company, 'jonas', '/settings/data-deletion');
  allowErrorStatus(page, 401);
  await submitPassword(page, company.password, 'Request deletion');
  await expect(page.getByText('Request sent.')).toBeVisible();

  const website = await openWebsite(company, 'elena', '/deletion-requests');
  await getButton(website.getByRole('article', { name: 'Jonas Meyer' }), 'Review and delete').click();
  await getButton(website, 'Delete data').click();
  await expect(website.getByText('No requests waiting')).toBeVisible();

  await submitSignInForm(page, company.members.jonas.email, company.password);
  await expect(page.getByText('Email or password is incorrect')).toBeVisible();
});
