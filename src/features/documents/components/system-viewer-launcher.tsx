import { type ReactElement, useEffect } from 'react';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/overlays/toast.store';
import { EmptyState } from '@/components/states/empty-state';
import { formatFileSize } from '@/domains/attachments/attachment-format';
import { FORMAT_APPEARANCE } from '@/domains/documents/document-appearance';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { Document } from '@/infrastructure/api/generated';

function openSystemViewer(uri: string, mime: string): void {
  getAdapters()
    .fileTransfer.openFile(uri, mime)
    .catch(() => showToast({ message: translate('documents.systemViewer.failed'), isError: true }));
}

/** Opens the system's viewer at once, and stays behind it with a button that opens it again. */
export function SystemViewerLauncher({ document, uri }: { document: Document; uri: string }): ReactElement {
  const { t } = useTranslation();
  const { mime } = document;

  useEffect(() => openSystemViewer(uri, mime), [uri, mime]);

  return (
    <EmptyState
      {...FORMAT_APPEARANCE[document.format]}
      title={document.name}
      message={t('documents.systemViewer.message', { size: formatFileSize(t, document.sizeBytes) })}
      action={{
        label: t('documents.systemViewer.open'),
        icon: 'open-outline',
        onPress: () => openSystemViewer(uri, mime),
      }}
    />
  );
}
