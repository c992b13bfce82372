export const en = {
  title: 'Members',
  description: 'Invite your team and choose what each person can do.',
  search: 'Search members',
  name: 'Name',
  role: 'Role',
  teams: 'Teams',
  status: 'Status',
  active: 'Active',
  disabled: 'Disabled',
  edit: 'Edit member',
  roleDescriptions: {
    member: 'Chat, attendance, courses and requests.',
    agent: 'Also answers customers in the inbox.',
    manager: 'Also runs the helpdesk, shifts and automations.',
    admin: 'Also manages people, channels and the company.',
  },
  disable: {
    action: 'Disable',
    title: 'Disable {{name}}?',
    description:
      'They’ll be signed out on every device. Their messages and records stay, and you can enable them again.',
  },
  enable: { action: 'Enable', success: '{{name}} can sign in again' },
};
