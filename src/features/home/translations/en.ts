export const en = {
  title: 'Home',
  greetings: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  empty: { title: 'You’re all caught up', message: 'Anything that needs you will show up here.' },
} as const;
