export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Removes a leading article, closing punctuation and surplus spaces. */
export function trimPhrase(phrase = ''): string {
  return phrase
    .replace(/\s+/g, ' ')
    .replace(/^ ?(?:an?|the|una?|el|la) /i, '')
    .replace(/[ .,?!]+$/, '')
    .trim();
}
