import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Column, Row } from '@/components/layout/stack';
import { type AttachmentFile, KIND_APPEARANCE } from '../attachment-file';
import { formatFileSize } from '../attachment-format';
import { useStyles } from './file-summary.styles';

interface FileSummaryProps {
  file: AttachmentFile;
  /** Replaces the file's size. */
  statusText?: string;
  isOnFill?: boolean;
}

export function FileSummary({ file, statusText, isOnFill }: FileSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.summary}>
      <IconTile {...KIND_APPEARANCE[file.kind]} size={36} />
      <Column style={styles.texts}>
        <AppText weight="semibold" color={isOnFill ? 'onFill' : 'text'} numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </AppText>
        <AppText variant="bodySmall" color={isOnFill ? 'onFillMuted' : 'textMuted'} numberOfLines={1}>
          {statusText ?? formatFileSize(t, file.sizeBytes)}
        </AppText>
      </Column>
    </Row>
  );
}
