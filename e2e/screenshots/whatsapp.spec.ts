import { getButton, getVisibleText, openPath, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { sendReply } from '../support/inbox';
import { captureScreen } from '../support/screenshots';
import { connectWhatsapp } from '../support/whatsapp';

test('whatsapp conversation', async ({ page, seededCompany }) => {
  await signIn(page, seededCompany, 'maya');
  await openPath(page, `/conversations/${seededCompany.conversationIds['Thiago Almeida']}`);
  await expect(getVisibleText(page, 'Open in Maps')).toBeVisible();
  await captureScreen(page, 'whatsapp-conversation');
});

test('whatsapp templates', async ({ page, company }) => {
  const { receiveMessage } = await connectWhatsapp(company);
  const items = [{ product_retailer_id: 'ash-stool', quantity: 2, item_price: 95, currency: 'GBP' }];
  await receiveMessage(
    { id: 'wamid.order', type: 'order', order: { text: 'In _smoked_ ash', product_items: items } },
    30,
  );
  await receiveMessage({ type: 'reaction', reaction: { message_id: 'wamid.order', emoji: '❤️' } }, 30);
  await receiveMessage({ type: 'document', document: { id: 'media-expired', filename: 'Plan.pdf' } }, 30);
  await signIn(page, company, 'maya');
  await openPath(page, await receiveMessage({ type: 'unsupported', context: { forwarded: true } }, 30));
  await expect(getVisibleText(page, 'Plan.pdf')).toBeVisible();
  await captureScreen(page, 'whatsapp-window-ended');

  await getButton(page, 'Choose a template').click();
  await expect(getVisibleText(page, 'Delivery slot')).toBeVisible();
  await captureScreen(page, 'whatsapp-templates');

  await page.getByRole('button', { name: 'Order update' }).click();
  await page.getByLabel('Customer name').fill('Camila');
  await captureScreen(page, 'whatsapp-template-form');
});

test('whatsapp failures', async ({ page, company }) => {
  const channel = await connectWhatsapp(company);
  await channel.expireToken();
  await signIn(page, company, 'maya');
  await openPath(page, await channel.receiveMessage({ text: { body: 'Is the oak bench in stock?' } }));
  await sendReply(page, 'Yes, we have two in the showroom.');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'whatsapp-delivery-failed');

  await openPath(page, '/');
  await openTab(page, 'Inbox');
  await expect(getVisibleText(page, 'isn’t working')).toBeVisible();
  await captureScreen(page, 'whatsapp-broken-channel');
});

test('whatsapp dev page', async ({ page, company }) => {
  await page.setViewportSize({ width: 1100, height: 800 });
  await page.goto(`${process.env.E2E_API_URL}/dev`);
  await page.screenshot({ path: 'screenshots/dev-index.png' });

  await page.goto((await connectWhatsapp(company)).devPageUrl);
  await getButton(page, 'Location').click();
  await expect(page.getByText('[Location]')).toBeVisible();
  await page.screenshot({ path: 'screenshots/dev-whatsapp.png' });
});
