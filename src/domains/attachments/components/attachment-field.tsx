import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { FieldError } from '@/components/forms/field-error';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { ProgressBar } from '@/components/states/progress-bar';
import { Spinner } from '@/components/states/spinner';
import { useIsOnline } from '@/infrastructure/network/network.store';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { removeDraftFiles, useDraftFiles } from '../draft-files.store';
import { uploadFile, useUploadStore } from '../uploads.service';
import { useStyles } from './attachment-field.styles';
import { AttachmentMenu } from './attachment-menu';
import { FileSummary } from './file-summary';
import { ViewerLink } from './viewer-link';

// The upload's status shows a failure, so the rejection needs no handling.
function startUpload(file: LocalFile): void {
  uploadFile(file).catch(() => undefined);
}

function UploadCard({ file, onRemove }: { file: LocalFile; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { state, percent = 0 } = useUploadStore((statuses) => statuses[file.storageKey]) ?? {};
  const hasFailed = state === 'failed' && isOnline;
  const pendingText = state === 'uploading' ? t('attachments.uploading', { percent }) : t('attachments.waiting');

  useEffect(() => {
    if (isOnline) startUpload(file);
  }, [file, isOnline]);

  return (
    <Card style={styles.card}>
      <Row>
        <ViewerLink file={file} style={styles.summary}>
          <FileSummary file={file} statusText={state === 'uploaded' || hasFailed ? undefined : pendingText} />
        </ViewerLink>
        <View style={styles.actions}>
          {hasFailed && <IconButton icon="refresh" label={t('common.retry')} onPress={() => startUpload(file)} />}
          <IconButton
            variant="muted"
            icon="close"
            label={t('attachments.remove', { name: file.name })}
            onPress={onRemove}
          />
        </View>
      </Row>
      {state === 'uploading' && <ProgressBar percent={percent} label={pendingText} />}
      {hasFailed && <FieldError message={t('attachments.uploadFailed')} />}
    </Card>
  );
}

/**
 * A form's attachments, which upload while the form is filled in and survive a restart. On submit, the form
 * awaits `uploadFiles` for its `useDraftFiles`, and after success calls `removeDraftFiles`.
 */
export function AttachmentField({ draftKey, label }: { draftKey: string; label?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const files = useDraftFiles(draftKey);

  return (
    <Column gap="sm">
      <AppText variant="bodySmall" weight="semibold">
        {label ?? t('attachments.title')}
      </AppText>
      {files.map((file) => (
        <UploadCard key={file.storageKey} file={file} onRemove={() => removeDraftFiles(draftKey, [file])} />
      ))}
      <AttachmentMenu
        draftKey={draftKey}
        renderTrigger={(openMenu, isBusy) => (
          <Touchable disabled={isBusy} onPress={() => openMenu()} style={styles.addButton}>
            {isBusy ? <Spinner /> : <Icon name="add-circle" size={20} color="primary" />}
            <AppText weight="semibold" color="primary">
              {t('attachments.add')}
            </AppText>
          </Touchable>
        )}
      />
    </Column>
  );
}
