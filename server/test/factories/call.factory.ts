import { randomUUID } from 'node:crypto';
import { createClient } from '../support/http-client.ts';
import { runDueJobs } from '../support/jobs.ts';
import { connectSocket } from '../support/sockets.ts';
import { clock, server } from '../support/test-server.ts';
import { createTestGroup, listTestChatMessages, openTestDirectThread } from './chat.factory.ts';

/** A member's peer id defaults to the member's id. */
export function buildPeer(member, overrides = {}) {
  return { peerId: member.id, isMuted: false, isCameraOn: false, ...overrides };
}

export function postCall(caller, thread, overrides = {}) {
  const body = { ...buildPeer(caller), id: randomUUID(), threadId: thread.id, kind: 'audio', ...overrides };
  return caller.client.post('/calls', body);
}

/** `action` is "answer", "decline", "leave" or "heartbeat". */
export function postCallAction(member, call, action, overrides = {}) {
  return member.client.post(`/calls/${call.id}/${action}`, buildPeer(member, overrides));
}

export async function createRingingCall(caller, callee, overrides = {}) {
  return (await postCall(caller, await openTestDirectThread(caller, callee), overrides)).body.call;
}

export async function createActiveCall(caller, callee) {
  return (await postCallAction(callee, await createRingingCall(caller, callee), 'answer')).body.call;
}

export async function createGroupCall(caller, { joinedMembers = [], ringingMembers = [] }) {
  const { call } = (await postCall(caller, await createTestGroup(caller, [...joinedMembers, ...ringingMembers]))).body;
  for (const member of joinedMembers) await postCallAction(member, call, 'answer');
  return call;
}

export async function findLiveCall(member, call) {
  return (await member.client.get('/calls/live')).body.items.find(({ id }) => id === call.id);
}

export async function listParticipantNames(member, call) {
  return (await findLiveCall(member, call)).participants.map(({ name }) => name);
}

/** Returns the summaries of the calls in the call's thread, newest first. */
export async function listCallEntries(member, call) {
  const messages = await listTestChatMessages(member, { id: call.threadId });
  return messages.filter(({ type }) => type === 'call').map(({ details }) => details.call);
}

/** Signs the member in with another session, on the instance at `url`. */
export async function signInDevice(member, url = server.url) {
  const { email, password } = member.user;
  const { accessToken } = (await createClient().post('/auth/login', { email, password })).body;
  return { ...member, client: createClient(accessToken, url), connectSocket: () => connectSocket(accessToken, url) };
}

/** Advances time in steps of one ping, which only `respondingMembers` answer. */
export async function runCallFor(call, durationSec, respondingMembers) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 5) {
    clock.advanceTime({ seconds: 5 });
    await runDueJobs();
    for (const member of respondingMembers) await postCallAction(member, call, 'heartbeat');
  }
}
