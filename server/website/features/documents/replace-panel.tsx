import { Input, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FileDropzone } from '../../components/file-dropzone.tsx';
import { FormPanel } from '../../components/form-panel.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { type Document, updateDocument } from '../../generated/index.ts';
import { UploadRow } from './upload-row.tsx';
import { type QueuedUpload, useUploadQueue } from './use-upload-queue.hook.ts';

export function ReplacePanel({ document, onClose }: { document: Document; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const queue = useUploadQueue([], () => {
    showSuccessToast(t('documents.replace.done'));
    onClose();
  });
  const [upload] = queue.uploads;
  const form = useForm({ validate: () => ({ file: !upload && t('documents.upload.missingFile') }) });

  function saveReplacement({ storageKey }: QueuedUpload): Promise<unknown> {
    return updateDocument({ path: { documentId: document.id }, body: { storageKey } });
  }

  return (
    <FormPanel
      title={t('documents.replace.title', { name: document.name })}
      submitLabel={t('documents.replace.submit')}
      isDirty={upload !== undefined}
      mutation={queue.mutation}
      onSubmit={form.onSubmit(() => queue.startUploads(queue.uploads, saveReplacement))}
      onClose={onClose}
    >
      <Text c="dimmed">{t('documents.replace.description')}</Text>
      {upload ? (
        <UploadRow upload={upload} canRemove={!queue.mutation.isPending} onRemove={queue.removeUpload} />
      ) : (
        <>
          <FileDropzone
            multiple={false}
            title={t('documents.replace.chooseFile')}
            description={t('documents.upload.limit')}
            onDrop={queue.addFiles}
          />
          {form.errors.file && <Input.Error role="alert">{form.errors.file}</Input.Error>}
        </>
      )}
    </FormPanel>
  );
}
