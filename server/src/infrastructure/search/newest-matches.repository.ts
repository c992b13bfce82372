import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context.ts';
import type { DB } from '../database/schema.generated.ts';
import { createPage, decodeCursor, type Page, type PageQuery, timeCursorSchema } from '../http/pagination.ts';
import { buildTextMatch, buildUnindexedTextMatch } from './text-match.repository.ts';

// How many of the newest rows are scanned: for every term, for a common one, and for one that cannot use the index.
const FIRST_SCAN_ROW_COUNT = 2000;
const COMMON_TERM_ROW_COUNT = 100_000;
const SHORT_TERM_ROW_COUNT = 20_000;
// From this many matches on, a scan fills the page sooner than the index can return them all.
const COMMON_MATCH_COUNT = 8000;
const SAMPLE_PERCENT = 0.6;

// A term without such a sequence has no selective trigram, so the index would return nearly every row.
const TRIGRAM_PATTERN = /[\p{L}\p{N}]{2}.|.[\p{L}\p{N}]{2}/u;

// This many trigrams that do not overlap select few rows by themselves.
const MIN_SAMPLED_TRIGRAM_COUNT = 4;

interface TableSearch extends PageQuery {
  /** Needs `search_text`, with indexes on (company_id, timeColumn, id) and (company_id, search_text gin_trgm_ops). */
  table: keyof DB;
  timeColumn: string;
  term: string;
  /** Applied to the rows that match the term. */
  filter: RawBuilder<boolean>;
}

interface Match {
  id: string;
  time: Date;
}

function buildRowFilter(context: Context, { timeColumn, cursor }: TableSearch): RawBuilder<boolean> {
  if (!cursor) return sql`company_id = ${context.companyId}`;
  const [time, id] = decodeCursor(cursor, timeCursorSchema);
  return sql`company_id = ${context.companyId} and (${sql.ref(timeColumn)}, id) < (${time}, ${id})`;
}

/** Reads the newest rows in order and stops when the page is full: the plan for a common term. */
async function scanNewestRows(context: Context, search: TableSearch, rowCount: number): Promise<Match[]> {
  const table = sql.table(search.table);
  const time = sql.ref(search.timeColumn);
  const { rows } = await sql<Match>`
    select id, ${time} as time
    from (
      select * from ${table} where ${buildRowFilter(context, search)}
      order by ${time} desc, id desc limit ${sql.lit(rowCount)}
    ) ${table}
    where ${buildTextMatch('searchText', search.term)} and ${search.filter}
    order by ${time} desc, id desc limit ${search.limit + 1}
  `.execute(context.database);
  return rows;
}

/**
 * An index lookup costs time for each trigram, and a phrase has one per character. A long term therefore gives the
 * index every third one, and the whole term filters the rows that it returns.
 */
function buildIndexedMatch(term: string): RawBuilder<boolean> {
  const trigrams = term.match(/[\p{L}\p{N}]{3}/gu) ?? [];
  if (trigrams.length < MIN_SAMPLED_TRIGRAM_COUNT) return buildTextMatch('searchText', term);
  const pattern = `%${trigrams.join('%')}%`;
  return sql`search_text like (select normalize_search_text(${pattern})) and ${buildUnindexedTextMatch('searchText', term)}`;
}

/** Sorts every match of the trigram index: the plan for a rare term. */
async function searchTrigramIndex(context: Context, search: TableSearch): Promise<Match[]> {
  // MATERIALIZED hides the order and the limit from the planner, which would otherwise walk the time index.
  const { rows } = await sql<Match>`
    with matches as materialized (
      select id, ${sql.ref(search.timeColumn)} as time from ${sql.table(search.table)}
      where ${buildRowFilter(context, search)} and ${buildIndexedMatch(search.term)} and ${search.filter}
    )
    select id, time from matches order by time desc, id desc limit ${search.limit + 1}
  `.execute(context.database);
  return rows;
}

/**
 * Samples the whole table, because a burst of identical messages can keep a common term out of the newest rows.
 * The fixed seed selects the same pages each time, so they stay cached and a term keeps its plan.
 */
async function estimateMatchCount(context: Context, { table, term }: TableSearch): Promise<number> {
  const { rows } = await sql<{ matchCount: number }>`
    select count(*)::integer as match_count
    from ${sql.table(table)} tablesample system (${sql.lit(SAMPLE_PERCENT)}) repeatable (0)
    where company_id = ${context.companyId} and ${buildTextMatch('searchText', term)}
  `.execute(context.database);
  return ((rows[0]?.matchCount ?? 0) * 100) / SAMPLE_PERCENT;
}

async function selectMatches(context: Context, search: TableSearch): Promise<Match[]> {
  if (!TRIGRAM_PATTERN.test(search.term)) return scanNewestRows(context, search, SHORT_TERM_ROW_COUNT);

  const newestMatches = await scanNewestRows(context, search, FIRST_SCAN_ROW_COUNT);
  if (newestMatches.length > search.limit) return newestMatches;

  if ((await estimateMatchCount(context, search)) >= COMMON_MATCH_COUNT) {
    const scannedMatches = await scanNewestRows(context, search, COMMON_TERM_ROW_COUNT);
    if (scannedMatches.length > search.limit) return scannedMatches;
  }
  return searchTrigramIndex(context, search);
}

/** Returns the ids of a large table's newest rows that contain the term. Each statement has one plan for any term. */
export async function selectNewestMatchIds(context: Context, search: TableSearch): Promise<Page<string>> {
  const matches = await selectMatches(context, search);
  const { items, nextCursor } = createPage(matches, search.limit, ({ time, id }) => [time, id]);
  return { items: items.map(({ id }) => id), nextCursor };
}
