import type { RequestContext } from '../../infrastructure/context.ts';
import { assignConversation } from './conversation-assignment.service.ts';
import { setConversationStatus } from './conversation-status.service.ts';
import type { ConversationChanges, ConversationDetail } from './conversations.schemas.ts';
import { getConversation, getConversationForUpdate } from './conversations.service.ts';

export async function updateConversation(
  context: RequestContext,
  conversationId: string,
  { assigneeId, status }: ConversationChanges,
): Promise<ConversationDetail> {
  let conversation = await getConversationForUpdate(context, conversationId);
  if (assigneeId !== undefined) conversation = await assignConversation(context, conversation, assigneeId);
  if (status !== undefined) await setConversationStatus(context, conversation, status);
  return getConversation(context, conversationId);
}
