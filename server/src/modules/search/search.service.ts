import type { Context } from '../../infrastructure/context.ts';
import type { Page } from '../../infrastructure/http/pagination.ts';
import { createExcerpt } from '../../infrastructure/search/excerpt.ts';
import type { Excerpt } from '../../infrastructure/search/search.schemas.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { selectMessageMatchPage, selectNoteMatchPage, selectThreadMatchPage } from './search.repository.ts';
import type { MessageMatch, MessageSearchQuery, NoteMatch, SearchQuery } from './search.schemas.ts';

export function replaceBodiesWithExcerpts<TRow extends { body: string }>(
  page: Page<TRow>,
  term: string,
): Page<Omit<TRow, 'body'> & { excerpt: Excerpt }> {
  return { ...page, items: page.items.map(({ body, ...row }) => ({ ...row, excerpt: createExcerpt(body, term) })) };
}

export async function searchMessages(
  context: Context,
  { conversationId, ...query }: MessageSearchQuery,
): Promise<Page<MessageMatch>> {
  if (!conversationId) return replaceBodiesWithExcerpts(await selectMessageMatchPage(context, query), query.term);
  const conversation = await getConversationRow(context, conversationId);
  return replaceBodiesWithExcerpts(await selectThreadMatchPage(context, conversation.id, query), query.term);
}

export async function searchNotes(context: Context, query: SearchQuery): Promise<Page<NoteMatch>> {
  return replaceBodiesWithExcerpts(await selectNoteMatchPage(context, query), query.term);
}
