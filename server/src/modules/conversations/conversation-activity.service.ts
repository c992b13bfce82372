import type { Context } from '../../infrastructure/context.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import { selectActivityPage } from './conversation-activity.repository.ts';
import type { ConversationActivity } from './conversation-activity.schemas.ts';
import { getConversationRow } from './conversations.service.ts';

export async function listConversationActivity(
  context: Context,
  conversationId: string,
  query: PageQuery,
): Promise<Page<ConversationActivity>> {
  const { id } = await getConversationRow(context, conversationId);
  return selectActivityPage(context, id, query);
}
