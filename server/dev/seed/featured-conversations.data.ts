import type { SampleConversation } from './sample-conversation.ts';

/** The open conversations at the top of the inbox. */
export const FEATURED_CONVERSATIONS: SampleConversation[] = [
  {
    contact: {
      name: 'Lucía Fernández',
      org: 'Casa Verde Hotels',
      phone: '+442079460014',
      email: 'lucia@casaverde.example',
    },
    isUnread: true,
    exchanges: [
      {
        age: { days: 12, hours: 3 },
        messages: [
          [
            'customer',
            'Hello, we are refitting the lobby of our Bath hotel and need six low tables. Could you send some wood samples?',
          ],
          ['maya', 'Hello Lucía, with pleasure. Oak, ash and walnut samples go out today.'],
        ],
      },
      {
        age: { days: 6, hours: 1 },
        messages: [
          ['customer', 'We loved the samples, thank you.'],
          ['maya', 'Glad to hear it! Tell me if anything should change before we start.'],
        ],
      },
      {
        age: { days: 1 },
        messages: [
          ['customer', 'Could we change the six lobby tables to walnut?'],
          ['maya', 'Of course. I’ve updated order 4821, and the price stays the same.'],
        ],
      },
      {
        age: { minutes: 3 },
        messages: [
          ['customer', 'Our fitters can take the tables on Friday morning.'],
          ['customer', 'Is the order ready?'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Tom Becker' },
    isUnread: true,
    exchanges: [{ age: { minutes: 39 }, messages: [['customer', 'Do you deliver on Saturdays?']] }],
  },
  {
    contact: {
      name: 'Amara Okafor',
      org: 'Okafor Interiors',
      phone: '+442079460231',
      email: 'amara@okaforinteriors.example',
    },
    assignee: 'daniel',
    exchanges: [
      {
        age: { days: 8, hours: 2 },
        messages: [
          ['customer', 'We are furnishing twelve serviced flats. Do you offer wholesale prices?'],
          ['maya', 'We do, from ten pieces. Oak and walnut samples ship today.'],
        ],
      },
      {
        age: { hours: 1, minutes: 26 },
        messages: [
          ['customer', 'The client chose oak. Could you quote for twelve tables and 48 chairs?'],
          ['maya', 'The revised quote is £21,360, delivery included.'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Hiro Sato', phone: '+441174960118', email: 'hiro.sato@example.com' },
    exchanges: [
      {
        age: { days: 4, hours: 2 },
        messages: [
          ['customer', 'Are the alcove shelves still on schedule?'],
          ['maya', 'They are. The last coat of oil goes on tomorrow.'],
        ],
      },
      {
        age: { days: 1, hours: 1 },
        messages: [
          ['customer', 'Great. The decorators finish on Wednesday.'],
          ['maya', 'Does Thursday work for the fitting?'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Nadia Haddad', phone: '+441174960342', email: 'nadia.haddad@example.com' },
    exchanges: [
      {
        age: { days: 9 },
        messages: [
          ['customer', 'The sideboard arrived this morning. It’s beautiful.'],
          ['maya', 'Thank you, Nadia! I’ll pass that on to the workshop.'],
        ],
      },
      {
        age: { days: 1, hours: 2 },
        messages: [
          ['customer', 'One of the doors has started to catch.'],
          ['customer', 'The left hinge is loose'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Oliver Wright', email: 'oliver.wright@example.com' },
    exchanges: [
      {
        age: { days: 25 },
        messages: [
          ['customer', 'How do I care for oiled walnut?'],
          ['grace', 'Wipe it with a damp cloth, and give it a thin coat of hardwax oil twice a year.'],
        ],
      },
      {
        age: { days: 2, hours: 1 },
        messages: [
          ['customer', 'Can I buy the oil from you?'],
          ['grace', 'Yes, a 250 ml tin is £14. I’ve put one aside for you in the showroom.'],
          ['customer', 'Perfect, thank you!'],
        ],
      },
    ],
  },
  {
    contact: { name: 'Eva Walner', org: 'Studio Nord', phone: '+441614960577', email: 'eva@studionord.example' },
    exchanges: [
      {
        age: { days: 2, hours: 4 },
        messages: [
          ['customer', 'Could the Fenwick desk be made 180 cm wide, with a cable tray?'],
          ['priya', 'It can. That would be £1,240 in oak, with a lead time of six weeks.'],
          ['customer', 'I’ll put it to the client on Monday.'],
        ],
      },
    ],
  },
];
