export const en = {
  title: 'Kontor is locked',
  prompt: 'Unlock Kontor',
  notRecognized: 'Not recognised. Try again.',
  passwordRequired: 'Enter your password to continue.',
  usePassword: 'Use password',
  unlock: 'Unlock',
} as const;
