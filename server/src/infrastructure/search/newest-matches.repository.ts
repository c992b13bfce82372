import type { Context } from '../context.ts';
import { createPage, type Page } from '../http/pagination.ts';
import {
  type Match,
  sampleTable,
  scanNewestRows,
  scanScope,
  searchTrigramIndex,
  searchWordPairIndex,
  type TableSearch,
} from './search-plans.repository.ts';
import { estimateRowsPerPage, listRangeStartDates } from './table-sample.ts';

const FIRST_SCAN_ROW_COUNT = 2000;
const LONG_SCAN_ROW_COUNT = 20_000;
// Scanning this many rows takes less time than one lookup of a common term in the trigram index.
const MAX_SCANNED_ROWS_PER_PAGE = 5000;
// A phrase with at most this many matches in the sample is rare.
const MAX_RARE_PHRASE_MATCH_COUNT = 1;

// A term without such a sequence has no selective trigram, so the index would return nearly every row.
// Like the index, \p{Alphabetic} counts the vowel signs of Hindi, Thai and Arabic as letters.
const TRIGRAM_PATTERN = /[\p{Alphabetic}\p{N}]{2}.|.[\p{Alphabetic}\p{N}]{2}|[\p{L}\p{N}] [\p{L}\p{N}]/u;
// For a term with this sequence, `hash_word_pairs()` returns at least one hash.
const WORD_PAIR_PATTERN = /[\p{L}\p{N}]{3} [\p{L}\p{N}]/u;

/**
 * Each plan covers every row since some time, so its result is exact once it has more than `limit` matches. The last
 * plan covers all rows. The sample only chooses among the plans.
 */
async function selectMatches(context: Context, search: TableSearch): Promise<Match[]> {
  const { term, limit, scope } = search;
  if (!TRIGRAM_PATTERN.test(term)) return scanNewestRows(context, search, LONG_SCAN_ROW_COUNT);

  const newestMatches = await scanNewestRows(context, search, FIRST_SCAN_ROW_COUNT);
  if (newestMatches.length > limit) return newestMatches;

  const sample = await sampleTable(context, search);
  // Without a scope, a common term that failed the first scan has become rare, and a longer scan would fail too.
  if (scope && estimateRowsPerPage(sample, limit) <= MAX_SCANNED_ROWS_PER_PAGE) {
    const scannedMatches = await scanNewestRows(context, search, LONG_SCAN_ROW_COUNT);
    if (scannedMatches.length > limit) return scannedMatches;
  }

  for (const startDate of listRangeStartDates(sample, limit)) {
    const rangeMatches = await searchTrigramIndex(context, search, startDate);
    if (rangeMatches.length > limit) return rangeMatches;
  }

  const matchCount = sample.matchDates.length;
  if (scope && sample.visibleRowCount < matchCount) return scanScope(context, search, scope);
  const isRarePhrase = WORD_PAIR_PATTERN.test(term) && matchCount <= MAX_RARE_PHRASE_MATCH_COUNT;
  return isRarePhrase ? searchWordPairIndex(context, search) : searchTrigramIndex(context, search);
}

/** Returns the ids of a large table's newest visible rows that contain the term. */
export async function selectNewestMatchIds(context: Context, search: TableSearch): Promise<Page<string>> {
  const matches = await selectMatches(context, search);
  const { items, nextCursor } = createPage(matches, search.limit, ({ time, id }) => [time, id]);
  return { items: items.map(({ id }) => id), nextCursor };
}
