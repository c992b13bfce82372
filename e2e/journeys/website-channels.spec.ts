import { randomInt, randomUUID } from 'node:crypto';
import { FAKE_CREDENTIALS } from '../../server/dev/whatsapp/fake-webhook';
import { getButton } from '../support/app';
import { expect, test } from '../support/website';

test('a WhatsApp channel recovers once its refused token is replaced', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/channels');
  await page.getByRole('button', { name: /^WhatsApp/ }).click();
  await page.getByLabel('Phone number ID').fill(String(randomInt(1e12)));
  await page.getByLabel('Business account ID').fill('1');
  await page.getByLabel('Access token').fill('expired');
  await page.getByLabel('App secret').fill(FAKE_CREDENTIALS.appSecret);
  await getButton(page, 'Connect').click();
  await page.getByText('The password or token was refused').waitFor();

  await page.getByLabel('Access token').fill(FAKE_CREDENTIALS.accessToken);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('status', { name: 'Status' })).toHaveText('Connected');
});

test('a new email channel accepts mail with the secret that its form generated', async ({ company, openWebsite }) => {
  const channelId = randomUUID();
  const page = await openWebsite(company, 'elena', `/channels/email/${channelId}`);

  await page.getByLabel('Email address').fill('trade@alderandoak.example');
  await page.getByText('Other', { exact: true }).click();
  await page.getByRole('radio', { name: /^My mail server/ }).click();
  await page.getByLabel('SMTP server').fill(company.smtpServer.host);
  await page.getByRole('textbox', { name: 'Encryption' }).click();
  await page.getByRole('option', { name: /^None/ }).click();
  await page.getByLabel('Port').fill(String(company.smtpServer.port));
  await getButton(page, 'Connect').click();
  await page.getByText('The connection works').waitFor();

  const secret = await page.getByLabel('Secret').inputValue();
  const response = await page.request.post(`${process.env.E2E_API_URL}/channels/${channelId}/inbound-email`, {
    headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'message/rfc822' },
    data: 'From: nora@ellis.example\r\nSubject: Prices\r\n\r\nDo you have a trade list?',
  });
  expect(response.status()).toBe(204);
});

test('the web chat preview stays light in the dark theme', async ({ company, openWebsite }) => {
  const page = await openWebsite(company, 'elena', '/channels');
  await page.emulateMedia({ colorScheme: 'dark' });

  await page.getByRole('row', { name: 'Web chat' }).getByRole('link').click();

  await expect(page.getByText('Hello! How can we help?')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});
