import { beforeEach, describe, expect, it } from 'vitest';
import { createActiveCall, createRingingCall, postCallAction } from '../factories/call.factory.ts';
import { openTestDirectThread } from '../factories/chat.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { listNotifications, listPushMessages, registerTestDevice } from '../factories/notification.factory.ts';

describe('call notifications', () => {
  let admin;
  let caller;
  let callee;

  beforeEach(async () => {
    ({ admin, manager: caller, agent: callee } = await createTestCompany());
    await registerTestDevice(callee);
  });

  it('pushes an incoming call', async () => {
    const call = await createRingingCall(caller, callee);

    expect(listPushMessages(callee)).toMatchObject([
      { type: 'call_incoming', entityId: call.threadId, actorName: 'Maya Ortiz' },
    ]);
  });

  it('replaces the incoming call with a missed call', async () => {
    await postCallAction(caller, await createRingingCall(caller, callee), 'leave');

    expect(await listNotifications(callee)).toMatchObject([{ type: 'call_missed', subject: 'Maya Ortiz' }]);
  });

  it.each(['answer', 'decline'])('leaves no notification after "%s"', async (action) => {
    await postCallAction(callee, await createRingingCall(caller, callee), action);

    expect(await listNotifications(callee)).toEqual([]);
  });

  it('reports a missed call to a busy member', async () => {
    await createActiveCall(admin, callee);

    await createRingingCall(caller, callee);

    expect(await listNotifications(callee)).toMatchObject([{ type: 'call_missed', actorName: 'Maya Ortiz' }]);
  });

  it('rings in a muted thread', async () => {
    const thread = await openTestDirectThread(caller, callee);
    expect((await callee.client.put(`/chat/threads/${thread.id}/mute`, { isMuted: true })).status).toBe(204);

    expect((await createRingingCall(caller, callee)).ringingMemberIds).toEqual([callee.id]);
  });

  it('rings with the chat category off', async () => {
    await callee.client.patch('/me/notification-prefs', { chat: false });

    expect((await createRingingCall(caller, callee)).ringingMemberIds).toEqual([callee.id]);
  });

  describe('with the calls category off', () => {
    beforeEach(() => callee.client.patch('/me/notification-prefs', { calls: false }));

    it('waits for an answer without ringing', async () => {
      expect(await createRingingCall(caller, callee)).toMatchObject({ state: 'ringing', ringingMemberIds: [] });
    });

    it('pushes nothing', async () => {
      await postCallAction(caller, await createRingingCall(caller, callee), 'leave');

      expect(listPushMessages(callee)).toEqual([]);
    });
  });
});
