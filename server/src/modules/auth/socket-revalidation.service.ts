import type { Socket } from 'socket.io';
import { runPeriodicTask } from '../../infrastructure/periodic-task.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { getSocketScope } from './auth.sockets.ts';
import { findSessionById } from './sessions.repository.ts';

const REVALIDATION_INTERVAL_MS = 60_000;

async function revalidateSocket(runtime: Runtime, socket: Socket): Promise<void> {
  const { sessionId, actor } = getSocketScope(socket);
  const member = (await findSessionById(runtime, sessionId))?.member;
  if (member?.status !== 'active' || member.role !== actor.role) socket.disconnect();
}

/** A change of access disconnects sockets at once, but an instance can die before it tells the others. */
export async function revalidateSockets(runtime: Runtime): Promise<void> {
  const sockets = [...runtime.socketServer.sockets.sockets.values()];
  await Promise.all(sockets.map((socket) => revalidateSocket(runtime, socket)));
}

export function runSocketRevalidation(runtime: Runtime, signal: AbortSignal): Promise<void> {
  return runPeriodicTask(runtime, signal, {
    description: 'Revalidating the sockets',
    intervalMs: REVALIDATION_INTERVAL_MS,
    run: () => revalidateSockets(runtime),
  });
}
