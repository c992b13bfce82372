import { randomUUID } from 'node:crypto';
import { addSeconds, differenceInSeconds } from 'date-fns';
import { SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { runInTransaction } from '../../infrastructure/database/transaction.ts';
import { runPeriodicTask } from '../../infrastructure/periodic-task.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getCompanyRoom } from '../../infrastructure/realtime/rooms.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { getSocketScope } from '../auth/auth.sockets.ts';
import { replaceOnlineMembers } from './online-members.repository.ts';

// Sampling bounds the events that a company receives, and hides a reconnection that is shorter than the interval.
const SAMPLING_INTERVAL_MS = 3000;
const RENEWAL_INTERVAL_SECONDS = 30;
const EXPIRY_SECONDS = 75;

function groupConnectedMembers({ socketServer }: Runtime): Map<string, Set<string>> {
  const memberIdsByCompany = new Map<string, Set<string>>();
  for (const socket of socketServer.sockets.sockets.values()) {
    const { companyId, actor } = getSocketScope(socket);
    memberIdsByCompany.set(companyId, (memberIdsByCompany.get(companyId) ?? new Set<string>()).add(actor.id));
  }
  return memberIdsByCompany;
}

/** Returns a function that stores who is connected to this instance, for each company that changed or is due. */
export function createOnlineMemberPublisher(runtime: Runtime): () => Promise<void> {
  const instanceId = randomUUID();
  const publications = new Map<string, { memberIds: string[]; publishedAt: Date }>();

  async function publishCompany(companyId: string, memberIds: string[]): Promise<void> {
    const now = runtime.clock.now();
    const publication = publications.get(companyId);
    const isUnchanged = publication?.memberIds.join() === memberIds.join();
    if (isUnchanged && differenceInSeconds(now, publication.publishedAt) < RENEWAL_INTERVAL_SECONDS) return;

    await runInTransaction(runtime, { companyId, actor: SYSTEM_ACTOR }, async (context) => {
      await replaceOnlineMembers(context, { instanceId, memberIds, expiresAt: addSeconds(now, EXPIRY_SECONDS) });
      if (!isUnchanged) emitResourceChanged(context, getCompanyRoom(companyId), { resource: 'online_members' });
    });
    if (memberIds.length === 0) publications.delete(companyId);
    else publications.set(companyId, { memberIds, publishedAt: now });
  }

  return async () => {
    const memberIdsByCompany = groupConnectedMembers(runtime);
    for (const companyId of new Set([...memberIdsByCompany.keys(), ...publications.keys()])) {
      await publishCompany(companyId, [...(memberIdsByCompany.get(companyId) ?? [])].sort());
    }
  };
}

export function trackOnlineMembers(runtime: Runtime, signal: AbortSignal): Promise<void> {
  return runPeriodicTask(runtime, signal, {
    description: 'Publishing the online members',
    intervalMs: SAMPLING_INTERVAL_MS,
    run: createOnlineMemberPublisher(runtime),
  });
}
