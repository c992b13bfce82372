import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { showToast } from '@/components/overlays/toast.store';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { getCurrentProfile } from '../session/session.store';
import { MAX_FILE_SIZE_BYTES, type PickedFile } from './attachment-file';
import { formatFileSize } from './attachment-format';

function getMemberDirectory(memberId: string): string {
  return `attachments/${memberId}`;
}

function refuseOversizedFile(name: string, sizeBytes: number): null {
  const sizes = { size: formatFileSize(t, sizeBytes), maxSize: formatFileSize(t, MAX_FILE_SIZE_BYTES) };
  showToast({ message: t('attachments.tooLarge', { name, ...sizes }), isError: true });
  return null;
}

/** Copies the file to where it survives a restart. For a file over the limit, tells the user and returns null. */
export async function importFile({ uri, ...description }: PickedFile): Promise<LocalFile | null> {
  const { name, sizeBytes: reportedSizeBytes = 0 } = description;
  if (reportedSizeBytes > MAX_FILE_SIZE_BYTES) return refuseOversizedFile(name, reportedSizeBytes);

  const { fileTransfer } = getAdapters();
  const storageKey = randomUUID();
  // iOS chooses a decoder by the extension.
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  const documentPath = `${getMemberDirectory(getCurrentProfile().member.id)}/${storageKey}${extension}`;
  const sizeBytes = await fileTransfer.copyToDocuments(uri, documentPath);
  // Some document providers report no size.
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    await fileTransfer.deleteDocument(documentPath);
    return refuseOversizedFile(name, sizeBytes);
  }

  const unknownDetails = { width: null, height: null, durationSec: null, waveform: null };
  return { ...unknownDetails, ...description, storageKey, documentPath, sizeBytes };
}

/** Deletes the members' unsent files. */
export async function eraseLocalFiles(memberIds: string[]): Promise<void> {
  const { fileTransfer } = getAdapters();
  for (const memberId of memberIds) await fileTransfer.deleteDocument(getMemberDirectory(memberId));
}
