export const en = {
  title: 'Teams',
  description: 'Group people to share out conversations, courses and documents.',
  search: 'Search teams',
  create: 'New team',
  edit: 'Edit team',
  name: 'Name',
  members: 'Members',
  addMember: 'Add someone',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  empty: { title: 'No teams yet', description: 'Start with how you already work: Sales, Workshop or Delivery.' },
  delete: {
    title: 'Delete {{name}}?',
    description:
      'Its members stay in the company, but lose the documents shared through this team. Automations that use it will need another team.',
  },
};
