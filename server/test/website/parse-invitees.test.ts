import { expect, it } from 'vitest';
import { parseInvitees } from '../../website/features/members/parse-invitees.ts';

it.each([', ', ';', '\r\n', ' ', '\t'])('splits addresses at %j', (separator) => {
  const invitees = parseInvitees(`ana@example.com${separator}ben@example.com${separator}`);

  expect(invitees).toEqual([{ email: 'ana@example.com' }, { email: 'ben@example.com' }]);
});

it.each([
  ['Rosa Costa <rosa@example.com>', 'Rosa Costa'],
  ['"Costa, Rosa" <rosa@example.com>', 'Costa, Rosa'],
  ['Rosa\tCosta\trosa@example.com', 'Rosa Costa'],
])('reads the name in %j', (text, expectedName) => {
  expect(parseInvitees(text)).toEqual([{ email: 'rosa@example.com', name: expectedName }]);
});

it('drops an address that differs from another only in case', () => {
  expect(parseInvitees('Ana@Example.com, ana@example.com')).toEqual([{ email: 'ana@example.com' }]);
});

it('keeps an entry without an address for validation', () => {
  expect(parseInvitees('ana.example.com')).toEqual([{ email: 'ana.example.com' }]);
});
