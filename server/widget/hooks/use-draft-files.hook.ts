import { useState } from 'preact/hooks';
import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '../api-client.ts';
import { texts } from '../translations/locale.ts';
import { uploadFile } from '../upload-file.ts';

const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
const MAX_FILE_COUNT = 10;

export interface DraftFile {
  storageKey: string;
  file: File;
  state: 'uploading' | 'uploaded' | 'failed';
  percent: number;
  controller: AbortController;
}

export interface DraftFiles {
  items: DraftFile[];
  /** Why the last file was refused. */
  errorText: string | null;
  addFiles: (files: File[]) => void;
  retryUpload: (item: DraftFile) => void;
  removeItem: (item: DraftFile) => void;
  clearItems: () => void;
}

/** Files upload as soon as they are chosen, so that the outbox needs to store only their storage keys. */
export function useDraftFiles(token: string): DraftFiles {
  const [items, setItems] = useState<DraftFile[]>([]);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function uploadItem({ storageKey, file, controller: { signal } }: DraftFile): Promise<void> {
    function updateItem(state: DraftFile['state'], percent: number): void {
      setItems((current) =>
        current.map((item) => (item.storageKey === storageKey ? { ...item, state, percent } : item)),
      );
    }

    updateItem('uploading', 0);
    try {
      await uploadFile(file, { token, storageKey, signal, onProgress: (percent) => updateItem('uploading', percent) });
      updateItem('uploaded', 100);
    } catch (error) {
      updateItem('failed', 0);
      if (getErrorCode(error) === 'rate_limited') setErrorText(texts.rateLimited);
    }
  }

  function addFile(file: File): void {
    const controller = new AbortController();
    const item: DraftFile = { storageKey: createUuid(), file, state: 'uploading', percent: 0, controller };
    setItems((current) => [...current, item]);
    void uploadItem(item);
  }

  function addFiles(files: File[]): void {
    const allowedFiles = files.filter(({ size }) => size <= MAX_FILE_SIZE_BYTES);
    const remainingCount = MAX_FILE_COUNT - items.length;
    if (allowedFiles.length < files.length) setErrorText(texts.fileTooLarge);
    else setErrorText(allowedFiles.length > remainingCount ? texts.tooManyFiles : null);
    allowedFiles.slice(0, remainingCount).forEach(addFile);
  }

  return {
    items,
    errorText,
    addFiles,
    retryUpload: (item) => void uploadItem(item),
    removeItem: ({ storageKey, controller }) => {
      controller.abort();
      setItems((current) => current.filter((item) => item.storageKey !== storageKey));
    },
    clearItems: () => {
      setItems([]);
      setErrorText(null);
    },
  };
}
