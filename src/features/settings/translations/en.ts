export const en = {
  title: 'Settings',
  preferences: 'Preferences',
  account: 'Account',
  language: 'Language',
  theme: 'Theme',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  signOut: {
    label: 'Sign out',
    title: 'Sign out of Kontor?',
    message: 'Drafts and saved data will be removed from this phone.',
    unsent_one: '{{count}} message hasn’t been sent. It will be lost if you sign out now.',
    unsent_other: '{{count}} messages haven’t been sent. They will be lost if you sign out now.',
    confirm: 'Sign out now',
  },
} as const;
