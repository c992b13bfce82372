import type { Server } from 'socket.io';

const BATCH_EVENT_NAME = 'broadcasts';
const BATCH_DELAY_MS = 25;

interface Broadcast {
  namespace: string;
  rooms: string | string[];
  eventName: string;
  payload: unknown;
}

/** Emits to this instance's sockets at once, and to other instances in batches, since each relay costs a query. */
export class Broadcaster {
  readonly #socketServer: Server;
  readonly #pendingBroadcasts: Broadcast[] = [];

  constructor(socketServer: Server) {
    this.#socketServer = socketServer;
    socketServer.on(BATCH_EVENT_NAME, (batch: string) => {
      for (const broadcast of JSON.parse(batch) as Broadcast[]) this.#emitLocally(broadcast);
    });
  }

  emitBroadcast(broadcast: Broadcast): void {
    this.#emitLocally(broadcast);
    if (this.#pendingBroadcasts.length === 0) setTimeout(() => this.flushBatch(), BATCH_DELAY_MS);
    this.#pendingBroadcasts.push(broadcast);
  }

  flushBatch(): void {
    const broadcasts = this.#pendingBroadcasts.splice(0);
    // The adapter encodes a large object with MessagePack, which would turn undefined into null.
    if (broadcasts.length > 0) this.#socketServer.serverSideEmit(BATCH_EVENT_NAME, JSON.stringify(broadcasts));
  }

  #emitLocally({ namespace, rooms, eventName, payload }: Broadcast): void {
    const { adapter, local } = this.#socketServer.of(namespace);
    // Socket.IO encodes the payload before it looks for recipients.
    const hasRecipient = (typeof rooms === 'string' ? [rooms] : rooms).some((room) => adapter.rooms.has(room));
    if (hasRecipient) local.to(rooms).emit(eventName, payload);
  }
}
