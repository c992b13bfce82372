import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import Papa from 'papaparse';
import { findStandardTarget } from './column-matching.ts';
import { assertRowCountAllowed, createMalformedFileError, type Table, type TableRow } from './table.ts';

const MAX_HEADER_ROW_NUMBER = 30;
const CHUNK_LENGTH = 131_072;
const EMAIL_OR_PHONE_PATTERN = /\w@\w|^[\d ()+-]{9,}$/;

interface HeaderLine {
  index: number;
  offset: number;
  delimiter: string;
  score: number;
}

function getHeaderScore(cells: string[]): number {
  // A data row can contain a header's words, such as "Customer" and "Mobile".
  if (cells.some((cell) => EMAIL_OR_PHONE_PATTERN.test(cell))) return 0;
  // The cell count breaks a tie with a title such as "Phones".
  const knownColumnCount = cells.filter(findStandardTarget).length;
  return knownColumnCount > 0 && cells.filter(Boolean).length > 1 ? knownColumnCount + 1 : knownColumnCount;
}

/** Returns the line that names the most contact fields; a title may precede it. */
function findHeaderLine(text: string): HeaderLine | undefined {
  let headerLine: HeaderLine | undefined;
  let offset = 0;
  for (const [index, line] of text.slice(0, CHUNK_LENGTH).split('\n', MAX_HEADER_ROW_NUMBER).entries()) {
    const { data, meta } = Papa.parse<string[]>(line);
    const score = getHeaderScore(data.flat());
    if (score > (headerLine?.score ?? 0)) headerLine = { index, offset, delimiter: meta.delimiter, score };
    offset += line.length + 1;
  }
  return headerLine;
}

async function* splitIntoChunks(text: string): AsyncGenerator<string> {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH);
    // Lets other requests run.
    await setImmediate();
  }
}

/** Also removes the apostrophe with which an export stops a cell from running as a formula. */
function cleanCell(cell: string): string {
  return cell.trim().replace(/^'(?='*[=+\-@])/, '');
}

/** Returns the rows that have a value, without their trailing empty cells. */
function parseRows(text: string, firstRowNumber: number, delimiter?: string): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let rowNumber = firstRowNumber;

  function appendRows({ data, errors }: Papa.ParseResult<string[]>): void {
    // An error past the last row belongs to an incomplete row, which the next chunk parses again.
    const quoteError = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
    if (quoteError) throw createMalformedFileError(rowNumber + (quoteError.row ?? 0), quoteError.message);

    for (const record of data) {
      const cells = record.map(cleanCell);
      const cellCount = cells.findLastIndex((cell) => cell !== '') + 1;
      if (cellCount > 0) rows.push({ rowNumber, cells: cells.slice(0, cellCount) });
      rowNumber += 1;
    }
    // One row may be the header.
    assertRowCountAllowed(rows.length - 1);
  }

  return new Promise((resolve, reject) => {
    const chunks = Readable.from(splitIntoChunks(text));
    Papa.parse<string[]>(chunks, { delimiter, chunk: appendRows, complete: () => resolve(rows), error: reject });
  });
}

export async function parseCsv(text: string): Promise<Table> {
  const headerLine = findHeaderLine(text);
  if (headerLine) {
    const [headerRow, ...rows] = await parseRows(
      text.slice(headerLine.offset),
      headerLine.index + 1,
      headerLine.delimiter,
    );
    return { headers: headerRow?.cells ?? [], rows };
  }

  const rows = await parseRows(text, 1);
  assertRowCountAllowed(rows.length);
  const columnCount = rows.reduce((maxCount, { cells }) => Math.max(maxCount, cells.length), 0);
  return { headers: Array<string>(columnCount).fill(''), rows };
}
