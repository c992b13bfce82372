export const en = {
  placeholder: 'Search the inbox',
  threadPlaceholder: 'Search messages',
  threadAction: 'Search this conversation',
  sections: { contacts: 'Contacts', messages: 'Messages', notes: 'Notes' },
  sectionTitle: '{{section}} · “{{term}}”',
  ownAuthor: 'You',
  noteContact: 'on {{name}}',
  start: {
    title: 'Find anything about a customer',
    message: 'Type a name, phone number or email, or words from a message or note. Closed conversations count too.',
  },
  threadStart: { title: 'Find a message', message: 'Type a word or a number from this conversation.' },
  noResults: { title: 'Nothing found', message: 'Nothing matches “{{term}}”. Check the spelling or try fewer words.' },
  loadError: 'Couldn’t search',
} as const;
