export const en = {
  select: 'Select',
  selectAll: 'Select all',
  clear: 'Clear selection',
  count_one: '{{count}} selected',
  count_other: '{{count}} selected',
  limitReached: 'That’s the most at one time',
} as const;
