import { type SelectQueryBuilder, type Selectable, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import type { AutomationRuns, DB } from '../../infrastructure/database/schema.generated.ts';
import { createPage, decodeCursor, type Page } from '../../infrastructure/http/pagination.ts';
import type { Report, RunQuery } from './runs.schemas.ts';

export type RunRow = Omit<Selectable<AutomationRuns>, 'companyId' | 'report'> & {
  report: Report;
  automationName: string;
};

export type NewRunRow = Omit<RunRow, 'sequence' | 'automationName' | 'ranAt' | 'retriedAt'>;

const runCursorSchema = z.tuple([z.string().regex(/^\d{1,18}$/)]);

function buildRunQuery(context: Context): SelectQueryBuilder<DB, 'automationRuns', RunRow> {
  return context.database
    .selectFrom('automationRuns')
    .select(['id', 'sequence', 'automationId', 'idempotencyKey', 'causeId', 'status', 'ranAt', 'retriedAt'])
    .select(['subjectType', 'subjectId', 'eventId', 'contactId', 'conversationId'])
    .select([
      sql<Report>`report`.as('report'),
      sql<string>`(select name from automations where id = automation_id)`.as('automationName'),
    ])
    .where('companyId', '=', context.companyId);
}

export function findRunRow(context: Context, runId: string): Promise<RunRow | undefined> {
  return buildRunQuery(context).where('id', '=', runId).executeTakeFirst();
}

export function findRunForUpdate(context: Context, runId: string): Promise<RunRow | undefined> {
  return buildRunQuery(context).where('id', '=', runId).forNoKeyUpdate().executeTakeFirst();
}

/** Whether the automation has run for the same occurrence, or anywhere in the same causal chain. */
export async function hasRun(
  context: Context,
  { automationId, idempotencyKey, causeId }: Pick<RunRow, 'automationId' | 'idempotencyKey' | 'causeId'>,
): Promise<boolean> {
  const run = await buildRunQuery(context)
    .where('automationId', '=', automationId)
    .where((builder) => builder.or({ idempotencyKey, causeId }))
    .executeTakeFirst();
  return run !== undefined;
}

/** Newest first. */
export async function selectRunPage(
  context: Context,
  { automationId, status, cursor, limit }: RunQuery,
): Promise<Page<RunRow>> {
  let query = buildRunQuery(context).orderBy('sequence', 'desc');
  if (automationId) query = query.where('automationId', '=', automationId);
  // A literal lets a prepared statement use the partial index of failed runs.
  if (status) query = query.where('status', '=', sql.lit(status));
  if (cursor) query = query.where('sequence', '<', decodeCursor(cursor, runCursorSchema)[0]);
  return createPage(await query.limit(limit + 1).execute(), limit, ({ sequence }) => [sequence]);
}

/** Counts the failures among the latest `runCount` runs from `since` on that either worked or failed. */
export async function countLatestFailures(
  context: Context,
  automationId: string,
  since: Date,
  runCount: number,
): Promise<number> {
  const runs = await buildRunQuery(context)
    .where('automationId', '=', automationId)
    .where('ranAt', '>=', since)
    .where('status', 'in', ['ok', 'error'])
    .orderBy('sequence', 'desc')
    .limit(runCount)
    .execute();
  return runs.filter(({ status }) => status === 'error').length;
}

export async function insertRun(context: Context, run: NewRunRow): Promise<void> {
  await context.database
    .insertInto('automationRuns')
    .values({ ...run, companyId: context.companyId, report: JSON.stringify(run.report), ranAt: context.clock.now() })
    .execute();
}

export async function updateRunRow(context: Context, { id, status, report, retriedAt }: RunRow): Promise<void> {
  await context.database
    .updateTable('automationRuns')
    .set({ status, report: JSON.stringify(report), retriedAt })
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
}
