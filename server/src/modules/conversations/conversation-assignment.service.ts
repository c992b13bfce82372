import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { hasInboxAccess } from '../members/members.policy.ts';
import type { Member } from '../members/members.schemas.ts';
import { getMember, getOptionalMember } from '../members/members.service.ts';
import { emitConversationChanged } from './conversations.events.ts';
import {
  type ConversationRow,
  selectUnfinishedConversationsForUpdate,
  setConversationColumns,
} from './conversations.repository.ts';

/** `conversation` must be locked. Returns the updated row. */
export function setConversationAssignee(
  context: Context,
  conversation: ConversationRow,
  assignee: Member | null,
): ConversationRow {
  const assigneeId = assignee?.id ?? null;
  if (assigneeId === conversation.assigneeId) return conversation;
  if (assignee && !hasInboxAccess(assignee)) {
    throw new ApiError('assignee_unavailable', 'assigneeId must be an active member with the role agent or above.');
  }

  recordDomainEvent(context, {
    type: 'conversation.assigned',
    entityId: conversation.id,
    data: { assigneeId, previousAssigneeId: conversation.assigneeId },
  });
  emitConversationChanged(context, conversation.id);
  setConversationColumns(context, conversation.id, { assigneeId });
  return { ...conversation, assigneeId };
}

/** `conversation` must be locked. Returns the updated row. */
export async function assignConversation(
  context: Context,
  conversation: ConversationRow,
  assigneeId: string | null,
): Promise<ConversationRow> {
  return setConversationAssignee(context, conversation, await getOptionalMember(context, assigneeId));
}

/** Unassigns the open and snoozed conversations of a member who no longer has inbox access. */
export async function unassignFormerAgent(context: Context, memberId: string): Promise<void> {
  if (hasInboxAccess(await getMember(context, memberId))) return;
  for (const conversation of await selectUnfinishedConversationsForUpdate(context, memberId)) {
    await assignConversation(context, conversation, null);
  }
}

/** A closed conversation keeps its assignee for history, who may have lost inbox access since. */
export async function clearUnavailableAssignee(
  context: Context,
  conversation: ConversationRow,
): Promise<ConversationRow> {
  if (conversation.assigneeId === null) return conversation;
  const assignee = await getMember(context, conversation.assigneeId);
  return hasInboxAccess(assignee) ? conversation : assignConversation(context, conversation, null);
}
