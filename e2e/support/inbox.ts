import { getButton, getVisibleText, signIn } from './app';

export function getReplyInput(page) {
  return page.getByRole('textbox', { name: /^Reply / });
}

/** Starts the app in a conversation that `createConversation` made with its default message. */
export async function openConversation(page, company, memberKey, conversation) {
  await signIn(page, company, memberKey, conversation.path);
  await getReplyInput(page).waitFor();
  await getVisibleText(page, 'Is the order ready?').waitFor();
}

export async function sendReply(page, text) {
  await getReplyInput(page).fill(text);
  await getButton(page, 'Send').click();
}

export function openShopPage(page, { widgetKey }) {
  return page.goto(`${process.env.E2E_API_URL}/dev/shop?widgetKey=${widgetKey}`);
}

export async function startWidgetChat(page, company, visitorName) {
  await openShopPage(page, company);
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
