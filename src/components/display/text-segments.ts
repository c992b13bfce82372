export interface TextRange {
  start: number;
  end: number;
}

interface TextSegment {
  start: number;
  text: string;
  isInRange: boolean;
}

/** Splits `text` at the edges of `ranges`, which are in ascending order. A range that overlaps the last is skipped. */
export function splitTextByRanges(text: string, ranges: TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    if (start < offset) continue;
    segments.push({ start: offset, text: text.slice(offset, start), isInRange: false });
    segments.push({ start, text: text.slice(start, end), isInRange: true });
    offset = end;
  }
  segments.push({ start: offset, text: text.slice(offset), isInRange: false });
  return segments.filter((segment) => segment.text !== '');
}
