import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { ProgressBar } from '@/components/states/progress-bar';
import type { AttachmentFile } from '../attachment-file';
import { type UploadStatus, useUploadStore } from '../uploads.service';
import { useStyles } from './upload-progress.styles';

interface UploadProgressProps {
  files: AttachmentFile[];
  isOnFill: boolean;
  onCancel: () => void;
}

function getTotalPercent(files: AttachmentFile[], statuses: Record<string, UploadStatus | undefined>): number {
  let totalBytes = 0;
  let weightedPercent = 0;
  for (const { storageKey, sizeBytes } of files) {
    totalBytes += sizeBytes;
    weightedPercent += sizeBytes * (statuses[storageKey]?.percent ?? 0);
  }
  return totalBytes > 0 ? Math.floor(weightedPercent / totalBytes) : 0;
}

/** Disappears once every file is uploaded: from then on the message may have arrived, and cannot be cancelled. */
export function UploadProgress({ files, isOnFill, onCancel }: UploadProgressProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const statuses = useUploadStore();
  const states = files.map(({ storageKey }) => statuses[storageKey]?.state);
  if (states.every((state) => state === 'uploaded')) return null;

  const percent = getTotalPercent(files, statuses);
  const label = states.includes('uploading') ? t('attachments.uploading', { percent }) : t('attachments.waiting');
  return (
    <Row gap="xs" style={styles.row}>
      <Column gap="xs" isFlexible>
        <AppText variant="caption" color={isOnFill ? 'onFillMuted' : 'textMuted'}>
          {label}
        </AppText>
        <ProgressBar percent={percent} label={label} color={isOnFill ? 'onFill' : 'primary'} />
      </Column>
      <Touchable aria-label={t('attachments.cancelUpload')} onPress={() => onCancel()} style={styles.cancelButton}>
        <Icon name="close-circle" color={isOnFill ? 'onFill' : 'textMuted'} />
      </Touchable>
    </Row>
  );
}
