import { createConversation } from '../support/api';
import { getButton, getVisibleText, openPath, openTab, signIn } from '../support/app';
import { attachFiles, CSV_FILE } from '../support/attachments';
import { expect, test } from '../support/fixtures';
import { fillTicketForm, getTicketCard, submitTicketForm } from '../support/helpdesk';
import { sendReply } from '../support/inbox';

test('acceptance 10: a member sees that a manager resolved their request, and reopens it', async ({
  page,
  company,
  openDevice,
}) => {
  await signIn(page, company, 'jonas', '/helpdesk');
  await getButton(page, 'New request').click();
  await fillTicketForm(page, 'Card reader is offline');
  await submitTicketForm(page);
  const managerPage = await openDevice();
  await signIn(managerPage, company, 'maya');

  await openTab(managerPage, 'Helpdesk, 1 unread');
  await getTicketCard(managerPage, 'Card reader is offline').click();
  await getButton(managerPage, 'Resolve').click();
  await expect(page.getByRole('img', { name: 'Status: Resolved' })).toBeVisible();

  await getButton(page, 'Reopen').click();
  await page.getByLabel('What still needs to be done?').fill('It went offline again.');
  await getButton(page, 'Reopen request').click();
  await expect(page.getByRole('img', { name: 'Status: In progress' })).toBeVisible();
  await expect(getVisibleText(managerPage, 'It went offline again.')).toBeVisible();
});

test('a customer message becomes a request whose resolution makes a follow-up due', async ({
  page,
  company,
  openDevice,
}) => {
  const { path, visitor } = await createConversation(company, { body: 'The left hinge is loose.' });
  await signIn(page, company, 'maya', path);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Raise a request').click();
  await fillTicketForm(page, 'Replace a hinge');
  await submitTicketForm(page);
  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Jonas Meyer' }).click();
  const assigneePage = await openDevice();
  await signIn(assigneePage, company, 'jonas', '/helpdesk');
  await getTicketCard(assigneePage, 'Replace a hinge').click();
  await expect(getVisibleText(assigneePage, 'The left hinge is loose.')).toBeVisible();
  await expect(assigneePage.getByText('Tom Becker')).toHaveCount(0);
  await getButton(assigneePage, 'Resolve').click();

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Request #1, Resolved')).toBeVisible();
  await expect(page.getByRole('button', { name: /Follow-up due/ })).toBeVisible();
  await sendReply(page, 'Your new hinge is ready.');
  await expect.poll(visitor.listMessageBodies).toContain('Your new hinge is ready.');
});

test('a draft with a file is sent after a restart', async ({ page, company }) => {
  await signIn(page, company, 'jonas', '/requests/new');
  await fillTicketForm(page, 'The price list is wrong');
  await attachFiles(page, 'File', [CSV_FILE]);
  await getVisibleText(page, CSV_FILE.name).waitFor();

  await openPath(page, '/requests/new');
  await submitTicketForm(page);

  await expect(getVisibleText(page, 'The price list is wrong')).toBeVisible();
  await expect(getVisibleText(page, CSV_FILE.name)).toBeVisible();
});
