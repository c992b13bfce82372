const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06FF]/;
const ZERO_WIDTH_NON_JOINER = '\u200C';

/** Returns the first letter of the first and the last word: "Lucía de la Vega" gives "LV". */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  // Adjacent Arabic letters join, and then read as a word.
  const separator = ARABIC_SCRIPT_PATTERN.test(name) ? ZERO_WIDTH_NON_JOINER : '';
  // Array.from iterates by code point, so a surrogate pair stays whole.
  return outerWords
    .map((word) => Array.from(word)[0] ?? '')
    .join(separator)
    .toUpperCase();
}
