import type { Socket } from 'socket.io';
import { z } from 'zod';
import { getCompiledSchema } from '../compiled-schema.ts';
import { type Context, runAfterCommit } from '../context.ts';

export interface SocketEvent<TPayload> {
  name: string;
  payloadSchema: z.ZodType<TPayload>;
  namespace: string;
}

export function defineSocketEvent<TPayload>(
  name: string,
  payloadSchema: z.ZodType<TPayload>,
  namespace = '/',
): SocketEvent<TPayload> {
  return { name, payloadSchema, namespace };
}

/** Builds the schema that maps each event's name to its payload. */
export function createEventMapSchema(events: SocketEvent<unknown>[]): z.ZodObject {
  return z.object(Object.fromEntries(events.map((event) => [event.name, event.payloadSchema])));
}

/** Emits the event to the rooms, on every instance, after the transaction commits. */
export function emitSocketEvent<TPayload>(
  context: Context,
  event: SocketEvent<TPayload>,
  rooms: string | string[],
  payload: NoInfer<TPayload>,
): void {
  // Socket.IO treats an empty room list as "every socket".
  if (rooms.length === 0) return;
  const { namespace, name: eventName, payloadSchema } = event;
  const broadcast = { namespace, rooms, eventName, payload: getCompiledSchema(payloadSchema).parse(payload) };
  runAfterCommit(context, () => context.broadcaster.emitBroadcast(broadcast));
}

/** Passes a client's event on to the other sockets of `rooms`, at once and on every instance. */
export function relaySocketEvent<TPayload>(
  sender: Socket,
  event: SocketEvent<TPayload>,
  rooms: string | string[],
  payload: NoInfer<TPayload>,
): void {
  if (rooms.length === 0) return;
  sender.nsp.server
    .of(event.namespace)
    .to(rooms)
    .except(sender.id)
    .emit(event.name, event.payloadSchema.parse(payload));
}
