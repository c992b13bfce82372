import { expect, it } from 'vitest';
import { getInitials } from '../../widget/initials.ts';

it.each([
  ['Alder & Oak', 'AO'],
  ['بيت الخشب', 'ب\u200Cا'],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
