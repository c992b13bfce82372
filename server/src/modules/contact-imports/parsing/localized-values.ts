import { format, isValid, parse } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { ImportMapping } from '../contact-imports.schemas.ts';

// Groups: the integer part with its sign and thousands separators, the fraction, the exponent.
const POINT_NUMBER_PATTERN = /^([+-]?(?:\d+|[1-9]\d{0,2}(?:[,\s'’]\d{3})+(?!e)|(?=\.)))(?:\.(\d+))?(e[+-]?\d+)?$/i;
const COMMA_NUMBER_PATTERN = /^([+-]?(?:\d+|[1-9]\d{0,2}(?:[.\s'’]\d{3})+(?!e)|(?=,)))(?:,(\d+))?(e[+-]?\d+)?$/i;

const NUMBER_PATTERNS = {
  unspecified: [POINT_NUMBER_PATTERN, COMMA_NUMBER_PATTERN],
  point: [POINT_NUMBER_PATTERN],
  comma: [COMMA_NUMBER_PATTERN],
};

const NUMERIC_DATE_FORMATS = {
  unspecified: ['d M yyyy', 'M d yyyy'],
  dayFirst: ['d M yyyy'],
  monthFirst: ['M d yyyy'],
};
const NAMED_MONTH_FORMATS = ['d MMMM yyyy', 'MMMM d yyyy', "d 'de' MMMM 'de' yyyy"];
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d\d[\d:.]*( ?[AP]M|Z|[+-][\d:]+)?$/i;

/** Returns every number that `text` can mean: none when it is invalid, two when it is ambiguous. */
export function listNumberCandidates(text: string, decimalSeparator: ImportMapping['decimalSeparator']): number[] {
  const numberText = text
    .replace(/\p{Sc}/u, '')
    .replace('−', '-')
    .trim();
  const numbers = NUMBER_PATTERNS[decimalSeparator].flatMap((pattern) => {
    const [, integerPart, fraction = '0', exponent = ''] = pattern.exec(numberText) ?? [];
    return integerPart === undefined ? [] : Number(`${integerPart.replace(/[^\d-]/g, '')}.${fraction}${exponent}`);
  });
  return [...new Set(numbers.filter(Number.isFinite))];
}

function parseDates(dateText: string, dateOrder: ImportMapping['dateOrder']): Date[] {
  if (/^\d{4} /.test(dateText)) return [parse(dateText, 'yyyy M d', 0)];
  // The century of a two-digit year is unknown.
  if (!/ \d{4}$/.test(dateText)) return [];
  if (/^[\d ]+$/.test(dateText)) return NUMERIC_DATE_FORMATS[dateOrder].map((pattern) => parse(dateText, pattern, 0));
  return [enUS, es].flatMap((locale) => NAMED_MONTH_FORMATS.map((pattern) => parse(dateText, pattern, 0, { locale })));
}

/** Returns every calendar day, as YYYY-MM-DD, that `text` can mean: none when it is invalid, two when ambiguous. */
export function listDateCandidates(text: string, dateOrder: ImportMapping['dateOrder']): string[] {
  const dateText = text
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const dates = parseDates(dateText, dateOrder).filter(isValid);
  return [...new Set(dates.map((date) => format(date, 'yyyy-MM-dd')))];
}
