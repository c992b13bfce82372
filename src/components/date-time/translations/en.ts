export const en = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  hour: { label: 'Hour', decrease: 'An hour earlier', increase: 'An hour later' },
  minute: { label: 'Minute', decrease: 'Five minutes earlier', increase: 'Five minutes later' },
  am: 'AM',
  pm: 'PM',
  futureTimeRequired: 'Choose a time in the future.',
} as const;
