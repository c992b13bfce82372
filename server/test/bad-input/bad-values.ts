import fc from 'fast-check';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const NESTING_DEPTH = 1000;

const EXTREME_DATES = [
  '0000-01-01',
  '0001-01-01',
  '1970-01-01',
  '2000-01-01',
  '2099-12-31',
  '2999-12-31',
  '9999-12-31',
];
const INVALID_DATES = ['2027-02-30', '2027-13-01', '+275760-09-14'];
const DATES = [...EXTREME_DATES, ...INVALID_DATES];
const TIMES = DATES.flatMap((date) => [`${date}T00:00:00Z`, `${date}T23:59:59.999999999Z`]);

const TEXTS = [
  '',
  ' ',
  'a\0b',
  'a\ud83d',
  '\ude00a',
  '%_\\',
  `"'{(,`,
  '@',
  '{{a}}',
  '\u202e\u0301',
  'a\r\nb',
  '__proto__',
  'constructor',
  'ﷺ'.repeat(40),
  '😀'.repeat(1000),
];

export const badText = fc.constantFrom(...TEXTS);

export const badNumber = fc.constantFrom(0, -1, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53 - 1, 1e308);

/** By the `format` of a zod string schema. */
export const badTextsByFormat = {
  uuid: fc.constantFrom(NIL_UUID, 'ffffffff-ffff-4fff-bfff-ffffffffffff'),
  date: fc.constantFrom(...DATES),
  datetime: fc.constantFrom(...TIMES),
  time: fc.constantFrom('00:00', '23:59', '24:00'),
};

export const wrongValue = fc.oneof(
  badText,
  badNumber,
  fc.constantFrom(undefined, null, true, [], {}, [null], ['a', 'b']),
  fc.constant(JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH))),
);

/** Most have the shape of a real list's sort key, so that their values reach the query. */
export const badCursor = fc
  .oneof(
    fc.tuple(badTextsByFormat.datetime, badTextsByFormat.uuid),
    fc.tuple(badText, badTextsByFormat.uuid),
    fc.tuple(badNumber),
    fc.tuple(badNumber, badText),
    fc.array(wrongValue, { maxLength: 3 }),
  )
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

export const BAD_HEADERS = [
  ['authorization', 'Bearer e30.e30.\xff'],
  ['content-type', 'text/plain'],
  ['content-type', 'application/json; charset=utf-99'],
  ['content-type', 'application/json; charset=utf-16'],
  ['content-type', ';;='],
  ['content-encoding', 'gzip'],
  ['content-encoding', 'unknown'],
  ['cookie', 'kontor_refresh_token=%00%ff; =;'],
  ['origin', 'null'],
  ['origin', 'http://['],
  ['range', 'bytes=99999999999999999999-1,-'],
  ['x-forwarded-for', '\xff, ,::::'],
];
