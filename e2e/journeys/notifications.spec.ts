import { createConversation, createMemberClient } from '../support/api';
import { getButton, getVisibleText, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getReplyInput } from '../support/inbox';
import {
  launchFromLatestNotification,
  listScheduledTitles,
  listShownNotifications,
  signInForPush,
  tapLatestNotification,
} from '../support/notifications';

const MESSAGE_BANNER = { title: 'Tom Becker', body: 'New message: Is the order ready?' };

async function receiveConversation(page, company) {
  const conversation = await createConversation(company);
  await expect.poll(() => listShownNotifications(page)).toEqual([MESSAGE_BANNER]);
  return conversation;
}

test.beforeEach(({ page, company }) => signInForPush(page, company, 'daniel'));

test('reading a conversation from the bell clears its notification', async ({ page, company }) => {
  await createConversation(company);

  await getButton(page, 'Notifications, 1 unread').click();
  await page.getByRole('button', { name: /Tom Becker, 1 unread, New message/ }).click();
  await expect(getReplyInput(page)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /Tom Becker, New message/ })).toBeVisible();
});

test('a tap on a push opens its conversation from a cold start', async ({ page, company }) => {
  await receiveConversation(page, company);

  await launchFromLatestNotification(page);

  await expect(getReplyInput(page)).toBeVisible();
});

test('the preview keeps the notification permission across a restart', async ({ page, company }) => {
  await receiveConversation(page, company);

  await page.reload();

  expect(await page.evaluate(() => window.kontorNotifier.getPermission())).toMatchObject({ isGranted: true });
});

test('the conversation on screen gets no banner', async ({ page, company }) => {
  const conversation = await receiveConversation(page, company);
  await tapLatestNotification(page);
  await expect(getReplyInput(page)).toBeVisible();

  await conversation.visitor.sendMessage('Hello?');
  await createConversation(company, { name: 'Hiro Sato' });

  await expect.poll(() => listShownNotifications(page)).toEqual([{ ...MESSAGE_BANNER, title: 'Hiro Sato' }]);
});

test('a category that is off sends no push', async ({ page, company }) => {
  await openTab(page, 'More');
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('switch', { name: 'Inbox' }).click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '6 of 7 on')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');

  await createConversation(company);

  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  expect(await listShownNotifications(page)).toEqual([]);
});

test("a member's follow-up is scheduled on the phone", async ({ page, company }) => {
  const conversation = await createConversation(company);
  const daniel = await createMemberClient(company, 'daniel');
  const dueAt = new Date(Date.now() + 3_600_000).toISOString();

  await daniel.patch(conversation.path, { followUp: { dueAt, isConditional: false } });

  await expect.poll(() => listScheduledTitles(page)).toEqual(['Tom Becker']);
});
