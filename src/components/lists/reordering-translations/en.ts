export const en = {
  move: 'Move {{name}}',
  up: 'Move up',
  down: 'Move down',
  first: 'Move to the top',
  last: 'Move to the bottom',
} as const;
