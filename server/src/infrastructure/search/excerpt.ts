import type { Excerpt, TextRange } from './search.schemas.ts';

// Short enough that the first match is visible in a one-line row on a small phone.
const MAX_LEADING_LENGTH = 22;
const MAX_EXCERPT_LENGTH = 160;

// What PostgreSQL's unaccent replaces and Unicode decomposition does not.
const REPLACEMENTS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

function normalizeCharacter(character: string): string {
  const baseCharacter = character
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return REPLACEMENTS[baseCharacter] ?? baseCharacter;
}

/** Finds `term` without regard to case and accents. The ranges index the original `text`. */
function findMatchRanges(text: string, term: string): TextRange[] {
  const normalizedTerm = Array.from(term, normalizeCharacter).join('');
  if (normalizedTerm === '') return [];

  let normalizedText = '';
  let sourceOffset = 0;
  const sourceOffsets: number[] = [];
  for (const character of text) {
    normalizedText += normalizeCharacter(character);
    while (sourceOffsets.length < normalizedText.length) sourceOffsets.push(sourceOffset);
    sourceOffset += character.length;
  }

  const ranges: TextRange[] = [];
  let matchIndex = normalizedText.indexOf(normalizedTerm);
  while (matchIndex !== -1) {
    const endIndex = matchIndex + normalizedTerm.length;
    ranges.push({ start: sourceOffsets[matchIndex] ?? 0, end: sourceOffsets[endIndex] ?? text.length });
    matchIndex = normalizedText.indexOf(normalizedTerm, endIndex);
  }
  return ranges;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function findExcerptStart(line: string, matchStart: number): number {
  if (matchStart <= MAX_LEADING_LENGTH) return 0;
  const spaceIndex = line.indexOf(' ', matchStart - MAX_LEADING_LENGTH);
  return spaceIndex !== -1 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart;
}

/** Returns one line of `text` that starts shortly before the first match of `term`. */
export function createExcerpt(text: string, term: string): Excerpt {
  const line = collapseWhitespace(text);
  const lineTerm = collapseWhitespace(term);
  const start = findExcerptStart(line, findMatchRanges(line, lineTerm)[0]?.start ?? 0);
  // Counting code points keeps surrogate pairs whole.
  const characters = Array.from(line.slice(start));
  const prefix = start > 0 ? '…' : '';
  const suffix = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  const excerptText = prefix + characters.slice(0, MAX_EXCERPT_LENGTH).join('') + suffix;
  return { text: excerptText, highlights: findMatchRanges(excerptText, lineTerm) };
}
