import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import type { Conversation } from '../conversations/conversations.schemas.ts';
import { selectContactConversationPage, selectTimelinePage } from './contact-activity.repository.ts';
import type { ContactOverview, TimelineEntry } from './contact-activity.schemas.ts';
import { findContactOverview } from './contact-overview.repository.ts';
import { getContactIncludingDeleted } from './contacts.service.ts';

export async function getContactOverview(context: Context, contactId: string): Promise<ContactOverview> {
  return requireRecord(await findContactOverview(context, contactId), 'Contact');
}

// Rows prove that the contact is in the company; only an empty page needs the extra query for its 404.
async function authorizePage<TItem>(context: Context, contactId: string, page: Page<TItem>): Promise<Page<TItem>> {
  if (page.items.length === 0) await getContactIncludingDeleted(context, contactId);
  return page;
}

export async function listTimelineEntries(
  context: Context,
  contactId: string,
  query: PageQuery,
): Promise<Page<TimelineEntry>> {
  return authorizePage(context, contactId, await selectTimelinePage(context, contactId, query));
}

export async function listContactConversations(
  context: RequestContext,
  contactId: string,
  query: PageQuery,
): Promise<Page<Conversation>> {
  return authorizePage(context, contactId, await selectContactConversationPage(context, contactId, query));
}
