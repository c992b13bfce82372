import type { ReactElement } from 'react';
import type { ChatMessage } from '@/infrastructure/api/generated';
import { findLinkedDocumentId } from '../document-link';
import { DocumentCard } from './document-card';

interface DocumentMessageContentProps {
  message: ChatMessage;
  onLongPress?: () => void;
}

/** The card of a document that was shared to a chat, or whose link was pasted into one. */
export function DocumentMessageContent({ message, onLongPress }: DocumentMessageContentProps): ReactElement | null {
  const documentId = message.details.document?.id ?? findLinkedDocumentId(message.body);
  return documentId ? <DocumentCard documentId={documentId} onLongPress={onLongPress} /> : null;
}
