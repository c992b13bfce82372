import { hasPendingFollowUp } from '@/domains/follow-ups/follow-up-times';
import type { Conversation, ConversationChanges } from '@/infrastructure/api/generated';

/** A conversation as it was when the member began an action, with the last message that they had seen. */
export type ActionTarget = Conversation & { lastSeenSequence: number };

/** A list row shows the last message. */
export function createListTarget(conversation: Conversation): ActionTarget {
  return { ...conversation, lastSeenSequence: conversation.lastSequence };
}

/** Predicts the values that the server stores for `changes`. */
export function getOptimisticValues(conversation: Conversation, changes: ConversationChanges): Partial<Conversation> {
  const { status, assigneeId, followUp, addTagIds = [], removeTagIds = [] } = changes;
  const values: Partial<Conversation> = {
    tagIds: [...conversation.tagIds, ...addTagIds].filter((tagId) => !removeTagIds.includes(tagId)),
  };
  if (status !== undefined) values.status = status;
  if (assigneeId !== undefined) values.assigneeId = assigneeId;
  if (followUp !== undefined || status === 'closed') {
    values.followUpAt = followUp?.dueAt ?? null;
    values.isFollowUpConditional = followUp?.isConditional ?? false;
  }
  return values;
}

/** Returns the changes that restore `target` after `changes`. */
export function invertChanges(target: ActionTarget, changes: ConversationChanges): ConversationChanges {
  const { status, followUpAt, isFollowUpConditional } = target;
  const inverse: ConversationChanges = { addTagIds: changes.removeTagIds, removeTagIds: changes.addTagIds };
  if (changes.assigneeId !== undefined) inverse.assigneeId = target.assigneeId;
  if (changes.status !== undefined || changes.followUp !== undefined) {
    inverse.status = status === 'snoozed' && !hasPendingFollowUp(target) ? 'open' : status;
    inverse.followUp = followUpAt === null ? null : { dueAt: followUpAt, isConditional: isFollowUpConditional };
    inverse.lastSeenSequence = target.lastSeenSequence;
  }
  return inverse;
}
