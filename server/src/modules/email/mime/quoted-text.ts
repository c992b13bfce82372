import type { TextSection } from '../email.schemas.ts';

// Longer lines are prose; skipping them also bounds the patterns' backtracking.
const MAX_MARKER_LENGTH = 300;

const ATTRIBUTION_PATTERN =
  /(wrote|writes|escribió|escreveu|a écrit|schrieb|ha scritto|schreef|skrev|napisał|kirjoitti|写道|@).*[:：]$/i;
const ATTRIBUTION_START_PATTERN = /^(On|El|Em|Le|Am|Il|Op|Den) .*\d{4}/;
const ORIGINAL_MESSAGE_PATTERN =
  /^-{2,} ?(original message|mensaje original|mensagem original|message d'origine|ursprüngliche nachricht) ?-{2,}$/i;
const FROM_FIELD_PATTERN = /^\*?(From|De|Von|Van|Da) ?:.*\S/;
const DATE_FIELD_PATTERN = /^\*?(Sent|Date|Enviad[oa]( el| em)?|Fecha|Envoyé|Gesendet|Datum|Verzonden|Inviato) ?:/;
const SUBJECT_FIELD_PATTERN = /^\*?(Subject|Asunto|Assunto|Objet|Betreff|Onderwerp|Oggetto) ?:/;
const RULE_PATTERN = /^[-_]{5,}$/;
const FORWARD_MARKER_PATTERN =
  /^[- ]*((begin )?forwarded message|(inicio del )?mensaje reenviado|mensagem encaminhada|message transféré|weitergeleitete nachricht)[-: ]*$/i;

function matchesMarker(line: string | undefined, pattern: RegExp): boolean {
  return line !== undefined && line.length <= MAX_MARKER_LENGTH && pattern.test(line);
}

function findPreviousTextIndex(lines: string[], index: number): number {
  return lines[index - 1] === '' ? index - 2 : index - 1;
}

/** Outlook does not prefix quoted lines: its history follows a block of header fields. */
function isHistoryHeader(lines: string[], index: number): boolean {
  if (matchesMarker(lines[index], ORIGINAL_MESSAGE_PATTERN)) return true;
  if (!matchesMarker(lines[index], FROM_FIELD_PATTERN)) return false;
  const fieldLines = lines.slice(index + 1, index + 7);
  return [DATE_FIELD_PATTERN, SUBJECT_FIELD_PATTERN].every((pattern) => fieldLines.some((line) => pattern.test(line)));
}

function findHistoryStartIndex(lines: string[]): number {
  const headerIndex = lines.findIndex((_line, index) => isHistoryHeader(lines, index));
  if (headerIndex === -1) return lines.length;
  const previousIndex = findPreviousTextIndex(lines, headerIndex);
  return matchesMarker(lines[previousIndex], RULE_PATTERN) ? previousIndex : headerIndex;
}

/** Returns the index of the "On <date>, <name> wrote:" above a quote, or `quoteIndex` when there is none. */
function findAttributionIndex(lines: string[], quoteIndex: number): number {
  const index = findPreviousTextIndex(lines, quoteIndex);
  if (!matchesMarker(lines[index], ATTRIBUTION_PATTERN)) return quoteIndex;
  if (matchesMarker(lines[index], /\d:\d\d|\b20\d\d\b/)) return index;
  // Without a date it is either the second half of a wrapped attribution or the customer's own sentence.
  return matchesMarker(lines[index - 1], ATTRIBUTION_START_PATTERN) ? index - 1 : quoteIndex;
}

function groupLines(lines: string[], quoteFlags: boolean[]): TextSection[] {
  const sections: TextSection[] = [];
  for (const [index, line] of lines.entries()) {
    const isQuoted = quoteFlags[index] === true;
    const currentSection = sections.at(-1);
    if (currentSection && (line === '' || currentSection.isQuoted === isQuoted)) currentSection.text += `\n${line}`;
    else sections.push({ text: line, isQuoted });
  }
  return sections.map(({ text, isQuoted }) => ({
    text: (isQuoted ? removeQuoteLevel(text) : text).trim(),
    isQuoted,
  }));
}

/** The dashes around Gmail's marker are wider than a bubble. */
function shortenForwardMarker(line: string): string {
  return matchesMarker(line, FORWARD_MARKER_PATTERN) ? line.replace(/-{2,}/g, '—') : line;
}

function removeQuoteLevel(text: string): string {
  return text.replace(/^> ?/gm, '');
}

/**
 * Splits a body into the sender's own text and quoted history, in order, so that inline answers stay visible.
 * `text` has no trailing whitespace on a line and no consecutive blank lines. A forward has no history to
 * collapse: what it quotes is new to the reader.
 */
export function splitQuotedText(text: string, { isForward }: { isForward: boolean }): TextSection[] {
  const lines = text.split('\n');
  const historyStartIndex = findHistoryStartIndex(lines);
  const ownLines = lines.slice(0, historyStartIndex);
  const visibleText = [{ text: removeQuoteLevel(lines.map(shortenForwardMarker).join('\n')), isQuoted: false }];
  if (isForward || ownLines.some((line) => matchesMarker(line, FORWARD_MARKER_PATTERN))) return visibleText;

  const quoteFlags = lines.map((_line, index) => index >= historyStartIndex);
  for (const [index, line] of ownLines.entries()) {
    if (line.startsWith('>')) quoteFlags.fill(true, findAttributionIndex(lines, index), index + 1);
  }
  const sections = groupLines(lines, quoteFlags);
  return sections.every(({ isQuoted }) => isQuoted) ? visibleText : sections;
}
