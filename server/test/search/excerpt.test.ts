import { expect, it } from 'vitest';
import { createExcerpt } from '../../src/infrastructure/search/excerpt.ts';

function listHighlightedTexts({ text, highlights }) {
  return highlights.map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['Lucía Fernández', 'LUCIA', ['Lucía']],
  ['Cafe\u0301 Olmo', 'café', ['Cafe\u0301']],
  ['Hauptstraße 4', 'strasse', ['straße']],
  ['I’ve paid', "i've", ['I’ve']],
  ['🙂🙂 oak or Oak', 'oak', ['oak', 'Oak']],
  ['Сколько стоит', 'СТОИТ', ['стоит']],
])('highlights the matches in "%s" for the term "%s"', (text, term, expectedTexts) => {
  expect(listHighlightedTexts(createExcerpt(text, term))).toEqual(expectedTexts);
});

it('starts at a word shortly before the first match', () => {
  expect(createExcerpt('Could we change\nthe six lobby tables to walnut?', 'waln')).toEqual({
    text: '…six lobby tables to walnut?',
    highlights: [{ start: 21, end: 25 }],
  });
});

it('truncates a long text between code points', () => {
  expect(createExcerpt(`oak${'🙂'.repeat(200)}`, 'oak').text).toBe(`oak${'🙂'.repeat(157)}…`);
});
