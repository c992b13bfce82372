import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ErrorView } from '@/components/states/error-view';
import { DownloadProgress } from '@/domains/attachments/components/download-progress';
import { FilePreview } from '@/domains/attachments/components/file-preview';
import { shareAttachment } from '@/domains/attachments/downloads.service';
import { useFileUri } from '@/domains/attachments/hooks/use-file-uri.hook';
import type { ScreenProps } from '@/domains/routes/route-params';
import { DarkThemeScope } from '../components/dark-theme-scope';

export function AttachmentViewerScreen({ route }: ScreenProps<'AttachmentViewer'>): ReactElement {
  const { file } = route.params;
  const { t } = useTranslation();
  const { uri, error, percent, retryDownload } = useFileUri(file, 'original');
  const ThemeScope = file.kind === 'image' || file.kind === 'video' ? DarkThemeScope : Fragment;

  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('attachments.share')}
      isDisabled={!uri}
      onPress={() => void shareAttachment(file)}
    />
  );

  return (
    <ThemeScope>
      <Screen header={<DetailHeader title={file.name} actions={shareButton} />}>
        {uri !== undefined && <FilePreview file={file} uri={uri} />}
        {error && (
          <ErrorView
            title={t('attachments.viewer.downloadFailed')}
            error={error}
            onRetry={() => Promise.resolve(retryDownload())}
          />
        )}
        {!uri && !error && <DownloadProgress file={file} percent={percent} />}
      </Screen>
    </ThemeScope>
  );
}
