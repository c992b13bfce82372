import { buildThreadRows } from './thread-rows';

describe('buildThreadRows', () => {
  it.each([
    { occurredAt: '2027-01-12T23:52', authorKey: 'a', expected: { startsDay: false, isGrouped: true } },
    { occurredAt: '2027-01-12T23:52', authorKey: 'b', expected: { startsDay: false, isGrouped: false } },
    { occurredAt: '2027-01-12T23:55', authorKey: 'a', expected: { startsDay: false, isGrouped: false } },
    { occurredAt: '2027-01-13T00:00', authorKey: 'a', expected: { startsDay: true, isGrouped: false } },
  ])('lays out an item by $authorKey at $occurredAt as $expected', ({ expected, ...newerItem }) => {
    const [newerRow] = buildThreadRows([newerItem, { occurredAt: '2027-01-12T23:50', authorKey: 'a' }]);

    expect(newerRow).toMatchObject(expected);
  });
});
