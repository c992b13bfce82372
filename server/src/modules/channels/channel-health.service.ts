import type { Context } from '../../infrastructure/context.ts';
import type { ChannelFault } from '../../infrastructure/database/schema.generated.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ChannelFaultError, TemporaryChannelError } from './channel-errors.ts';
import { emitChannelChanged } from './channels.events.ts';
import { type ChannelRow, findChannelForUpdate, updateChannelRow } from './channels.repository.ts';
import type { ChannelDetail } from './channels.schemas.ts';
import { getChannel, getChannelRow } from './channels.service.ts';

type ChannelFaults = Partial<Pick<ChannelRow, 'inboundFault' | 'outboundFault'>>;

/** `null` clears a fault. `channel.broken` is recorded once per outage, however many calls report it. */
export async function setChannelFaults(context: Context, channelId: string, faults: ChannelFaults): Promise<void> {
  const channel = await findChannelForUpdate(context, channelId);
  if (!channel || channel.disconnectedAt) return;
  const { inboundFault, outboundFault } = { ...channel, ...faults };
  if (inboundFault === channel.inboundFault && outboundFault === channel.outboundFault) return;

  await updateChannelRow(context, channelId, { inboundFault, outboundFault });
  emitChannelChanged(context, channelId);

  const fault = inboundFault ?? outboundFault;
  const previousFault = channel.inboundFault ?? channel.outboundFault;
  if (fault && !previousFault) {
    recordDomainEvent(context, { type: 'channel.broken', entityId: channelId, data: { fault } });
  }
}

/** For a failed call outside a transaction that was not a delivery. Only a fault marks the channel as broken. */
export async function reportChannelError(context: Context, channelId: string, error: unknown): Promise<void> {
  context.logger.warn({ err: error, channelId }, 'Channel request failed');
  if (!(error instanceof ChannelFaultError)) return;
  await runInNewTransaction(context, (transaction) =>
    setChannelFaults(transaction, channelId, { outboundFault: error.fault }),
  );
}

async function detectFault(context: Context, channel: ChannelRow): Promise<ChannelFault | null> {
  try {
    await context.channelClients[channel.type]?.testConnection(context, channel);
    return null;
  } catch (error) {
    if (error instanceof ChannelFaultError) return error.fault;
    if (error instanceof TemporaryChannelError) return 'host_unreachable';
    throw error;
  }
}

/** Connects to the service, and returns the channel with its resulting status. */
export async function testChannel(context: Context, channelId: string): Promise<ChannelDetail> {
  const channel = await getChannelRow(context, channelId);
  if (!channel.disconnectedAt) {
    const fault = await detectFault(context, channel);
    // Stored as outbound, so that the next accepted reply clears it: only a mailbox reader clears an inbound fault.
    await runInNewTransaction(context, (transaction) =>
      setChannelFaults(transaction, channelId, { inboundFault: null, outboundFault: fault }),
    );
  }
  return getChannel(context, channelId);
}
