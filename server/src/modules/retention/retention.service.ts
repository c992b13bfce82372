import { setTimeout as sleep } from 'node:timers/promises';
import { subDays } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { RETENTION_RULES, type RetentionRule } from './retention.repository.ts';

/** Each batch is its own transaction, so a large backlog holds no lock for long. */
const BATCH_SIZE = 1000;

async function applyRetentionRule(runtime: Runtime, rule: RetentionRule): Promise<number> {
  const cutoffTime = subDays(runtime.clock.now(), rule.retentionDays);
  let deletedRowCount = 0;
  while (!runtime.shutdownSignal.aborted) {
    const batchRowCount = await rule.deleteBatch(runtime, cutoffTime, BATCH_SIZE);
    deletedRowCount += batchRowCount;
    if (batchRowCount < BATCH_SIZE) break;
  }
  return deletedRowCount;
}

/** A rule that fails is logged, and does not stop the others. */
export async function deleteExpiredRows(runtime: Runtime): Promise<void> {
  for (const rule of RETENTION_RULES) {
    const { tableName } = rule;
    try {
      const deletedRowCount = await applyRetentionRule(runtime, rule);
      if (deletedRowCount > 0) runtime.logger.info({ tableName, deletedRowCount }, 'Expired rows deleted');
    } catch (error) {
      runtime.logger.error({ err: error, tableName }, 'Deleting expired rows failed');
    }
  }
}

/** Runs at startup too, so that an instance that restarts often still deletes. */
export async function runRetentionScheduler(runtime: Runtime, signal: AbortSignal): Promise<void> {
  do {
    await deleteExpiredRows(runtime);
  } while (await sleep(millisecondsInHour, true, { signal }).catch(() => false));
}
