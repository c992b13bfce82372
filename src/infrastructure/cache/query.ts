import type { z } from 'zod';
import type { ServerSocketEvents } from '../api/generated';

/** Without `id`, it stands for every record of the resource. */
export type ResourceReference = ServerSocketEvents['resource:changed'];

/** A cached read. Equal keys must mean equal requests. */
export interface Query<TData> {
  key: string;
  /** A change to any of these refetches the query while it is on screen. */
  dependsOn: ResourceReference[];
  /** Has the result shape of the generated API functions. */
  fetchData: (cachedData: TData | undefined) => Promise<{ data: TData }>;
  /** Combines a response with the cached data. The default keeps the response. */
  mergeData?: (cachedData: TData, fetchedData: TData) => TData;
  /** With a schema, the data is kept across restarts and validated when read back. */
  persistSchema?: z.ZodType<TData>;
  /** Reduces the data to what is worth keeping in storage and while the query is off screen. */
  trimData?: (data: TData) => TData;
  /** True excludes the query from the periodic refetch, and defers its refetch after a socket event. */
  isCostlyToRefetch?: (data: TData) => boolean;
}

export function dependsOnResource(query: Pick<Query<unknown>, 'dependsOn'>, change: ResourceReference): boolean {
  return query.dependsOn.some(
    ({ resource, id }) => resource === change.resource && (!id || !change.id || id === change.id),
  );
}
