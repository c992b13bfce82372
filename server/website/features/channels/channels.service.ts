import { queryOptions } from '@tanstack/react-query';
import { fetchAllPages } from '../../api/pagination.ts';
import { type Channel, type ChannelType, listChannels } from '../../generated/index.ts';

export type ChannelOf<TType extends ChannelType> = Extract<Channel, { type: TType }>;

export interface ChannelFormProps<TType extends ChannelType = ChannelType> {
  channelId: string;
  /** Undefined until the channel is first saved. */
  channel: ChannelOf<TType> | undefined;
}

export const channelsQuery = queryOptions({
  queryKey: ['channels'],
  queryFn: () => fetchAllPages((query) => listChannels({ query })),
});

/** A new channel has its id from the start, so saving keeps its form and the secrets in it on screen. */
export function getChannelPath({ id, type }: Pick<Channel, 'id' | 'type'>): string {
  return `/channels/${type}/${id}`;
}

export function isConnectedOrBroken(channel: Channel | undefined): boolean {
  return channel !== undefined && channel.status !== 'disconnected';
}
