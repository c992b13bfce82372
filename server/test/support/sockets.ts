import { io } from 'socket.io-client';
import { server } from './test-server.ts';

const openSockets = new Set();

/** Resolves once connected, and rejects with the error code of a refused handshake. */
export function connectSocket(token, url = server.url) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  openSockets.add(socket);
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Returns an array that receives the name of every later event. */
export function recordEventNames(socket) {
  const eventNames = [];
  socket.onAny((eventName) => eventNames.push(eventName));
  return eventNames;
}

export function closeSockets() {
  for (const socket of openSockets) socket.close();
  openSockets.clear();
}
