import { describe, expect, it } from 'vitest';
import { EMPTY_THREAD, hasSequenceGap, mergeLatestPage, mergeMessages } from '../../widget/thread.ts';

function createMessage(sequence, overrides = {}) {
  return { id: `message-${sequence}`, sequence, version: 1, body: 'Hello', ...overrides };
}

function createPage(sequences, nextCursor = null) {
  return { items: sequences.map((sequence) => createMessage(sequence)), nextCursor };
}

function listSequences(thread) {
  return thread.messages.map(({ sequence }) => sequence);
}

describe('the widget thread', () => {
  const thread = mergeLatestPage(EMPTY_THREAD, createPage([2, 1]));

  it('orders messages by sequence', () => {
    expect(listSequences(mergeMessages(thread, [createMessage(4), createMessage(3)]))).toEqual([1, 2, 3, 4]);
  });

  it('ignores a repeated message', () => {
    expect(listSequences(mergeMessages(thread, [createMessage(2)]))).toEqual([1, 2]);
  });

  it('keeps the higher version of a message', () => {
    const { messages } = mergeMessages(thread, [createMessage(1, { version: 2, body: 'Changed' }), createMessage(1)]);

    expect(messages[0].body).toBe('Changed');
  });

  it('detects a skipped sequence', () => {
    expect(hasSequenceGap(mergeMessages(thread, [createMessage(4)]))).toBe(true);
  });

  it('keeps earlier messages that adjoin the latest page', () => {
    expect(listSequences(mergeLatestPage(thread, createPage([4, 3], 'before-3')))).toEqual([1, 2, 3, 4]);
  });

  it('restarts from the latest page when more than a page was missed', () => {
    const result = mergeLatestPage(thread, createPage([9, 8], 'before-8'));

    expect(result).toMatchObject({ messages: [{ sequence: 8 }, { sequence: 9 }], olderPageCursor: 'before-8' });
  });
});
