import { randomUUID } from 'node:crypto';

/** `values` names the parent: `{ conversationId }` or `{ contactId }`. */
export function postTestNote(member, values) {
  return member.client.post('/notes', { id: randomUUID(), body: 'Prefers morning deliveries.', ...values });
}

export async function createTestNote(member, values) {
  const { body: note } = await postTestNote(member, values);
  return { ...note, path: `/notes/${note.id}` };
}
