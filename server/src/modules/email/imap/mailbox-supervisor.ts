import { randomUUID } from 'node:crypto';
import { createReadContext, SYSTEM_ACTOR } from '../../../infrastructure/context.ts';
import { runPeriodicTask } from '../../../infrastructure/periodic-task.ts';
import type { Runtime } from '../../../infrastructure/runtime.ts';
import type { ChannelRow } from '../../channels/channels.repository.ts';
import { readMailbox } from './mailbox-reader.ts';
import { acquireMailboxLeases, deleteMailboxLeases } from './mailboxes.repository.ts';

const LEASE_RENEWAL_INTERVAL_MS = 5000;
const LEASE_DURATION_SECONDS = 30;

type StopReader = () => Promise<void>;

/** Changes when the channel is edited, which restarts its reader. */
function getReaderKey({ id, settings, encryptedCredentials }: ChannelRow): string {
  return JSON.stringify([id, settings, encryptedCredentials]);
}

function startReader(runtime: Runtime, channel: ChannelRow): StopReader {
  const controller = new AbortController();
  const context = createReadContext(runtime, { companyId: channel.companyId, actor: SYSTEM_ACTOR });
  const completion = readMailbox(context, channel, controller.signal);
  return () => {
    controller.abort();
    return completion;
  };
}

async function reconcileReaders(
  runtime: Runtime,
  readers: Map<string, StopReader>,
  channels: ChannelRow[],
): Promise<void> {
  const channelsByKey = new Map(channels.map((channel) => [getReaderKey(channel), channel]));
  const obsoleteReaders = [...readers].filter(([key]) => !channelsByKey.has(key));
  await Promise.all(obsoleteReaders.map(([, stopReader]) => stopReader()));
  for (const [key] of obsoleteReaders) readers.delete(key);

  for (const [key, channel] of channelsByKey) {
    if (!readers.has(key)) readers.set(key, startReader(runtime, channel));
  }
}

/** Runs a reader for each mailbox whose lease this instance holds, until `signal` aborts. */
export async function superviseMailboxes(runtime: Runtime, signal: AbortSignal): Promise<void> {
  const instanceId = randomUUID();
  const readers = new Map<string, StopReader>();

  await runPeriodicTask(runtime, signal, {
    description: 'Renewing the mailbox leases',
    intervalMs: LEASE_RENEWAL_INTERVAL_MS,
    run: async () => {
      const channels = await acquireMailboxLeases(runtime, instanceId, LEASE_DURATION_SECONDS);
      await reconcileReaders(runtime, readers, channels);
    },
  });

  await reconcileReaders(runtime, readers, []);
  await deleteMailboxLeases(runtime, instanceId);
}
