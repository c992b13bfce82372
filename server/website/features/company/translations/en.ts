export const en = {
  title: 'Company',
  description: '{{name}} has been on Kontor since {{date}}.',
  details: { title: 'Details', description: 'Your team sees the name in the app, and customers see it in web chat.' },
  appSettings: {
    title: 'More settings are in the app',
    description:
      'Managers set business hours, reply targets, request categories, tags and contact fields under More → Company.',
  },
};
