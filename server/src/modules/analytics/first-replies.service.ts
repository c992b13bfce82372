import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { emitConversationChanged } from '../conversations/conversations.events.ts';
import {
  type ConversationRow,
  findConversationForUpdate,
  updateConversationRow,
} from '../conversations/conversations.repository.ts';
import { getMember } from '../members/members.service.ts';
import { findFirstUnansweredMessage, findMessage } from '../messages/messages.repository.ts';
import {
  deleteFirstReplyEvent,
  findEarliestValidReply,
  findFirstReplyEvent,
  updateFirstReplyEvent,
} from './first-replies.repository.ts';

/** For a failed or deleted reply. If it was the first, the next one counts instead, or the customer waits again. */
export async function revokeFirstReply(context: Context, conversationId: string, messageId: string): Promise<void> {
  await findConversationForUpdate(context, conversationId);
  const message = await findMessage(context, messageId);
  const event = message && (await findFirstReplyEvent(context, conversationId, message.sentAt));
  if (!event) return;

  const { waitingSince, occurredAt, reopenedAt } = event;
  const reply = await findEarliestValidReply(context, conversationId, waitingSince);
  if (reply && (reopenedAt === null || reply.sentAt < reopenedAt)) {
    if (reply.sentAt > occurredAt) await updateFirstReplyEvent(context, event, reply);
    return;
  }

  await deleteFirstReplyEvent(context, event.id);
  if (reopenedAt !== null) return;
  await updateConversationRow(context, conversationId, { hasFirstReply: false, waitingSince });
  emitConversationChanged(context, conversationId);
}

/** Returns whether the conversation has a valid reply from `waitingSince` on. */
async function recordRestoredFirstReply(
  context: Context,
  conversation: ConversationRow,
  waitingSince: Date,
): Promise<boolean> {
  const reply = await findEarliestValidReply(context, conversation.id, waitingSince);
  if (!reply) return false;

  const { id, name, role } = await getMember(context, reply.authorId);
  const data = { channelId: conversation.channelId, waitMs: context.clock.now().getTime() - waitingSince.getTime() };
  recordDomainEvent(
    { ...context, actor: { type: 'member', id, name, role } },
    { type: 'conversation.first_replied', entityId: conversation.id, data },
  );
  return true;
}

/** For a failed reply that was sent again or got a delivery receipt. It ends the wait that its failure resumed. */
export async function restoreFailedReply(context: Context, conversationId: string): Promise<void> {
  const conversation = await findConversationForUpdate(context, conversationId);
  if (!conversation?.waitingSince) return;

  const hasFirstReply =
    conversation.hasFirstReply || (await recordRestoredFirstReply(context, conversation, conversation.waitingSince));
  if (!hasFirstReply) return;

  const waitingSince = (await findFirstUnansweredMessage(context, conversationId))?.sentAt ?? null;
  await updateConversationRow(context, conversationId, { hasFirstReply, waitingSince });
  emitConversationChanged(context, conversationId);
}
