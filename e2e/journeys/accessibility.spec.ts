import { enlargeText, expectAccessible } from '../support/accessibility';
import { createConversation } from '../support/api';
import { getVisibleText, openTab, signIn } from '../support/app';
import { getReplyInput, openConversation, sendWidgetMessage, startWidgetChat } from '../support/inbox';
import { expect, test } from '../support/website';

// A sample for `npm test`. `npm run screenshots` runs axe on every screen, in both themes.

test('the screens from Home to a conversation have no serious axe violation', async ({ page, company }) => {
  await createConversation(company);
  await signIn(page, company, 'maya');
  await getVisibleText(page, 'Tom Becker').waitFor();
  await expectAccessible(page, 'Home');

  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: /^Tom Becker, 1 unread/ }).waitFor();
  await expectAccessible(page, 'Inbox');

  await page.getByRole('button', { name: 'Tom Becker' }).click();
  await getReplyInput(page).waitFor();
  await expectAccessible(page, 'Conversation');
});

test("the inbox's search label fits at 130% text", async ({ page, company }) => {
  await signIn(page, company, 'maya', '/inbox');

  await enlargeText(page);

  const label = getVisibleText(page, /^Search /);
  expect(await label.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('the composer shortens its placeholder at 130% text', async ({ page, company }) => {
  await openConversation(page, company, 'maya', await createConversation(company));
  await page.getByPlaceholder('Reply on web chat').waitFor();

  await enlargeText(page);

  await expect(getReplyInput(page)).toHaveAttribute('placeholder', 'Reply');
});

test("the header's Unverified label gets its own line at 130% text", async ({ page, company }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openConversation(page, company, 'maya', await createConversation(company, { email: 'tom@example.com' }));

  await enlargeText(page);

  const statusBox = await getVisibleText(page, /^Reply in/).boundingBox();
  const labelBox = await getVisibleText(page, /^Unverified/).boundingBox();
  expect(labelBox.y).toBeCloseTo(statusBox.y + statusBox.height, 0);
});

test("the website's member list has no serious axe violation", async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/members');
  await page.getByRole('table').waitFor();

  await expectAccessible(page, 'Members');
});

test("the widget's thread has no serious axe violation", async ({ page, company }) => {
  await startWidgetChat(page, company, 'Tom Becker');
  await sendWidgetMessage(page, 'Do you deliver on Saturdays?');
  await page.getByRole('img', { name: 'Sent' }).waitFor();

  await expectAccessible(page, 'Widget');
});
