import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/states/empty-state';
import { type AttachmentFile, KIND_APPEARANCE } from '../attachment-file';
import { formatFileSize } from '../attachment-format';
import { shareAttachment } from '../downloads.service';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import { VideoPreview } from './video-preview';
import { ZoomableImage } from './zoomable-image';

interface FilePreviewProps {
  file: AttachmentFile;
  uri: string;
  /** For a file that cannot be shown. The default offers it to other apps. */
  fallback?: ReactElement;
}

/** Shows a downloaded file. */
export function FilePreview({ file, uri, fallback }: FilePreviewProps): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const { PdfViewer } = getAdapters();
  const viewerProps = { uri, onError: (): void => setHasFailed(true) };
  const aspectRatio = file.width && file.height ? file.width / file.height : undefined;

  switch (hasFailed ? 'file' : file.kind) {
    case 'image':
      return <ZoomableImage {...viewerProps} label={file.name} aspectRatio={aspectRatio} />;
    case 'pdf':
      return <PdfViewer {...viewerProps} />;
    case 'video':
    case 'audio':
      return <VideoPreview {...viewerProps} />;
    case 'file':
      if (fallback) return fallback;
      return (
        <EmptyState
          {...KIND_APPEARANCE[file.kind]}
          title={t('attachments.viewer.noPreview')}
          message={`${file.name} · ${formatFileSize(t, file.sizeBytes)}`}
          action={{
            label: t('attachments.viewer.openElsewhere'),
            icon: 'share-outline',
            onPress: () => void shareAttachment(file),
          }}
        />
      );
  }
}
