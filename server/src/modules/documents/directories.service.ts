import type { RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Page } from '../../infrastructure/http/pagination.ts';
import {
  deleteDirectoryRow,
  findDirectory,
  findDirectoryWithSameName,
  insertDirectory,
  updateDirectoryRow,
  updateSubtreePaths,
} from './directories.repository.ts';
import type {
  Directory,
  DirectoryChanges,
  DirectoryEntry,
  DirectoryEntryQuery,
  NewDirectory,
} from './directories.schemas.ts';
import { selectDirectoryEntryPage } from './directory-entries.repository.ts';
import { emitDocumentTreeChanged, lockDocumentTree } from './document-tree.service.ts';
import { isCreatedByActor } from './document-writes.repository.ts';

const MAX_DIRECTORY_DEPTH = 10;

export async function getDirectory(context: RequestContext, directoryId: string): Promise<Directory> {
  return requireRecord(await findDirectory(context, directoryId), 'Directory');
}

export async function listDirectoryEntries(
  context: RequestContext,
  query: DirectoryEntryQuery,
): Promise<Page<DirectoryEntry>> {
  const page = await selectDirectoryEntryPage(context, query);
  // Any entry proves that the directory is visible, so only an empty page needs the check.
  if (query.directoryId && page.items.length === 0) await getDirectory(context, query.directoryId);
  return page;
}

async function assertLocationAvailable(context: RequestContext, directory: NewDirectory): Promise<void> {
  if (directory.parentId !== null) {
    const parent = await getDirectory(context, directory.parentId);
    if ([...parent.ancestors, parent].some(({ id }) => id === directory.id)) {
      throw new ApiError('directory_cycle', 'parentId is the directory itself or one of its descendants.');
    }
  }
  if (await findDirectoryWithSameName(context, directory)) {
    throw new ApiError('directory_name_conflict', `The parent already has a directory named "${directory.name}".`);
  }
}

async function completeDirectoryWrite(context: RequestContext, directoryId: string): Promise<Directory> {
  if ((await updateSubtreePaths(context, directoryId)) > MAX_DIRECTORY_DEPTH) {
    throw new ApiError('directory_depth_exceeded', `Directories nest at most ${MAX_DIRECTORY_DEPTH} levels deep.`);
  }
  emitDocumentTreeChanged(context);
  return getDirectory(context, directoryId);
}

export async function createDirectory(context: RequestContext, input: NewDirectory): Promise<Directory> {
  await lockDocumentTree(context);
  if (await isCreatedByActor(context, 'documentDirectories', input.id)) return getDirectory(context, input.id);

  await assertLocationAvailable(context, input);
  await insertDirectory(context, input);
  return completeDirectoryWrite(context, input.id);
}

export async function updateDirectory(
  context: RequestContext,
  directoryId: string,
  changes: DirectoryChanges,
): Promise<Directory> {
  await lockDocumentTree(context);
  const directory = await getDirectory(context, directoryId);
  const { parentId = directory.parentId, name = directory.name } = changes;
  const values = { id: directoryId, parentId, name };

  await assertLocationAvailable(context, values);
  await updateDirectoryRow(context, values);
  return completeDirectoryWrite(context, directoryId);
}

/** Also deletes the subdirectories, their documents and the documents' files. */
export async function deleteDirectory(context: RequestContext, directoryId: string): Promise<void> {
  await lockDocumentTree(context);
  await getDirectory(context, directoryId);
  await deleteDirectoryRow(context, directoryId);
  emitDocumentTreeChanged(context);
}
