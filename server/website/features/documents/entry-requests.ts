import {
  deleteDocument,
  deleteDocumentDirectory,
  type DirectoryEntry,
  type Document,
  type DocumentDirectoryChanges,
  getFileDownload,
  updateDocument,
  updateDocumentDirectory,
} from '../../generated/index.ts';

export function getParentId(entry: DirectoryEntry): string | null {
  return entry.type === 'directory' ? entry.parentId : entry.directoryId;
}

export function updateEntry(entry: DirectoryEntry, { name, parentId }: DocumentDirectoryChanges): Promise<unknown> {
  return entry.type === 'directory'
    ? updateDocumentDirectory({ path: { directoryId: entry.id }, body: { name, parentId } })
    : updateDocument({ path: { documentId: entry.id }, body: { name, directoryId: parentId } });
}

export function deleteEntry(entry: DirectoryEntry): Promise<unknown> {
  return entry.type === 'directory'
    ? deleteDocumentDirectory({ path: { directoryId: entry.id } })
    : deleteDocument({ path: { documentId: entry.id } });
}

export async function downloadDocument({ storageKey, name }: Document): Promise<void> {
  const { url } = (await getFileDownload({ path: { key: storageKey } })).data;
  Object.assign(window.document.createElement('a'), { href: url, download: name }).click();
}
