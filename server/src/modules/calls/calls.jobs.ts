import { addSeconds } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { defineJob, enqueueJob, handleJob } from '../../infrastructure/jobs/job.ts';
import { getSessionRoom } from '../../infrastructure/realtime/rooms.ts';
import { emitSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { incrementMissedPingCounts, markUnavailableLeft } from './call-participants.repository.ts';
import { findLiveCallForUpdate, publishOrEndCall, stopRinging } from './call-state.service.ts';
import { callPingEvent } from './calls.events.ts';
import type { Call } from './calls.schemas.ts';

const RING_TIMEOUT_SEC = 45;
const PING_INTERVAL_SEC = 5;
const MAX_MISSED_PING_COUNT = 6;

type CallReference = Pick<Call, 'id' | 'threadId'>;

const ringTimeoutJob = defineJob<CallReference>('calls.ring_timeout');
const participantCheckJob = defineJob<CallReference>('calls.check_participants');
/** The database function `enqueue_call_participant_removal` enqueues this job. */
const participantRemovalJob = defineJob<CallReference>('calls.remove_unavailable_participants');

function getRingDeadline({ startedAt }: Call): Date {
  return addSeconds(startedAt, RING_TIMEOUT_SEC);
}

function scheduleRingTimeout(context: Context, call: Call): void {
  enqueueJob(context, ringTimeoutJob, { id: call.id, threadId: call.threadId }, { runAt: getRingDeadline(call) });
}

function scheduleParticipantCheck(context: Context, { id, threadId }: CallReference): void {
  const runAt = addSeconds(context.clock.now(), PING_INTERVAL_SEC);
  enqueueJob(context, participantCheckJob, { id, threadId }, { runAt, jobKey: `${participantCheckJob.name}:${id}` });
}

export function scheduleCallTimers(context: Context, call: Call): void {
  scheduleRingTimeout(context, call);
  scheduleParticipantCheck(context, call);
}

/** Returns whether the call continues. */
export async function removeUnavailableParticipants(context: Context, reference: CallReference): Promise<boolean> {
  const lockedCall = await findLiveCallForUpdate(context, reference);
  if (!lockedCall) return false;
  const removedMemberIds = await markUnavailableLeft(context, lockedCall.call, MAX_MISSED_PING_COUNT);
  if (removedMemberIds.length === 0) return true;
  return (await publishOrEndCall(context, lockedCall, 'cancelled')).endedAt === null;
}

export const ringTimeoutHandler = handleJob(ringTimeoutJob, async (context, reference) => {
  const lockedCall = await findLiveCallForUpdate(context, reference);
  if (!lockedCall) return;
  if (context.clock.now() < getRingDeadline(lockedCall.call)) return scheduleRingTimeout(context, lockedCall.call);

  await stopRinging(context, lockedCall.call);
  await publishOrEndCall(context, lockedCall, 'no_answer');
});

export const participantRemovalHandler = handleJob(participantRemovalJob, async (context, reference) => {
  await removeUnavailableParticipants(context, reference);
});

export const participantCheckHandler = handleJob(participantCheckJob, async (context, reference) => {
  const isLive = await removeUnavailableParticipants(context, reference);
  if (!isLive) return;

  const sessionIds = await incrementMissedPingCounts(context, reference.id);
  emitSocketEvent(context, callPingEvent, sessionIds.map(getSessionRoom), { callId: reference.id });
  scheduleParticipantCheck(context, reference);
});
