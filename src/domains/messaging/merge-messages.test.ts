import { getLastContiguousSequence, mergeMessages } from './merge-messages';

function buildMessage(sequence, version = 1) {
  return { id: `message-${sequence}`, sequence, version };
}

describe('mergeMessages', () => {
  it('orders messages newest first', () => {
    const messages = mergeMessages([buildMessage(2)], [buildMessage(1), buildMessage(3)]);

    expect(messages.map(({ sequence }) => sequence)).toEqual([3, 2, 1]);
  });

  it.each([
    [1, 2],
    [2, 1],
  ])('keeps the higher of versions %i and %i', (cachedVersion, incomingVersion) => {
    expect(mergeMessages([buildMessage(1, cachedVersion)], [buildMessage(1, incomingVersion)])).toEqual([
      { id: 'message-1', sequence: 1, version: 2 },
    ]);
  });
});

describe('getLastContiguousSequence', () => {
  it.each([
    { sequences: [], expected: 0 },
    { sequences: [7, 6, 5], expected: 7 },
    { sequences: [9, 8, 6, 5], expected: 6 },
  ])('returns $expected for $sequences', ({ sequences, expected }) => {
    expect(getLastContiguousSequence(sequences.map((sequence) => buildMessage(sequence)))).toBe(expected);
  });
});
