import { randomUUID } from 'node:crypto';

export function buildCannedResponseInput(overrides = {}) {
  return { shortcut: 'delivery', body: 'We deliver Monday to Saturday.', isShared: true, ...overrides };
}

export function postTestCannedResponse(member, overrides = {}) {
  return member.client.post('/canned-responses', { id: randomUUID(), ...buildCannedResponseInput(overrides) });
}

export async function createTestCannedResponse(member, overrides = {}) {
  const { body: cannedResponse } = await postTestCannedResponse(member, overrides);
  return { ...cannedResponse, path: `/canned-responses/${cannedResponse.id}` };
}
