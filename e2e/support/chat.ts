import { randomUUID } from 'node:crypto';
import { createMemberClient } from './api';
import { getButton } from './app';

/** `path` is both the API path and the deep link. `client` belongs to the member who started the thread. */
function describeThread(client, thread) {
  const path = `/chat/threads/${thread.id}`;
  const sendMessage = (body) => client.post(`${path}/messages`, { id: randomUUID(), body });
  return { ...thread, path, client, sendMessage };
}

export async function createDirectChat(company, memberKey, peerKey) {
  const client = await createMemberClient(company, memberKey);
  return describeThread(client, await client.put(`/chat/direct-threads/${company.members[peerKey].id}`));
}

export async function createGroupChat(company, name, [creatorKey, ...otherKeys]) {
  const client = await createMemberClient(company, creatorKey);
  const memberIds = otherKeys.map((key) => company.members[key].id);
  return describeThread(client, await client.post('/chat/threads', { id: randomUUID(), name, memberIds }));
}

export function getMessageBox(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendChatText(page, text) {
  await getMessageBox(page).fill(text);
  await getButton(page, 'Send').click();
}

export function getTick(page, name: 'Queued' | 'Sent' | 'Read') {
  return page.getByRole('img', { name, exact: true });
}
