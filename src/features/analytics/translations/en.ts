export const en = {
  title: 'Analytics',
  loadError: 'Couldn’t load analytics',
  ranges: { '7d': '7 days', '30d': '30 days', '90d': '90 days' },
  metrics: {
    first_reply_time: {
      title: 'Median first reply time',
      definition:
        'From a customer’s first message, or the one that reopened the conversation, to the first reply by a person. Only business hours count. Half of the replies were faster.',
    },
    open_conversations: {
      title: 'Open conversations',
      definition:
        'The conversations that were open at the end of each day, or right now for today. Snoozed ones don’t count.',
    },
    tickets_resolved: {
      title: 'Requests resolved',
      definition:
        'Helpdesk requests, on the day they were resolved. A reopened request counts once it’s resolved again.',
    },
    hours_worked: {
      title: 'Hours worked',
      definition:
        'From check-in to check-out, on the day of the check-in. Sessions that are still running or have a missing check-out don’t count.',
    },
    course_completion: {
      title: 'Course completion',
      definition: 'Of all the courses assigned to active members by the end of each day, the share they had finished.',
    },
    customer_rating: {
      title: 'Customer rating',
      definition: 'The average of the 1 to 5 stars that customers gave after a web chat, on the day they rated it.',
    },
    deadlines_met: {
      title: 'Deadlines met',
      definition: 'Of the requests resolved, the share that met both their first response and resolution targets.',
    },
  },
  percent: '{{value}}%',
  percentagePoints: '{{value}} pt',
  noData: 'No data',
  noChange: 'No change',
  changes: { up: 'Up {{amount}}', down: 'Down {{amount}}' },
  durationChanges: { up: '{{amount}} slower', down: '{{amount}} faster' },
  previousValue: 'Previous {{dayCount}} days: {{value}}',
  noPreviousValue: 'No data for the previous {{dayCount}} days',
  summary: {
    lowest: 'Lowest {{value}} on {{date}}',
    highest: 'Highest {{value}} on {{date}}',
    gaps_one: '{{count}} day without data',
    gaps_other: '{{count}} days without data',
  },
  selectionHint: 'Tap or drag the chart to look into one day.',
  selectedDay: 'Only {{date}} is listed below.',
  allDays: 'All days',
  repliesByAgent: 'Replies by agent',
  breakdown: 'Breakdown',
  dimensions: {
    member: 'By person',
    team: 'By team',
    channel: 'By channel',
    category: 'By category',
    course: 'By course',
  },
  unassigned: 'Unassigned',
  noTeam: 'No team',
  recordTitles: {
    reply: 'First replies',
    conversation: 'Conversations',
    rating: 'Ratings',
    ticket: 'Requests',
    session: 'Sessions',
    enrollment: 'Assigned courses',
  },
  recordCounts: {
    reply_one: '{{number}} first reply',
    reply_other: '{{number}} first replies',
    conversation_one: '{{number}} conversation',
    conversation_other: '{{number}} conversations',
    rating_one: '{{number}} rating',
    rating_other: '{{number}} ratings',
    ticket_one: '{{number}} request',
    ticket_other: '{{number}} requests',
    session_one: '{{number}} session',
    session_other: '{{number}} sessions',
    enrollment_one: '{{number}} assignment',
    enrollment_other: '{{number}} assignments',
  },
  outcomes: { met: 'On time', missed: 'Late', completed: 'Done', unfinished: 'To do' },
  empty: {
    title: 'Nothing to measure yet',
    message: 'Charts appear as your team answers customers, resolves requests and checks in.',
    action: 'Open the inbox',
  },
  noRecords: { title: 'Nothing in this period', message: 'Try another day or a longer range.' },
};
