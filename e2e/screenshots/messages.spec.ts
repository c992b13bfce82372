import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, openTab, signIn } from '../support/app';
import { allowErrorStatus } from '../support/console';
import { test } from '../support/fixtures';
import { sendReply, sendWidgetMessage, startWidgetChat } from '../support/inbox';
import { openMessageMenu, postReply, selectMessageAction } from '../support/messages';
import { captureScreen } from '../support/screenshots';

test('message actions, conflict and rating', async ({ page, company, openDevice }) => {
  const shopPage = await openDevice();
  await startWidgetChat(shopPage, company, 'Lucía Fernández');
  await sendWidgetMessage(shopPage, 'You can reach me on +1 202 555 0143 or at lucia@example.com');
  await sendWidgetMessage(shopPage, 'Is the order ready?');
  await signIn(page, company, 'maya');
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: 'Lucía Fernández' }).click();
  const client = await createMemberClient(company, 'daniel');
  const conversation = { path: `/conversations/${(await client.get('/conversations')).items[0].id}` };

  await sendReply(page, 'Your sofa ships in March.');
  await page.getByRole('img', { name: 'Read', exact: true }).waitFor();
  await openMessageMenu(page, 'Your sofa ships in March.');
  await captureScreen(page, 'message-menu');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete for everyone').click();

  await selectMessageAction(page, 'Is the order ready?', 'Reply');
  await page.getByRole('textbox', { name: /^Reply / }).fill('All six arrive Friday before 11:00.');
  await shopPage.getByText('Maya is typing…').waitFor();
  await shopPage.screenshot({ path: 'screenshots/widget-typing.light.png' });
  await shopPage.getByRole('textbox', { name: 'Write a message' }).fill('Thank');
  await captureScreen(page, 'message-quote');

  allowErrorStatus(page, 409);
  await postReply(client, conversation, 'Nearly! Delivery is booked for Friday morning.');
  await getButton(page, 'Send').click();
  await getVisibleText(page, 'Daniel has just replied').waitFor();
  await captureScreen(page, 'reply-conflict');
  await getButton(page, 'Send anyway').click();
  await shopPage.getByText('All six arrive').waitFor();

  await client.patch(conversation.path, { status: 'closed' });
  await shopPage.getByRole('radio', { name: '4 out of 5 stars' }).check();
  await shopPage.getByLabel('Add a comment').fill('Quick and friendly, thank you.');
  await shopPage.screenshot({ path: 'screenshots/widget-rating.light.png' });
  await getButton(shopPage, 'Send rating').click();
  await page.getByText('Quick and friendly').waitFor();
  await page.getByRole('button', { name: 'Is the order ready?' }).click();
  await captureScreen(page, 'conversation-rating');
});
