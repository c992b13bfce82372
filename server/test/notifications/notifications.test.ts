import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { socketPushSender } from '../../src/infrastructure/push/push-sender.ts';
import { deleteNotifications } from '../../src/modules/notifications/notifications.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import {
  createTestNotification,
  listNotifications,
  listPushMessages,
  registerTestDevice,
} from '../factories/notification.factory.ts';
import { sentPushes } from '../support/fake-push-sender.ts';
import { createClient } from '../support/http-client.ts';
import { waitForEvent } from '../support/sockets.ts';
import { clock, server } from '../support/test-server.ts';

let company;
let agent;
let conversation;

function notifyAgent(overrides = {}) {
  return createTestNotification(company, conversation, overrides);
}

async function getUnreadCount(member) {
  return (await member.client.get('/notifications/counts')).body.unread;
}

beforeEach(async () => {
  company = await createTestCompany();
  agent = company.agent;
  conversation = await createTestConversation(company);
});

describe('notifyMembers', () => {
  it('stores a notification that names the contact and the actor', async () => {
    await notifyAgent({ actorId: company.manager.id, preview: 'Can you check this?' });

    expect(await listNotifications(agent)).toMatchObject([
      { subject: 'Tom Becker', actorName: 'Maya Ortiz', preview: 'Can you check this?', readAt: null },
    ]);
  });

  it('skips the actor', async () => {
    await notifyAgent({ actorId: agent.id });

    expect(await listNotifications(agent)).toEqual([]);
  });

  it.each([{ status: 'disabled' }, { role: 'member' }])('skips a member with %o', async (changes) => {
    await registerTestDevice(agent);
    await company.admin.client.patch(`/members/${agent.id}`, changes);

    await notifyAgent();

    expect(listPushMessages(agent)).toEqual([]);
  });

  it('skips a member of another company', async () => {
    const otherCompany = await createTestCompany();

    await notifyAgent({ memberIds: [otherCompany.agent.id] });

    expect(await listNotifications(otherCompany.agent)).toEqual([]);
  });

  it('ignores a repeated event, also after a later one collapsed into it', async () => {
    for (const idempotencyKey of ['first', 'second', 'first']) {
      await notifyAgent({ type: 'customer_message', idempotencyKey, preview: idempotencyKey });
    }

    expect(await listNotifications(agent)).toMatchObject([{ eventCount: 2, preview: 'second' }]);
  });

  it('truncates the preview to 200 characters', async () => {
    await notifyAgent({ preview: 'a'.repeat(10_000) });

    expect((await listNotifications(agent))[0].preview).toHaveLength(200);
  });

  it("tells the member's app to refetch", async () => {
    const change = waitForEvent(await agent.connectSocket(), 'resource:changed');

    await notifyAgent();

    expect(await change).toEqual({ resource: 'notification' });
  });
});

describe('notification list', () => {
  it('pages from newest to oldest', async () => {
    await notifyAgent({ preview: 'Older' });
    clock.advanceTime({ minutes: 1 });
    await notifyAgent({ preview: 'Newer' });

    const firstPage = (await agent.client.get('/notifications?limit=1')).body;
    const secondPage = (await agent.client.get(`/notifications?limit=1&cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.items).toMatchObject([{ preview: 'Newer' }]);
    expect(secondPage).toMatchObject({ items: [{ preview: 'Older' }], nextCursor: null });
  });

  it('hides inbox notifications from a demoted agent', async () => {
    await notifyAgent();

    await company.admin.client.patch(`/members/${agent.id}`, { role: 'member' });

    expect(await listNotifications(agent)).toEqual([]);
  });

  it("omits inbox notifications from a demoted agent's unread count", async () => {
    await notifyAgent();

    await company.admin.client.patch(`/members/${agent.id}`, { role: 'member' });

    expect(await getUnreadCount(agent)).toBe(0);
  });

  it("marks only one record's notifications as read", async () => {
    await notifyAgent();
    await createTestNotification(company, await createTestConversation(company));

    await agent.client.post('/notifications/read', { entityId: conversation.id });

    expect(await getUnreadCount(agent)).toBe(1);
  });

  it('marks all as read for the caller only', async () => {
    await notifyAgent({ memberIds: [agent.id, company.manager.id] });

    await agent.client.post('/notifications/read', {});

    expect(await getUnreadCount(agent)).toBe(0);
    expect(await getUnreadCount(company.manager)).toBe(1);
  });

  it('loses the notifications of an erased contact', async () => {
    await notifyAgent();
    await notifyAgent({ type: 'contact_mention', entityId: conversation.contactId });

    await server.runtime.database.deleteFrom('contacts').where('id', '=', conversation.contactId).execute();

    expect(await listNotifications(agent)).toEqual([]);
  });

  it('loses the notification that quotes a deleted message', async () => {
    const sourceId = randomUUID();
    await notifyAgent({ preview: 'Deleted', sourceId });
    await notifyAgent({ preview: 'Kept', sourceId: randomUUID() });

    await runAsSystem(company, (context) => deleteNotifications(context, { sourceId }));

    expect(await listNotifications(agent)).toMatchObject([{ preview: 'Kept' }]);
  });
});

describe('notification preferences', () => {
  it('changes only the named category', async () => {
    await agent.client.patch('/me/notification-prefs', { chat: false });
    await agent.client.patch('/me/notification-prefs', { calls: false });

    expect((await agent.client.get('/me/notification-prefs')).body).toEqual({
      inbox: true,
      chat: false,
      calls: false,
      attendance: true,
      learning: true,
      helpdesk: true,
      calendar: true,
    });
  });

  it('stores a notification whose category is off', async () => {
    await agent.client.patch('/me/notification-prefs', { inbox: false });

    await notifyAgent();

    expect(await getUnreadCount(agent)).toBe(1);
  });
});

describe('push', () => {
  let token;

  beforeEach(async () => {
    token = await registerTestDevice(agent);
  });

  it('reaches a registered device while another category is off', async () => {
    await agent.client.patch('/me/notification-prefs', { chat: false });

    await notifyAgent({ preview: 'Look' });

    expect(listPushMessages(agent)).toEqual([
      {
        type: 'conversation_mention',
        entityId: conversation.id,
        subject: 'Tom Becker',
        preview: 'Look',
        actorName: null,
      },
    ]);
  });

  it.each([
    ['the category is off', () => agent.client.patch('/me/notification-prefs', { inbox: false })],
    ['the device is unregistered', () => agent.client.delete('/me/device-token')],
    ['the session has ended', () => createClient().post('/auth/logout', { refreshToken: agent.refreshToken })],
    ['the session has expired', () => clock.advanceTime({ days: 61 })],
    ['another member has registered the device', () => registerTestDevice(company.manager, token)],
  ])('is not sent when %s', async (_condition, arrangeCondition) => {
    await arrangeCondition();

    await notifyAgent();

    expect(listPushMessages(agent)).toEqual([]);
  });

  it("is emitted to the session's socket by the production sender", async () => {
    const received = waitForEvent(await agent.connectSocket(), 'notification:new');
    await notifyAgent();
    const { message, ...device } = sentPushes.at(-1);

    socketPushSender.sendPush({ devices: [device], message }, server.runtime.socketServer);

    expect(await received).toMatchObject({ type: 'conversation_mention', subject: 'Tom Becker' });
  });
});
