import type { FormattedRange } from '@/domains/messaging/formatted-range';

const FORMAT_BY_MARK = { '*': 'bold', _: 'italic', '~': 'strikethrough' } as const;

// A pair of marks counts only at word edges and within a line, which leaves links, file_names and 2*3*4 alone.
const MARKED_SPAN_PATTERN = /(?<![\p{L}\p{N}*_~/=@])([*_~])(?!\s|\1)(.*?\S)\1(?![\p{L}\p{N}*_~/=@])/gu;

export interface FormattedText {
  text: string;
  ranges: FormattedRange[];
}

/** Removes WhatsApp's *bold*, _italic_ and ~strikethrough~ marks, and returns the ranges that they enclosed. */
export function parseFormattingMarks(source: string): FormattedText {
  const ranges: FormattedRange[] = [];
  let text = '';
  let sourceIndex = 0;

  for (const match of source.matchAll(MARKED_SPAN_PATTERN)) {
    const [span, mark, enclosedSource = ''] = match;
    const enclosed = parseFormattingMarks(enclosedSource);
    text += source.slice(sourceIndex, match.index);
    const offset = text.length;
    text += enclosed.text;
    ranges.push(
      { start: offset, end: text.length, format: FORMAT_BY_MARK[mark as keyof typeof FORMAT_BY_MARK] },
      ...enclosed.ranges.map((range) => ({ ...range, start: range.start + offset, end: range.end + offset })),
    );
    sourceIndex = match.index + span.length;
  }
  return { text: text + source.slice(sourceIndex), ranges };
}
