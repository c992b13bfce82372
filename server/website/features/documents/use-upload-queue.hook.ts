import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { uploadFile } from '../../api/upload-file.ts';
import type { MutationState } from '../../components/confirmation-dialog.tsx';

export interface QueuedUpload {
  storageKey: string;
  file: File;
  /** Set while the file is being sent. */
  percent?: number;
  isSaved?: boolean;
  error?: unknown;
}

/** Attaches the uploaded content to a document. */
type UploadSaver = (upload: QueuedUpload) => Promise<unknown>;

interface UploadQueue {
  uploads: QueuedUpload[];
  unsavedUploads: QueuedUpload[];
  mutation: MutationState;
  addFiles: (files: File[]) => void;
  removeUpload: (upload: QueuedUpload) => void;
  /** Sends `batch` one file at a time. A failure is recorded on its upload, and the others continue. */
  startUploads: (batch: QueuedUpload[], saveUpload: UploadSaver) => void;
}

function createUploads(files: File[]): QueuedUpload[] {
  return files.map((file) => ({ storageKey: createUuid(), file }));
}

/** Calls `onComplete` once every file is saved. Unmounting cancels the rest. */
export function useUploadQueue(initialFiles: File[], onComplete: (savedCount: number) => void): UploadQueue {
  const [uploads, setUploads] = useState(() => createUploads(initialFiles));
  const controllerRef = useRef<AbortController>(null);
  const unsavedUploads = uploads.filter(({ isSaved }) => !isSaved);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function setStatus({ storageKey, file }: QueuedUpload, status: Partial<QueuedUpload>): void {
    setUploads((current) =>
      current.map((upload) => (upload.storageKey === storageKey ? { storageKey, file, ...status } : upload)),
    );
  }

  async function sendUploads(batch: QueuedUpload[], saveUpload: UploadSaver): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let remainingCount = unsavedUploads.length;
    for (const upload of batch) {
      const onProgress = (percent: number): void => setStatus(upload, { percent });
      try {
        onProgress(0);
        await uploadFile(upload.file, { storageKey: upload.storageKey, signal, onProgress });
        await saveUpload(upload);
        setStatus(upload, { isSaved: true });
        remainingCount -= 1;
      } catch (error) {
        setStatus(upload, { error });
      }
    }
    if (remainingCount === 0) onComplete(uploads.length);
  }

  const mutation = useMutation({
    mutationFn: ({ batch, saveUpload }: { batch: QueuedUpload[]; saveUpload: UploadSaver }) =>
      sendUploads(batch, saveUpload),
  });

  return {
    uploads,
    unsavedUploads,
    mutation,
    addFiles: (files) => setUploads([...uploads, ...createUploads(files)]),
    removeUpload: ({ storageKey }) => setUploads(uploads.filter((upload) => upload.storageKey !== storageKey)),
    startUploads: (batch, saveUpload) => mutation.mutate({ batch, saveUpload }),
  };
}
