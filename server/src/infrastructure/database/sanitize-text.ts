/** Cuts `text` to `maxLength`, and removes what PostgreSQL refuses in text and JSON: NUL and unpaired surrogates. */
export function sanitizeText(text: string, maxLength = text.length): string {
  // The UTF-8 round trip replaces each unpaired surrogate with U+FFFD.
  return Buffer.from(text.slice(0, maxLength)).toString().replaceAll('\0', '');
}
