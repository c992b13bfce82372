import type { Context } from '../../infrastructure/context.ts';
import type { ConversationStatus } from '../../infrastructure/database/schema.generated.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { getOptionalMember } from '../members/members.service.ts';
import { setConversationAssignee } from './conversation-assignment.service.ts';
import { setConversationStatus } from './conversation-status.service.ts';
import { addConversationTags, removeConversationTags } from './conversation-tags.service.ts';
import type { ConversationRow } from './conversations.repository.ts';
import type {
  BulkUpdateResult,
  ConversationChanges,
  ConversationConflict,
  ConversationUpdate,
} from './conversations.schemas.ts';
import { getConversationForUpdate } from './conversations.service.ts';
import { clearFollowUp, hasPendingFollowUp, setFollowUp } from './follow-up.service.ts';

const CONFLICT_MESSAGES: Record<ConversationConflict, string> = {
  unseen_customer_message: 'The conversation has a customer message after lastSeenSequence.',
  follow_up_pending: 'Closing a conversation with a pending follow-up requires followUp: null.',
};

/** Finds what `changes` would hide without the member's knowledge. */
function findConflict(
  context: Context,
  conversation: ConversationRow,
  { status, followUp, lastSeenSequence = conversation.lastSequence }: ConversationChanges,
): ConversationConflict | undefined {
  if (status !== 'closed' && status !== 'snoozed') return undefined;
  if (conversation.lastInboundSequence > lastSeenSequence) return 'unseen_customer_message';
  if (status === 'closed' && followUp !== null && hasPendingFollowUp(context, conversation)) return 'follow_up_pending';
  return undefined;
}

/** A snoozed conversation always has a follow-up, and a closed one never has. */
function getNextStatus(conversation: ConversationRow, changes: ConversationChanges): ConversationStatus | undefined {
  if (changes.status) return changes.status;
  if (conversation.status === 'snoozed' && changes.followUp === null) return 'open';
  if (conversation.status === 'closed' && changes.followUp) return 'open';
  return undefined;
}

/** Changes nothing when it returns a conflict. */
async function applyChanges(
  context: Context,
  conversationId: string,
  changes: ConversationChanges,
): Promise<ConversationConflict | undefined> {
  const { assigneeId, addTagIds, removeTagIds, followUp } = changes;
  const [lockedRow, assignee] = await Promise.all([
    getConversationForUpdate(context, conversationId),
    getOptionalMember(context, assigneeId),
  ]);
  if (lockedRow.isContactDeleted) throw new ApiError('not_found', 'Conversation not found.');
  const conflict = findConflict(context, lockedRow, changes);
  if (conflict) return conflict;

  const status = getNextStatus(lockedRow, changes);
  let conversation = lockedRow;
  if (assigneeId !== undefined) conversation = setConversationAssignee(context, conversation, assignee);
  if (addTagIds?.length) await addConversationTags(context, conversation, addTagIds);
  if (removeTagIds?.length) await removeConversationTags(context, conversation, removeTagIds);
  if (followUp) conversation = await setFollowUp(context, conversation, followUp);
  if (followUp === null) conversation = await clearFollowUp(context, conversation);
  if (status) await setConversationStatus(context, conversation, status);
  return undefined;
}

export async function updateConversation(
  context: Context,
  conversationId: string,
  changes: ConversationChanges,
): Promise<void> {
  const conflict = await applyChanges(context, conversationId, changes);
  if (conflict) throw new ApiError(conflict, CONFLICT_MESSAGES[conflict]);
}

/** Skips and reports each conversation that has a conflict. Any other refusal rolls back every update. */
export async function updateConversations(context: Context, updates: ConversationUpdate[]): Promise<BulkUpdateResult> {
  const skipped: BulkUpdateResult['skipped'] = [];
  // Locking in id order prevents a deadlock between overlapping requests.
  for (const { id, changes } of updates.toSorted((first, second) => first.id.localeCompare(second.id))) {
    const conflict = await applyChanges(context, id, changes);
    if (conflict) skipped.push({ id, conflict });
  }
  return { skipped };
}
