import type { RequestContext } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { ChatThreadRow } from '../chat/chat-threads.repository.ts';
import { getChatThreadForUpdate, getChatThreadRow } from '../chat/chat-threads.service.ts';
import { deleteIncomingCallNotifications, notifyOfCall } from './call-notifications.service.ts';
import {
  clearJoinedSession,
  findJoinedSessionId,
  insertCallees,
  markActorDeclined,
  markPeerLeft,
  recordHeartbeat,
  upsertJoinedParticipant,
} from './call-participants.repository.ts';
import { getCall, getCallForUpdate, type LockedCall, publishCall, publishOrEndCall } from './call-state.service.ts';
import { emitCall } from './calls.events.ts';
import { scheduleCallTimers } from './calls.jobs.ts';
import { findCall, findLiveCall, insertCall, updateCallRow } from './calls.repository.ts';
import type { Call, CallPeer, NewCall } from './calls.schemas.ts';

const MAX_PARTICIPANT_COUNT = 6;

/** A member is in one call, on one device. */
async function addActorToCall(context: RequestContext, callId: string, peer: CallPeer): Promise<void> {
  await acquireAdvisoryLock(context, `calls:${context.actor.id}`);
  const joinedSessionId = await findJoinedSessionId(context);
  if (joinedSessionId && joinedSessionId !== context.sessionId) {
    throw new ApiError('already_in_call', 'The member is in a call on another device.');
  }
  // The device restarted, or hung up while offline. Clearing its session enqueues its removal from that call.
  if (joinedSessionId) await clearJoinedSession(context);
  await upsertJoinedParticipant(context, callId, peer);
}

async function joinCall(context: RequestContext, lockedCall: LockedCall, peer: CallPeer): Promise<Call> {
  const { call } = lockedCall;
  if (call.endedAt) throw new ApiError('call_ended', 'The call has ended.');
  const otherCount = call.participants.filter(({ memberId }) => memberId !== context.actor.id).length;
  if (otherCount >= MAX_PARTICIPANT_COUNT) {
    throw new ApiError('call_full', `A call has at most ${MAX_PARTICIPANT_COUNT} participants.`);
  }
  if (call.participants.some(({ peerId, memberId }) => peerId === peer.peerId && memberId !== context.actor.id)) {
    throw new ApiError('id_conflict', 'The peerId belongs to another participant.');
  }

  await addActorToCall(context, call.id, peer);
  await deleteIncomingCallNotifications(context, call, context.actor.id);
  const isFirstAnswer = call.state === 'ringing' && otherCount > 0;
  return publishCall(context, lockedCall, isFirstAnswer ? { state: 'active', answeredAt: context.clock.now() } : {});
}

async function createCall(context: RequestContext, thread: ChatThreadRow, values: NewCall): Promise<Call> {
  if (!(await insertCall(context, values))) throw new ApiError('id_conflict', 'The id belongs to another call.');
  await addActorToCall(context, values.id, values);
  const callees = await insertCallees(context, values);
  const busyMemberIds = callees.filter(({ state }) => state === 'missed').map(({ memberId }) => memberId);

  const call = await getCall(context, values.id);
  scheduleCallTimers(context, call);
  await notifyOfCall(context, call, 'call_incoming', call.ringingMemberIds);
  await notifyOfCall(context, call, 'call_missed', busyMemberIds);
  return publishOrEndCall(context, { call, thread }, busyMemberIds.length > 0 ? 'busy' : 'no_answer');
}

/** A thread has one call at a time, so two members who call each other at once end up in the same call. */
export async function startCall(context: RequestContext, values: NewCall): Promise<Call> {
  const thread = await getChatThreadForUpdate(context, values.threadId);
  const existingCall = await findCall(context, values.id);
  if (existingCall?.threadId === thread.id && existingCall.startedBy === context.actor.id) return existingCall;

  const liveCall = await findLiveCall(context, thread.id);
  return liveCall ? joinCall(context, { call: liveCall, thread }, values) : createCall(context, thread, values);
}

export async function answerCall(context: RequestContext, callId: string, peer: CallPeer): Promise<Call> {
  return joinCall(context, await getCallForUpdate(context, callId), peer);
}

export async function declineCall(context: RequestContext, callId: string): Promise<void> {
  const lockedCall = await getCallForUpdate(context, callId);
  if ((await markActorDeclined(context, callId)).length === 0) return;
  await deleteIncomingCallNotifications(context, lockedCall.call, context.actor.id);
  await publishOrEndCall(context, lockedCall, 'declined');
}

/** Does nothing unless `peerId` is the session's current peer, so a late request cannot undo a later join. */
export async function leaveCall(context: RequestContext, callId: string, peerId: string): Promise<void> {
  const lockedCall = await getCallForUpdate(context, callId);
  if ((await markPeerLeft(context, callId, peerId)).length > 0)
    await publishOrEndCall(context, lockedCall, 'cancelled');
}

/** Only the participants are told, since nobody else shows a microphone or a camera. */
async function updatePeerMedia(context: RequestContext, { id, threadId }: Call, peer: CallPeer): Promise<Call> {
  await getChatThreadForUpdate(context, threadId);
  await recordHeartbeat(context, id, peer);
  await updateCallRow(context, id, {});
  const call = await getCall(context, id);
  const memberIds = call.participants.map(({ memberId }) => memberId);
  emitCall(context, call, memberIds);
  return call;
}

export async function receiveHeartbeat(context: RequestContext, callId: string, peer: CallPeer): Promise<Call> {
  const call = await getCall(context, callId);
  const storedPeer = call.participants.find(({ memberId }) => memberId === context.actor.id);
  const hasNewMediaState = storedPeer?.isMuted !== peer.isMuted || storedPeer.isCameraOn !== peer.isCameraOn;
  if (storedPeer?.peerId === peer.peerId && hasNewMediaState) return updatePeerMedia(context, call, peer);

  await getChatThreadRow(context, call.threadId);
  await recordHeartbeat(context, call.id, peer);
  return call;
}
