import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, interceptApi, openTab, signIn } from '../support/app';
import { moveToDaytimeZone } from '../support/attendance';
import { expect, test } from '../support/fixtures';

/** Checks Daniel and Grace in, and returns a waiting conversation that is assigned to Daniel. */
async function createAssignedConversation(company) {
  await moveToDaytimeZone(company);
  const conversation = await createConversation(company);
  const agent = await createMemberClient(company, 'daniel');
  await agent.patch(conversation.path, { assigneeId: company.members.daniel.id });
  await agent.post('/attendance/check-in');
  await (await createMemberClient(company, 'grace')).post('/attendance/check-in');
  return conversation;
}

test('an agent who checks out hands a waiting customer over with a note', async ({ page, company, openDevice }) => {
  await createAssignedConversation(company);
  await signIn(page, company, 'daniel');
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

test('a check-out does not wait for the handover offer', async ({ page, company }) => {
  await createAssignedConversation(company);
  await signIn(page, company, 'daniel');
  await interceptApi(page, '/handover', 'no_response');

  await getButton(page, 'Check out').click();

  await expect(getButton(page, 'Check in')).toBeEnabled();
});

test('the assign-to picker marks who is checked in', async ({ page, company }) => {
  await signIn(page, company, 'daniel', (await createAssignedConversation(company)).path);

  await page.getByRole('button', { name: /Daniel/ }).click();

  await expect(page.getByRole('radio', { name: 'Checked in' })).toHaveText([/Daniel Kim/, /Grace Adeyemi/]);
});
