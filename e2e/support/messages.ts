import { randomUUID } from 'node:crypto';
import { getButton, getVisibleText } from './app';

const LONG_PRESS_DURATION_MS = 700;

export async function openMessageMenu(page, text) {
  await getVisibleText(page, text).click({ delay: LONG_PRESS_DURATION_MS });
  await page.getByRole('dialog', { name: 'Message actions' }).waitFor();
}

export async function selectMessageAction(page, text, actionName) {
  await openMessageMenu(page, text);
  await getButton(page, actionName).click();
}

export function postReply(client, conversation, body, overrides = {}) {
  return client.post(`${conversation.path}/messages`, { id: randomUUID(), body, ...overrides });
}
