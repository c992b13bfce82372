import { createHmac } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { loadDevConfig } from '../../dev/dev-config.ts';
import { createActiveCall, createRingingCall, postCallAction, signInDevice } from '../factories/call.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startSecondInstance } from '../support/test-server.ts';

let caller;
let callee;

beforeEach(async () => {
  ({ manager: caller, agent: callee } = await createTestCompany());
});

function buildOffer(call, sdp = 'v=0') {
  const signal = { type: 'offer', offerNumber: 1, sdp };
  return { roomName: call.roomName, fromPeerId: caller.id, toPeerId: callee.id, signal };
}

async function sendSignal(device, envelope) {
  return (await device.connectSocket()).emitWithAck('call:signal', envelope);
}

describe('call:signal', () => {
  it('reaches the addressed peer', async () => {
    const offer = buildOffer(await createActiveCall(caller, callee));
    const signalEvent = waitForEvent(await callee.connectSocket(), 'call:signal');

    await sendSignal(caller, offer);

    expect(await signalEvent).toEqual(offer);
  });

  it('carries a 20 kB offer to a peer whose socket is on another instance', async () => {
    const instance = await startSecondInstance();
    const offer = buildOffer(await createActiveCall(caller, callee), 'a'.repeat(20_000));
    const signalEvent = waitForEvent(await connectSocket(await callee.getAccessToken(), instance.url), 'call:signal');

    await sendSignal(caller, offer);

    expect(await signalEvent).toEqual(offer);
  });

  it("is refused from a participant's other device", async () => {
    const offer = buildOffer(await createActiveCall(caller, callee));

    expect(await sendSignal(await signInDevice(caller), offer)).toEqual({ code: 'not_found' });
  });

  it("is refused under another participant's peer id", async () => {
    const offer = buildOffer(await createActiveCall(caller, callee));

    expect(await sendSignal(callee, offer)).toEqual({ code: 'not_found' });
  });

  it('is refused after the call has ended', async () => {
    const call = await createActiveCall(caller, callee);
    await postCallAction(callee, call, 'leave');

    expect(await sendSignal(caller, buildOffer(call))).toEqual({ code: 'not_found' });
  });

  it('is refused with a description of over 50,000 characters', async () => {
    const offer = buildOffer(await createActiveCall(caller, callee), 'a'.repeat(50_001));

    expect(await sendSignal(caller, offer)).toEqual({ code: 'invalid_input' });
  });
});

describe('a heartbeat', () => {
  it('tells the other participants of a muted microphone', async () => {
    const call = await createActiveCall(caller, callee);
    const updateEvent = waitForEvent(await caller.connectSocket(), 'call:answer');

    await postCallAction(callee, call, 'heartbeat', { isMuted: true });

    expect(await updateEvent).toMatchObject({
      version: call.version + 1,
      participants: [{ isMuted: false }, { isMuted: true }],
    });
  });
});

describe('ICE servers', () => {
  const environment = {
    STUN_URLS: 'stun:relay.example:3478',
    TURN_URLS: 'turn:relay.example:3478, turns:relay.example:443?transport=tcp',
    TURN_SECRET: 's'.repeat(32),
  };

  it('are empty by default', async () => {
    const response = await postCallAction(callee, await createRingingCall(caller, callee), 'answer');

    expect(response.body.iceServers).toEqual([]);
  });

  it('include TURN credentials that expire in 10 minutes', async () => {
    const device = await signInDevice(callee, (await startSecondInstance(environment)).url);

    const response = await postCallAction(device, await createRingingCall(caller, callee), 'answer');

    const username = `${Date.parse('2027-01-12T09:10:00Z') / 1000}:${callee.id}`;
    expect(response.body.iceServers).toEqual([
      { urls: ['stun:relay.example:3478'] },
      {
        urls: ['turn:relay.example:3478', 'turns:relay.example:443?transport=tcp'],
        username,
        credential: createHmac('sha1', environment.TURN_SECRET).update(username).digest('base64'),
      },
    ]);
  });

  it('are withheld from a member who has not joined', async () => {
    const device = await signInDevice(callee, (await startSecondInstance(environment)).url);

    const response = await postCallAction(device, await createRingingCall(caller, callee), 'heartbeat');

    expect(response.body.iceServers).toEqual([]);
  });

  it.each([
    [{ TURN_URLS: 'turn:relay.example' }, 'TURN_URLS requires TURN_SECRET'],
    [{ STUN_URLS: 'https://relay.example' }, 'Expected stun:host:port'],
  ])('stop the start for %o', (settings, expectedMessage) => {
    expect(() => loadDevConfig(settings)).toThrow(expectedMessage);
  });
});
