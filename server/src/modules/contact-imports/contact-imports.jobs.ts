import type { Context } from '../../infrastructure/context.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import { defineJob, enqueueJob, handleJob } from '../../infrastructure/jobs/job.ts';
import { emitContactChanged, emitContactConversationsChanged } from '../contacts/contacts.events.ts';
import { planAndSaveRows } from './batch-planning.service.ts';
import { emitImportChanged } from './contact-imports.events.ts';
import {
  acquireImportLock,
  deleteImportRecord,
  findImport,
  recountImportRows,
  updateImportRecord,
} from './contact-imports.repository.ts';
import { discardCachedPlans } from './contact-lookup.repository.ts';
import { mergeSearchIndexEntries } from './contact-writes.repository.ts';
import { writeContacts } from './contact-writes.service.ts';
import { selectStoredRows, updateRowResults } from './import-rows.repository.ts';
import { createMatchHistory, type MatchHistory } from './row-matching.ts';

// Bounds how long one transaction holds its row locks.
const BATCH_SIZE = 2500;

export const previewImportJob = defineJob<{ importId: string }>('contact_imports.preview');
export const importBatchJob = defineJob<{ importId: string }>('contact_imports.import_batch');
export const deleteImportJob = defineJob<{ importId: string }>('contact_imports.delete');
const mergeIndexJob = defineJob('contact_imports.merge_search_index');

interface PreviewState {
  history: MatchHistory;
  lastRowNumber: number;
  processedRowCount: number;
}

async function beginBatch(context: Context, importId: string): ReturnType<typeof findImport> {
  await acquireImportLock(context);
  await discardCachedPlans(context);
  emitImportChanged(context, importId);
  return findImport(context, importId, { isForUpdate: true });
}

async function finishPhase(context: Context, importId: string, status: 'ready' | 'completed'): Promise<void> {
  await recountImportRows(context, importId);
  await updateImportRecord(context, importId, { status });
}

/** Returns the state for the next batch, or undefined after the last one. */
async function previewBatch(
  context: Context,
  importId: string,
  state: PreviewState,
): Promise<PreviewState | undefined> {
  const contactImport = await beginBatch(context, importId);
  if (contactImport?.status !== 'previewing') return undefined;

  const rows = await selectStoredRows(context, importId, state.lastRowNumber, BATCH_SIZE);
  const lastRow = rows.at(-1);
  if (!lastRow) {
    await finishPhase(context, importId, 'ready');
    return undefined;
  }

  const processedRowCount = state.processedRowCount + rows.length;
  await planAndSaveRows(context, contactImport, { rows, history: state.history }, (plannedRows) =>
    updateRowResults(context, contactImport, plannedRows),
  );
  await updateImportRecord(context, importId, { processedRowCount });
  return { ...state, lastRowNumber: lastRow.rowNumber, processedRowCount };
}

/** Finding repeated rows takes the history of the whole file, so an interrupted preview starts again. */
async function previewImport(
  context: Context,
  importId: string,
  state: PreviewState = { history: createMatchHistory(), lastRowNumber: 0, processedRowCount: 0 },
): Promise<void> {
  const nextState = await runInNewTransaction(context, (batchContext) => previewBatch(batchContext, importId, state));
  if (nextState) await previewImport(context, importId, nextState);
}

/** Commits one batch with the progress and the next job, so an interrupted import resumes at the same row. */
async function importBatch(context: Context, importId: string): Promise<void> {
  const contactImport = await beginBatch(context, importId);
  if (contactImport?.status !== 'importing') return;

  const rows = await selectStoredRows(context, importId, contactImport.lastImportedRowNumber, BATCH_SIZE);
  const lastRow = rows.at(-1);
  if (!lastRow) {
    await finishPhase(context, importId, 'completed');
    emitContactChanged(context);
    emitContactConversationsChanged(context);
    return;
  }

  // The accepted rows are matched again, because contacts may have changed since the preview.
  const acceptedRows = rows.filter(({ outcome }) => outcome !== 'rejected');
  const history = createMatchHistory();
  await planAndSaveRows(context, contactImport, { rows: acceptedRows, history }, async (plannedRows) => {
    const writtenRows = await writeContacts(context, contactImport.createdBy, plannedRows);
    await updateRowResults(context, contactImport, writtenRows);
  });
  await updateImportRecord(context, importId, {
    lastImportedRowNumber: lastRow.rowNumber,
    processedRowCount: contactImport.processedRowCount + rows.length,
  });
  enqueueJob(context, importBatchJob, { importId });
  // It runs beside the next batch, on another connection.
  enqueueJob(context, mergeIndexJob, {});
}

export const importJobHandlers = [
  handleJob(previewImportJob, (context, { importId }) => previewImport(context, importId), { isTransactional: false }),
  handleJob(importBatchJob, (context, { importId }) => importBatch(context, importId)),
  handleJob(mergeIndexJob, mergeSearchIndexEntries),
  handleJob(deleteImportJob, (context, { importId }) => deleteImportRecord(context, importId)),
];
