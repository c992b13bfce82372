import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorView } from '@/components/states/error-view';
import { DownloadProgress } from '@/domains/attachments/components/download-progress';
import { FilePreview } from '@/domains/attachments/components/file-preview';
import { useDownload } from '@/domains/attachments/hooks/use-download.hook';
import { type Document, recordDocumentView } from '@/infrastructure/api/generated';
import { loadDocumentUri } from '../offline-copies.service';
import { SystemViewerLauncher } from './system-viewer-launcher';

export function DocumentContent({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { id: documentId, storageKey } = document;
  const { uri, error, percent, retryDownload } = useDownload(storageKey, (options) =>
    loadDocumentUri(document, options),
  );

  useEffect(() => {
    // A view only orders the recent documents, so a failure must not interrupt reading.
    recordDocumentView({ path: { documentId } }).catch(() => undefined);
  }, [documentId]);

  if (error) {
    return (
      <ErrorView title={t('documents.openError')} error={error} onRetry={() => Promise.resolve(retryDownload())} />
    );
  }
  if (uri === undefined) return <DownloadProgress file={document} percent={percent} />;
  return <FilePreview file={document} uri={uri} fallback={<SystemViewerLauncher document={document} uri={uri} />} />;
}
