import { t } from 'i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { uploadFile } from '@/domains/attachments/uploads.service';
import { createDocument, type NewDocument, updateDocument } from '@/infrastructure/api/generated';
import { parseRequestError } from '@/infrastructure/api/request-error';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import type { LocalFile } from '@/infrastructure/outbox/local-file';

type DocumentSettings = Omit<NewDocument, 'id' | 'storageKey'>;

async function offerReplacement(documentId: string, file: LocalFile, settings: DocumentSettings): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: t('documents.upload.replaceTitle', { name: settings.name ?? file.name }),
    message: t('documents.upload.replaceMessage'),
    confirmLabel: t('documents.upload.replace'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;

  // The form's default, no teams, must not publish a document that is restricted.
  const visibleToTeamIds = settings.visibleToTeamIds.length > 0 ? settings.visibleToTeamIds : undefined;
  const request = updateDocument({ path: { documentId }, body: { storageKey: file.storageKey, visibleToTeamIds } });
  await runMutation({ request, changes: { resource: 'document', id: documentId } });
  return true;
}

/** Returns false when the name is taken and the user declines to replace that document. */
export async function publishDocument(file: LocalFile, settings: DocumentSettings): Promise<boolean> {
  await uploadFile(file);
  // The storage key survives a restart, so as the id it makes any retry safe.
  const request = createDocument({ body: { ...settings, id: file.storageKey, storageKey: file.storageKey } });
  try {
    await runMutation({ request, changes: { resource: 'document' } });
    return true;
  } catch (error) {
    const { code, details } = parseRequestError(error);
    if (code !== 'document_name_conflict') throw error;
    return offerReplacement(String(details?.documentId), file, settings);
  }
}
