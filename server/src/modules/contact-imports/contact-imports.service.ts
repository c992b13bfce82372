import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import { enqueueJob } from '../../infrastructure/jobs/job.ts';
import { selectContactFields } from '../contact-fields/contact-fields.repository.ts';
import { getFieldById } from '../contact-fields/contact-fields.service.ts';
import { emitContactChanged } from '../contacts/contacts.events.ts';
import { hasRole } from '../members/members.policy.ts';
import { emitImportChanged } from './contact-imports.events.ts';
import { importBatchJob, previewImportJob } from './contact-imports.jobs.ts';
import {
  deleteImportRecord,
  findImport,
  type ImportRecord,
  selectImportPage,
  updateImportRecord,
} from './contact-imports.repository.ts';
import type {
  ContactImport,
  ContactImportDetail,
  ImportMapping,
  ImportRow,
  ImportRowQuery,
} from './contact-imports.schemas.ts';
import { scheduleImportDeletion } from './import-creation.service.ts';
import { selectRowPage, selectStoredRows } from './import-rows.repository.ts';
import { truncateText } from './parsing/cell-text.ts';

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_COUNT_PER_COLUMN = 2;

/** An agent sees their own imports, and a manager everyone's. */
async function getImportRecord(
  context: RequestContext,
  importId: string,
  options?: { isForUpdate: boolean },
): Promise<ImportRecord> {
  const contactImport = await findImport(context, importId, options);
  const isVisible = contactImport?.createdBy === context.actor.id || hasRole(context.actor, 'manager');
  return requireRecord(isVisible ? contactImport : undefined, 'Import');
}

function assertStatus({ status }: ImportRecord, expectedStatuses: ImportRecord['status'][]): void {
  if (expectedStatuses.includes(status)) return;
  throw new ApiError('import_status_conflict', `status is ${status}; expected ${expectedStatuses.join(' or ')}.`);
}

export function listImports(context: RequestContext, query: PageQuery): Promise<Page<ContactImport>> {
  return selectImportPage(context, query, hasRole(context.actor, 'manager') ? undefined : context.actor.id);
}

export async function getImport(context: RequestContext, importId: string): Promise<ContactImportDetail> {
  const contactImport = await getImportRecord(context, importId);
  const isMappingEditable = contactImport.status === 'mapping' || contactImport.status === 'ready';
  const sampleRows = isMappingEditable ? await selectStoredRows(context, importId, 0, SAMPLE_ROW_COUNT) : [];
  const columns = contactImport.columns.map((column, index) => {
    const values = new Set(sampleRows.map(({ cells }) => truncateText(cells[index] ?? '')).filter(Boolean));
    return { ...column, samples: [...values].slice(0, SAMPLE_COUNT_PER_COLUMN) };
  });
  return { ...contactImport, columns };
}

export async function listImportRows(
  context: RequestContext,
  importId: string,
  query: ImportRowQuery,
): Promise<Page<ImportRow>> {
  await getImportRecord(context, importId);
  return selectRowPage(context, importId, query);
}

async function assertValidTargets(
  context: RequestContext,
  { columns }: ImportRecord,
  targets: string[],
): Promise<void> {
  if (targets.length !== columns.length) {
    throw new ApiError('invalid_input', `targets: expected ${columns.length} items, received ${targets.length}.`);
  }
  const fields = await selectContactFields(context);
  for (const fieldId of targets.filter((target) => z.uuid().safeParse(target).success)) getFieldById(fields, fieldId);
}

export async function startPreview(context: RequestContext, importId: string, mapping: ImportMapping): Promise<void> {
  const contactImport = await getImportRecord(context, importId, { isForUpdate: true });
  if (contactImport.status === 'previewing' && isDeepStrictEqual(mapping, contactImport.mapping)) return;
  assertStatus(contactImport, ['mapping', 'ready']);
  await assertValidTargets(context, contactImport, mapping.targets);

  await updateImportRecord(context, importId, {
    status: 'previewing',
    mapping: JSON.stringify(mapping),
    processedRowCount: 0,
  });
  enqueueJob(context, previewImportJob, { importId });
  emitImportChanged(context, importId);
}

export async function startImport(context: RequestContext, importId: string): Promise<void> {
  const contactImport = await getImportRecord(context, importId, { isForUpdate: true });
  if (contactImport.status === 'importing' || contactImport.status === 'completed') return;
  assertStatus(contactImport, ['ready']);

  await updateImportRecord(context, importId, { status: 'importing', processedRowCount: 0 });
  enqueueJob(context, importBatchJob, { importId });
  scheduleImportDeletion(context, importId);
  emitImportChanged(context, importId);
}

/** Stops a running import. The contacts that it has already written stay. */
export async function deleteImport(context: RequestContext, importId: string): Promise<void> {
  const { status } = await getImportRecord(context, importId, { isForUpdate: true });
  await deleteImportRecord(context, importId);
  emitImportChanged(context, importId);
  if (status === 'importing') emitContactChanged(context);
}
