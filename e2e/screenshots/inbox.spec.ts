import { randomUUID } from 'node:crypto';
import { createConversation } from '../support/api';
import { getButton, getVisibleText, goOffline, interceptApi, openPath, openTab, signIn } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { test } from '../support/fixtures';
import { sendReply } from '../support/inbox';
import { captureScreen } from '../support/screenshots';

test('inbox and conversation', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await openTab(page, 'Inbox');
  const conversationRow = page.getByRole('button', { name: 'Lucía Fernández' }).first();
  await conversationRow.waitFor();
  await captureScreen(page, 'inbox');

  await conversationRow.click();
  await getVisibleText(page, 'Is the order ready?').waitFor();
  await captureScreen(page, 'conversation');

  await page.getByRole('button', { name: /^Assigned to/ }).click();
  await captureScreen(page, 'conversation-assign');
  await page.getByRole('radio', { name: 'Maya Ortiz' }).click();

  await getButton(page, 'Status: Open').click();
  await captureScreen(page, 'conversation-status');
  await page.getByRole('radio', { name: /^Open/ }).click();

  await interceptApi(page, '/conversations/', 'failure');
  await sendReply(page, 'Let me check with the workshop.');
  await getButton(page, 'Discard').waitFor();
  await goOffline(page);
  await sendReply(page, 'All six arrive Friday before 11:00.');
  await captureScreen(page, 'conversation-offline');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'inbox-offline');

  await getButton(page, 'Show').click();
  await captureScreen(page, 'inbox-unsent-replies');
});

test('inbox with long and right-to-left text', async ({ page, company }) => {
  await createConversation(company, { name: 'Alexandria Wolfeschlegelsteinhausen-Montgomery de la Vega' });
  const { path, visitor } = await createConversation(company, {
    name: 'ليلى حداد',
    body: 'مرحبا، هل طلبي رقم 4821 جاهز للتسليم يوم الجمعة؟ شكرا جزيلا',
  });
  await visitor.sendMessage(`https://shop.example/orders/${'4821'.repeat(20)}`);
  await visitor.sendMessage('شكرا!');
  await signIn(page, company, 'maya');

  await openTab(page, 'Inbox');
  await getVisibleText(page, 'شكرا!').waitFor();
  await captureScreen(page, 'inbox-extremes');

  await openPath(page, path);
  await getVisibleText(page, 'شكرا!').waitFor();
  await captureScreen(page, 'conversation-extremes');
});

test('inbox states', async ({ page, company }) => {
  await signIn(page, company, 'maya');
  await openTab(page, 'Inbox');
  await page.getByText('No customer conversations yet').waitFor();
  await captureScreen(page, 'inbox-empty');

  await interceptApi(page, '/conversations?', 'no_response');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await captureScreen(page, 'inbox-loading');

  await interceptApi(page, '/conversations?', 'failure');
  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await captureScreen(page, 'inbox-error');

  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'inbox-refresh-failed');

  allowErrorStatus(page, 404);
  await openPath(page, `/conversations/${randomUUID()}`);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'conversation-unavailable');

  await interceptApi(page, '/conversations/', 'no_response');
  await page.reload();
  await getButton(page, 'Back').waitFor();
  await captureScreen(page, 'conversation-loading');
});
