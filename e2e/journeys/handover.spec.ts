import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, interceptApi, openPath, openTab, signIn } from '../support/app';
import { moveToDaytimeZone } from '../support/attendance';
import { expect, test } from '../support/fixtures';

let conversation;

test.beforeEach(async ({ page, company }) => {
  await moveToDaytimeZone(company);
  conversation = await createConversation(company);
  const agent = await createMemberClient(company, 'daniel');
  await agent.patch(conversation.path, { assigneeId: company.members.daniel.id });
  await agent.post('/attendance/check-in');
  await (await createMemberClient(company, 'grace')).post('/attendance/check-in');
  await signIn(page, company, 'daniel');
});

test('an agent who checks out hands a waiting customer over with a note', async ({ page, company, openDevice }) => {
  const colleaguePage = await openDevice();
  await signIn(colleaguePage, company, 'grace');

  await getButton(page, 'Check out').click();
  await page.getByRole('radio', { name: 'Grace Adeyemi' }).click();
  await page.getByLabel('Note', { exact: true }).fill('He needs a delivery date today.');
  await getButton(page, 'Hand over').click();

  await expect(getVisibleText(page, 'You’re all caught up')).toBeVisible();
  await getVisibleText(colleaguePage, 'Tom Becker').click();
  await openTab(colleaguePage, 'Notes');
  await expect(getVisibleText(colleaguePage, 'He needs a delivery date today.')).toBeVisible();
});

test('a check-out does not wait for the handover offer', async ({ page }) => {
  await interceptApi(page, '/handover', 'no_response');

  await getButton(page, 'Check out').click();

  await expect(getButton(page, 'Check in')).toBeEnabled();
});

test('the assign-to picker marks who is checked in', async ({ page }) => {
  await openPath(page, conversation.path);

  await page.getByRole('button', { name: /Daniel/ }).click();

  await expect(page.getByRole('radio', { name: 'Checked in' })).toHaveText([/Daniel Kim/, /Grace Adeyemi/]);
});
