export const en = {
  insert: 'Mention a colleague',
} as const;
