import { randomUUID } from 'node:crypto';
import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, signIn } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { connectEmail, sendFirstEmail } from '../support/email';
import { expect, test } from '../support/fixtures';
import { getReplyInput } from '../support/inbox';

test('a note pinned on a new contact shows above their conversation', async ({ page, company }) => {
  await connectEmail(company);
  await signIn(page, company, 'daniel', '/inbox');
  await getButton(page, 'Contacts').click();
  await getButton(page, 'New contact').click();
  await page.getByLabel('Name', { exact: true }).fill('Nora Ellis');
  await page.getByLabel('Email', { exact: true }).fill('nora@ellis.example');
  await getButton(page, 'Create contact').click();

  await getButton(page, 'Message').click();
  await sendFirstEmail(page, 'Your samples', 'Shall we post them?');
  await getReplyInput(page).waitFor();

  await page.getByRole('heading', { name: 'Nora Ellis' }).click();
  await getButton(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Add a team note' }).fill('Ring before delivering.');
  await getButton(page, 'Send').click();
  await getButton(page, 'Note actions').click();
  await page.getByRole('button', { name: 'Pin to this contact' }).click();
  await getButton(page, 'Message').click();

  await expect(getButton(page, 'Pinned note: Ring before delivering.')).toBeVisible();
});

test('an agent undoes the merge of a web chat visitor into a customer', async ({ page, company }) => {
  const email = 'tom@example.com';
  const client = await createMemberClient(company, 'maya');
  await client.post('/contacts', { id: randomUUID(), name: 'Thomas Becker', emails: [{ value: email }] });
  await createConversation(company, { name: 'Tom B', email, body: 'Do you ship to Bristol?' });
  await signIn(page, company, 'priya', '/contacts');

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

test('a tag that a colleague adds while the picker is open is kept', async ({ page, company }) => {
  const client = await createMemberClient(company, 'maya');
  const { id } = await client.post('/contacts', { id: randomUUID(), name: 'Nora Ellis' });
  const tag = await client.post('/tags', { id: randomUUID(), name: 'VIP', tone: 'teal' });
  await client.post('/tags', { id: randomUUID(), name: 'Trade', tone: 'teal' });
  await signIn(page, company, 'priya', `/contacts/${id}`);
  await getButton(page, 'Lead, Edit tags').click();
  await getVisibleText(page, 'Trade').click();
  await client.patch(`/contacts/${id}/tags`, { addTagIds: [tag.id] });
  await page.getByLabel('Lead, VIP, Edit tags').waitFor();

  await getButton(page, 'Save').click();

  await expect(page.getByLabel(/^Lead, (VIP, Trade|Trade, VIP), Edit tags/)).toBeVisible();
});

test("a deleted contact returns with the customer's next message", async ({ page, company }) => {
  const conversation = await createConversation(company);
  await signIn(page, company, 'maya', conversation.path);
  await page.getByRole('button', { name: 'Tom Becker Web chat' }).click();
  await getVisibleText(page, 'Timeline').waitFor();
  await getButton(page, 'More actions').click();
  allowErrorStatus(page, 404);
  await getButton(page, 'Delete contact').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'This isn’t available')).toBeVisible();

  await conversation.visitor.sendMessage('Hello again');

  await expect(getVisibleText(page, 'Hello again')).toBeVisible();
});
