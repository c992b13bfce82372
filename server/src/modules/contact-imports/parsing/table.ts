import { ApiError } from '../../../infrastructure/http/api-error.ts';
import { MAX_ROW_COUNT } from '../contact-imports.schemas.ts';

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** Empty strings when the file has no header row. */
  headers: string[];
  rows: TableRow[];
}

/** Separates the values of one cell in Google's export. */
export const VALUE_SEPARATOR = ':::';

export function assertRowCountAllowed(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new ApiError('import_row_limit_exceeded', `The file has more than ${MAX_ROW_COUNT} rows.`);
}

export function createMalformedFileError(rowNumber: number, reason: string): ApiError {
  return new ApiError('import_file_malformed', `Row ${rowNumber}: ${reason}`, { rowNumber });
}

/** Returns Google's label and value headers for `addressCount` addresses. */
export function buildAddressHeaders(prefix: 'Phone' | 'Email', addressCount: number): string[] {
  return Array.from({ length: addressCount }, (_value, index) => [
    `${prefix} ${index + 1} - Label`,
    `${prefix} ${index + 1} - Value`,
  ]).flat();
}

/** Returns the cells under `buildAddressHeaders`. */
export function buildAddressCells(
  addresses: { label: string | null; value: string }[],
  addressCount: number,
): string[] {
  return Array.from({ length: addressCount }, (_value, index) => [
    addresses[index]?.label ?? '',
    addresses[index]?.value ?? '',
  ]).flat();
}
