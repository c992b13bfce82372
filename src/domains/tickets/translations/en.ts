export const en = {
  name: 'Request',
  numbered: 'Request #{{number}}',
  erasedTitle: 'Deleted request',
  raise: 'Raise a request',
  search: 'Search requests',
  noMatches: 'No matching requests',
  loadError: 'Couldn’t load the requests',
  statuses: { new: 'New', in_progress: 'In progress', waiting: 'Waiting', resolved: 'Resolved', closed: 'Closed' },
  priorities: { low: 'Low', normal: 'Normal', high: 'High', urgent: 'Urgent' },
} as const;
