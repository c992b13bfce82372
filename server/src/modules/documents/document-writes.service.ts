import type { RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { attachFiles } from '../files/attachments.service.ts';
import type { Attachment } from '../files/files.schemas.ts';
import { assertTeamsExist } from '../teams/teams.service.ts';
import { getDirectory } from './directories.service.ts';
import { createDocumentName, removeExtension } from './document-name.ts';
import { emitDocumentTreeChanged, lockDocumentTree } from './document-tree.service.ts';
import {
  deleteDocumentRow,
  type DocumentValues,
  findDocumentWithSameName,
  insertDocument,
  isCreatedByActor,
  updateDocumentRow,
  updateFileName,
} from './document-writes.repository.ts';
import type { Document, DocumentChanges, NewDocument } from './documents.schemas.ts';
import { getDocument } from './documents.service.ts';

async function attachDocumentFile(
  context: RequestContext,
  documentId: string,
  storageKey: string,
): Promise<Attachment> {
  const [file] = await attachFiles(context, { holderType: 'document', holderId: documentId }, [storageKey]);
  return requireRecord(file, 'File');
}

async function assertReferencesExist(context: RequestContext, input: DocumentChanges): Promise<void> {
  const { directoryId, visibleToTeamIds: teamIds = [] } = input;
  if (directoryId) await getDirectory(context, directoryId);
  if (teamIds.length > 0) await assertTeamsExist(context, teamIds);
}

async function assertNameAvailable(context: RequestContext, values: DocumentValues): Promise<void> {
  const conflictingDocument = await findDocumentWithSameName(context, values);
  if (!conflictingDocument) return;
  throw new ApiError('document_name_conflict', `The directory already has a document named "${values.name}".`, {
    documentId: conflictingDocument.id,
  });
}

async function completeDocumentWrite(context: RequestContext, values: DocumentValues): Promise<Document> {
  await updateFileName(context, values);
  emitDocumentTreeChanged(context, values.id);
  return getDocument(context, values.id);
}

/** After a lost response, the user can choose teams before the retry. A retry without teams never publishes. */
function applyRepeatedCreation(context: RequestContext, { id, visibleToTeamIds }: NewDocument): Promise<Document> {
  return visibleToTeamIds.length > 0 ? updateDocument(context, id, { visibleToTeamIds }) : getDocument(context, id);
}

export async function createDocument(context: RequestContext, input: NewDocument): Promise<Document> {
  await lockDocumentTree(context);
  if (await isCreatedByActor(context, 'documents', input.id)) return applyRepeatedCreation(context, input);

  await assertReferencesExist(context, input);
  const file = await attachDocumentFile(context, input.id, input.storageKey);
  const name = createDocumentName(input.name ?? file.name, file.name);
  const values = { ...input, name, updatedAt: context.clock.now() };

  await assertNameAvailable(context, values);
  await insertDocument(context, values);
  return completeDocumentWrite(context, values);
}

/** Renames or moves the document, sets who sees it, or replaces its file. Its id, and so its link, stays. */
export async function updateDocument(
  context: RequestContext,
  documentId: string,
  changes: DocumentChanges,
): Promise<Document> {
  await lockDocumentTree(context);
  const document = await getDocument(context, documentId);
  await assertReferencesExist(context, changes);

  const { directoryId, storageKey, visibleToTeamIds } = { ...document, ...changes };
  const isFileReplaced = storageKey !== document.storageKey;
  const file = isFileReplaced ? await attachDocumentFile(context, documentId, storageKey) : document;
  const defaultName = isFileReplaced ? removeExtension(document.name) : document.name;
  const values = {
    id: documentId,
    name: createDocumentName(changes.name ?? defaultName, file.name),
    directoryId,
    storageKey,
    visibleToTeamIds,
    updatedAt: isFileReplaced ? context.clock.now() : document.updatedAt,
  };

  await assertNameAvailable(context, values);
  await updateDocumentRow(context, values);
  return completeDocumentWrite(context, values);
}

export async function deleteDocument(context: RequestContext, documentId: string): Promise<void> {
  await lockDocumentTree(context);
  await getDocument(context, documentId);
  await deleteDocumentRow(context, documentId);
  emitDocumentTreeChanged(context, documentId);
}
