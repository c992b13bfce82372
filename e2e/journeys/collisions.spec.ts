import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, goOffline, goOnline, openPath, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { sendReply } from '../support/inbox';
import { postReply } from '../support/messages';

async function openConversation(page, company, memberKey, conversation) {
  await signIn(page, company, memberKey);
  await openPath(page, conversation.path);
  await getVisibleText(page, 'Is the order ready?').waitFor();
}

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
  await page.getByRole('textbox', { name: /^Reply / }).fill('All six arrive before 11:00.');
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
  await expect(page.getByRole('textbox', { name: /^Reply / })).toHaveValue('All six arrive before 11:00.');
});

test('a quote jumps to a message that is not loaded', async ({ page, company }) => {
  const conversation = await createConversation(company);
  const client = await createMemberClient(company, 'daniel');
  for (let index = 2; index <= 70; index += 1) await postReply(client, conversation, `Detail ${index}.`);
  await postReply(client, conversation, 'As I said.', { quotedSequence: 15 });
  await client.post(`${conversation.path}/read`, { lastReadSequence: 71 });
  await signIn(page, company, 'daniel');
  await openPath(page, conversation.path);

  await page.getByRole('button', { name: 'Detail 15.' }).click();

  await expect(getVisibleText(page, 'Detail 16.')).toBeInViewport();
  await expect(getVisibleText(page, 'Detail 15.')).toBeInViewport();
  await getButton(page, 'Jump to the latest message').click();
  await expect(getVisibleText(page, 'As I said.')).toBeInViewport();
});
