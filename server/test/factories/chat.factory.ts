import { randomUUID } from 'node:crypto';

export async function openTestDirectThread(member, peer) {
  return (await member.client.put(`/chat/direct-threads/${peer.id}`)).body;
}

/** The group's first message is the activity entry of its creation. */
export async function createTestGroup(creator, members, name = 'Showroom team') {
  const memberIds = members.map(({ id }) => id);
  return (await creator.client.post('/chat/threads', { id: randomUUID(), name, memberIds })).body;
}

export function postTestChatMessage(author, thread, overrides = {}) {
  return author.client.post(`/chat/threads/${thread.id}/messages`, { id: randomUUID(), body: 'Hello', ...overrides });
}

export async function sendTestChatMessage(author, thread, overrides = {}) {
  return (await postTestChatMessage(author, thread, overrides)).body;
}

/** Newest first. */
export async function listTestChatMessages(member, thread) {
  return (await member.client.get(`/chat/threads/${thread.id}/messages`)).body.items;
}
