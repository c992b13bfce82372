export const en = {
  title: 'More',
  switchCompany: 'Switch company',
  unsentWarning_one: '{{count}} unsent message will wait until you switch back to {{company}}.',
  unsentWarning_other: '{{count}} unsent messages will wait until you switch back to {{company}}.',
} as const;
