export const en = {
  replyIn: 'Reply in {{duration}}',
  overdueBy: '{{duration}} overdue',
  overdue: 'Overdue',
} as const;
