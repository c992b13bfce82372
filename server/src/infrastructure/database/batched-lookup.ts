import DataLoader from 'dataloader';
import type { UnscopedContext } from '../context.ts';

const LOADER_OPTIONS = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };

/**
 * Returns a function that finds one row by its key. Calls in the same turn of the event loop share one query.
 * Nothing is cached.
 */
export function createBatchedLookup<TRow>(
  selectRows: (context: UnscopedContext, keys: readonly string[]) => Promise<TRow[]>,
  getKey: (row: TRow) => string,
): (context: UnscopedContext, key: string) => Promise<TRow | undefined> {
  const loaders = new WeakMap<UnscopedContext['database'], DataLoader<string, TRow | undefined>>();

  return ({ database, clock }, key) => {
    async function loadRows(keys: readonly string[]): Promise<(TRow | undefined)[]> {
      const rows = await selectRows({ database, clock }, keys);
      return keys.map((rowKey) => rows.find((row) => getKey(row) === rowKey));
    }
    const loader = loaders.get(database) ?? new DataLoader(loadRows, LOADER_OPTIONS);
    loaders.set(database, loader);
    return loader.load(key);
  };
}
