import { findMatchRanges } from '@/components/display/match-ranges';
import type { TextRange } from '@/components/display/text-segments';
import type { Contact } from '@/infrastructure/api/generated';
import { formatAddress } from './contact-format';

const PHONE_TERM_PATTERN = /^[\d\s+()./-]+$/;

/** Ignores the grouping of the digits, and a trunk or international prefix of zeros in `searchTerm`. */
function findPhoneRanges(text: string, searchTerm: string): TextRange[] {
  const digits = searchTerm.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
  const match = new RegExp(`0*${digits.split('').join(' ?')}`).exec(text);
  return match && digits !== '' ? [{ start: match.index, end: match.index + match[0].length }] : [];
}

/** Locates `searchTerm` as the server matches a contact: a phone number by its digits, other text word by word. */
export function findContactMatchRanges(text: string, searchTerm: string): TextRange[] {
  if (PHONE_TERM_PATTERN.test(searchTerm)) return findPhoneRanges(text, searchTerm);
  return searchTerm.split(/\s+/).flatMap((word) => findMatchRanges(text, word));
}

/** Lists first the details that explain why a contact was found, so that a single line does not cut them off. */
export function listDetailsByRelevance({ name, org, email, phone }: Contact, searchTerm: string): string[] {
  const details = [org, email, phone && formatAddress(phone)].filter((detail) => detail !== null);
  if (findContactMatchRanges(name, searchTerm).length > 0) return details;
  const matchingDetails = details.filter((detail) => findContactMatchRanges(detail, searchTerm).length > 0);
  return [...new Set([...matchingDetails, ...details])];
}
