import type { MailComposerOptions } from 'nodemailer/lib/mail-composer';

/** The sample customers whose conversation is by email, with its subject. */
export const EMAIL_SUBJECTS = {
  'Amara Okafor': 'Furniture for twelve flats',
  'Hiro Sato': 'Alcove shelves',
  'Eva Walner': 'Fenwick desk in a custom size',
  'Mei Lin Chen': 'Own fabric for dining chairs',
  'Peter Novak': 'Missing shelf pin',
  'Yasmin Farouk': 'Visiting the showroom',
  'Anika Sharma': 'Order 4776',
  'Duncan Fraser': 'Tables for our terrace',
  'Zofia Kowalska': 'Your timber',
  'Idris Rahimi': 'Wall shelves',
  'Poppy Hart': 'Offcuts',
  'Samuel Adler': 'Library ladder',
};

export const THREAD_CUSTOMER = { name: 'Ruth Calloway', address: 'ruth@calloway.example' };

const ARCHITECT = { name: 'Owen Pryce', address: 'owen@pryce.example' };
const SUBJECT = 'Reception desk';
const FIRST_MESSAGE_ID = '<reception-desk@calloway.example>';

/** A thread with a Cc, an automatic reply and inline answers, oldest first. A string is Maya's reply. */
export const THREAD_EMAILS: (string | MailComposerOptions)[] = [
  {
    from: THREAD_CUSTOMER,
    cc: ARCHITECT,
    subject: SUBJECT,
    messageId: FIRST_MESSAGE_ID,
    html: '<p>We need a desk for our new clinic, with:</p><ul><li>a lowered section for wheelchairs</li><li>two lockable drawers</li></ul><p>Owen, our architect, is copied in.</p>',
  },
  'We’d love to make it. Which wood would you like? How long is the wall?',
  {
    from: THREAD_CUSTOMER,
    subject: `Automatic reply: ${SUBJECT}`,
    references: FIRST_MESSAGE_ID,
    headers: { 'Auto-Submitted': 'auto-replied' },
    text: 'I’m at a conference this week.',
  },
  {
    from: ARCHITECT,
    cc: THREAD_CUSTOMER,
    subject: `Re: ${SUBJECT}`,
    references: FIRST_MESSAGE_ID,
    text: 'Answering for Ruth.\n\n> Which wood would you like?\nAsh, with a white oil.\n\n> How long is the wall?\n3.4 metres.',
  },
];
