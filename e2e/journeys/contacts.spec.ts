import { randomUUID } from 'node:crypto';
import { createApiClient, createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, openPath, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test('an agent undoes the merge of a web chat visitor into a customer', async ({ page, company }) => {
  const email = 'tom@example.com';
  const client = await createMemberClient(company, 'maya');
  await client.post('/contacts', { id: randomUUID(), name: 'Thomas Becker', emails: [{ value: email }] });
  const session = await createApiClient().post('/webchat/sessions', {
    widgetKey: company.widgetKey,
    name: 'Tom B',
    email,
  });
  await createApiClient(session.token).post('/webchat/messages', { id: randomUUID(), body: 'Do you ship to Bristol?' });
  await signIn(page, company, 'priya');
  await openPath(page, '/contacts');

  await getVisibleText(page, '1 possible duplicate').click();
  await getButton(page, 'Review').click();
  await getButton(page, 'Merge').click();
  await expect(getVisibleText(page, 'No duplicates')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Thomas Becker' }).click();
  await expect(getVisibleText(page, 'Do you ship to Bristol?')).toBeVisible();

  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: 'Undo last merge' }).click();
  await getButton(page, 'Undo merge').click();
  await expect(getVisibleText(page, 'Do you ship to Bristol?')).toBeHidden();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Tom B' }).click();

  await expect(getVisibleText(page, 'Do you ship to Bristol?')).toBeVisible();
});

test("a deleted contact returns with the customer's next message", async ({ page, company }) => {
  const conversation = await createConversation(company);
  await signIn(page, company, 'maya');
  await openPath(page, conversation.path);
  await page.getByRole('button', { name: 'Tom Becker Web chat' }).click();
  await getVisibleText(page, 'Timeline').waitFor();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete contact').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'This isn’t available')).toBeVisible();

  await conversation.visitor.sendMessage('Hello again');

  await expect(getVisibleText(page, 'Hello again')).toBeVisible();
});
