import { findLinkRanges } from './link-ranges';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

describe('findLinkRanges', () => {
  it.each([
    { text: 'See example.com/oak.', expected: [['example.com/oak', 'https://example.com/oak']] },
    { text: 'Write to tom@example.com', expected: [['tom@example.com', 'mailto:tom@example.com']] },
    { text: '👍 +1 202 555 0143', expected: [['+1 202 555 0143', 'tel:+12025550143']] },
    { text: 'Call 020 7946 0958', expected: [['020 7946 0958', 'tel:+442079460958']] },
    {
      text: 'example.com/?n=+12025550143',
      expected: [['example.com/?n=+12025550143', 'https://example.com/?n=+12025550143']],
    },
    { text: 'Order 4821 arrives 12/01/2027 at 11:00', expected: [] },
    { text: 'file:///notes.txt javascript:alert(1)', expected: [] },
  ])('finds $expected in "$text"', ({ text, expected }) => {
    expect(findLinkRanges(text).map(({ start, end, url }) => [text.slice(start, end), url])).toEqual(expected);
  });
});
