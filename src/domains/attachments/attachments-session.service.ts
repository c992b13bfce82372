import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { useOutboxStore } from '@/infrastructure/outbox/outbox.store';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { loadDraftFiles, useDraftFilesStore } from './draft-files.store';
import { cancelUpload } from './uploads.service';

function listReferencedFiles(): LocalFile[] {
  const outboxFiles = useOutboxStore.getState().entries.flatMap(({ files }) => files);
  return [...Object.values(useDraftFilesStore.getState()).flat(), ...outboxFiles];
}

/**
 * Deletes a local file once no draft and no outbox entry refers to it: after a send, a discard or a removal.
 * It must start after the outbox, so that it stops before the outbox empties its store.
 */
export const attachmentsService: SessionService = async () => {
  await loadDraftFiles();
  let referencedFiles = listReferencedFiles();

  function deleteUnreferencedFiles(): void {
    const previousFiles = referencedFiles;
    referencedFiles = listReferencedFiles();
    for (const file of previousFiles) {
      if (referencedFiles.some(({ storageKey }) => storageKey === file.storageKey)) continue;
      cancelUpload(file);
      void getAdapters().fileTransfer.deleteDocument(file.documentPath);
    }
  }

  return combineCleanups(
    useDraftFilesStore.subscribe(deleteUnreferencedFiles),
    useOutboxStore.subscribe(deleteUnreferencedFiles),
    () => referencedFiles.forEach(cancelUpload),
  );
};
