import type { Query, ResourceReference } from './query';
import { getQueryController, invalidateQueries, listQueryControllers } from './query-registry';

/** An optimistic change that is on screen; calling it reports whether the server accepted the mutation. */
type OptimisticUpdate = (isAccepted: boolean) => void;

export function updateQuery<TData>(query: Query<TData>, update: (data: TData) => TData): OptimisticUpdate {
  return getQueryController(query).beginOptimisticUpdate(update);
}

/** Updates every cached query whose key starts with `keyPrefix`, such as all the filters of a list. */
export function updateQueries<TData>(keyPrefix: string, update: (data: TData) => TData): OptimisticUpdate[] {
  return listQueryControllers<TData>(keyPrefix).map((controller) => controller.beginOptimisticUpdate(update));
}

interface Mutation<TResult> {
  request: Promise<{ data: TResult }>;
  /** What the request changes; dependent queries refetch when it ends. */
  changes: ResourceReference;
  optimisticUpdates?: OptimisticUpdate[];
}

/** Awaits a write. When it fails, this rolls back the optimistic updates and rethrows. */
export async function runMutation<TResult>({
  request,
  changes,
  optimisticUpdates = [],
}: Mutation<TResult>): Promise<TResult> {
  let isAccepted = false;
  try {
    const { data } = await request;
    isAccepted = true;
    return data;
  } finally {
    for (const endUpdate of optimisticUpdates) endUpdate(isAccepted);
    invalidateQueries(changes);
  }
}
