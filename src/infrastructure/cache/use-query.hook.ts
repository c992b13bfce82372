import { useLayoutEffect, useRef } from 'react';
import type { RequestError } from '../api/request-error';
import { useCacheStore } from './cache.store';
import type { Query } from './query';
import { getQueryController, observeQuery } from './query-registry';

/** With neither `data` nor `error`, the first request is in flight. With both, a refresh failed. */
export interface QueryResult<TData> {
  data: TData | undefined;
  error: RequestError | undefined;
  refetch: () => Promise<void>;
}

/** Returns cached data at once, refreshes it, and keeps it current while the component is mounted. */
export function useQuery<TData>(query: Query<TData>, { isEnabled = true } = {}): QueryResult<TData> {
  const entry = useCacheStore((entries) => (isEnabled ? entries[query.key] : undefined));
  // Not useEffectEvent: in a `memo` component, React 19.2 keeps its callback from the first render.
  const queryRef = useRef(query);
  useLayoutEffect(() => {
    queryRef.current = query;
  });

  // A layout effect puts persisted data on screen before the first paint.
  useLayoutEffect(() => (isEnabled ? observeQuery(queryRef.current) : undefined), [query.key, isEnabled]);

  return {
    data: entry?.data as TData | undefined,
    error: entry?.error,
    refetch: () => getQueryController(query).refetch(),
  };
}
