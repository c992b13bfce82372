function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

/** True when one of `texts` contains `searchText`, ignoring case and accents. */
export function matchesSearchText(texts: string[], searchText: string): boolean {
  const foldedSearchText = foldText(searchText.trim());
  return texts.some((text) => foldText(text).includes(foldedSearchText));
}
