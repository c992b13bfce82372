import type { ReactElement } from 'react';
import type { PdfViewerProps } from '@/infrastructure/adapters/pdf-viewer';

export function BrowserPdfViewer({ uri }: PdfViewerProps): ReactElement {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
