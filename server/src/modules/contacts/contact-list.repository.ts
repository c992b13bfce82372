import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import {
  createJsonPageBuilder,
  type JsonPage,
  selectJsonPage,
} from '../../infrastructure/database/json-page.repository.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { decodeCursor, textCursorSchema, timeCursorSchema } from '../../infrastructure/http/pagination.ts';
import { buildTextMatch } from '../../infrastructure/search/text-match.repository.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { buildContactQuery } from './contacts.repository.ts';
import { type Contact, type ContactCounts, type ContactQuery, contactSchema } from './contacts.schemas.ts';
import { getPhoneSearchDigits, isPhoneSearch } from './phone-number.ts';

const MAX_SEARCH_WORD_COUNT = 5;

const buildJsonPage = createJsonPageBuilder(contactSchema);

type ContactQueryBuilder = SelectQueryBuilder<DB, 'contacts', Contact>;

/** A word with an at sign also matches the email that a web chat visitor typed, which may be their only one. */
function buildWordMatch({ companyId }: Context, word: string): RawBuilder<boolean> {
  const recordMatch = buildTextMatch('searchText', word);
  if (!word.includes('@')) return recordMatch;
  return sql`(${recordMatch} or id in (
    select contact_id from contact_identities where company_id = ${companyId} and ${buildTextMatch('unverifiedEmail', word)}
  ))`;
}

async function applySearch(context: Context, query: ContactQueryBuilder, search: string): Promise<ContactQueryBuilder> {
  if (isPhoneSearch(search)) {
    const { country } = await selectCurrentCompany(context);
    const terms = [search, ...getPhoneSearchDigits(search, country)];
    return query.where((builder) => builder.or(terms.map((term) => buildTextMatch('searchText', term))));
  }
  const words = search.split(/\s+/).slice(0, MAX_SEARCH_WORD_COUNT);
  return query.where((builder) => builder.and(words.map((word) => buildWordMatch(context, word))));
}

function buildFilteredQuery(
  context: Context,
  { status, stage, ownerId, tagId, org }: ContactQuery,
): ContactQueryBuilder {
  let query = buildContactQuery(context).where('deletedAt', status === 'deleted' ? 'is not' : 'is', null);
  if (status === 'blocked') query = query.where('blockedAt', 'is not', null);
  if (stage) query = query.where('stage', '=', stage);
  if (ownerId) query = query.where('ownerId', '=', ownerId);
  // The array makes the plan start from the tag; a join would probe contact_tags once per contact until the page is full.
  if (tagId)
    query = query.where(sql<boolean>`id = any(array(select contact_id from contact_tags where tag_id = ${tagId}))`);
  if (org) query = query.where(sql<boolean>`normalize_search_text(org) = normalize_search_text(${org})`);
  return query;
}

function orderByName(query: ContactQueryBuilder, cursor: string | undefined): ContactQueryBuilder {
  const orderedQuery = query.orderBy('sortName').orderBy('id');
  if (!cursor) return orderedQuery;
  const [sortName, id] = decodeCursor(cursor, textCursorSchema);
  return orderedQuery.where(sql<boolean>`(sort_name, id) > (${sortName}, ${id})`);
}

function orderByActivity(query: ContactQueryBuilder, cursor: string | undefined): ContactQueryBuilder {
  const orderedQuery = query.orderBy('lastActivityAt', 'desc').orderBy('id', 'desc');
  if (!cursor) return orderedQuery;
  const [lastActivityAt, id] = decodeCursor(cursor, timeCursorSchema);
  return orderedQuery.where(sql<boolean>`(last_activity_at, id) < (${lastActivityAt}, ${id})`);
}

export async function selectContactPage(context: Context, contactQuery: ContactQuery): Promise<JsonPage<Contact>> {
  const { search, sort, cursor, limit } = contactQuery;
  let query = buildFilteredQuery(context, contactQuery).limit(sql.lit(limit + 1));
  if (search) query = await applySearch(context, query, search);
  const sortField = sort === 'name' ? 'sortName' : 'lastActivityAt';
  const orderedQuery = sort === 'name' ? orderByName(query, cursor) : orderByActivity(query, cursor);
  return selectJsonPage(context, buildJsonPage(orderedQuery, limit), (contact) => [contact[sortField], contact.id]);
}

/** Returns the first `limit` contacts by name, of those that match `search` if it is given. */
export async function selectMatchingContacts(
  context: Context,
  search: string | undefined,
  limit: number,
): Promise<Contact[]> {
  const query = orderByName(buildFilteredQuery(context, { sort: 'name', limit }), undefined).limit(limit);
  return (search ? await applySearch(context, query, search) : query).execute();
}

export function selectContactCounts(context: RequestContext): Promise<ContactCounts> {
  return context.database
    .selectFrom('contacts')
    .select([
      sql<number>`count(*)::integer`.as('all'),
      sql<number>`count(*) filter (where stage = 'lead')::integer`.as('lead'),
      sql<number>`count(*) filter (where stage = 'customer')::integer`.as('customer'),
      sql<number>`count(*) filter (where owner_id = ${context.actor.id})::integer`.as('mine'),
    ])
    .where('companyId', '=', context.companyId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
}
