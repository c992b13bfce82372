export const en = {
  title: 'Home',
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  loadError: 'Couldn’t load your day',
  priority: {
    title: 'Needs you now',
    followUp: 'Follow up',
    dueBy: 'By {{time}}',
    types: {
      first_reply: 'Waiting for a first reply',
      next_reply: 'Waiting for a reply',
      ticket_first_response: 'Request needs a response',
      ticket_resolution: 'Request needs resolving',
      follow_up: 'Due {{duration}} ago',
    },
  },
  nextEvent: { title: 'Next event', emptyTitle: 'Nothing coming up' },
  empty: { title: 'You’re all caught up', message: 'Anything urgent appears here.' },
} as const;
