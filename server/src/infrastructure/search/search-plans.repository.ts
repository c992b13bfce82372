import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context.ts';
import { buildOpaqueParameter } from '../database/opaque-parameter.repository.ts';
import type { DB } from '../database/schema.generated.ts';
import { decodeCursor, type PageQuery, timeCursorSchema } from '../http/pagination.ts';
import { SAMPLE_PERCENT, type TableSample } from './table-sample.ts';
import { buildLikePattern, buildTextMatch } from './text-match.repository.ts';

// "walnut tables" gives "wal", "t t" and "ables": a trigram around a space, and up to 5 characters at the end.
const DISJOINT_TRIGRAM_PATTERN = /[\p{L}\p{N}] [\p{L}\p{N}]|[\p{L}\p{N}]{3,5}$|[\p{L}\p{N}]{3}(?! )/gu;
// This many trigrams that do not overlap select few rows by themselves.
const MIN_DISJOINT_TRIGRAM_COUNT = 4;

/** The rows whose indexed `column` is among the results of the subquery `ids`. */
export interface SearchScope {
  column: string;
  ids: RawBuilder<unknown>;
}

export interface TableSearch extends PageQuery {
  /** Needs `search_text`, an index on (company_id, timeColumn, id), and a GIN index like `notes_search_idx`. */
  table: keyof DB;
  timeColumn: string;
  term: string;
  /** A row is visible when it is in `scope` and passes `filter`. */
  scope?: SearchScope;
  filter?: RawBuilder<boolean>;
}

export interface Match {
  id: string;
  time: Date;
}

function buildRowFilter(context: Context, { timeColumn, cursor }: TableSearch): RawBuilder<boolean> {
  if (!cursor) return sql`company_id = ${context.companyId}`;
  const [time, id] = decodeCursor(cursor, timeCursorSchema);
  return sql`company_id = ${context.companyId} and (${sql.ref(timeColumn)}, id) < (${time}, ${id})`;
}

/** IS TRUE keeps the planner from reading the whole scope instead of the plan's own index. */
function buildVisibility({ scope, filter = sql`true` }: TableSearch): RawBuilder<boolean> {
  const isInScope = scope ? sql`${sql.ref(scope.column)} in (${scope.ids})` : sql`true`;
  return sql`(${isInScope} and (${filter})) is true`;
}

function buildUtcDate({ timeColumn }: TableSearch): RawBuilder<string> {
  return sql`date(${sql.ref(timeColumn)} at time zone 'UTC')`;
}

/** An index lookup costs time for each trigram, and a phrase has one per character. A long term gives it only some. */
function buildIndexPattern(term: string): RawBuilder<string> {
  // An ICU database lowercases "Σ" by its position in the word, which a trigram does not preserve.
  const trigrams = (term.match(DISJOINT_TRIGRAM_PATTERN) ?? []).filter((trigram) => !trigram.includes('Σ'));
  if (trigrams.length < MIN_DISJOINT_TRIGRAM_COUNT) return buildLikePattern(term);
  return sql`normalize_search_text(${`%${trigrams.join('%')}%`})`;
}

function buildTrigramCondition(term: string): RawBuilder<boolean> {
  return sql`encode_spaces(search_text) like (select encode_spaces(${buildIndexPattern(term)}))`;
}

/** The fixed seed selects the same pages each time, so they stay cached and a term keeps its plan. */
export async function sampleTable(context: Context, search: TableSearch): Promise<TableSample> {
  const { rows } = await sql<TableSample>`
    select count(*)::integer as row_count,
      count(*) filter (where ${buildVisibility(search)})::integer as visible_row_count,
      coalesce(
        array_agg(${buildUtcDate(search)} order by ${sql.ref(search.timeColumn)} desc)
          filter (where ${buildTextMatch('searchText', search.term)}),
        '{}'
      ) as match_dates
    from ${sql.table(search.table)} tablesample system (${sql.lit(SAMPLE_PERCENT)}) repeatable (0)
    where ${buildRowFilter(context, search)}
  `.execute(context.database);
  const [sample] = rows;
  if (!sample) throw new Error('The aggregate query returned no row.');
  return sample;
}

/** Reads up to `rowCount` of the newest rows in order, and stops when the page is full. */
export async function scanNewestRows(context: Context, search: TableSearch, rowCount: number): Promise<Match[]> {
  const table = sql.table(search.table);
  const time = sql.ref(search.timeColumn);
  const { rows } = await sql<Match>`
    select id, ${time} as time
    from (
      select * from ${table} where ${buildRowFilter(context, search)}
      order by ${time} desc, id desc limit ${sql.lit(rowCount)}
    ) ${table}
    where ${buildTextMatch('searchText', search.term)} and ${buildVisibility(search)}
    order by ${time} desc, id desc limit ${search.limit + 1}
  `.execute(context.database);
  return rows;
}

async function sortMatches(context: Context, search: TableSearch, condition: RawBuilder<boolean>): Promise<Match[]> {
  // MATERIALIZED hides the order and the limit from the planner, which would otherwise walk the time index.
  const { rows } = await sql<Match>`
    with matches as materialized (
      select id, ${sql.ref(search.timeColumn)} as time from ${sql.table(search.table)}
      where ${buildRowFilter(context, search)} and ${condition}
        and ${buildTextMatch('searchText', search.term)} and ${buildVisibility(search)}
    )
    select id, time from matches order by time desc, id desc limit ${search.limit + 1}
  `.execute(context.database);
  return rows;
}

/** Reads every row of the scope. */
export function scanScope(context: Context, search: TableSearch, { column, ids }: SearchScope): Promise<Match[]> {
  return sortMatches(context, search, sql`${sql.ref(column)} = any(array(${ids}))`);
}

/** Reads every row that the trigram index returns, or those since `startDate`. */
export function searchTrigramIndex(context: Context, search: TableSearch, startDate?: string): Promise<Match[]> {
  const isInRange = startDate ? sql`${buildUtcDate(search)} >= ${buildOpaqueParameter(startDate, 'date')}` : sql`true`;
  return sortMatches(context, search, sql`${isInRange} and ${buildTrigramCondition(search.term)}`);
}

/**
 * Reads the rows that have both the term's trigrams and its word pairs. It suits only a rare term, because the index
 * recheck runs `hash_word_pairs()` on each of those rows.
 */
export function searchWordPairIndex(context: Context, search: TableSearch): Promise<Match[]> {
  const hasWordPairs = sql`hash_word_pairs(search_text) @> (select hash_word_pairs(normalize_search_text(${search.term})))`;
  return sortMatches(context, search, sql`${hasWordPairs} and ${buildTrigramCondition(search.term)}`);
}
