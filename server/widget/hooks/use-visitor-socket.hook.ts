import { useEffect, useMemo } from 'preact/hooks';
import { io, type Socket } from 'socket.io-client';
import { getServerUrl } from '../api-client.ts';
import type { VisitorClientSocketEvents, VisitorServerSocketEvents } from '../socket-events/generated/index.ts';

const RECONNECT_INTERVAL_MS = 10_000;

type EventListeners<TEvents> = { [Name in keyof TEvents]: (payload: TEvents[Name]) => void };

export type VisitorSocket = Socket<
  EventListeners<VisitorServerSocketEvents>,
  EventListeners<VisitorClientSocketEvents>
>;

export function useVisitorSocket(token: string): VisitorSocket {
  const socket = useMemo<VisitorSocket>(
    () => io(`${getServerUrl()}/webchat`, { transports: ['websocket'], auth: { token }, autoConnect: false }),
    [token],
  );

  useEffect(() => {
    socket.connect();
    // Socket.IO retries after a network failure, but not after the server refused or closed the connection.
    const reconnectTimer = setInterval(() => {
      if (!socket.active) socket.connect();
    }, RECONNECT_INTERVAL_MS);

    return () => {
      clearInterval(reconnectTimer);
      socket.off().disconnect();
    };
  }, [socket]);

  return socket;
}
