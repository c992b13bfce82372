import { once } from 'node:events';

/** Makes a loopback server refuse connections, and returns the function that makes it listen again. */
export async function suspendListener(listener) {
  const { port, address } = listener.address();
  await once(listener.close(), 'close');
  return () => once(listener.listen(port, address), 'listening');
}
