/** Removes case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function normalizeLabel(text: string): string {
  return foldText(text).replace(/[\s_*:-]/g, '');
}

/** Prefers an exact match to one that ignores case, accents and word separators. */
export function findLabel(labels: string[], text: string): string | undefined {
  if (labels.includes(text)) return text;
  const normalizedText = normalizeLabel(text);
  return labels.find((label) => normalizeLabel(label) === normalizedText);
}

/** Keeps 120 code points; PostgreSQL refuses half of a surrogate pair. */
export function truncateText(text: string): string {
  return /^.{0,120}/su.exec(text)?.[0] ?? '';
}
