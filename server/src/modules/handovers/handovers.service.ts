import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import type { RequestContext } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { assignConversation } from '../conversations/conversation-assignment.service.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { getConversationForUpdate } from '../conversations/conversations.service.ts';
import { createNote } from '../notes/notes.service.ts';
import { findNextShift } from '../shifts/shifts.repository.ts';
import { selectCheckedInColleagueIds, selectHandoverItems } from './handovers.repository.ts';
import { type Handover, type HandoverOffer, type HandoverResult, MAX_HANDOVER_COUNT } from './handovers.schemas.ts';

/** The assumed absence of a member who has no further shift. */
const DEFAULT_ABSENCE_HOURS = 24;

export async function getHandoverOffer(context: RequestContext): Promise<HandoverOffer> {
  const [nextShift, colleagueIds] = await Promise.all([
    findNextShift(context, context.actor.id),
    selectCheckedInColleagueIds(context),
  ]);
  const returnTime = nextShift?.start ?? addHours(context.clock.now(), DEFAULT_ABSENCE_HOURS);
  const items = await selectHandoverItems(context, returnTime, MAX_HANDOVER_COUNT + 1);
  return { items: items.slice(0, MAX_HANDOVER_COUNT), hasMoreItems: items.length > MAX_HANDOVER_COUNT, colleagueIds };
}

function canHandOver({ actor }: RequestContext, conversation: ConversationRow): boolean {
  const followUpOwnerId = conversation.followUpAt ? conversation.followUpSetBy : null;
  return conversation.status !== 'closed' && (conversation.assigneeId ?? followUpOwnerId) === actor.id;
}

/** Skips the conversations that are no longer the actor's, so a repeat changes nothing. */
export async function reassignConversations(
  context: RequestContext,
  { conversationIds, assigneeId, note }: Handover,
): Promise<HandoverResult> {
  const conversations: ConversationRow[] = [];
  // Locking in id order prevents a deadlock with a bulk update.
  for (const id of [...new Set(conversationIds)].sort()) {
    conversations.push(await getConversationForUpdate(context, id));
  }
  const ownConversations = conversations.filter((conversation) => canHandOver(context, conversation));
  const alreadyAssignedCount = conversations.filter((conversation) => conversation.assigneeId === assigneeId).length;

  if (ownConversations.length > 0 && !(await selectCheckedInColleagueIds(context)).includes(assigneeId)) {
    throw new ApiError('colleague_not_checked_in', 'assigneeId must be another checked-in member with inbox access.');
  }
  for (const conversation of ownConversations) {
    await assignConversation(context, conversation, assigneeId);
    if (note !== '') await createNote(context, { id: randomUUID(), conversationId: conversation.id, body: note });
  }
  return { reassignedCount: ownConversations.length + alreadyAssignedCount };
}
