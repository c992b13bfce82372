import { randomUUID } from 'node:crypto';
import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getReplyInput } from '../support/inbox';

test("a mention's notification opens the Notes tab", async ({ page, company, openDevice }) => {
  const { path } = await createConversation(company);
  await signIn(page, company, 'maya', path);
  await openTab(page, 'Notes');
  await page.getByLabel('Add a team note').fill('Is it oiled yet, @dan');
  await page.getByRole('button', { name: 'Daniel Kim' }).click();
  await getButton(page, 'Send').click();
  await page.getByRole('tab', { name: 'Notes · 1' }).waitFor();
  const colleaguePage = await openDevice();
  await signIn(colleaguePage, company, 'daniel');

  await colleaguePage.getByRole('button', { name: /^Notifications/ }).click();
  await getVisibleText(colleaguePage, 'Is it oiled yet, @Daniel Kim').click();

  await expect(colleaguePage.getByRole('tab', { name: 'Notes · 1', selected: true })).toBeVisible();
});

test('a saved reply reaches the customer with its variable filled in', async ({ page, company }) => {
  const { visitor } = await createConversation(company);
  await signIn(page, company, 'maya', '/more');
  await getButton(page, 'Saved replies').click();
  await getButton(page, 'New saved reply').first().click();
  await page.getByLabel('Shortcut').fill('ready');
  await page.getByLabel('Reply', { exact: true }).fill('It is ready, ');
  await getButton(page, 'Customer’s first name').click();
  await getButton(page, 'Save').click();
  await page.getByText('/ready').waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: 'Tom Becker' }).click();

  await getReplyInput(page).fill('/rea');
  await page.getByRole('button', { name: '/ready' }).click();
  await getButton(page, 'Send').click();

  await expect.poll(visitor.listMessageBodies).toEqual(['Is the order ready?', 'It is ready, Tom']);
});

test('a search result opens a closed conversation at the message', async ({ page, company }) => {
  const { path, visitor } = await createConversation(company, { body: 'Quería la mesa de nogal' });
  for (let index = 0; index < 18; index += 1) await visitor.sendMessage(`Measurement ${index}\nto follow`);
  await (await createMemberClient(company, 'maya')).patch(path, { status: 'closed' });
  await signIn(page, company, 'maya', '/inbox');
  await getButton(page, 'Search the inbox').click();

  await page.getByRole('textbox').fill('QUERIA');
  await page.getByRole('button', { name: /mesa de nogal/ }).click();

  await getButton(page, 'Status: Closed').waitFor();
  await expect(getVisibleText(page, 'Quería la mesa de nogal')).toBeInViewport();
});

test('a search result opens the Notes tab at a note beyond the first page', async ({ page, company }) => {
  const { id: conversationId } = await createConversation(company);
  const client = await createMemberClient(company, 'maya');
  for (let index = 0; index < 70; index += 1) {
    await client.post('/notes', { id: randomUUID(), conversationId, body: `Measurement ${index}.` });
  }
  await signIn(page, company, 'maya', '/search');

  await page.getByRole('textbox').fill('measurement 15');
  await getVisibleText(page, 'on Tom Becker').click();

  await page.getByRole('tab', { name: 'Notes · 70' }).waitFor();
  await expect(getVisibleText(page, 'Measurement 15.')).toBeInViewport();
});

test('a search within the thread returns to it', async ({ page, company }) => {
  const { path } = await createConversation(company);
  await signIn(page, company, 'maya', `${path}?tab=notes`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Search this conversation').click();

  await page.getByRole('textbox', { name: 'Search messages' }).fill('order');
  await page.getByRole('button', { name: /Is the order ready/ }).click();

  await expect(page.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
});
