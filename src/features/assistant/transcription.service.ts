import { MODEL_TIMEOUT_MS } from '@/domains/assistant/assistant.service';
import type { PickedFile } from '@/domains/attachments/attachment-file';
import { importFile } from '@/domains/attachments/local-files.service';
import { cancelUpload, uploadFile } from '@/domains/attachments/uploads.service';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { transcribeClip } from '@/infrastructure/api/generated';
import { getPreferredLanguage } from '@/infrastructure/i18n/i18n';

export async function transcribeRecording(recording: PickedFile, signal: AbortSignal): Promise<string> {
  const file = await importFile(recording);
  if (!file) throw new Error('The recording exceeds the upload size limit.');

  signal.addEventListener('abort', () => cancelUpload(file));
  try {
    await uploadFile(file);
    const body = { storageKey: file.storageKey, language: getPreferredLanguage() };
    return (await transcribeClip({ body, signal, timeout: MODEL_TIMEOUT_MS })).data.text;
  } finally {
    await getAdapters().fileTransfer.deleteDocument(file.documentPath);
  }
}
