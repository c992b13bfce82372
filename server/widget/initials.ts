const ARABIC_SCRIPT_PATTERN = /\p{Script=Arabic}/u;
const ZERO_WIDTH_NON_JOINER = '\u200C';

/** Skips words that start with a symbol: "Alder & Oak" gives "AO". */
export function getInitials(name: string): string {
  const initials = name.split(' ').flatMap((word) => /^[\p{L}\p{N}]/u.exec(word) ?? []);
  // Adjacent Arabic letters join, and then read as a word.
  const separator = ARABIC_SCRIPT_PATTERN.test(name) ? ZERO_WIDTH_NON_JOINER : '';
  return initials.slice(0, 2).join(separator).toUpperCase();
}
