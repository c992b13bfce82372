export const en = {
  title: 'Overview',
  description: '{{name}} at a glance.',
  brokenChannels_one: 'A channel isn’t working, so you may be missing messages.',
  brokenChannels_other: '{{count}} channels aren’t working, so you may be missing messages.',
  repairChannels: 'See what’s wrong',
  metrics: {
    activeMemberCount_one: 'Active member',
    activeMemberCount_other: 'Active members',
    pendingInvitationCount_one: 'Open invitation',
    pendingInvitationCount_other: 'Open invitations',
    teamCount_one: 'Team',
    teamCount_other: 'Teams',
    channelCount_one: 'Channel',
    channelCount_other: 'Channels',
  },
  checklist: 'Get set up',
  checklistDone: 'You’re all set',
  progress: '{{doneCount}} of {{stepCount}} steps done',
  done: 'Done',
  steps: {
    channel: {
      title: 'Connect a channel',
      description: 'Let customers reach you by web chat, email or WhatsApp.',
      action: 'Add a channel',
    },
    members: {
      title: 'Invite your colleagues',
      description: 'Each gets an email with a link to join you in the app.',
      action: 'Invite people',
    },
    teams: {
      title: 'Create a team',
      description: 'Teams decide who gets which conversations, courses and documents.',
      action: 'Add a team',
    },
    conversation: {
      title: 'Receive your first message',
      description: 'Try it yourself: write to one of your channels as a customer would.',
      action: 'See channels',
    },
    reply: {
      title: 'Answer a customer',
      description: 'Sign in to the Kontor app with the same email and open the Inbox.',
      action: 'In the app',
    },
  },
};
