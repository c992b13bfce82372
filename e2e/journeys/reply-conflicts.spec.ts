import { createConversation, createMemberClient } from '../support/api';
import { getButton, goOffline, goOnline } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { expect, test } from '../support/fixtures';
import { getReplyInput, openConversation, sendReply } from '../support/inbox';
import { postReply } from '../support/messages';

test.beforeEach(({ page }) => allowErrorStatus(page, 409));

test('of two agents replying at once, the second decides before the customer sees it', async ({
  page,
  company,
  openDevice,
}) => {
  const conversation = await createConversation(company);
  const colleaguePage = await openDevice();
  await openConversation(colleaguePage, company, 'daniel', conversation);
  await openConversation(page, company, 'maya', conversation);
  await expect(page.getByText('Daniel is also viewing')).toBeVisible();
  await getReplyInput(page).fill('All six arrive before 11:00.');
  await expect(colleaguePage.getByText('Maya is typing…')).toBeVisible();

  await sendReply(colleaguePage, 'Delivery is on Friday.');
  await colleaguePage.getByRole('img', { name: 'Sent', exact: true }).waitFor();
  await getButton(page, 'Send').click();

  await expect(page.getByRole('dialog', { name: 'Daniel has just replied' })).toContainText('Delivery is on Friday.');
  expect(await conversation.visitor.listMessageBodies()).toEqual(['Is the order ready?', 'Delivery is on Friday.']);
  await getButton(page, 'Send anyway').click();
  await expect.poll(conversation.visitor.listMessageBodies).toContain('All six arrive before 11:00.');
});

test('an agent on another screen is told that a reply queued offline conflicts', async ({ page, company }) => {
  const conversation = await createConversation(company);
  await openConversation(page, company, 'maya', conversation);
  await goOffline(page);
  await sendReply(page, 'All six arrive before 11:00.');
  await page.getByText('Queued').waitFor();
  await getButton(page, 'Back').click();
  await postReply(await createMemberClient(company, 'daniel'), conversation, 'Delivery is on Friday.');

  await goOnline(page);

  await expect(page.getByText('A colleague answered Tom Becker first.')).toBeVisible();
  await getButton(page, 'Review').click();
  await getButton(page, 'Edit').click();
  await expect(getReplyInput(page)).toHaveValue('All six arrive before 11:00.');
});
