import { buffer as readBuffer } from 'node:stream/consumers';
import { addDays } from 'date-fns';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { enqueueJob } from '../../infrastructure/jobs/job.ts';
import { selectContactFields } from '../contact-fields/contact-fields.repository.ts';
import { getStoredFile, type StoredFile } from '../files/downloads.service.ts';
import { deleteUnattachedFile } from '../files/files.repository.ts';
import { emitImportChanged } from './contact-imports.events.ts';
import { deleteImportJob } from './contact-imports.jobs.ts';
import { findImport, insertImport } from './contact-imports.repository.ts';
import { MAX_IMPORT_SIZE_BYTES, type NewContactImport } from './contact-imports.schemas.ts';
import { insertRows } from './import-rows.repository.ts';
import { truncateText } from './parsing/cell-text.ts';
import { matchColumns } from './parsing/column-matching.ts';
import { parseImportFile } from './parsing/import-file.ts';
import type { Table } from './parsing/table.ts';

const RETENTION_DAYS = 7;

/** Replaces the deletion that was scheduled earlier. */
export function scheduleImportDeletion(context: Context, importId: string): void {
  const runAt = addDays(context.clock.now(), RETENTION_DAYS);
  enqueueJob(context, deleteImportJob, { importId }, { runAt, jobKey: `delete_contact_import:${importId}` });
}

async function getOwnUpload(context: RequestContext, storageKey: string): Promise<StoredFile> {
  const file = await getStoredFile(context, storageKey);
  return requireRecord(file.uploaderId === context.actor.id && file.holderId === null ? file : undefined, 'File');
}

async function readTable(context: Context, { sizeBytes, objectKey }: StoredFile): Promise<Table> {
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
    throw new ApiError(
      'import_file_too_large',
      `The file has ${sizeBytes} bytes; the limit is ${MAX_IMPORT_SIZE_BYTES}.`,
    );
  }
  return parseImportFile(await readBuffer(await context.fileStorage.readObject(objectKey)));
}

export async function saveImport(
  context: Context,
  description: { id: string; createdBy: string; fileName: string },
  { headers, rows }: Table,
): Promise<void> {
  const columns = headers.map((header, index) => ({
    header: truncateText(header),
    isEmpty: rows.every(({ cells }) => !cells[index]),
  }));
  const targets = matchColumns(
    columns.map(({ header }) => header),
    await selectContactFields(context),
  );
  const isInserted = await insertImport(context, {
    ...description,
    rowCount: rows.length,
    columns: JSON.stringify(columns),
    mapping: JSON.stringify({ targets, dateOrder: 'unspecified', decimalSeparator: 'unspecified' }),
  });
  if (!isInserted) return;

  await insertRows(context, description.id, rows);
  scheduleImportDeletion(context, description.id);
  emitImportChanged(context, description.id);
}

async function isOwnImport(context: RequestContext, importId: string): Promise<boolean> {
  return (await findImport(context, importId))?.createdBy === context.actor.id;
}

async function consumeUpload(context: RequestContext, { id, storageKey }: NewContactImport): Promise<void> {
  const file = await getOwnUpload(context, storageKey);
  try {
    const table = await readTable(context, file);
    const description = { id, createdBy: context.actor.id, fileName: file.name };
    await runInNewTransaction(context, (writeContext) => saveImport(writeContext, description, table));
  } finally {
    await deleteUnattachedFile(context, storageKey);
  }
}

/** Stores the rows of an upload and deletes the upload, so that erasing a contact has no file to rewrite. */
export async function createImport(context: RequestContext, newImport: NewContactImport): Promise<void> {
  const { id } = newImport;
  if (await isOwnImport(context, id)) return;

  try {
    await consumeUpload(context, newImport);
  } catch (error) {
    // A concurrent attempt with the same id may have consumed the upload first.
    if (!(await isOwnImport(context, id))) throw error;
  }
  if (!(await isOwnImport(context, id))) throw new ApiError('id_conflict', 'The id belongs to another import.');
}
