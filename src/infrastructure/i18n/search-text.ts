// Letters without a Unicode decomposition, as the server's unaccent function replaces them.
const LETTER_REPLACEMENTS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Lowercases and removes accents, for matching typed text against names. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\u00df-\u0153]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function matchesSearchText(text: string, searchText: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchText.trim()));
}
