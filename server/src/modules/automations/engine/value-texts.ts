import type { ParamValue } from '../automations.schemas.ts';

/** Returns the non-empty texts of any expected, actual or param value. */
export function convertToTexts(value: ParamValue | null | undefined): string[] {
  if (value === null || value === undefined || value === '') return [];
  if (typeof value !== 'object') return [String(value)];
  return Array.isArray(value) ? value : value.values;
}

/** Never splits a surrogate pair: jsonb refuses half of one. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}
