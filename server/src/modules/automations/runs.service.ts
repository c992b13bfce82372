import type { Context } from '../../infrastructure/context.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Page } from '../../infrastructure/http/pagination.ts';
import { retryFailedRun } from './engine/retry.service.ts';
import { getSubjectSummaries } from './engine/run-subject.service.ts';
import { findRunRow, type RunRow, selectRunPage } from './runs.repository.ts';
import type { Run, RunQuery } from './runs.schemas.ts';

async function describeRuns(context: Context, rows: RunRow[]): Promise<Run[]> {
  const references = rows.map(({ subjectType, subjectId }) => ({ type: subjectType, id: subjectId }));
  const summaries = await getSubjectSummaries(context, references);
  return rows.map(({ id, automationId, automationName, subjectId, status, report, ranAt, retriedAt }) => {
    const subject = summaries.get(subjectId) ?? null;
    return { id, automationId, automationName, subject, status, report, ranAt, retriedAt };
  });
}

export async function listRuns(context: Context, query: RunQuery): Promise<Page<Run>> {
  const { items, nextCursor } = await selectRunPage(context, query);
  return { items: await describeRuns(context, items), nextCursor };
}

export async function getRun(context: Context, runId: string): Promise<Run> {
  const row = await findRunRow(context, runId);
  const [run] = await describeRuns(context, row ? [row] : []);
  return requireRecord(run, 'Run');
}

export async function retryRun(context: Context, runId: string): Promise<Run> {
  await retryFailedRun(context, runId);
  return getRun(context, runId);
}
