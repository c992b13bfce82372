import type { Cleanup } from '../session-service';
import { listPersistedKeys, removePersistedData } from './cache-persistence';
import { removeCacheEntry, useCacheStore } from './cache.store';
import { dependsOnResource, type Query, type ResourceReference } from './query';
import { QueryController } from './query-controller';

const MAX_UNOBSERVED_QUERY_COUNT = 100;
const INVALIDATION_DELAY_MS = 100;

const controllers = new Map<string, QueryController<unknown>>();
const invalidatedControllers = new Set<QueryController<unknown>>();
let invalidationTimer: ReturnType<typeof setTimeout> | undefined;

export function getQueryController<TData>(query: Query<TData>): QueryController<TData> {
  const controller = controllers.get(query.key) ?? new QueryController(query as Query<unknown>);
  controllers.set(query.key, controller);
  return controller as QueryController<TData>;
}

/** Returns undefined for a query that has not been used, so that an event about it costs nothing. */
export function findQueryController<TData>(query: Query<TData>): QueryController<TData> | undefined {
  return controllers.get(query.key) as QueryController<TData> | undefined;
}

/** The caller states the data type that the queries under `keyPrefix` share. */
export function listQueryControllers<TData>(keyPrefix: string): QueryController<TData>[] {
  return [...controllers.values()].filter(({ query }) => query.key.startsWith(keyPrefix)) as QueryController<TData>[];
}

function listObservedControllers(): QueryController<unknown>[] {
  return [...controllers.values()].filter(({ observerCount }) => observerCount > 0);
}

function evictUnobservedQueries(keptCount: number): void {
  const unobservedControllers = [...controllers.values()].filter(({ observerCount }) => observerCount === 0);
  for (const controller of unobservedControllers.reverse().slice(keptCount)) {
    controller.dispose();
    controllers.delete(controller.query.key);
    removeCacheEntry(controller.query.key);
  }
}

/** Marks the query as on screen. The first observer refetches it. */
export function observeQuery<TData>(query: Query<TData>): Cleanup {
  const controller = getQueryController(query);
  controller.observerCount += 1;
  if (controller.observerCount === 1) void controller.refetch();

  return () => {
    controller.observerCount -= 1;
    if (controller.observerCount > 0) return;
    controller.cancelDeferredRefetch();
    if (query.trimData) controller.updateData(query.trimData);
    evictUnobservedQueries(MAX_UNOBSERVED_QUERY_COUNT);
  };
}

function refetchInvalidatedQueries(): void {
  for (const controller of invalidatedControllers) {
    if (controller.observerCount > 0) void controller.refetch();
  }
  invalidatedControllers.clear();
  invalidationTimer = undefined;
}

function invalidateController(controller: QueryController<unknown>): void {
  invalidatedControllers.add(controller);
  invalidationTimer ??= setTimeout(refetchInvalidatedQueries, INVALIDATION_DELAY_MS);
}

/** Refetches the on-screen queries that depend on `change`, or all of them. A burst of calls refetches once. */
export function invalidateQueries(change?: ResourceReference): void {
  for (const controller of controllers.values()) {
    if (!change || dependsOnResource(controller.query, change)) invalidateController(controller);
  }
}

/** `invalidateQueries` for socket events. These can arrive continuously, so a costly query defers its refetch. */
export function handleRemoteChange(change: ResourceReference): void {
  for (const controller of listObservedControllers()) {
    if (!dependsOnResource(controller.query, change)) continue;
    if (controller.isCostlyToRefetch()) controller.deferRefetch();
    else invalidateController(controller);
  }
}

/** The periodic refetch of the on-screen queries. */
export function pollQueries(): void {
  for (const controller of listObservedControllers()) {
    if (!controller.isCostlyToRefetch()) void controller.refetch();
  }
}

/** Refetches the observed queries and deletes all others, from storage too. Rejects if a query kept its old data. */
export async function purgeStaleData(): Promise<void> {
  await Promise.all(listObservedControllers().map((controller) => controller.refetch()));
  evictUnobservedQueries(0);
  for (const key of listPersistedKeys('')) {
    if (!controllers.has(key)) removePersistedData(key);
  }

  const staleEntry = Object.entries(useCacheStore.getState()).find(([, entry]) => entry?.error && entry.data);
  if (staleEntry) throw new Error(`The refetch of query "${staleEntry[0]}" failed.`);
}

export function clearQueries(): void {
  for (const controller of controllers.values()) controller.dispose();
  controllers.clear();
  clearTimeout(invalidationTimer);
  invalidationTimer = undefined;
  useCacheStore.setState({}, true);
}
