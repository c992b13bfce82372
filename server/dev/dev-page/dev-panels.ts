export interface DevPanel {
  path: string;
  title: string;
  description: string;
  color: string;
}

/** The pages that /dev lists. */
export const devPanels: DevPanel[] = [
  {
    path: '/dev/shop',
    title: 'Web chat',
    description: 'Visit the sample shop and talk to the team through the real widget.',
    color: '#0087ff',
  },
  {
    path: '/dev/email',
    title: 'Email',
    description: 'Write to the company’s mailbox and read the answers that it sends over SMTP.',
    color: '#6a3fc2',
  },
  {
    path: '/dev/whatsapp',
    title: 'WhatsApp',
    description: 'Send text, files, a location or an order through the signed webhook.',
    color: '#1da851',
  },
  {
    path: '/dev/mail',
    title: 'Sent mail',
    description: 'Open the sign-up links, invitations, password resets and digests that Kontor sends.',
    color: '#955500',
  },
];
