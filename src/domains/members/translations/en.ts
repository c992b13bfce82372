export const en = {
  roles: { member: 'Member', agent: 'Agent', manager: 'Manager', admin: 'Admin' },
  currentMember: '{{name}} (you)',
  search: 'Search people',
  noMatches: 'No one has that name',
  searchForMore: 'Search to find more people.',
  loadError: 'Couldn’t load your team',
} as const;
