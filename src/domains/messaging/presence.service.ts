import type { ParticipantActivity, ThreadActivity } from '@/infrastructure/api/generated';
import { emitSocketEvent } from '@/infrastructure/realtime/socket-emitter';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { type Cleanup, combineCleanups } from '@/infrastructure/session-service';
import { subscribeToDraft } from './drafts.store';

export type ThreadReference = Pick<ThreadActivity, 'threadType' | 'threadId'>;

export type ActivityName = 'presence' | 'typing';

// The server stores no activity. Senders repeat it, and receivers drop it when a repeat is overdue.
const REPEAT_INTERVALS_MS: Record<ActivityName, number> = { presence: 20_000, typing: 3000 };
const TIMEOUTS_MS: Record<ActivityName, number> = { presence: 45_000, typing: 6000 };

/** Tells the thread's other viewers about this member. The server relays their activity only while this runs. */
export function announcePresence(thread: ThreadReference): Cleanup {
  const emitPresence = (): void => emitSocketEvent('presence', { ...thread, isActive: true });
  const repeatTimer = setInterval(emitPresence, REPEAT_INTERVALS_MS.presence);
  emitPresence();

  return combineCleanups(
    subscribeToSocketEvent('connect', emitPresence),
    subscribeToSocketEvent('presence', ({ hasJustJoined }) => {
      if (hasJustJoined) emitPresence();
    }),
    () => clearInterval(repeatTimer),
    () => emitSocketEvent('presence', { ...thread, isActive: false }),
  );
}

/** Reports changes of the draft as typing. The text itself is never sent. */
export function announceTyping(thread: ThreadReference, draftKey: string): Cleanup {
  let lastEmitAtMs = 0;

  function stopTyping(): void {
    if (lastEmitAtMs > 0) emitSocketEvent('typing', { ...thread, isActive: false });
    lastEmitAtMs = 0;
  }

  function handleDraftChange(text: string): void {
    if (text === '') return stopTyping();
    if (Date.now() - lastEmitAtMs < REPEAT_INTERVALS_MS.typing) return;
    lastEmitAtMs = Date.now();
    emitSocketEvent('typing', { ...thread, isActive: true });
  }

  return combineCleanups(subscribeToDraft(draftKey, handleDraftChange), stopTyping);
}

/** Calls `listener` with the active participants, one entry per person, whenever they change. */
export function observeParticipants(
  activityName: ActivityName,
  threadId: string,
  listener: (participants: ParticipantActivity[]) => void,
): Cleanup {
  const connections = new Map<string, { activity: ParticipantActivity; expiryTimer: ReturnType<typeof setTimeout> }>();

  function notifyListener(): void {
    const participantsById = new Map(
      [...connections.values()].map(({ activity }) => [activity.participantId, activity]),
    );
    listener([...participantsById.values()]);
  }

  function removeConnection(connectionId: string): void {
    clearTimeout(connections.get(connectionId)?.expiryTimer);
    if (connections.delete(connectionId)) notifyListener();
  }

  function handleActivity(activity: ParticipantActivity): void {
    const { connectionId } = activity;
    if (activity.threadId !== threadId) return;
    if (!activity.isActive) return removeConnection(connectionId);

    clearTimeout(connections.get(connectionId)?.expiryTimer);
    const expiryTimer = setTimeout(() => removeConnection(connectionId), TIMEOUTS_MS[activityName]);
    connections.set(connectionId, { activity, expiryTimer });
    notifyListener();
  }

  return combineCleanups(subscribeToSocketEvent(activityName, handleActivity), () => {
    for (const connectionId of connections.keys()) removeConnection(connectionId);
  });
}
