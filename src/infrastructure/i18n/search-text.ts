/** Lowercases and removes accents, for matching typed text against names. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function matchesSearchText(text: string, searchText: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchText.trim()));
}
