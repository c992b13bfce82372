import type { Context } from '../../infrastructure/context.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  sequenceCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import type { NewRating, Rating } from './ratings.schemas.ts';

/** Returns the id of the rating that the customer gave since their last message. */
export async function findCurrentRatingId(
  context: Context,
  conversation: ConversationRow,
): Promise<string | undefined> {
  const rating = await context.database
    .selectFrom('conversationRatings')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('conversationId', '=', conversation.id)
    .where('lastInboundSequence', '=', conversation.lastInboundSequence)
    .executeTakeFirst();
  return rating?.id;
}

/** Newest first. */
export async function selectRatingPage(
  context: Context,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Rating>> {
  let query = context.database
    .selectFrom('conversationRatings')
    .select(['id', 'score', 'comment', 'createdAt', 'lastInboundSequence'])
    .where('companyId', '=', context.companyId)
    .where('conversationId', '=', conversationId)
    .orderBy('lastInboundSequence', 'desc');
  if (cursor) query = query.where('lastInboundSequence', '<', decodeCursor(cursor, sequenceCursorSchema)[0]);
  return createPage(await query.limit(limit + 1).execute(), limit, (rating) => [rating.lastInboundSequence]);
}

/** Returns false when the id is taken. */
export async function insertRating(
  context: Context,
  conversation: ConversationRow,
  rating: NewRating,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await context.database
    .insertInto('conversationRatings')
    .values({
      ...rating,
      companyId: context.companyId,
      conversationId: conversation.id,
      lastInboundSequence: conversation.lastInboundSequence,
      createdAt: context.clock.now(),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}
