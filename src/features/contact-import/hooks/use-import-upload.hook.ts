import { useState, useTransition } from 'react';
import { t } from 'i18next';
import { importFile } from '@/domains/attachments/local-files.service';
import { pickDocuments } from '@/domains/attachments/pickers.service';
import { type UploadStatus, useUploadStore } from '@/domains/attachments/uploads.service';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { getErrorText, parseRequestError } from '@/infrastructure/api/request-error';
import { playFailureHaptic } from '@/infrastructure/haptics';
import { uploadImportFile } from '../contact-import.service';

const MAX_IMPORT_SIZE_BYTES = 20 * 1024 * 1024;

interface ImportUpload {
  chooseFile: () => void;
  isPending: boolean;
  uploadStatus: UploadStatus | undefined;
  errorText: string | undefined;
}

function getUploadErrorText(error: unknown): string {
  const rowNumber = parseRequestError(error).details?.rowNumber;
  return typeof rowNumber === 'number' ? t('contactImport.upload.malformedRow', { rowNumber }) : getErrorText(error);
}

/** Picks a file, uploads it, and opens its import. */
export function useImportUpload(): ImportUpload {
  const navigation = useAppNavigation();
  const [isPending, startUpload] = useTransition();
  const [storageKey, setStorageKey] = useState<string>();
  const [errorText, setErrorText] = useState<string>();
  const uploadStatus = useUploadStore((statuses) => (isPending && storageKey ? statuses[storageKey] : undefined));

  function showError(text: string): void {
    playFailureHaptic();
    setErrorText(text);
  }

  async function uploadPickedFile(): Promise<void> {
    const [pickedFile] = await pickDocuments({ isMultiple: false });
    if (!pickedFile) return;
    if ((pickedFile.sizeBytes ?? 0) > MAX_IMPORT_SIZE_BYTES) return showError(t('errors.import_file_too_large'));

    const file = await importFile(pickedFile);
    if (!file) return;
    setStorageKey(file.storageKey);
    const { id } = await uploadImportFile(file);
    if (navigation.isFocused()) navigation.navigate('ContactImport', { importId: id });
  }

  function chooseFile(): void {
    setErrorText(undefined);
    setStorageKey(undefined);
    startUpload(() => uploadPickedFile().catch((error: unknown) => showError(getUploadErrorText(error))));
  }

  return { chooseFile, isPending, uploadStatus, errorText };
}
