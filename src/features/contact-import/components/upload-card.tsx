import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Column } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { ProgressBar } from '@/components/states/progress-bar';
import { useImportUpload } from '../hooks/use-import-upload.hook';
import { IntroCard } from './intro-card';

export function UploadCard(): ReactElement {
  const { t } = useTranslation();
  const { chooseFile, isPending, uploadStatus, errorText } = useImportUpload();
  const progressLabel = t(
    uploadStatus?.state === 'uploaded' ? 'contactImport.upload.reading' : 'contactImport.upload.uploading',
  );
  return (
    <IntroCard icon="cloud-upload" title={t('contactImport.upload.title')} message={t('contactImport.upload.message')}>
      {errorText !== undefined && <Banner isRounded tone="danger" icon="alert-circle-outline" message={errorText} />}
      {uploadStatus && <ProgressBar percent={uploadStatus.percent} label={progressLabel} />}
      <Column gap="sm">
        <Button
          icon="document-outline"
          label={uploadStatus ? progressLabel : t('contactImport.upload.chooseFile')}
          isLoading={isPending}
          onPress={chooseFile}
        />
        <AppText variant="caption" color="textMuted" isCentered>
          {t('contactImport.upload.limits')}
        </AppText>
      </Column>
    </IntroCard>
  );
}
