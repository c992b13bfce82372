import type pg from 'pg';

/**
 * Returns the two methods of `pool` that the Socket.IO adapter calls. The adapter takes a new client when its LISTEN
 * connection ends, but never releases the old one, so a few database outages would exhaust the pool.
 */
export function createAdapterPool(pool: pg.Pool, onReconnection: () => void): pg.Pool {
  let hasConnected = false;

  async function connectListener(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    // At shutdown the adapter removes this listener and releases the client itself.
    client.once('end', () => client.release(true));
    if (hasConnected) onReconnection();
    hasConnected = true;
    return client;
  }

  const adapterPool: Pick<pg.Pool, 'connect' | 'query'> = { connect: connectListener, query: pool.query.bind(pool) };
  return adapterPool as pg.Pool;
}
