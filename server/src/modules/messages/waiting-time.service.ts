import type { Context } from '../../infrastructure/context.ts';
import { emitConversationChanged } from '../conversations/conversations.events.ts';
import { setConversationColumns } from '../conversations/conversations.repository.ts';
import { findFirstUnansweredMessage } from './messages.repository.ts';
import type { CustomerMessage } from './messages.schemas.ts';

/**
 * For a reply that failed or was deleted. A customer who has no other answer is waiting again, since their own message.
 * The conversation must be locked.
 */
export async function restoreWaitingTime(
  context: Context,
  { conversationId, sequence, authorId }: Pick<CustomerMessage, 'conversationId' | 'sequence' | 'authorId'>,
): Promise<void> {
  if (authorId === null) return;
  const unansweredMessage = await findFirstUnansweredMessage(context, conversationId);
  if (!unansweredMessage || unansweredMessage.sequence > sequence) return;
  setConversationColumns(context, conversationId, { waitingSince: unansweredMessage.sentAt });
  emitConversationChanged(context, conversationId);
}
