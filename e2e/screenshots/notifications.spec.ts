import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, interceptApi, openPath, signIn } from '../support/app';
import { test } from '../support/fixtures';
import { setNotificationPermission } from '../support/notifications';
import { captureScreen } from '../support/screenshots';

test('notifications of a manager', async ({ page, seededCompany }) => {
  const elena = await createMemberClient(seededCompany, 'elena');
  const conversationPath = `/conversations/${seededCompany.conversationIds['Eva Walner']}`;
  await elena.patch(conversationPath, { assigneeId: seededCompany.members.maya.id });
  await signIn(page, seededCompany, 'maya');
  await setNotificationPermission(page, { isGranted: true, canRequest: false });
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await getVisibleText(page, 'Elena Alder assigned this to you').waitFor();
  await captureScreen(page, 'notifications');

  await setNotificationPermission(page, { isGranted: false, canRequest: false });
  await getButton(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Learning' }).click();
  await captureScreen(page, 'notification-settings');
});

test('notifications without data', async ({ page, company }) => {
  await signIn(page, company, 'jonas');
  const restoreApi = await interceptApi(page, '/notifications?', 'failure');
  await openPath(page, '/notifications');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'notifications-error');

  await restoreApi();
  await page.reload();
  await getVisibleText(page, 'No notifications yet').waitFor();
  await captureScreen(page, 'notifications-empty');
});
