// A pair of marks counts only at word edges and within a line, which leaves links, file_names and 2*3*4 alone.
const MARKED_SPAN_PATTERN = /(?<![\p{L}\p{N}*_~/=@])([*_~])(?!\s|\1)(.*?\S)\1(?![\p{L}\p{N}*_~/=@])/gu;

/** Removes WhatsApp's *bold*, _italic_ and ~strikethrough~ marks. */
export function removeFormattingMarks(text: string): string {
  return text.replace(MARKED_SPAN_PATTERN, (_span, _mark, enclosedText: string) => removeFormattingMarks(enclosedText));
}
