/** UTF-16 indexes; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface TextSegment<TRange> {
  start: number;
  text: string;
  /** The ranges that contain the segment. */
  ranges: TRange[];
  isInRange: boolean;
}

/** Splits `text` at the edges of `ranges`, which may overlap. */
export function splitTextByRanges<TRange extends TextRange>(text: string, ranges: TRange[]): TextSegment<TRange>[] {
  const startIndexes = [...new Set([0, ...ranges.flatMap(({ start, end }) => [start, end])])]
    .filter((index) => index < text.length)
    .sort((first, second) => first - second);

  return startIndexes.map((start, index) => {
    const containingRanges = ranges.filter((range) => range.start <= start && start < range.end);
    return {
      start,
      text: text.slice(start, startIndexes[index + 1]),
      ranges: containingRanges,
      isInRange: containingRanges.length > 0,
    };
  });
}
