import { beforeEach, describe, expect, it } from 'vitest';
import {
  createActiveCall,
  createRingingCall,
  findLiveCall,
  listCallEntries,
  runCallFor,
  signInDevice,
} from '../factories/call.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { waitForEvent } from '../support/sockets.ts';
import { clock, startSecondInstance } from '../support/test-server.ts';

let admin;
let caller;
let callee;

beforeEach(async () => {
  ({ admin, manager: caller, agent: callee } = await createTestCompany());
});

describe('an unanswered call', () => {
  it('still rings after 44 seconds', async () => {
    const call = await createRingingCall(caller, callee);

    clock.advanceTime({ seconds: 44 });
    await runDueJobs();

    expect((await findLiveCall(callee, call)).state).toBe('ringing');
  });

  it('is written as missed after 45 seconds', async () => {
    const call = await createRingingCall(caller, callee, { kind: 'video' });

    await runCallFor(call, 45, [caller]);

    expect(await listCallEntries(callee, call)).toEqual([{ kind: 'video', endReason: 'no_answer', durationSec: 0 }]);
  });

  it('is written as missed after the instance that started it has stopped', async () => {
    const instance = await startSecondInstance();
    const call = await createRingingCall(await signInDevice(caller, instance.url), callee);
    await instance.shutDown();

    clock.advanceTime({ seconds: 45 });
    await runDueJobs();

    expect(await listCallEntries(callee, call)).toMatchObject([{ endReason: 'no_answer' }]);
  });
});

describe('the check of participants', () => {
  it('asks each device for a heartbeat', async () => {
    const call = await createActiveCall(caller, callee);
    const pingEvent = waitForEvent(await callee.connectSocket(), 'call:ping');

    await runCallFor(call, 5, []);

    expect(await pingEvent).toEqual({ callId: call.id });
  });

  it('keeps a call whose participants send heartbeats', async () => {
    const call = await createActiveCall(caller, callee);

    await runCallFor(call, 60, [caller, callee]);

    expect((await findLiveCall(caller, call)).state).toBe('active');
  });

  it('keeps a participant who has been silent for 30 seconds', async () => {
    const call = await createActiveCall(caller, callee);

    await runCallFor(call, 30, [caller]);

    expect((await findLiveCall(caller, call)).state).toBe('active');
  });

  it('ends a call whose participants send no heartbeats', async () => {
    const call = await createActiveCall(caller, callee);

    await runCallFor(call, 35, []);

    expect(await listCallEntries(caller, call)).toMatchObject([{ endReason: 'completed' }]);
  });

  it('keeps a call through an outage of the server', async () => {
    const call = await createActiveCall(caller, callee);

    clock.advanceTime({ minutes: 5 });
    await runDueJobs();

    expect((await findLiveCall(caller, call)).state).toBe('active');
  });
});

describe('a loss of access', () => {
  it('immediately ends the call of a member who signs out', async () => {
    const call = await createActiveCall(caller, callee);

    await callee.client.post('/auth/logout', { refreshToken: callee.refreshToken });
    await runDueJobs();

    expect(await findLiveCall(caller, call)).toBeUndefined();
  });

  it('immediately ends the call of a member who is disabled', async () => {
    const call = await createActiveCall(caller, callee);

    await admin.client.patch(`/members/${callee.id}`, { status: 'disabled' });
    await runDueJobs();

    expect(await findLiveCall(caller, call)).toBeUndefined();
  });
});
