import type { ServerSocketEvents } from '../api/generated';
import { zServerSocketEvents } from '../api/generated/zod.gen';
import { translateErasurePlaceholders } from '../i18n/erasure-placeholders';
import type { Cleanup } from '../session-service';

/** The server's events, plus `connect`, which fires on every connection and reconnection. */
type SocketEvents = ServerSocketEvents & { connect: undefined };

const subscriptions = new Set<{ eventName: string; listener: (payload: never) => void }>();

export function subscribeToSocketEvent<TName extends keyof SocketEvents>(
  eventName: TName,
  listener: (payload: SocketEvents[TName]) => void,
): Cleanup {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

export function notifySubscribers(eventName: string, payload?: unknown): void {
  for (const subscription of subscriptions) {
    if (subscription.eventName === eventName) subscription.listener(payload as never);
  }
}

function isServerEventName(eventName: string): eventName is keyof ServerSocketEvents {
  return eventName in zServerSocketEvents.shape;
}

/** Ignores an event that this version of the app cannot read; the next refetch brings its effect. */
export function dispatchServerEvent(eventName: string, payload: unknown): void {
  if (!isServerEventName(eventName)) return;
  const result = zServerSocketEvents.shape[eventName].safeParse(payload);
  if (result.success) notifySubscribers(eventName, translateErasurePlaceholders(result.data));
}
