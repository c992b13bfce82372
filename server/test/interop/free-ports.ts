import { once } from 'node:events';
import { createServer } from 'node:net';

export async function findFreePorts(portCount) {
  const listeners = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const ports = listeners.map((listener) => listener.address().port);
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return ports;
}
