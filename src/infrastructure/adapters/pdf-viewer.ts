import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** A file on the device. */
  uri: string;
  /** Called for a corrupt or password-protected document. */
  onError: () => void;
}

/** Fills its parent with scrollable, zoomable pages. */
export type PdfViewer = ComponentType<PdfViewerProps>;
