import { Input, Progress, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { uploadFile } from '../../../api/upload-file.ts';
import { FileDropzone } from '../../../components/file-dropzone.tsx';
import type { LessonInput } from '../../../generated/index.ts';
import { LessonPanel, type LessonPanelProps } from '../lesson-panel.tsx';
import { createTitleValidator } from '../title-validator.ts';
import { LocalVideo, StoredVideo } from './video-player.tsx';

const ACCEPTED_TYPES = { 'video/mp4': ['.mp4', '.m4v'], 'video/quicktime': ['.mov'] };

export function VideoPanel(props: LessonPanelProps<'video'>): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ file: File; durationSec?: number } | null>(null);
  const [uploadPercent, setUploadPercent] = useState<number | null>(null);
  const [uploadController] = useState(() => new AbortController());
  const form = useForm({
    initialValues: { title: props.draft.title ?? '', storageKey: props.draft.content?.storageKey ?? '' },
    validate: { title: createTitleValidator(t), storageKey: (value) => (value ? null : t('courses.video.required')) },
  });
  const { title, storageKey } = form.values;

  function selectFile([file]: File[]): void {
    if (!file) return;
    setSelection({ file });
    form.setFieldValue('storageKey', createUuid());
  }

  async function uploadVideo(): Promise<LessonInput> {
    if (selection) {
      const { file, durationSec } = selection;
      const options = { storageKey, durationSec, signal: uploadController.signal, onProgress: setUploadPercent };
      await uploadFile(file, options).finally(() => setUploadPercent(null));
    }
    return { type: 'video', title, content: { storageKey } };
  }

  function closePanel(): void {
    uploadController.abort();
    props.onClose();
  }

  return (
    <LessonPanel {...props} form={form} buildInput={uploadVideo} onClose={closePanel}>
      {uploadPercent === null ? (
        <Stack gap="xs">
          <FileDropzone
            title={t(storageKey ? 'courses.video.replace' : 'courses.video.choose')}
            description={t('courses.video.hint')}
            accept={ACCEPTED_TYPES}
            multiple={false}
            onDrop={selectFile}
            onReject={() => form.setFieldError('storageKey', t('errors.lesson_video_unsupported'))}
          />
          {form.errors.storageKey && <Input.Error role="alert">{form.errors.storageKey}</Input.Error>}
        </Stack>
      ) : (
        <Stack gap="xs">
          <Text size="sm">{t('courses.video.uploading', { percent: uploadPercent })}</Text>
          <Progress value={uploadPercent} aria-label={selection?.file.name} />
        </Stack>
      )}
      {selection && (
        <LocalVideo file={selection.file} onLoad={(durationSec) => setSelection({ ...selection, durationSec })} />
      )}
      {!selection && storageKey && <StoredVideo storageKey={storageKey} />}
    </LessonPanel>
  );
}
