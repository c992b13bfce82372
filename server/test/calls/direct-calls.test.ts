import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createActiveCall,
  createRingingCall,
  findLiveCall,
  listCallEntries,
  postCall,
  postCallAction,
  runCallFor,
  signInDevice,
} from '../factories/call.factory.ts';
import { openTestDirectThread, sendTestChatMessage } from '../factories/chat.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { waitForEvent } from '../support/sockets.ts';
import { clock } from '../support/test-server.ts';

let company;
let caller;
let callee;

beforeEach(async () => {
  company = await createTestCompany();
  ({ manager: caller, agent: callee } = company);
});

async function getUnreadCount(member, call) {
  return (await member.client.get(`/chat/threads/${call.threadId}`)).body.unreadCount;
}

describe('starting a call', () => {
  it('rings the other member', async () => {
    const ringEvent = waitForEvent(await callee.connectSocket(), 'call:ring');

    await createRingingCall(caller, callee, { kind: 'video' });

    expect(await ringEvent).toMatchObject({ kind: 'video', callerName: 'Maya Ortiz', ringingMemberIds: [callee.id] });
  });

  it('returns the first call for a repeated id', async () => {
    const call = await createRingingCall(caller, callee);

    expect(await createRingingCall(caller, callee, { id: call.id })).toEqual(call);
  });

  it("returns 409 for the id of another thread's call", async () => {
    const call = await createRingingCall(company.admin, company.member);

    const response = await postCall(caller, await openTestDirectThread(caller, callee), { id: call.id });

    expect(response.body.code).toBe('id_conflict');
  });

  it('connects two members who call each other at once', async () => {
    const thread = await openTestDirectThread(caller, callee);

    await Promise.all([postCall(caller, thread), postCall(callee, thread)]);

    const { items } = (await caller.client.get('/calls/live')).body;
    expect(items).toMatchObject([{ state: 'active', participants: [{ name: 'Maya Ortiz' }, { name: 'Priya Nair' }] }]);
  });

  it('ends as busy when the other member is in a call', async () => {
    await createActiveCall(company.admin, callee);

    expect(await createRingingCall(caller, callee)).toMatchObject({ state: 'missed', endReason: 'busy' });
  });

  it('returns 409 while the caller is in a call on another device', async () => {
    await createActiveCall(caller, company.admin);

    const response = await postCall(await signInDevice(caller), await openTestDirectThread(caller, callee));

    expect(response.body.code).toBe('already_in_call');
  });

  it('ends the call that the same device never left', async () => {
    const abandonedCall = await createActiveCall(caller, company.admin);

    await createRingingCall(caller, callee, { peerId: randomUUID() });
    await runCallFor(abandonedCall, 5, [company.admin]);

    expect(await findLiveCall(caller, abandonedCall)).toBeUndefined();
  });
});

describe('answering', () => {
  it("stops the ringing on the member's other devices", async () => {
    const call = await createRingingCall(caller, callee);
    const answerEvent = waitForEvent(await (await signInDevice(callee)).connectSocket(), 'call:answer');

    await postCallAction(callee, call, 'answer');

    expect(await answerEvent).toMatchObject({ state: 'active', ringingMemberIds: [] });
  });

  it('admits one of two devices that answer at once', async () => {
    const call = await createRingingCall(caller, callee);
    const devices = [callee, await signInDevice(callee)];

    const responses = await Promise.all(
      devices.map((device) => postCallAction(device, call, 'answer', { peerId: randomUUID() })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns 409 after the caller has hung up', async () => {
    const call = await createRingingCall(caller, callee);
    await postCallAction(caller, call, 'leave');

    expect((await postCallAction(callee, call, 'answer')).body.code).toBe('call_ended');
  });

  it("returns 409 for another participant's peer id", async () => {
    const call = await createRingingCall(caller, callee);

    expect((await postCallAction(callee, call, 'answer', { peerId: caller.id })).body.code).toBe('id_conflict');
  });

  it.each(['answer', 'decline', 'leave', 'heartbeat'])(
    'returns 404 for %s from an admin outside the thread',
    async (action) => {
      const call = await createRingingCall(caller, callee);

      expect((await postCallAction(company.admin, call, action)).status).toBe(404);
    },
  );

  it('does not list the call for an admin outside the thread', async () => {
    expect(await findLiveCall(company.admin, await createRingingCall(caller, callee))).toBeUndefined();
  });
});

describe('ending a call', () => {
  it('tells the caller of a decline', async () => {
    const call = await createRingingCall(caller, callee);
    const endEvent = waitForEvent(await caller.connectSocket(), 'call:end');

    await postCallAction(callee, call, 'decline');

    expect(await endEvent).toMatchObject({ state: 'ended', endReason: 'declined' });
  });

  it('ignores a decline after another device has answered', async () => {
    const call = await createActiveCall(caller, callee);

    await postCallAction(await signInDevice(callee), call, 'decline');

    expect((await findLiveCall(caller, call)).state).toBe('active');
  });

  it('ignores a leave request for a replaced peer', async () => {
    const call = await createActiveCall(caller, callee);
    await postCallAction(callee, call, 'answer', { peerId: randomUUID() });

    await postCallAction(callee, call, 'leave');

    expect((await findLiveCall(caller, call)).state).toBe('active');
  });

  it('writes the duration since the answer into the thread', async () => {
    const call = await createRingingCall(caller, callee);
    clock.advanceTime({ seconds: 10 });
    await postCallAction(callee, call, 'answer');
    clock.advanceTime({ seconds: 134 });

    await postCallAction(callee, call, 'leave');

    expect(await listCallEntries(caller, call)).toEqual([{ kind: 'audio', endReason: 'completed', durationSec: 134 }]);
  });

  it('writes one entry when both members hang up at once', async () => {
    const call = await createActiveCall(caller, callee);

    await Promise.all([postCallAction(caller, call, 'leave'), postCallAction(callee, call, 'leave')]);

    expect(await listCallEntries(caller, call)).toHaveLength(1);
  });

  it('leaves a cancelled call unread for the other member', async () => {
    const call = await createRingingCall(caller, callee);

    await postCallAction(caller, call, 'leave');

    expect(await getUnreadCount(callee, call)).toBe(1);
  });

  it('marks an answered call as read', async () => {
    const call = await createActiveCall(caller, callee);

    await postCallAction(caller, call, 'leave');

    expect(await getUnreadCount(callee, call)).toBe(0);
  });

  it('keeps the messages before an answered call unread', async () => {
    const call = await createActiveCall(caller, callee);
    await sendTestChatMessage(caller, { id: call.threadId });

    await postCallAction(caller, call, 'leave');

    expect(await getUnreadCount(callee, call)).toBe(2);
  });
});
