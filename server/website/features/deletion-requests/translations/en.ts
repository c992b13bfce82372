export const en = {
  title: 'Deletion requests',
  description: 'Members who have asked for their personal data to be deleted.',
  pending: 'Pending',
  since: 'since {{date}}',
  review: 'Review and delete',
  completed: 'Completed',
  member: 'Member',
  deletedMember: 'Deleted member',
  requested: 'Requested',
  deleted: 'Deleted',
  empty: {
    title: 'No requests waiting',
    description: 'Members ask from Settings in the app. You’ll get an email when someone does.',
  },
  dialog: {
    title: 'Delete {{name}}’s data?',
    deleted: {
      title: 'What is deleted',
      description:
        'Their profile, devices, chat messages, personal requests, hours, events, course progress and assistant history. Their account goes too, unless they belong to another company.',
    },
    kept: {
      title: 'What stays',
      description:
        'Their replies to customers, notes and shared documents, under “Deleted member”. Their open work becomes unassigned.',
    },
    warning: 'This can’t be undone. First export any hours that you must keep for payroll.',
    confirm: 'Delete data',
    success: 'The data has been deleted',
  },
};
