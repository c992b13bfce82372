import path from 'node:path';

const MAX_STEM_LENGTH = 100;
const MAX_EXTENSION_LENGTH = 16;

// Path separators, control characters, and the bidirectional overrides that can disguise an extension.
const UNSAFE_CHARACTERS = /[/\\\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;

function truncateText(text: string, maxCodePointCount: number): string {
  return Array.from(text).slice(0, maxCodePointCount).join('');
}

/** Returns a name that is safe to display, to put in a header and to save under. */
export function sanitizeFileName(fileName: string): string {
  const { name, ext } = path.posix.parse(fileName.replace(UNSAFE_CHARACTERS, '_').replace(/^[.\s]+/, ''));
  return (truncateText(name, MAX_STEM_LENGTH) || 'file') + truncateText(ext, MAX_EXTENSION_LENGTH);
}
