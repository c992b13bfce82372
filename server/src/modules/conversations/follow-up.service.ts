import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { defineJob, enqueueJob } from '../../infrastructure/jobs/job.ts';
import { emitConversationChanged } from './conversations.events.ts';
import { type ConversationRow, updateConversationRow } from './conversations.repository.ts';
import type { FollowUp } from './conversations.schemas.ts';

export const followUpTimerJob = defineJob<{ conversationId: string }>('conversations.follow_up_timer');

export function scheduleFollowUpTimer(context: Context, conversationId: string, runAt: Date): void {
  enqueueJob(context, followUpTimerJob, { conversationId }, { runAt, jobKey: `follow_up:${conversationId}` });
}

/** A follow-up is pending until its time, and due from then on. */
export function hasPendingFollowUp(context: Context, { followUpAt }: ConversationRow): boolean {
  return followUpAt !== null && followUpAt > context.clock.now();
}

/** Sets or reschedules the follow-up. `conversation` must be locked. Returns the updated row. */
export async function setFollowUp(
  context: Context,
  conversation: ConversationRow,
  { dueAt, isConditional }: FollowUp,
): Promise<ConversationRow> {
  const hasSameTime = conversation.followUpAt?.getTime() === dueAt.getTime();
  if (hasSameTime && conversation.isFollowUpConditional === isConditional) return conversation;

  recordDomainEvent(context, {
    type: 'conversation.follow_up_set',
    entityId: conversation.id,
    data: { followUpAt: dueAt.toISOString() },
  });
  scheduleFollowUpTimer(context, conversation.id, dueAt);
  emitConversationChanged(context, conversation.id);
  return updateConversationRow(context, conversation.id, {
    followUpAt: dueAt,
    followUpSetBy: getActorMemberId(context),
    isFollowUpConditional: isConditional,
  });
}

/** Cancels a pending follow-up or completes a due one. `conversation` must be locked. Returns the updated row. */
export async function clearFollowUp(context: Context, conversation: ConversationRow): Promise<ConversationRow> {
  if (conversation.followUpAt === null) return conversation;

  const isCancelled = hasPendingFollowUp(context, conversation) || context.actor.type === 'contact';
  recordDomainEvent(context, {
    type: isCancelled ? 'conversation.follow_up_cancelled' : 'conversation.follow_up_completed',
    entityId: conversation.id,
    data: { followUpAt: conversation.followUpAt.toISOString() },
  });
  emitConversationChanged(context, conversation.id);
  return updateConversationRow(context, conversation.id, {
    followUpAt: null,
    followUpSetBy: null,
    isFollowUpConditional: false,
  });
}
