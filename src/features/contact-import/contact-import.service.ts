import { shareAttachment } from '@/domains/attachments/downloads.service';
import { uploadFile } from '@/domains/attachments/uploads.service';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import {
  type ContactImport,
  type ContactImportDetail,
  type ContactImportMapping,
  type ContactImportOutcome,
  type ContactImportRow,
  createContactImport,
  deleteContactImport,
  exportContacts,
  getContactImport,
  listContactImportRows,
  listContactImports,
  previewContactImport,
  startContactImport,
} from '@/infrastructure/api/generated';
import { zContactImport } from '@/infrastructure/api/generated/zod.gen';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';
import type { LocalFile } from '@/infrastructure/outbox/local-file';

// The server reads or writes a whole file before it answers.
const FILE_REQUEST_TIMEOUT_MS = 60_000;

export const importsQuery = definePaginatedQuery<ContactImport>({
  key: 'contact-imports',
  dependsOn: [{ resource: 'contact_import' }],
  fetchPage: (query) => listContactImports({ query }),
  persistItemSchema: zContactImport,
});

export function createImportQuery(importId: string): Query<ContactImportDetail> {
  return {
    key: `contact-import:${importId}`,
    dependsOn: [{ resource: 'contact_import', id: importId }],
    fetchData: () => getContactImport({ path: { importId } }),
  };
}

export function createImportRowsQuery(
  { id, status }: ContactImport,
  outcome: ContactImportOutcome,
): PaginatedQuery<ContactImportRow> {
  return definePaginatedQuery({
    key: `contact-import-rows:${id}:${status}:${outcome}`,
    dependsOn: [{ resource: 'contact_import', id }],
    fetchPage: (query) => listContactImportRows({ path: { importId: id }, query: { ...query, outcome } }),
  });
}

function changeImport<TResult>(importId: string, request: Promise<{ data: TResult }>): Promise<TResult> {
  return runMutation({ request, changes: { resource: 'contact_import', id: importId } });
}

/** Deletes the phone's copy of the file, whatever the result. */
export async function uploadImportFile(file: LocalFile): Promise<ContactImportDetail> {
  const body = { id: file.storageKey, storageKey: file.storageKey };
  try {
    await uploadFile(file);
    return await changeImport(body.id, createContactImport({ body, timeout: FILE_REQUEST_TIMEOUT_MS }));
  } finally {
    await getAdapters().fileTransfer.deleteDocument(file.documentPath);
  }
}

export async function previewImport(importId: string, mapping: ContactImportMapping): Promise<void> {
  await changeImport(importId, previewContactImport({ path: { importId }, body: mapping }));
}

export async function startImport(importId: string): Promise<void> {
  await changeImport(importId, startContactImport({ path: { importId } }));
}

export async function deleteImport(importId: string): Promise<void> {
  await changeImport(importId, deleteContactImport({ path: { importId } }));
}

export async function shareContactExport(): Promise<void> {
  await shareAttachment((await exportContacts({ timeout: FILE_REQUEST_TIMEOUT_MS })).data);
}
