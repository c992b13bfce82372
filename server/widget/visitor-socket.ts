import { io } from 'socket.io-client';
import { getServerUrl } from './api-client.ts';
import type { VisitorMessage } from './generated/index.ts';

const RECONNECT_INTERVAL_MS = 10_000;

interface VisitorSocketListeners {
  onConnect: () => void;
  onDisconnect: () => void;
  onMessage: (message: VisitorMessage) => void;
  onInvalidToken: () => void;
}

/** Returns a function that closes the connection. */
export function connectVisitorSocket(token: string, listeners: VisitorSocketListeners): () => void {
  const socket = io(`${getServerUrl()}/webchat`, { transports: ['websocket'], auth: { token } });
  socket.on('connect', listeners.onConnect);
  socket.on('disconnect', listeners.onDisconnect);
  socket.on('message:new', listeners.onMessage);
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthenticated') listeners.onInvalidToken();
    else listeners.onDisconnect();
  });

  // Socket.IO retries after a network failure, but not after the server refused or closed the connection.
  const reconnectTimer = setInterval(() => {
    if (!socket.active) socket.connect();
  }, RECONNECT_INTERVAL_MS);

  return () => {
    clearInterval(reconnectTimer);
    socket.off().disconnect();
  };
}
