import type { RequestContext } from '../../infrastructure/context.ts';
import { findChatMessage } from '../chat/chat-message-view.repository.ts';
import type { ChatMessage } from '../chat/chat-messages.schemas.ts';
import { postChatMessage } from '../chat/chat-messages.service.ts';
import type { DocumentShare } from './documents.schemas.ts';
import { getDocument } from './documents.service.ts';

/** The message holds only the document's id. Each reader loads the name with their own access. */
export async function shareDocument(
  context: RequestContext,
  documentId: string,
  { id, threadId }: DocumentShare,
): Promise<ChatMessage> {
  // A retry returns the first result, even if the document has since been hidden or deleted.
  const existingMessage = await findChatMessage(context, id);
  if (!existingMessage) await getDocument(context, documentId);
  return postChatMessage(context, threadId, { id, body: '', details: { document: { id: documentId } } });
}
