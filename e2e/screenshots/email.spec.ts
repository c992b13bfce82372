import { getButton, getVisibleText, goOffline, goOnline, openPath, signIn } from '../support/app';
import { createAbandonedChat } from '../support/email';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('email and new conversation', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await openPath(page, `/conversations/${seededCompany.conversationIds['Ruth Calloway']}`);
  await getButton(page, 'Show quoted text').last().click();
  await captureScreen(page, 'email-conversation');

  await page.getByRole('button', { name: /^Re: Reception desk/ }).click();
  await captureScreen(page, 'email-headers');

  await openPath(page, '/new-conversation');
  const contactRow = page.getByRole('button', { name: 'Ruth Calloway' }).first();
  await contactRow.waitFor();
  await captureScreen(page, 'new-conversation-contact');

  await contactRow.click();
  await page.getByLabel('Subject').fill('Delivery dates');
  await captureScreen(page, 'new-conversation');

  await goOffline(page);
  await getVisibleText(page, 'Your draft is kept').waitFor();
  await captureScreen(page, 'new-conversation-offline');
  await goOnline(page);

  await openPath(page, `/conversations/${await createAbandonedChat(seededCompany, 'felix@example.com')}`);
  await getButton(page, 'Continue by email').waitFor();
  await captureScreen(page, 'continue-by-email');
});
