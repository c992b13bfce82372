import { Box, CloseButton, Group, Paper, Progress, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle } from 'react-icons/io5';
import { formatFileSize } from '../../../widget/file-size.ts';
import { getErrorText } from '../../api/api-error.ts';
import { getLocale } from '../../i18n/i18n.ts';
import type { QueuedUpload } from './use-upload-queue.hook.ts';

interface UploadRowProps {
  upload: QueuedUpload;
  canRemove: boolean;
  onRemove: (upload: QueuedUpload) => void;
  /** Shown beside the upload's error. */
  errorAction?: ReactNode;
}

export function UploadRow({ upload, canRemove, onRemove, errorAction }: UploadRowProps): ReactElement {
  const { file, percent, isSaved, error } = upload;
  const { t } = useTranslation();

  return (
    <Paper withBorder p="sm">
      <Stack gap="xs">
        <Group gap="sm" wrap="nowrap">
          <Box flex={1} miw={0}>
            <Text size="sm" fw={600} truncate>
              {file.name}
            </Text>
            <Text size="sm" c="dimmed">
              {formatFileSize(file.size, getLocale())}
              {percent !== undefined && ` · ${t('documents.upload.progress', { percent })}`}
              {isSaved && ` · ${t('documents.upload.saved')}`}
            </Text>
          </Box>
          {isSaved && <IoCheckmarkCircle size={22} color="var(--kontor-success)" />}
          {!isSaved && canRemove && (
            <CloseButton
              size="lg"
              aria-label={t('documents.upload.remove', { name: file.name })}
              onClick={() => onRemove(upload)}
            />
          )}
        </Group>
        {percent !== undefined && <Progress aria-label={file.name} value={percent} size="sm" />}
        {error !== undefined && (
          <Group gap="sm" wrap="nowrap">
            <Text role="alert" flex={1} size="sm" c="var(--kontor-danger)">
              {getErrorText(error)}
            </Text>
            {errorAction}
          </Group>
        )}
      </Stack>
    </Paper>
  );
}
