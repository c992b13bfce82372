import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { hideJoinedTables } from '../../infrastructure/database/hide-joined-tables.ts';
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

type IdQuery = SelectQueryBuilder<DB, 'contacts', { id: string }>;

/** A word with an at sign also matches the email that a web chat visitor typed, which may be their only one. */
function buildWordMatch({ companyId }: Context, word: string): RawBuilder<boolean> {
  const recordMatch = buildTextMatch('searchText', word);
  if (!word.includes('@')) return recordMatch;
  return sql`(${recordMatch} or id in (
    select contact_id from contact_identities where company_id = ${companyId} and ${buildTextMatch('unverifiedEmail', word)}
  ))`;
}

async function applySearch(context: Context, query: IdQuery, search: string): Promise<IdQuery> {
  if (isPhoneSearch(search)) {
    const { country } = await selectCurrentCompany(context);
    const terms = [search, ...getPhoneSearchDigits(search, country)];
    return query.where((builder) => builder.or(terms.map((term) => buildTextMatch('searchText', term))));
  }
  const words = search.split(/\s+/).slice(0, MAX_SEARCH_WORD_COUNT);
  return query.where((builder) => builder.and(words.map((word) => buildWordMatch(context, word))));
}

function buildFilteredQuery(context: Context, { status, stage, ownerId, tagId, org }: ContactQuery): IdQuery {
  let query = context.database.selectFrom('contacts').select('id').where('companyId', '=', context.companyId);
  if (status === 'deleted') query = query.where('deletedAt', 'is not', null).where('mergedIntoId', 'is', null);
  else query = query.where('deletedAt', 'is', null);
  if (status === 'blocked') query = query.where('blockedAt', 'is not', null);
  if (stage) query = query.where('stage', '=', stage);
  if (ownerId) query = query.where('ownerId', '=', ownerId);
  if (tagId) {
    // IS TRUE makes PostgreSQL hash the tag's contacts once and filter the sorted index with them.
    query = query.where(sql<boolean>`(id in (select contact_id from contact_tags where tag_id = ${tagId})) is true`);
  }
  if (org) query = query.where(sql<boolean>`normalize_search_text(org) = normalize_search_text(${org})`);
  return query;
}

function orderByName(query: IdQuery, cursor: string | undefined): IdQuery {
  const orderedQuery = query.orderBy('sortName').orderBy('id');
  if (!cursor) return orderedQuery;
  const [sortName, id] = decodeCursor(cursor, textCursorSchema);
  return orderedQuery.where(sql<boolean>`(sort_name, id) > (${sortName}, ${id})`);
}

function orderByActivity(query: IdQuery, cursor: string | undefined): IdQuery {
  const orderedQuery = query.orderBy('lastActivityAt', 'desc').orderBy('id', 'desc');
  if (!cursor) return orderedQuery;
  const [lastActivityAt, id] = decodeCursor(cursor, timeCursorSchema);
  return orderedQuery.where(sql<boolean>`(last_activity_at, id) < (${lastActivityAt}, ${id})`);
}

/** Selecting the ids first lets PostgreSQL filter and sort within an index. */
function buildContactsInOrder(context: Context, idQuery: IdQuery): SelectQueryBuilder<DB, 'contacts', Contact> {
  const page = sql<{ contactId: string; position: number }>`unnest(array${idQuery}) with ordinality`;
  const query = buildContactQuery(context)
    .innerJoin(page.as<'page'>(sql`page (contact_id, position)`), 'page.contactId', 'contacts.id')
    .orderBy('page.position');
  return hideJoinedTables<'contacts', Contact>(query);
}

export async function selectContactPage(context: Context, contactQuery: ContactQuery): Promise<JsonPage<Contact>> {
  const { search, sort, cursor, limit } = contactQuery;
  let query = buildFilteredQuery(context, contactQuery).limit(sql.lit(limit + 1));
  if (search) query = await applySearch(context, query, search);
  const sortField = sort === 'name' ? 'sortName' : 'lastActivityAt';
  const idQuery = sort === 'name' ? orderByName(query, cursor) : orderByActivity(query, cursor);
  const pageQuery = buildJsonPage(buildContactsInOrder(context, idQuery), limit);
  return selectJsonPage(context, pageQuery, (contact) => [contact[sortField], contact.id]);
}

/** Returns the first `limit` contacts by name, of those that match `search` if it is given. */
export async function selectMatchingContacts(
  context: Context,
  search: string | undefined,
  limit: number,
): Promise<Contact[]> {
  const query = orderByName(buildFilteredQuery(context, { sort: 'name', limit }), undefined).limit(limit);
  return buildContactsInOrder(context, search ? await applySearch(context, query, search) : query).execute();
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
