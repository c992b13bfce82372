import { type ReactElement, useCallback, useState } from 'react';
import type { Document } from '@/infrastructure/api/generated';
import { ShareSheet } from '../components/share-sheet';

interface ShareSheetControl {
  /** Keeps its identity, for memoized rows. */
  openShareSheet: (document: Document) => void;
  shareSheet: ReactElement | undefined;
}

export function useShareSheet(): ShareSheetControl {
  // The document stays set after the sheet closes, for the closing animation and the chat picker.
  const [document, setDocument] = useState<Document>();
  const [isOpen, setIsOpen] = useState(false);

  const openShareSheet = useCallback((selectedDocument: Document) => {
    setDocument(selectedDocument);
    setIsOpen(true);
  }, []);

  return {
    openShareSheet,
    shareSheet: document && <ShareSheet document={document} isOpen={isOpen} onClose={() => setIsOpen(false)} />,
  };
}
