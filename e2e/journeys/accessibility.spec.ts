import { expectAccessible } from '../support/accessibility';
import { createConversation } from '../support/api';
import { getVisibleText, openTab, signIn } from '../support/app';
import { getReplyInput, sendWidgetMessage, startWidgetChat } from '../support/inbox';
import { test } from '../support/website';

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
