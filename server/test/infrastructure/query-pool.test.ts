import { expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, createTemporaryDatabaseUrl, dropDatabase } from '../../dev/database-admin.ts';
import { createQueryPool } from '../../src/infrastructure/database/connection.ts';
import { server } from '../support/test-server.ts';

const POOL_SIZE = 15;

it('reconnects within seconds after every connection of the pool was refused', async () => {
  const { config, logger } = server.runtime;
  const databaseUrl = createTemporaryDatabaseUrl(config.DATABASE_URL);
  const pool = createQueryPool(databaseUrl, POOL_SIZE, logger);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  const getQueryStatus = async () => (await Promise.allSettled([pool`select 1`]))[0].status;
  await Promise.all(Array.from({ length: POOL_SIZE }, getQueryStatus));

  await createDatabaseIfMissing(databaseUrl);

  await expect.poll(getQueryStatus, { timeout: 7000 }).toBe('fulfilled');
});
