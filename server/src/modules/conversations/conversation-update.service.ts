import type { Context, RequestContext } from '../../infrastructure/context.ts';
import type { ConversationStatus } from '../../infrastructure/database/schema.generated.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { assignConversation } from './conversation-assignment.service.ts';
import { setConversationStatus } from './conversation-status.service.ts';
import { addConversationTags, removeConversationTags } from './conversation-tags.service.ts';
import type { ConversationRow } from './conversations.repository.ts';
import type {
  BulkUpdateResult,
  ConversationChanges,
  ConversationConflict,
  ConversationDetail,
  ConversationUpdate,
} from './conversations.schemas.ts';
import { getConversation, getConversationForUpdate } from './conversations.service.ts';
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

async function applyChanges(context: Context, lockedRow: ConversationRow, changes: ConversationChanges): Promise<void> {
  const { assigneeId, addTagIds, removeTagIds, followUp } = changes;
  const status = getNextStatus(lockedRow, changes);

  let conversation = lockedRow;
  if (assigneeId !== undefined) conversation = await assignConversation(context, conversation, assigneeId);
  if (addTagIds?.length) await addConversationTags(context, conversation, addTagIds);
  if (removeTagIds?.length) await removeConversationTags(context, conversation, removeTagIds);
  if (followUp) conversation = await setFollowUp(context, conversation, followUp);
  if (followUp === null) conversation = await clearFollowUp(context, conversation);
  if (status) await setConversationStatus(context, conversation, status);
}

export async function updateConversation(
  context: RequestContext,
  conversationId: string,
  changes: ConversationChanges,
): Promise<ConversationDetail> {
  const conversation = await getConversationForUpdate(context, conversationId);
  const conflict = findConflict(context, conversation, changes);
  if (conflict) throw new ApiError(conflict, CONFLICT_MESSAGES[conflict]);

  await applyChanges(context, conversation, changes);
  return getConversation(context, conversationId);
}

/** Skips and reports each conversation that has a conflict. Any other refusal rolls back every update. */
export async function updateConversations(context: Context, updates: ConversationUpdate[]): Promise<BulkUpdateResult> {
  const skipped: BulkUpdateResult['skipped'] = [];
  // Locking in id order prevents a deadlock between overlapping requests.
  for (const { id, changes } of updates.toSorted((first, second) => first.id.localeCompare(second.id))) {
    const conversation = await getConversationForUpdate(context, id);
    const conflict = findConflict(context, conversation, changes);
    if (conflict) skipped.push({ id, conflict });
    else await applyChanges(context, conversation, changes);
  }
  return { skipped };
}
