import Papa from 'papaparse';
import { getCountryLocale } from './country-locale.ts';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';
// A negative number is no formula. Leading apostrophes get one more, because an import removes one.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)'*[=+\-@\t\r]/;

export interface CsvFormat {
  decimalSeparator: '.' | ',';
}

export function getDecimalSeparator(country: string): CsvFormat['decimalSeparator'] {
  return (0.5).toLocaleString(getCountryLocale(country)).includes(',') ? ',' : '.';
}

export function formatCsvLines(rows: string[][], { decimalSeparator }: CsvFormat): string {
  // Where the decimal separator is a comma, Excel expects semicolons between cells.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return `${Papa.unparse(rows, { delimiter, quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
