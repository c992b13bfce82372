import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { seedEmptyDatabase } from '../../dev/seed/seed.ts';
import { server } from '../support/test-server.ts';

async function runInterruptedSeed() {
  onTestFinished(() => sql`drop table if exists incomplete_seed`.execute(server.runtime.database));
  const queryPool = { reserve: () => Promise.reject(new Error('Connection lost')) };
  await expect(seedEmptyDatabase({ ...server.runtime, queryPool })).rejects.toThrow('Connection lost');
}

describe('seedEmptyDatabase', () => {
  it('refuses a database whose seed was interrupted', async () => {
    await runInterruptedSeed();

    await expect(seedEmptyDatabase(server.runtime)).rejects.toThrow('Seeding was interrupted');
  });
});
