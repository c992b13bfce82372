import { z } from 'zod';
import { type ChannelSummary, listChannelSummaries } from '@/infrastructure/api/generated';
import { zChannelSummary } from '@/infrastructure/api/generated/zod.gen';
import { fetchAllItems } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';

/** Every channel of the company with its status, disconnected ones included. */
export const channelSummariesQuery: Query<ChannelSummary[]> = {
  key: 'channel-summaries',
  dependsOn: [{ resource: 'channel' }],
  fetchData: () => fetchAllItems((query) => listChannelSummaries({ query })),
  persistSchema: z.array(zChannelSummary),
};
