import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Column } from '@/components/layout/stack';
import { ProgressBar } from '@/components/states/progress-bar';
import { type AttachmentFile, KIND_APPEARANCE } from '../attachment-file';
import { formatFileSize } from '../attachment-format';
import { useStyles } from './file-preview.styles';

export function DownloadProgress({ file, percent }: { file: AttachmentFile; percent: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.download}>
      <Column gap="lg" align="center">
        <IconTile {...KIND_APPEARANCE[file.kind]} size={80} />
        <AppText color="textMuted" isCentered>
          {t('attachments.viewer.downloading')} · {formatFileSize(t, file.sizeBytes)}
        </AppText>
      </Column>
      <ProgressBar percent={percent} label={t('attachments.viewer.downloading')} />
    </Column>
  );
}
