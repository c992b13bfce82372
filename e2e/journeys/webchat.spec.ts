import { getVisibleText, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { sendReply, sendWidgetMessage, startWidgetChat } from '../support/inbox';

test("a visitor on the shop page receives the agent's reply", async ({ page, company, openDevice }) => {
  await signIn(page, company, 'daniel');
  await openTab(page, 'Inbox');
  const shopPage = await openDevice({ viewport: { width: 1100, height: 800 } });
  await startWidgetChat(shopPage, company, 'Tom Becker');

  await sendWidgetMessage(shopPage, 'Do you deliver on Saturdays?');
  await page.getByRole('button', { name: 'Tom Becker' }).click();
  await sendReply(page, 'We do, until 13:00.');

  await expect(shopPage.getByText('We do, until 13:00.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Read', exact: true })).toBeVisible();
});

test('a visitor finds the history after a reload', async ({ page, company }) => {
  await startWidgetChat(page, company, 'Tom Becker');
  const sendResponse = page.waitForResponse(
    (response) => response.url().endsWith('/webchat/messages') && response.request().method() === 'POST',
  );
  await sendWidgetMessage(page, 'Is <b>oak</b> in stock?');
  await sendResponse;

  await page.reload();
  await page.getByRole('button', { name: 'Open chat' }).click();

  await expect(getVisibleText(page, 'Is <b>oak</b> in stock?')).toBeVisible();
});
