export const en = {
  title: 'More',
  work: 'Your work',
  manage: 'Manage',
  automations: 'Automations',
  company: 'Company',
  companyHint: 'These settings apply to everyone.',
  website: {
    title: 'Open the website',
    managerPages: 'Shifts, courses and documents',
    adminPages: 'Members, channels, shifts and more',
  },
  switchCompany: 'Switch company',
  unsentWarning_one: '{{count}} unsent message will wait until you switch back to {{company}}.',
  unsentWarning_other: '{{count}} unsent messages will wait until you switch back to {{company}}.',
} as const;
