import type { Socket } from 'socket.io-client';
import type { ClientSocketEvents } from '../api/generated';

let activeSocket: Socket | null = null;

export function setActiveSocket(socket: Socket | null): void {
  activeSocket = socket;
}

/** Drops the event while disconnected: Socket.IO would buffer it and deliver it when it is no longer true. */
export function emitSocketEvent<TName extends keyof ClientSocketEvents>(
  eventName: TName,
  payload: ClientSocketEvents[TName],
): void {
  if (activeSocket?.connected) activeSocket.emit<string>(eventName, payload);
}
