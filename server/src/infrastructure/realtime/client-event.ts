import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Socket } from 'socket.io';
import { type Context, createReadContext, type Scope } from '../context.ts';
import { ApiError, parseInput } from '../http/api-error.ts';
import type { ErrorCode } from '../http/error-codes.ts';
import type { Runtime } from '../runtime.ts';
import type { SocketEvent } from './socket-event.ts';

const SOCKET_RATE_LIMIT = { points: 300, duration: 10 };

/** An event that clients emit. */
export interface ClientEvent extends SocketEvent<unknown> {
  handlePayload: (runtime: Runtime, socket: Socket, payload: unknown) => Promise<void>;
}

interface Acknowledgement {
  code: ErrorCode | null;
}

/** The context has the scope of the namespace's handshake, and no transaction. The handler authorizes the payload. */
export function defineClientEvent<TScope extends Scope, TPayload>(
  event: SocketEvent<TPayload>,
  handler: (context: Context<TScope>, socket: Socket, payload: TPayload) => Promise<void>,
): ClientEvent {
  return {
    ...event,
    handlePayload: (runtime, socket, payload) =>
      handler(createReadContext(runtime, socket.data as TScope), socket, parseInput(event.payloadSchema, payload)),
  };
}

/** Handles each socket's events one at a time, in order. A client that passes a callback receives the error code. */
export function attachClientEvents(runtime: Runtime, events: ClientEvent[]): void {
  // A socket lives on one instance, so its counter needs no shared store.
  const rateLimiter = new RateLimiterMemory(SOCKET_RATE_LIMIT);

  async function handleEvent(event: ClientEvent, socket: Socket, payload: unknown): Promise<Acknowledgement> {
    try {
      await rateLimiter.consume(socket.id).catch(() => {
        throw new ApiError('rate_limited', 'The socket exceeded its event rate.');
      });
      if (socket.connected) await event.handlePayload(runtime, socket, payload);
      return { code: null };
    } catch (error) {
      if (error instanceof ApiError) return { code: error.code };
      runtime.logger.error({ err: error, event: event.name }, 'Socket event failed');
      return { code: 'internal_error' };
    }
  }

  function listenToSocket(socket: Socket): void {
    let eventQueue = Promise.resolve();
    socket.onAny((eventName: unknown, payload: unknown, callback: unknown) => {
      const event = events.find(({ name, namespace }) => name === eventName && namespace === socket.nsp.name);
      if (!event) return;
      eventQueue = eventQueue.then(async () => {
        const acknowledgement = await handleEvent(event, socket, payload);
        if (typeof callback === 'function') (callback as (result: Acknowledgement) => void)(acknowledgement);
      });
    });
  }

  for (const namespace of new Set(events.map((event) => event.namespace))) {
    runtime.socketServer.of(namespace).on('connection', listenToSocket);
  }
}
