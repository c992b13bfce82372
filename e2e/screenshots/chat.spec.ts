import { randomUUID } from 'node:crypto';
import { getButton, goOffline, interceptApi, openPath, openTab, signIn } from '../support/app';
import { createDirectChat, createGroupChat, getMessageBox, sendChatText } from '../support/chat';
import { allowErrorStatus } from '../support/console';
import { test } from '../support/fixtures';
import { openMessageMenu, selectMessageAction } from '../support/messages';
import { captureScreen, captureWhenVisible } from '../support/screenshots';

async function closeSheet(page) {
  await page.mouse.click(180, 20);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('chat list and threads', async ({ page, seededCompany, openDevice }) => {
  await Promise.all([signIn(page, seededCompany, 'maya'), signIn(await openDevice(), seededCompany, 'daniel')]);
  await openTab(page, 'Chat');
  await page.getByRole('img', { name: 'Online' }).waitFor();
  await captureScreen(page, 'chat-list');

  await page.getByRole('button', { name: /^Showroom team/ }).click();
  await getButton(page, 'Play').waitFor();
  await captureScreen(page, 'chat-group');

  await openMessageMenu(page, 'Can someone cover');
  await captureScreen(page, 'chat-message-menu');
  await getButton(page, 'Message info').click();
  await captureScreen(page, 'chat-message-info');
  await closeSheet(page);

  await selectMessageAction(page, 'I can take it until one', 'Reply');
  await getMessageBox(page).fill('Thank you @');
  await captureScreen(page, 'chat-mention');

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Daniel Kim/ }).click();
  await getButton(page, 'Play').waitFor();
  await captureScreen(page, 'chat-direct');

  await interceptApi(page, '/chat/threads/', 'failure');
  await sendChatText(page, 'Friday it is.');
  await getButton(page, 'Discard').waitFor();
  await goOffline(page);
  await sendChatText(page, 'I’ll tell the customer.');
  await captureScreen(page, 'chat-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'chat-list-offline');
});

test('chat search and group details', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya', '/chat/search');
  await page.getByLabel('Search people and messages').fill('zebrano');
  await captureWhenVisible(page, 'zebrano', 'chat-search-empty');
  await page.getByLabel('Search people and messages').fill('showroom');
  await captureWhenVisible(page, 'figures', 'chat-search');

  await getButton(page, 'Showroom team').click();
  await page.getByRole('heading', { name: 'Showroom team' }).click();
  await getButton(page, 'Add people').waitFor();
  await captureScreen(page, 'chat-details');

  await getButton(page, 'Rename group').click();
  await captureScreen(page, 'chat-rename');
  await closeSheet(page);

  await getButton(page, 'Shared files').click();
  await captureScreen(page, 'chat-files');
  await getButton(page, 'Back').click();

  await getButton(page, 'Add people').click();
  await captureScreen(page, 'chat-add-people');

  await openPath(page, '/chat/new');
  await page.getByRole('checkbox', { name: 'Daniel Kim' }).click();
  await page.getByRole('checkbox', { name: 'Grace Adeyemi' }).click();
  await getButton(page, 'Create group').click();
  await captureScreen(page, 'chat-new');
});

test('chat states', async ({ page, company }) => {
  await signIn(page, company, 'jonas');
  const restoreResponses = await interceptApi(page, '/chat/threads', 'no_response');
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat-list-loading');

  const restoreApi = await interceptApi(page, '/chat/threads', 'failure');
  await page.reload();
  await captureWhenVisible(page, /^Couldn’t/, 'chat-list-error');
  await restoreResponses();
  await restoreApi();
  await page.reload();
  await captureWhenVisible(page, 'No chats yet', 'chat-list-empty');

  const group = await createGroupChat(company, 'Spring trade fair: stand, transport and hotel bookings', [
    'maya',
    'jonas',
    'daniel',
  ]);
  await Promise.all(Array.from({ length: 101 }, () => group.sendMessage('وصلت الشحنة إلى المعرض صباح اليوم')));
  await captureWhenVisible(page, '99+', 'chat-list-extremes');

  await openPath(page, (await createDirectChat(company, 'jonas', 'grace')).path);
  await captureWhenVisible(page, 'Say hello', 'chat-empty');

  allowErrorStatus(page, 404);
  await openPath(page, `/chat/threads/${randomUUID()}`);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'chat-unavailable');
});
