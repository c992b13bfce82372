import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, openTab } from '../support/app';
import { finishStep, openAutomations, pressButtons } from '../support/automations';
import { expect, test } from '../support/fixtures';
import { sendWidgetMessage, startWidgetChat } from '../support/inbox';
import { dragVertically } from '../support/touch';

test('a manager builds, tests and turns on a rule that answers a web chat message', async ({
  page,
  company,
  openDevice,
}) => {
  await createConversation(company, { name: 'Ana Ruiz', body: 'Can I get a refund?' });
  await openAutomations(page, company);

  await getButton(page, 'New automation').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Refund policy');
  await pressButtons(page, 'Choose what starts it', 'A customer writes', 'Add condition', 'Message text');
  await page.getByRole('textbox', { name: 'Words' }).fill('refund');
  await finishStep(page);
  await pressButtons(page, 'Add action', 'Send a reply');
  await page.getByRole('textbox', { name: 'Reply' }).fill('Refunds take five days, {{contact.firstName}}.');
  await finishStep(page);

  await getButton(page, 'Test').click();
  await expect(getVisibleText(page, 'Ana Ruiz')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '1 conversation matches')).toBeVisible();
  await getButton(page, 'Save').click();
  const toggleResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Refund policy' }).click();
  await toggleResponse;

  const customerPage = await openDevice();
  await startWidgetChat(customerPage, company, 'Tom Becker');
  await sendWidgetMessage(customerPage, 'I would like a REFUND');
  await expect(customerPage.getByText('Refunds take five days, Tom.')).toBeVisible();

  await openTab(page, 'History');
  await page.getByRole('button', { name: 'Tom Becker' }).click();
  await expect(getVisibleText(page, 'It was “I would like a REFUND”')).toBeVisible();
  await page.getByRole('button', { name: 'Web chat conversation' }).click();
  await expect(getVisibleText(page, /^Refund policy · /)).toBeVisible();
});

test('dragging an automation changes the order in which they run', async ({ page, company }) => {
  const manager = await createMemberClient(company, 'maya');
  await openAutomations(page, company);
  await getButton(page, 'Change the order').click();

  await dragVertically(getButton(page, 'Move Chase quiet leads'), -130);

  await expect.poll(async () => (await manager.get('/automations')).items[0].name).toBe('Chase quiet leads');
});
