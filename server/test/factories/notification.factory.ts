import { randomUUID } from 'node:crypto';
import { notifyMembers } from '../../src/modules/notifications/notifications.service.ts';
import { sentPushes } from '../support/fake-push-sender.ts';
import { runAsSystem } from './company.factory.ts';

/** Lists the member's stored notifications, newest first; only those of `type` when it is given. */
export async function listNotifications(member, type = undefined) {
  const { items } = (await member.client.get('/notifications')).body;
  return items.filter((notification) => type === undefined || notification.type === type);
}

export async function registerTestDevice(member, token = randomUUID()) {
  await member.client.put('/me/device-token', { platform: 'ios', token });
  return token;
}

export function listPushMessages(member) {
  return sentPushes.filter(({ memberId }) => memberId === member.id).map(({ message }) => message);
}

/** Notifies the company's agent of a mention in the conversation. */
export function createTestNotification(company, conversation, overrides = {}) {
  return runAsSystem(company, (context) =>
    notifyMembers(context, {
      type: 'conversation_mention',
      entityId: conversation.id,
      memberIds: [company.agent.id],
      idempotencyKey: randomUUID(),
      actorId: null,
      ...overrides,
    }),
  );
}
