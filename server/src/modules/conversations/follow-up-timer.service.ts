import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { hasInboxAccess } from '../members/members.policy.ts';
import { getMember } from '../members/members.service.ts';
import { setConversationStatus } from './conversation-status.service.ts';
import { emitConversationChanged } from './conversations.events.ts';
import { type ConversationRow, findConversationForUpdate, updateConversationRow } from './conversations.repository.ts';
import { scheduleFollowUpTimer } from './follow-up.service.ts';

async function findRecipientId(context: Context, conversation: ConversationRow): Promise<string | null> {
  for (const memberId of [conversation.assigneeId, conversation.followUpSetBy]) {
    if (memberId !== null && hasInboxAccess(await getMember(context, memberId))) return memberId;
  }
  return null;
}

/** Records the event once per follow-up time, however often the timer runs. */
async function recordFollowUpDue(context: Context, conversation: ConversationRow, followUpAt: Date): Promise<void> {
  if (conversation.notifiedFollowUpAt?.getTime() === followUpAt.getTime()) return;

  await updateConversationRow(context, conversation.id, { notifiedFollowUpAt: followUpAt });
  recordDomainEvent(context, {
    type: 'conversation.follow_up_due',
    entityId: conversation.id,
    data: { followUpAt: followUpAt.toISOString(), recipientId: await findRecipientId(context, conversation) },
  });
  emitConversationChanged(context, conversation.id);
}

export async function runFollowUpTimer(context: Context, conversationId: string): Promise<void> {
  const conversation = await findConversationForUpdate(context, conversationId);
  if (!conversation || conversation.status === 'closed') return;

  const { followUpAt } = conversation;
  if (followUpAt !== null && followUpAt > context.clock.now()) {
    scheduleFollowUpTimer(context, conversationId, followUpAt);
    return;
  }

  if (followUpAt !== null) await recordFollowUpDue(context, conversation, followUpAt);
  if (conversation.status === 'snoozed') await setConversationStatus(context, conversation, 'open');
}
