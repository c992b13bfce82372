import { isUnavailableError, parseRequestError } from '../api/request-error';
import { getCachedData, updateCacheEntry } from './cache.store';
import { persistData, readPersistedData, removePersistedData } from './cache-persistence';
import type { Query } from './query';

const DEFERRED_REFETCH_DELAY_MS = 10_000;

/** Resolves to null when it finds nothing to fetch. */
type DataFetcher<TData> = (cachedData: TData | undefined) => Promise<{ data: TData } | null>;

/** Owns one cache key: it sends that key's requests one at a time and writes their results to the store. */
export class QueryController<TData> {
  observerCount = 0;
  readonly query: Query<TData>;
  private requestQueue = Promise.resolve();
  private queuedRefetch: Promise<void> | undefined;
  private deferredRefetchTimer: ReturnType<typeof setTimeout> | undefined;
  private pendingMutationCount = 0;
  private settledMutationCount = 0;
  private isDisposed = false;

  constructor(query: Query<TData>) {
    this.query = query;
    if (query.persistSchema) updateCacheEntry(query.key, { data: readPersistedData(query.key, query.persistSchema) });
  }

  getData(): TData | undefined {
    return this.isDisposed ? undefined : (getCachedData(this.query.key) as TData | undefined);
  }

  isCostlyToRefetch(): boolean {
    const data = this.getData();
    return data !== undefined && (this.query.isCostlyToRefetch?.(data) ?? false);
  }

  /** Applies a change that the server has confirmed. It does nothing while no data is cached. */
  updateData(update: (data: TData) => TData): void {
    const data = this.getData();
    if (data !== undefined) this.saveData(update(data));
  }

  /** Calls made during a request share one further request, since the first may predate their reason to call. */
  refetch(): Promise<void> {
    this.cancelDeferredRefetch();
    this.queuedRefetch ??= this.enqueueRequest((cachedData) => {
      this.queuedRefetch = undefined;
      return this.query.fetchData(cachedData);
    });
    return this.queuedRefetch;
  }

  /** Calls made before the delay ends share one refetch. An earlier `refetch` replaces it. */
  deferRefetch(): void {
    this.deferredRefetchTimer ??= setTimeout(() => void this.refetch(), DEFERRED_REFETCH_DELAY_MS);
  }

  cancelDeferredRefetch(): void {
    clearTimeout(this.deferredRefetchTimer);
    this.deferredRefetchTimer = undefined;
  }

  /** Never rejects: a failure is stored in the cache entry. */
  enqueueRequest(fetchData: DataFetcher<TData>): Promise<void> {
    this.requestQueue = this.requestQueue.then(() => (this.isDisposed ? undefined : this.sendRequest(fetchData)));
    return this.requestQueue;
  }

  /** Shows `update` at once. The returned function ends the mutation, and restores the data if it was refused. */
  beginOptimisticUpdate(update: (data: TData) => TData): (isAccepted: boolean) => void {
    const previousData = this.getData();
    this.pendingMutationCount += 1;
    if (previousData !== undefined) updateCacheEntry(this.query.key, { data: update(previousData) });

    return (isAccepted) => {
      this.pendingMutationCount -= 1;
      this.settledMutationCount += 1;
      if (!isAccepted && !this.isDisposed) updateCacheEntry(this.query.key, { data: previousData });
      if (this.observerCount > 0) void this.refetch();
    };
  }

  /** Drops every later response. */
  dispose(): void {
    this.isDisposed = true;
    this.cancelDeferredRefetch();
  }

  private async sendRequest(fetchData: DataFetcher<TData>): Promise<void> {
    const settledCountAtStart = this.settledMutationCount;
    try {
      const response = await fetchData(this.getData());
      // A response that overlaps a mutation may predate it. The mutation refetches when it ends.
      const hasOverlappedMutation = this.pendingMutationCount > 0 || this.settledMutationCount > settledCountAtStart;
      if (!response || this.isDisposed || hasOverlappedMutation) return;

      const { data } = response;
      const cachedData = this.getData();
      this.saveData(cachedData !== undefined && this.query.mergeData ? this.query.mergeData(cachedData, data) : data);
    } catch (error) {
      if (!this.isDisposed) this.saveError(error);
    }
  }

  private saveData(data: TData): void {
    const { key, persistSchema, trimData } = this.query;
    const hasChanged = updateCacheEntry(key, { data, error: undefined });
    if (hasChanged && persistSchema) persistData(key, trimData ? trimData(data) : data);
  }

  private saveError(thrownError: unknown): void {
    const error = parseRequestError(thrownError);
    if (isUnavailableError(error)) {
      removePersistedData(this.query.key);
      updateCacheEntry(this.query.key, { error, data: undefined });
    } else {
      updateCacheEntry(this.query.key, { error });
    }
  }
}
