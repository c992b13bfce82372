export const SAMPLE_PERCENT = 0.6;

const FIRST_RANGE_PAGE_COUNT = 2;
// Added to the first range, because the spacing of a few sampled matches varies widely.
const MARGIN_MATCH_COUNT = 4;

/** Describes SAMPLE_PERCENT of the company's rows that precede the cursor. */
export interface TableSample {
  rowCount: number;
  visibleRowCount: number;
  /** The UTC date of each row that contains the term, visible or not, newest first. */
  matchDates: string[];
}

/** Returns how many matches, visible or not, hold `pageSize` visible ones. */
function estimateMatchesPerPage({ rowCount, visibleRowCount }: TableSample, pageSize: number): number {
  return visibleRowCount === 0 ? Infinity : (pageSize * rowCount) / visibleRowCount;
}

/** Returns how many rows hold `pageSize` visible matches, if the matches are evenly distributed. */
export function estimateRowsPerPage(sample: TableSample, pageSize: number): number {
  const matchCount = sample.matchDates.length;
  return matchCount === 0 ? Infinity : (estimateMatchesPerPage(sample, pageSize) * sample.rowCount) / matchCount;
}

/**
 * Returns the start dates of ranges that extend to the newest row. The first probably fills a page, and each has twice
 * the matches of the one before. The list ends where searching all matches, or all visible rows, becomes faster.
 */
export function listRangeStartDates(sample: TableSample, pageSize: number): string[] {
  const matchCountPerPage = (estimateMatchesPerPage(sample, pageSize) * SAMPLE_PERCENT) / 100;
  const firstIndex = Math.ceil(FIRST_RANGE_PAGE_COUNT * matchCountPerPage) + MARGIN_MATCH_COUNT;
  const endIndex = Math.min(sample.matchDates.length / 2, sample.visibleRowCount);

  const startDates: string[] = [];
  for (let index = firstIndex; index < endIndex; index *= 2) {
    const date = sample.matchDates[index];
    if (date && !startDates.includes(date)) startDates.push(date);
  }
  return startDates;
}
