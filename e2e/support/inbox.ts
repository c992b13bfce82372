import { getButton } from './app';

export async function sendReply(page, text) {
  await page.getByRole('textbox', { name: /^Reply / }).fill(text);
  await getButton(page, 'Send').click();
}

export async function startWidgetChat(page, company, visitorName) {
  await page.goto(`${process.env.E2E_API_URL}/dev/shop?widgetKey=${company.widgetKey}`);
  await submitWidgetStartForm(page, visitorName);
}

export async function submitWidgetStartForm(page, visitorName) {
  await page.getByRole('button', { name: 'Open chat' }).click();
  await page.getByLabel('Your name').fill(visitorName);
  await getButton(page, 'Start chat').click();
}

export async function sendWidgetMessage(page, text) {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await getButton(page, 'Send').click();
}
