import type { Invitee } from '../../generated/index.ts';

// A separator inside a quoted name does not end the entry.
const ENTRY_PATTERN = /(?:"[^"\n]*"|[^,;\n])+/g;

function parseEntry(entry: string): Invitee[] {
  const words = entry.split(/[\s<>"]+/).filter(Boolean);
  const emails = words.filter((word) => word.includes('@')).map((email) => email.toLowerCase());
  const name = words.filter((word) => !word.includes('@')).join(' ');

  if (emails.length === 0) return name ? [{ email: name }] : [];
  return emails.map((email) => (name && emails.length === 1 ? { email, name } : { email }));
}

/**
 * Reads addresses pasted from a mail client or a spreadsheet, without duplicates. An entry that has no address is
 * returned as its `email`, so that validation reports it.
 */
export function parseInvitees(text: string): Invitee[] {
  const invitees = text.match(ENTRY_PATTERN)?.flatMap(parseEntry) ?? [];
  return [...new Map(invitees.map((invitee) => [invitee.email, invitee])).values()];
}
