import { sql } from 'kysely';
import { expect } from 'vitest';
import { runAsSystem } from '../factories/company.factory.ts';

async function countBlockedQueries({ database }) {
  const query = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  return (await query.execute(database)).rows.length;
}

/** Runs `operation` in a transaction that commits once the request waits for its locks. Returns the response. */
export async function sendRequestDuringTransaction(company, operation, sendRequest) {
  let pendingResponse;
  await runAsSystem(company, async (context) => {
    await operation(context);
    pendingResponse = sendRequest();
    await expect.poll(() => countBlockedQueries(context), { timeout: 15_000 }).toBeGreaterThan(0);
  });
  return pendingResponse;
}
