import { normalizeSearchText } from '@/infrastructure/i18n/search-text';
import type { TextRange } from './text-segments';

/** Finds the first match of `searchTerm`, without regard to case and accents. */
export function findMatchRanges(text: string, searchTerm: string): TextRange[] {
  const normalizedTerm = normalizeSearchText(searchTerm.trim());
  const matchIndex = normalizeSearchText(text).indexOf(normalizedTerm);
  if (normalizedTerm === '' || matchIndex === -1) return [];

  // Normalization changes the length of some characters, so each normalized index maps back to its source.
  const sourceOffsets = text
    .split('')
    .flatMap((character, offset) => Array.from(normalizeSearchText(character), () => offset));
  const end = sourceOffsets[matchIndex + normalizedTerm.length] ?? text.length;
  return [{ start: sourceOffsets[matchIndex] ?? 0, end }];
}
