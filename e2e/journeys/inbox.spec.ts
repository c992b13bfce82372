import { createConversation, createMemberClient, createVisitor } from '../support/api';
import { getButton, getVisibleText, goOffline, goOnline, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openConversation, sendReply } from '../support/inbox';
import { postReply } from '../support/messages';

test('acceptance 3: a customer message appears under Unassigned within 5 s', async ({ page, company }) => {
  await signIn(page, company, 'daniel', '/inbox');
  await page.getByText('No customer conversations yet').waitFor();
  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await page.getByText('Everyone is being looked after').waitFor();
  const visitor = await createVisitor(company);

  await visitor.sendMessage('Is the order ready?');

  await expect(page.getByRole('button', { name: /Tom Becker.*Is the order ready/ })).toBeVisible({ timeout: 5000 });
});

test('a reply typed offline is sent once after a restart', async ({ page, company }) => {
  const conversation = await createConversation(company);
  await openConversation(page, company, 'daniel', conversation);
  await goOffline(page);
  await sendReply(page, 'It ships today.');
  await page.getByText('Queued').waitFor();
  await page.reload();
  await page.getByText('Queued').waitFor();

  await goOnline(page);

  await expect(page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
  expect(await conversation.visitor.listMessageBodies()).toEqual(['Is the order ready?', 'It ships today.']);
});

test('opening a conversation clears the unread badge', async ({ page, company }) => {
  await createConversation(company);
  await signIn(page, company, 'daniel');
  await openTab(page, 'Inbox, 1 unread');

  await page.getByRole('button', { name: 'Tom Becker' }).click();
  await page.getByText('New messages').waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a conversation assigned to the agent is counted under Mine', async ({ page, company }) => {
  await signIn(page, company, 'daniel', (await createConversation(company)).path);

  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Daniel Kim (you)' }).click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Inbox');

  await expect(page.getByRole('radio', { name: 'Mine 1' })).toBeVisible();
});

test('a closed conversation leaves the inbox', async ({ page, company }) => {
  await createConversation(company);
  await signIn(page, company, 'daniel', '/inbox');
  await page.getByRole('button', { name: 'Tom Becker' }).click();

  await getButton(page, 'Status: Open').click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Inbox', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tom Becker' })).toBeHidden();
});

test('a long thread opens at its first unread message', async ({ page, company }) => {
  const { path, visitor } = await createConversation(company, { body: 'First question' });
  for (let index = 0; index < 45; index += 1) await visitor.sendMessage(`Detail ${index}`);

  await signIn(page, company, 'daniel', path);

  await expect(getVisibleText(page, 'First question')).toBeInViewport();
});

test('a quote jumps to a message that is not loaded', async ({ page, company }) => {
  const conversation = await createConversation(company);
  const client = await createMemberClient(company, 'daniel');
  for (let index = 2; index <= 70; index += 1) await postReply(client, conversation, `Detail ${index}.`);
  await postReply(client, conversation, 'As I said.', { quotedSequence: 15 });
  await client.post(`${conversation.path}/read`, { lastReadSequence: 71 });
  await signIn(page, company, 'daniel', conversation.path);

  await page.getByRole('button', { name: 'Detail 15.' }).click();

  await expect(getVisibleText(page, 'Detail 16.')).toBeInViewport();
  await expect(getVisibleText(page, 'Detail 15.')).toBeInViewport();
  await getButton(page, 'Jump to the latest message').click();
  await expect(getVisibleText(page, 'As I said.')).toBeInViewport();
});
