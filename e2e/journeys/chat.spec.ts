import { getButton, getVisibleText, goOffline, goOnline, openTab, signIn } from '../support/app';
import { attachFiles, CSV_FILE, holdMicrophone, PHOTO_FILE } from '../support/attachments';
import { createDirectChat, createGroupChat, getMessageBox, getTick, sendChatText } from '../support/chat';
import { allowErrorStatus } from '../support/console';
import { expect, test } from '../support/fixtures';
import { selectMessageAction } from '../support/messages';
import { listShownNotifications, signInForPush } from '../support/notifications';

async function openThread(page, company, memberKey, thread) {
  await signIn(page, company, memberKey, thread.path);
  await getMessageBox(page).waitFor();
}

async function selectNewChatMembers(page, names) {
  await openTab(page, 'Chat');
  await getButton(page, 'New chat').first().click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}

test('acceptance 5: a photo in a new direct chat arrives with an unread badge and a push', async ({
  page,
  company,
  openDevice,
}) => {
  const recipientPage = await openDevice();
  await Promise.all([signIn(page, company, 'maya'), signInForPush(recipientPage, company, 'jonas')]);
  await selectNewChatMembers(page, ['Jonas Meyer']);
  await getButton(page, 'Start chat').click();

  await attachFiles(page, 'Photos', PHOTO_FILE);
  await getButton(page, 'Send').click();

  await expect.poll(() => listShownNotifications(recipientPage)).toMatchObject([{ title: 'Maya Ortiz' }]);
  await expect(recipientPage.getByRole('tab', { name: 'Chat, 1 unread' })).toBeVisible();
  await getButton(recipientPage, 'Chat, 1 unread').click();
  await recipientPage.getByRole('button', { name: /^Maya Ortiz, 1 unread.*Photo/ }).click();
  await expect(recipientPage.getByRole('button', { name: /^Open Logo/ }).locator('img')).toBeVisible();
});

test('acceptance 6: a text that is queued offline is sent on reconnecting', async ({ page, company }) => {
  await openThread(page, company, 'maya', await createDirectChat(company, 'maya', 'jonas'));
  await goOffline(page);
  await sendChatText(page, 'On my way');
  await expect(getTick(page, 'Queued')).toBeVisible();

  await goOnline(page);

  await expect(getTick(page, 'Sent')).toBeVisible();
});

test('acceptance 11: a message sends no push while chat notifications are off', async ({ page, company }) => {
  await signInForPush(page, company, 'jonas');
  await openTab(page, 'More');
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  const savedPrefs = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Chat' }).click();
  await savedPrefs;
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');

  await (await createDirectChat(company, 'maya', 'jonas')).sendMessage('Lunch?');

  // The job that stores the notification is also the one that would push it.
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  expect(await listShownNotifications(page)).toEqual([]);
});

test('a file and a voice note that are queued offline survive a restart', async ({ page, company }) => {
  const thread = await createDirectChat(company, 'maya', 'jonas');
  await openThread(page, company, 'maya', thread);
  await goOffline(page);
  await attachFiles(page, 'File', CSV_FILE);
  await getButton(page, 'Send').click();
  await holdMicrophone(page);
  await page.mouse.up();
  await expect(getTick(page, 'Queued')).toHaveCount(2);

  await page.reload();
  await goOnline(page);

  await expect
    .poll(async () => (await thread.client.get(`${thread.path}/messages`)).items)
    .toMatchObject([{ type: 'voice' }, { type: 'file' }]);
});

test('two members see each other type, read and delete', async ({ page, company, openDevice }) => {
  const thread = await createDirectChat(company, 'maya', 'jonas');
  const peerPage = await openDevice();
  await Promise.all([openThread(page, company, 'maya', thread), openThread(peerPage, company, 'jonas', thread)]);
  for (const device of [page, peerPage]) await getVisibleText(device, /^Online$/).waitFor();

  await getMessageBox(page).fill('Wrong chat');
  await expect(getVisibleText(peerPage, 'Maya is typing…')).toBeVisible();

  await getButton(page, 'Send').click();
  await expect(getTick(page, 'Read')).toBeVisible();

  await selectMessageAction(page, 'Wrong chat', 'Delete');
  await getButton(page, 'Delete for everyone').click();
  await expect(getVisibleText(peerPage, 'Message deleted')).toBeVisible();
});

test('a member creates a group and changes its name and members', async ({ page, company }) => {
  await signIn(page, company, 'jonas');
  await selectNewChatMembers(page, ['Daniel Kim', 'Elena Alder']);
  await page.getByLabel('Group name').fill('Bench');
  await getButton(page, 'Create group').click();
  await page.getByRole('heading', { name: 'Bench' }).click();

  await getButton(page, 'Rename group').click();
  await page.getByLabel('Group name').fill('Bench crew');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add people').click();
  await page.getByRole('checkbox', { name: 'Callum Reid' }).click();
  await getButton(page, 'Add to group').click();
  await getButton(page, 'Elena Alder').click();
  await getButton(page, 'Remove from group').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Back').click();

  await expect(page.getByLabel(/^Jonas (renamed|added|removed)/)).toHaveText([
    /removed Elena Alder/,
    /added Callum Reid/,
    /renamed the group to “Bench crew”/,
  ]);
});

test('leaving a group returns to a list without it', async ({ page, company }) => {
  await openThread(page, company, 'jonas', await createGroupChat(company, 'Bench', ['maya', 'jonas', 'daniel']));
  await page.getByRole('heading', { name: 'Bench' }).click();
  allowErrorStatus(page, 404);

  await getButton(page, 'Leave group').click();
  await getButton(page, 'Leave').click();

  await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
});
