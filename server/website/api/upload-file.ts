import axios, { isAxiosError } from 'axios';
import { createUpload } from '../generated/index.ts';

interface UploadOptions {
  /** With the same key, a retry does not send content that has already arrived. */
  storageKey?: string;
  durationSec?: number;
  signal?: AbortSignal;
  onProgress?: (percent: number) => void;
}

/** Returns the storage key for the request that attaches the file. An oversized file is refused before it is sent. */
export async function uploadFile(
  file: File,
  { storageKey, durationSec, signal, onProgress }: UploadOptions = {},
): Promise<string> {
  const body = { id: storageKey, name: file.name, mime: file.type, sizeBytes: file.size, durationSec };
  const { data: upload } = await createUpload({ body, signal });
  if (!upload.target) return upload.storageKey;

  try {
    // The generated client uses fetch(), which cannot report upload progress.
    await axios.put(upload.target.url, file, {
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.floor(progress * 100)),
    });
  } catch (error) {
    // Like the generated client, throw the body of an error response.
    throw isAxiosError<unknown>(error) && error.response?.data ? error.response.data : error;
  }
  return upload.storageKey;
}
