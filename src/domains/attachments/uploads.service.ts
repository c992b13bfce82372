import { create } from 'zustand';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { createUpload } from '@/infrastructure/api/generated';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { createTransferError } from './transfer-error';

export interface UploadStatus {
  state: 'uploading' | 'uploaded' | 'failed';
  percent: number;
}

/** By storage key. A file has no status until its upload starts. */
export const useUploadStore = create<Record<string, UploadStatus | undefined>>(() => ({}));

const activeUploads = new Map<string, { completion: Promise<void>; controller: AbortController }>();

async function transferFile(
  file: LocalFile,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { storageKey: id, name, mime, sizeBytes, durationSec, waveform } = file;
  const body = { id, name, mime, sizeBytes, durationSec: durationSec ?? undefined, waveform: waveform ?? undefined };
  const { target } = (await createUpload({ body, signal })).data;
  if (!target) return;

  const { status } = await getAdapters()
    .fileTransfer.uploadDocument(file.documentPath, target.url, { signal, onProgress })
    .catch(() => Promise.reject(createTransferError()));
  if (status >= 300 || signal.aborted) throw createTransferError(status);
}

async function runUpload(file: LocalFile, signal: AbortSignal): Promise<void> {
  function reportStatus(state: UploadStatus['state'], fraction: number): void {
    if (!signal.aborted) useUploadStore.setState({ [file.storageKey]: { state, percent: Math.floor(fraction * 100) } });
  }

  reportStatus('uploading', 0);
  try {
    await transferFile(file, signal, (fraction) => reportStatus('uploading', fraction));
    reportStatus('uploaded', 1);
  } catch (error) {
    reportStatus('failed', 0);
    throw error;
  } finally {
    if (!signal.aborted) activeUploads.delete(file.storageKey);
  }
}

/** Joins the file's upload if one is running. Bytes that the server already has are not sent again. */
export function uploadFile(file: LocalFile): Promise<void> {
  const activeUpload = activeUploads.get(file.storageKey);
  if (activeUpload) return activeUpload.completion;

  const controller = new AbortController();
  const completion = runUpload(file, controller.signal);
  activeUploads.set(file.storageKey, { completion, controller });
  return completion;
}

/** Returns the `storageKeys` of the request that attaches the files; undefined when there are none. */
export async function uploadFiles(files: LocalFile[]): Promise<string[] | undefined> {
  for (const file of files) await uploadFile(file);
  return files.length > 0 ? files.map(({ storageKey }) => storageKey) : undefined;
}

export function cancelUpload({ storageKey }: LocalFile): void {
  activeUploads.get(storageKey)?.controller.abort();
  activeUploads.delete(storageKey);
  useUploadStore.setState({ [storageKey]: undefined });
}
