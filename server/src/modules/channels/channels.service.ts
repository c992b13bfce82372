import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context.ts';
import { deferAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import { encryptCredentials } from './channel-credentials.ts';
import { emitChannelChanged } from './channels.events.ts';
import {
  type ChannelRow,
  findChannelRow,
  insertChannel,
  selectChannelPage,
  updateChannelRow,
} from './channels.repository.ts';
import {
  type ChannelDetail,
  type ChannelInput,
  channelSchema,
  type Channel,
  type NewChannel,
} from './channels.schemas.ts';

const NO_FAULTS = { inboundFault: null, outboundFault: null };

function convertToSummary(row: ChannelRow): Channel {
  const { id, type, name } = row;
  if (row.disconnectedAt) return { id, type, name, status: 'disconnected', fault: null };
  const fault = row.inboundFault ?? row.outboundFault;
  return { id, type, name, status: fault ? 'broken' : 'connected', fault };
}

function convertToChannel(row: ChannelRow): ChannelDetail {
  return channelSchema.parse({ ...convertToSummary(row), settings: row.settings, widgetKey: row.widgetKey });
}

export async function getChannelRow(context: Context, channelId: string): Promise<ChannelRow> {
  return requireRecord(await findChannelRow(context, channelId), 'Channel');
}

export async function getChannel(context: Context, channelId: string): Promise<ChannelDetail> {
  return convertToChannel(await getChannelRow(context, channelId));
}

export async function listChannels(context: Context, query: PageQuery): Promise<Page<ChannelDetail>> {
  const { items, nextCursor } = await selectChannelPage(context, query);
  return { items: items.map(convertToChannel), nextCursor };
}

/** The widget key is public: it appears in the HTML of the company's site. */
export function createWebchatChannel(context: Context, name: string): Promise<ChannelRow> {
  return insertChannel(context, { type: 'webchat', name, widgetKey: randomUUID() });
}

function publishSavedChannel(context: Context, row: ChannelRow): ChannelDetail {
  recordDomainEvent(context, { type: 'channel.saved', entityId: row.id, data: { type: row.type } });
  emitChannelChanged(context, row.id);
  return convertToChannel(row);
}

export async function createChannel(context: Context, input: NewChannel): Promise<ChannelDetail> {
  deferAdvisoryLock(context, `channel:${input.id}`);
  const existingRow = await findChannelRow(context, input.id);
  if (existingRow) {
    if (existingRow.type !== input.type) throw new ApiError('id_conflict', 'The id belongs to another channel.');
    return convertToChannel(existingRow);
  }

  const row = await insertChannel(context, {
    id: input.id,
    type: input.type,
    name: input.name,
    settings: JSON.stringify(input.settings),
    encryptedCredentials: await encryptCredentials(context.config, input),
    widgetKey: input.type === 'webchat' ? randomUUID() : null,
  });
  return publishSavedChannel(context, row);
}

/** Saving a disconnected channel connects it again. A fault stays until a test or a message succeeds. */
export async function updateChannel(context: Context, channelId: string, input: ChannelInput): Promise<ChannelDetail> {
  const currentRow = await getChannelRow(context, channelId);
  if (input.type !== currentRow.type) throw new ApiError('invalid_input', `type: must remain ${currentRow.type}.`);

  const row = await updateChannelRow(context, channelId, {
    name: input.name,
    settings: JSON.stringify(input.settings),
    encryptedCredentials: await encryptCredentials(context.config, input, currentRow),
    disconnectedAt: null,
  });
  return publishSavedChannel(context, row);
}

/** Erases the credentials and stops messages in both directions. The conversations stay. */
export async function disconnectChannel(context: Context, channelId: string): Promise<ChannelDetail> {
  const currentRow = await getChannelRow(context, channelId);
  if (currentRow.disconnectedAt) return convertToChannel(currentRow);

  const row = await updateChannelRow(context, channelId, {
    ...NO_FAULTS,
    encryptedCredentials: null,
    disconnectedAt: context.clock.now(),
  });
  recordDomainEvent(context, { type: 'channel.disconnected', entityId: channelId, data: { type: row.type } });
  emitChannelChanged(context, channelId);
  return convertToChannel(row);
}
