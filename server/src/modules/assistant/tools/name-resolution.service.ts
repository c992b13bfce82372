import type { RequestContext } from '../../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../../infrastructure/http/api-error.ts';
import { searchTermSchema } from '../../../infrastructure/search/search.schemas.ts';
import { selectMatchingContacts } from '../../contacts/contact-list.repository.ts';
import { listTicketCategories } from '../../ticket-categories/ticket-categories.service.ts';
import type { ConversationReference } from '../cards.schemas.ts';
import type { NamedRecord } from '../proposals.schemas.ts';
import { findLatestConversation, selectColleaguesByName } from './name-resolution.repository.ts';
import { createTextInputSchema } from './tool.ts';

/* Tools take names instead of ids: small models miscopy UUIDs, and a name saves a round of tool calls. */

const MAX_CANDIDATE_COUNT = 20;

export const contactInputSchema = createTextInputSchema(searchTermSchema).describe('Name, company, email or phone');

function hasName(record: NamedRecord, name: string): boolean {
  return record.name.localeCompare(name, 'en', { sensitivity: 'base' }) === 0;
}

/** An exact name wins over partial matches. */
function requireSingleMatch(candidates: NamedRecord[], search: string, entityName: string): NamedRecord {
  const exactMatches = candidates.filter((candidate) => hasName(candidate, search));
  const matches = exactMatches.length > 0 ? exactMatches : candidates;
  if (matches.length > 1) {
    throw new ApiError('not_found', `${entityName} is ambiguous: several match. Ask the member which one they mean.`);
  }
  const { id, name } = requireRecord(matches[0], entityName);
  return { id, name };
}

export async function resolveContact(context: RequestContext, search: string): Promise<NamedRecord> {
  return requireSingleMatch(await selectMatchingContacts(context, search, MAX_CANDIDATE_COUNT), search, 'Contact');
}

export async function resolveColleague(context: RequestContext, name: string): Promise<NamedRecord> {
  return requireSingleMatch(await selectColleaguesByName(context, name, MAX_CANDIDATE_COUNT), name, 'Colleague');
}

export async function resolveConversation(context: RequestContext, search: string): Promise<ConversationReference> {
  const contact = await resolveContact(context, search);
  const conversation = requireRecord(await findLatestConversation(context, contact.id), 'Conversation');
  return { ...conversation, contactId: contact.id, contactName: contact.name };
}

export async function resolveCategory(context: RequestContext, name: string): Promise<NamedRecord> {
  const { items: categories } = await listTicketCategories(context);
  const category = categories.find((candidate) => hasName(candidate, name));
  if (category) return { id: category.id, name: category.name };

  const validNames = JSON.stringify(categories.map((candidate) => candidate.name));
  throw new ApiError('invalid_input', `category: expected one of ${validNames}`);
}
