import { signIn } from './app';

/** Signs in and waits until the server can push to the page. */
export async function signInForPush(page, company, memberKey) {
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/device-token') && response.request().method() === 'PUT',
    { timeout: 0 },
  );
  await signIn(page, company, memberKey);
  await registration;
}

/** Lists the banners that the phone would have shown, oldest first. */
export function listShownNotifications(page) {
  return page.evaluate(() => window.kontorNotifier.shownNotifications.map(({ title, body }) => ({ title, body })));
}

export function listScheduledTitles(page) {
  return page.evaluate(() => window.kontorNotifier.scheduledNotifications.map(({ title }) => title));
}

export function tapLatestNotification(page) {
  return page.evaluate(() => window.kontorNotifier.tapLatestNotification());
}

/** Restarts the app as a tap on its latest notification does. */
export async function launchFromLatestNotification(page) {
  const data = await page.evaluate(() => window.kontorNotifier.shownNotifications.at(-1).data);
  await page.addInitScript((tapData) => (window.kontorLaunchTapData = tapData), data);
  await page.reload();
}

export function setNotificationPermission(page, permission) {
  return page.evaluate((value) => (window.kontorNotifier.permission = value), permission);
}
