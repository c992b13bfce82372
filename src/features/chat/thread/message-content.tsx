import type { ComponentType, ReactElement } from 'react';
import { DocumentMessageContent } from '@/domains/documents/components/document-message-content';
import type { ChatMessage } from '@/infrastructure/api/generated';
import { CallEntry } from './call-entry';

interface MessageContentProps {
  message: ChatMessage;
  /** For the member's own bubble, which is filled. */
  isOnFill: boolean;
  /** Opens the message's menu. Pressable content passes it on, since it receives the bubble's touches. */
  onLongPress?: () => void;
}

const CONTENT_VIEWS: ComponentType<MessageContentProps>[] = [
  // One per line. Each draws one key of `message.details`, and returns null for a message without it.
  CallEntry,
  DocumentMessageContent,
];

/** What a bubble shows besides text and files. */
export function MessageContent(props: MessageContentProps): ReactElement[] {
  return CONTENT_VIEWS.map((ContentView, index) => <ContentView key={index} {...props} />);
}
