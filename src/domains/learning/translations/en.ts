export const en = {
  completed: 'Completed',
  completedOn: 'Finished {{date}}',
  overdue: 'Overdue',
  dueToday: 'Due today',
  dueTomorrow: 'Due tomorrow',
  dueOn: 'Due {{day}}',
  lessonProgress_one: '{{completedCount}} of {{count}} lesson',
  lessonProgress_other: '{{completedCount}} of {{count}} lessons',
  percentage: '{{value}}%',
  home: {
    title: 'Your courses',
    empty: 'No courses to do',
    emptyDetail: 'Assigned training appears here.',
  },
} as const;
