import { z } from 'zod';
import { create } from 'zustand';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { Document } from '@/infrastructure/api/generated';
import { zDocument } from '@/infrastructure/api/generated/zod.gen';
import {
  getMemberKeyPrefix,
  readStoredValues,
  removeStoredValue,
  removeStoredValues,
  writeStoredValue,
} from '@/infrastructure/storage/device-storage';
import { getCurrentProfile } from '../session/session.store';

const NAMESPACE = 'offline-copies';

const offlineCopySchema = z.object({ document: zDocument, documentPath: z.string() });

export interface OfflineCopy {
  document: Document;
  /** Where the content is, as `FileTransfer` addresses it. */
  documentPath: string;
}

/** By document id. */
export const useOfflineCopiesStore = create<Record<string, OfflineCopy>>(() => ({}));

function getEntryKey(documentId: string): string {
  return getMemberKeyPrefix(getCurrentProfile().member.id, NAMESPACE) + documentId;
}

/** Each version of a document has its own directory, outside the cache that the system may clear. */
export function getCopyDirectory({ storageKey }: Document): string {
  return `${NAMESPACE}/${getCurrentProfile().member.id}/${storageKey}`;
}

export async function loadOfflineCopies(memberId: string): Promise<void> {
  const copies = await readStoredValues(getMemberKeyPrefix(memberId, NAMESPACE), offlineCopySchema);
  useOfflineCopiesStore.setState(Object.fromEntries(copies), true);
}

export function saveOfflineCopy(copy: OfflineCopy): Promise<void> {
  useOfflineCopiesStore.setState({ [copy.document.id]: copy });
  return writeStoredValue(getEntryKey(copy.document.id), copy);
}

export async function deleteOfflineCopy(documentId: string): Promise<void> {
  const { [documentId]: copy, ...remainingCopies } = useOfflineCopiesStore.getState();
  if (!copy) return;
  useOfflineCopiesStore.setState(remainingCopies, true);
  await Promise.all([
    getAdapters().fileTransfer.deleteDocument(getCopyDirectory(copy.document)),
    removeStoredValue(getEntryKey(documentId)),
  ]);
}

export async function eraseOfflineCopies(memberId: string): Promise<void> {
  await removeStoredValues(getMemberKeyPrefix(memberId, NAMESPACE));
  await getAdapters().fileTransfer.deleteDocument(`${NAMESPACE}/${memberId}`);
}
