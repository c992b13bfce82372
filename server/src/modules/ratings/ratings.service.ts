import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom } from '../../infrastructure/realtime/rooms.ts';
import { emitSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { isContactBlockedOrDeleted } from '../contacts/contact-blocking.repository.ts';
import { type ConversationRow, findConversationRow } from '../conversations/conversations.repository.ts';
import { getConversationForUpdate, getConversationRow } from '../conversations/conversations.service.ts';
import { getVisitorRoom } from '../webchat/webchat.events.ts';
import { findVisitorConversationId } from '../webchat/webchat.repository.ts';
import type { VisitorContext } from '../webchat/webchat-sessions.service.ts';
import { ratingRequestEvent } from './ratings.events.ts';
import { findCurrentRatingId, insertRating, selectRatingPage } from './ratings.repository.ts';
import type { NewRating, Rating, RatingRequest } from './ratings.schemas.ts';

// Blocking or deleting a contact also closes its conversations.
async function canRateConversation(context: Context, { status, contactId }: ConversationRow): Promise<boolean> {
  return status === 'closed' && !(await isContactBlockedOrDeleted(context, contactId));
}

async function getRatingRequest(context: Context, conversation: ConversationRow): Promise<RatingRequest> {
  if (!(await canRateConversation(context, conversation))) return { state: 'not_requested' };
  return { state: (await findCurrentRatingId(context, conversation)) ? 'submitted' : 'requested' };
}

export async function getVisitorRatingRequest(context: VisitorContext): Promise<RatingRequest> {
  const conversationId = await findVisitorConversationId(context, context.visitor.id);
  if (!conversationId) return { state: 'not_requested' };
  return getRatingRequest(context, await getConversationRow(context, conversationId));
}

export async function emitRatingRequest(context: Context, conversationId: string): Promise<void> {
  const conversation = await findConversationRow(context, conversationId);
  if (conversation?.channel !== 'webchat') return;
  const ratingRequest = await getRatingRequest(context, conversation);
  emitSocketEvent(context, ratingRequestEvent, getVisitorRoom(conversation.identityExternalId), ratingRequest);
}

export async function rateConversation(context: Context, conversationId: string, rating: NewRating): Promise<void> {
  const conversation = await getConversationForUpdate(context, conversationId);
  const existingRatingId = await findCurrentRatingId(context, conversation);
  if (existingRatingId === rating.id) return;
  if (existingRatingId || !(await canRateConversation(context, conversation))) {
    throw new ApiError('rating_not_requested', 'A conversation can be rated once, while it is closed.');
  }

  const isInserted = await insertRating(context, conversation, rating);
  if (!isInserted) throw new ApiError('id_conflict', 'The id belongs to another rating.');
  const contactContext: Context = { ...context, actor: { type: 'contact', id: conversation.contactId } };
  recordDomainEvent(contactContext, {
    type: 'conversation.rated',
    entityId: conversationId,
    data: { ratingId: rating.id, score: rating.score, assigneeId: conversation.assigneeId },
  });
  emitResourceChanged(context, getInboxRoom(context.companyId), {
    resource: 'conversation_rating',
    id: conversationId,
  });
  emitSocketEvent(context, ratingRequestEvent, getVisitorRoom(conversation.identityExternalId), { state: 'submitted' });
}

export async function submitVisitorRating(context: VisitorContext, rating: NewRating): Promise<void> {
  const conversationId = await findVisitorConversationId(context, context.visitor.id);
  if (!conversationId) throw new ApiError('rating_not_requested', 'The visitor has no conversation.');
  await rateConversation(context, conversationId, rating);
}

export async function listRatings(context: Context, conversationId: string, query: PageQuery): Promise<Page<Rating>> {
  await getConversationRow(context, conversationId);
  return selectRatingPage(context, conversationId, query);
}
