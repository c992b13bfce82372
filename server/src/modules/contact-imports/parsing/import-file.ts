import { isAscii } from 'node:buffer';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { ApiError } from '../../../infrastructure/http/api-error.ts';
import { MAX_COLUMN_COUNT } from '../contact-imports.schemas.ts';
import { parseCsv } from './csv-table.ts';
import type { Table } from './table.ts';
import { parseVcards } from './vcard-table.ts';

const SUPPORTED_ENCODINGS = ['UTF-8', 'UTF-8-SIG', 'UTF-16', 'UTF-16LE', 'UTF-16BE', 'windows-1252'];
const BLOCK_SIZE_BYTES = 16_384;

// jschardet examines only the start of its input, and a file's first accent may be in its last row.
function skipAsciiBlocks(content: Buffer): Buffer {
  for (let offset = 0; offset < content.length; offset += BLOCK_SIZE_BYTES) {
    if (!isAscii(content.subarray(offset, offset + BLOCK_SIZE_BYTES))) return content.subarray(offset);
  }
  return content;
}

function decodeText(content: Buffer): string {
  const { encoding } = detect(skipAsciiBlocks(content), { detectEncodings: SUPPORTED_ENCODINGS });
  // "-SIG" marks a byte order mark, which iconv-lite removes under the plain name.
  const text = encoding === null ? undefined : iconv.decode(content, encoding.replace('-SIG', ''));
  if (text === undefined || /[\0\p{Surrogate}]/u.test(text)) {
    throw new ApiError('import_file_unsupported', 'Expected CSV or vCard text in UTF-8, UTF-16 or Windows-1252.');
  }
  return text.replace(/\r\n?/g, '\n');
}

export async function parseImportFile(content: Buffer): Promise<Table> {
  const text = decodeText(content);
  const table = await (/^\s*BEGIN:VCARD/i.test(text) ? parseVcards(text) : parseCsv(text));
  if (table.rows.length === 0) throw new ApiError('import_file_empty', 'The file has no data rows.');
  if (table.headers.length > MAX_COLUMN_COUNT) {
    throw new ApiError('import_column_limit_exceeded', `The file has more than ${MAX_COLUMN_COUNT} columns.`);
  }
  return table;
}
