import { describe, expect, it } from 'vitest';
import { estimateRowsPerPage, listRangeStartDates } from '../../src/infrastructure/search/table-sample.ts';
import { addDaysToDate } from '../../src/modules/shifts/company-days.ts';

const PAGE_SIZE = 30;

/** One match a day, from 31 December backwards. */
function createSample({ matchCount, visibleRowCount = 6000 }) {
  const matchDates = Array.from({ length: matchCount }, (_value, index) => addDaysToDate('2026-12-31', -index));
  return { rowCount: 6000, visibleRowCount, matchDates };
}

describe('listRangeStartDates', () => {
  it('doubles the range up to half of the matches', () => {
    const sample = createSample({ matchCount: 60 });

    expect(listRangeStartDates(sample, PAGE_SIZE)).toEqual(['2026-12-26', '2026-12-21', '2026-12-11']);
  });

  it('returns no range for an infrequent term', () => {
    expect(listRangeStartDates(createSample({ matchCount: 10 }), PAGE_SIZE)).toEqual([]);
  });

  it('starts earlier when few rows are visible', () => {
    const sample = createSample({ matchCount: 60, visibleRowCount: 100 });

    expect(listRangeStartDates(sample, PAGE_SIZE)).toEqual(['2026-12-05']);
  });

  it('returns no range with more matches than there are visible rows', () => {
    expect(listRangeStartDates(createSample({ matchCount: 6000, visibleRowCount: 40 }), PAGE_SIZE)).toEqual([]);
  });

  it('returns a date once when every match has it', () => {
    const sample = { rowCount: 6000, visibleRowCount: 6000, matchDates: Array(60).fill('2026-12-31') };

    expect(listRangeStartDates(sample, PAGE_SIZE)).toEqual(['2026-12-31']);
  });
});

describe('estimateRowsPerPage', () => {
  it.each([
    [{ matchCount: 600 }, 300],
    [{ matchCount: 600, visibleRowCount: 600 }, 3000],
    [{ matchCount: 0 }, Infinity],
    [{ matchCount: 600, visibleRowCount: 0 }, Infinity],
  ])('estimates a sample of %j at %d rows', (counts, expectedRowCount) => {
    expect(estimateRowsPerPage(createSample(counts), PAGE_SIZE)).toBe(expectedRowCount);
  });
});
