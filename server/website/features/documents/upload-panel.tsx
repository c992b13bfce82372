import { Button, Input } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FileDropzone } from '../../components/file-dropzone.tsx';
import { FormPanel } from '../../components/form-panel.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { createDocument, updateDocument } from '../../generated/index.ts';
import { zErrorResponse } from '../../generated/zod.gen.ts';
import { useDirectoryPath } from './documents.queries.ts';
import { UploadRow } from './upload-row.tsx';
import { type QueuedUpload, useUploadQueue } from './use-upload-queue.hook.ts';
import { VisibilityField } from './visibility-field.tsx';

interface UploadPanelProps {
  directoryId: string | null;
  files: File[];
  onClose: () => void;
}

function getConflictingDocumentId(error: unknown): string | undefined {
  const response = zErrorResponse.safeParse(error).data;
  return response?.code === 'document_name_conflict' ? String(response.details?.documentId) : undefined;
}

/** Sends nothing until it is submitted, so that a confidential file is never visible to everyone in between. */
export function UploadPanel({ directoryId, files, onClose }: UploadPanelProps): ReactElement {
  const { t } = useTranslation();
  const directoryName = useDirectoryPath(directoryId).at(-1)?.name ?? t('documents.title');
  const queue = useUploadQueue(files, (count) => {
    showSuccessToast(t('documents.upload.done', { count }));
    onClose();
  });
  const form = useForm<{ teamIds: string[] }>({
    initialValues: { teamIds: [] },
    validate: () => ({ files: queue.uploads.length === 0 && t('documents.upload.missingFile') }),
  });
  const { teamIds } = form.values;
  const { isPending } = queue.mutation;

  function saveNewDocument({ storageKey }: QueuedUpload): Promise<unknown> {
    return createDocument({ body: { id: storageKey, storageKey, directoryId, visibleToTeamIds: teamIds } });
  }

  function renderReplaceButton(upload: QueuedUpload): ReactElement | undefined {
    const documentId = getConflictingDocumentId(upload.error);
    if (!documentId) return undefined;
    // The form's default, no teams, must not publish a document that is restricted.
    const body = { storageKey: upload.storageKey, visibleToTeamIds: teamIds.length > 0 ? teamIds : undefined };
    const replaceDocument = (): void =>
      queue.startUploads([upload], () => updateDocument({ path: { documentId }, body }));
    return (
      <Button variant="light" disabled={isPending} onClick={replaceDocument}>
        {t('documents.replace.submit')}
      </Button>
    );
  }

  return (
    <FormPanel
      title={t('documents.upload.titleFor', { name: directoryName })}
      submitLabel={t('documents.upload.submit')}
      isDirty={queue.unsavedUploads.length > 0}
      mutation={queue.mutation}
      onSubmit={form.onSubmit(() => queue.startUploads(queue.unsavedUploads, saveNewDocument))}
      onClose={onClose}
    >
      <VisibilityField
        teamIds={teamIds}
        isReadOnly={isPending}
        onChange={(ids) => form.setFieldValue('teamIds', ids)}
      />
      {!isPending && (
        <FileDropzone
          title={t('documents.upload.chooseFiles')}
          description={t('documents.upload.limit')}
          onDrop={queue.addFiles}
        />
      )}
      {queue.uploads.length === 0 && form.errors.files && <Input.Error role="alert">{form.errors.files}</Input.Error>}
      {queue.uploads.map((upload) => (
        <UploadRow
          key={upload.storageKey}
          upload={upload}
          canRemove={!isPending}
          onRemove={queue.removeUpload}
          errorAction={renderReplaceButton(upload)}
        />
      ))}
    </FormPanel>
  );
}
