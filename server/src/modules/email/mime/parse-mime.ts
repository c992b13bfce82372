import { isUtf8 } from 'node:buffer';
import { type ParsedMail, simpleParser } from 'mailparser';

export const MAX_HEADER_SIZE_BYTES = 64 * 1024;
const LEGACY_CHARSET = 'windows-1252';

/** Old contact forms put unencoded Western text in headers, which the parser would read as UTF-8. */
function convertHeadersToUtf8(raw: Buffer): Buffer {
  const headerSizeBytes = raw.toString('latin1', 0, MAX_HEADER_SIZE_BYTES).search(/\r?\n\r?\n|$/);
  const headerBytes = raw.subarray(0, headerSizeBytes);
  if (isUtf8(headerBytes)) return raw;

  const headerText = new TextDecoder(LEGACY_CHARSET).decode(headerBytes);
  return Buffer.concat([Buffer.from(headerText), raw.subarray(headerSizeBytes)]);
}

export function parseMime(raw: Buffer): Promise<ParsedMail> {
  return simpleParser(convertHeadersToUtf8(raw), {
    defaultTextCharset: isUtf8(raw) ? 'utf-8' : LEGACY_CHARSET,
    ignoreEmbedded: true,
    keepDeliveryStatus: true,
    keepCidLinks: true,
    skipHtmlToText: true,
    skipTextLinks: true,
    checksumAlgo: false,
  });
}
