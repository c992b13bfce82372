/** For a preview. On a phone, `numberOfLines` counts line breaks, so an email would show only its greeting. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
