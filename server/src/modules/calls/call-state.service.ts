import { randomUUID } from 'node:crypto';
import { differenceInSeconds } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { postChatMessage } from '../chat/chat-messages.service.ts';
import { type ChatThreadRow, findChatThreadForUpdate } from '../chat/chat-threads.repository.ts';
import { getChatThreadForUpdate } from '../chat/chat-threads.service.ts';
import { listChatRooms, messageReadEvent } from '../chat/chat.events.ts';
import { deleteIncomingCallNotifications, notifyOfCall } from './call-notifications.service.ts';
import {
  advanceReadSequences,
  countParticipants,
  markJoinedLeft,
  markPendingMissed,
} from './call-participants.repository.ts';
import { emitCall } from './calls.events.ts';
import { findCall, updateCallRow } from './calls.repository.ts';
import type { Call, CallEndReason } from './calls.schemas.ts';

/** A call as it was when its thread's row lock was taken. That lock serializes every change to the call. */
export interface LockedCall {
  call: Call;
  thread: ChatThreadRow;
}

type CallChanges = Partial<Pick<Call, 'state' | 'endReason' | 'answeredAt' | 'endedAt'>>;

/** Does not check that the actor is in the call's thread. */
export async function getCall(context: Context, callId: string): Promise<Call> {
  return requireRecord(await findCall(context, callId), 'Call');
}

export async function getCallForUpdate(context: Context, callId: string): Promise<LockedCall> {
  const thread = await getChatThreadForUpdate(context, (await getCall(context, callId)).threadId);
  return { thread, call: await getCall(context, callId) };
}

/** For jobs. Returns undefined once the call has ended, or has been deleted with its thread. */
export async function findLiveCallForUpdate(
  context: Context,
  { id, threadId }: Pick<Call, 'id' | 'threadId'>,
): Promise<LockedCall | undefined> {
  const thread = await findChatThreadForUpdate(context, threadId);
  const call = await findCall(context, id);
  return thread && call?.endedAt === null ? { thread, call } : undefined;
}

/** Writes the call's next version, and sends it to the thread's members and to whoever has just been removed. */
export async function publishCall(
  context: Context,
  { call, thread }: LockedCall,
  changes: CallChanges = {},
): Promise<Call> {
  await updateCallRow(context, call.id, changes);
  const updatedCall = await getCall(context, call.id);
  const previousMemberIds = [...call.participants.map(({ memberId }) => memberId), ...call.ringingMemberIds];
  emitCall(context, updatedCall, [...thread.memberIds, ...previousMemberIds]);
  return updatedCall;
}

/** Turns the call into a missed call for each member who has neither answered nor declined. */
export async function stopRinging(context: Context, call: Call): Promise<void> {
  await deleteIncomingCallNotifications(context, call);
  await notifyOfCall(context, call, 'call_missed', await markPendingMissed(context, call.id));
}

async function postCallEntry(context: Context, { call, thread }: LockedCall, endReason: CallEndReason): Promise<void> {
  const durationSec = call.answeredAt ? differenceInSeconds(context.clock.now(), call.answeredAt) : 0;
  const { sequence } = await postChatMessage(context, thread.id, {
    id: randomUUID(),
    type: 'call',
    authorId: call.startedBy,
    body: '',
    details: { call: { kind: call.kind, endReason, durationSec } },
  });
  for (const memberId of await advanceReadSequences(context, call, sequence)) {
    const receipt = { threadId: thread.id, memberId, lastReadSequence: sequence };
    emitSocketEvent(context, messageReadEvent, listChatRooms(thread), receipt);
  }
}

async function endCall(context: Context, lockedCall: LockedCall, endReason: CallEndReason): Promise<Call> {
  await stopRinging(context, lockedCall.call);
  await markJoinedLeft(context, lockedCall.call.id);
  await postCallEntry(context, lockedCall, endReason);
  const state = endReason === 'completed' || endReason === 'declined' ? 'ended' : 'missed';
  return publishCall(context, lockedCall, { state, endReason, endedAt: context.clock.now() });
}

/**
 * Follows a change of participants. The call continues while two members are in it, or while one is and another
 * may still answer. Otherwise it ends: with `unansweredReason` if nobody has answered it.
 */
export async function publishOrEndCall(
  context: Context,
  lockedCall: LockedCall,
  unansweredReason: CallEndReason,
): Promise<Call> {
  const { joinedCount, pendingCount } = await countParticipants(context, lockedCall.call.id);
  if (joinedCount > 1 || (joinedCount === 1 && pendingCount > 0)) return publishCall(context, lockedCall);
  return endCall(context, lockedCall, lockedCall.call.answeredAt ? 'completed' : unansweredReason);
}
