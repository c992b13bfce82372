import { randomUUID } from 'node:crypto';
import { createMemberClient } from '../support/api';
import { getButton, getVisibleText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { sendReply } from '../support/inbox';
import { connectWhatsapp } from '../support/whatsapp';

async function sendDeliverySlotTemplate(page) {
  await getButton(page, 'Choose a template').click();
  await page.getByRole('button', { name: 'Delivery slot' }).click();
  await page.getByLabel('Text for [1]').fill('Friday');
  await page.getByLabel('Text for [2]').fill('8 and 11');
  await getButton(page, 'Send template').click();
}

test('an agent answers a customer who writes from the dev page', async ({ page, company, openDevice }) => {
  const channel = await connectWhatsapp(company);
  const customerPage = await openDevice();
  await customerPage.goto(channel.devPageUrl);
  await signIn(page, company, 'maya', '/inbox');

  await customerPage.getByRole('textbox', { name: 'Message' }).fill('Is the bench *in stock*?');
  await getButton(customerPage, 'Send').click();
  await page.getByRole('button', { name: 'Camila Souza' }).first().click();
  await sendReply(page, 'Yes, we have two.');

  await expect(getVisibleText(page, 'Is the bench in stock?')).toBeVisible();
  await expect(customerPage.getByText('Yes, we have two.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test("a customer's answer to a template opens the reply window", async ({ page, company, openDevice }) => {
  const channel = await connectWhatsapp(company);
  const customerPage = await openDevice();
  await customerPage.goto(channel.devPageUrl);
  await signIn(page, company, 'maya', await channel.receiveMessage({ text: { body: 'When can you deliver?' } }, 30));

  await sendDeliverySlotTemplate(page);
  await expect(customerPage.getByText('between 8 and 11')).toBeVisible();
  await getButton(customerPage, 'Button reply').click();

  await expect(page.getByRole('textbox', { name: 'Reply on WhatsApp' })).toBeVisible();
});

test('Retry delivers a reply once the token is renewed', async ({ page, company }) => {
  const channel = await connectWhatsapp(company);
  await channel.expireToken();
  await signIn(page, company, 'maya', await channel.receiveMessage({ text: { body: 'Hello?' } }));
  await sendReply(page, 'Hello, Camila.');
  await expect(getVisibleText(page, 'The channel wasn’t working')).toBeVisible();

  await channel.renewToken();
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('img', { name: 'Delivered' })).toBeVisible();
});

test("an agent writes first from a contact's record", async ({ page, company, openDevice }) => {
  const channel = await connectWhatsapp(company);
  const contact = { id: randomUUID(), name: 'Camila Souza', phones: [{ value: '+5511987654321' }] };
  await (await createMemberClient(company, 'maya')).post('/contacts', contact);
  const customerPage = await openDevice();
  await customerPage.goto(channel.devPageUrl);
  await customerPage.getByLabel('Phone').fill('+5511987654321');
  await signIn(page, company, 'maya', `/contacts/${contact.id}`);

  await getButton(page, 'Message').click();
  await sendDeliverySlotTemplate(page);
  await expect(customerPage.getByText('between 8 and 11')).toBeVisible();
  await expect(getVisibleText(page, 'Waiting for an answer')).toBeVisible();
  await getButton(customerPage, 'Button reply').click();

  await expect(page.getByRole('textbox', { name: 'Reply on WhatsApp' })).toBeVisible();
});
