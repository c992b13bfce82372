import type { MemberKey } from '../members.data.ts';
import type { SampleTicket } from '../tickets.data.ts';

const FIRST_NAMES = [
  'Diana',
  'Edwin',
  'Farah',
  'Gareth',
  'Helen',
  'Jamal',
  'Katya',
  'Lewis',
  'Niamh',
  'Omar',
  'Rosa',
  'Stefan',
  'Tessa',
  'Victor',
  'Wendy',
  'Yusuf',
  'Zara',
];
const SURNAMES = [
  'Abbott',
  'Banerjee',
  'Costa',
  'Doyle',
  'Eriksen',
  'Fletcher',
  'Goodwin',
  'Hughes',
  'Ivanov',
  'Jensen',
  'Kaplan',
  'Lambert',
  'Moreau',
  'Nakamura',
  'Osei',
  'Petrov',
  'Quinn',
  'Sandhu',
  'Thornton',
];
const CUSTOMER_COUNT = 54;

// The lists' lengths are coprime, so no name repeats.
export const RETURNING_CUSTOMER_NAMES = Array.from({ length: CUSTOMER_COUNT }, (_value, index) =>
  [FIRST_NAMES[index % FIRST_NAMES.length], SURNAMES[index % SURNAMES.length]].join(' '),
);

/** An agent who is listed twice gets twice the conversations. */
export const REPLYING_AGENTS: { key: MemberKey; typicalReplyMinutes: number }[] = [
  { key: 'maya', typicalReplyMinutes: 5 },
  { key: 'maya', typicalReplyMinutes: 6 },
  { key: 'priya', typicalReplyMinutes: 7 },
  { key: 'priya', typicalReplyMinutes: 8 },
  { key: 'grace', typicalReplyMinutes: 9 },
  { key: 'daniel', typicalReplyMinutes: 13 },
];

export const RATING_SCORES = [5, 5, 5, 5, 5, 4, 4, 4, 3];

export const ROUTINE_EXCHANGES = [
  { question: 'Do you have a delivery date for us yet?', answer: 'It’s on Thursday’s round, between 9:00 and 12:00.' },
  { question: 'Could you send a copy of our last invoice?', answer: 'Of course. It’s on its way to your inbox.' },
  { question: 'Is the ash bench still available in 160 cm?', answer: 'Yes, we have two. Shall I hold one for you?' },
  { question: 'We need four more of the same chairs.', answer: 'Happy to. I’ll send a quote this afternoon.' },
  {
    question: 'Which oil should we use on the tabletop?',
    answer: 'Hardwax oil, twice a year. One thin coat is enough.',
  },
  { question: 'Can you post samples of the smoked finish?', answer: 'Certainly. They’ll go out first class today.' },
  {
    question: 'One of the drawers has started to stick.',
    answer: 'Sorry about that. We’ll ease it for you, free of charge.',
  },
  { question: 'Could I bring a client to the showroom?', answer: 'You’re both very welcome. Which day would suit?' },
  { question: 'Can the shelves be made 10 cm deeper?', answer: 'They can. I’ll ask the workshop for a price.' },
  { question: 'Has our deposit reached you?', answer: 'It has, thank you. Your order is now in the queue.' },
];

export const ROUTINE_TICKETS: {
  category: SampleTicket['category'];
  assignee: MemberKey;
  title: string;
  description: string;
}[] = [
  {
    category: 'IT',
    assignee: 'elena',
    title: 'Printer keeps jamming',
    description: 'It stops on every second delivery note.',
  },
  {
    category: 'IT',
    assignee: 'elena',
    title: 'Locked out of the accounts program',
    description: 'It refuses my sign-in.',
  },
  {
    category: 'IT',
    assignee: 'maya',
    title: 'Wi-Fi drops in the stockroom',
    description: 'The scanner loses its connection.',
  },
  {
    category: 'IT',
    assignee: 'maya',
    title: 'Label printer needs a ribbon',
    description: 'The labels are too faint to read.',
  },
  {
    category: 'Workshop',
    assignee: 'daniel',
    title: 'Order more sanding belts',
    description: 'We are on the last box.',
  },
  {
    category: 'Workshop',
    assignee: 'daniel',
    title: 'Bandsaw blade is drifting',
    description: 'It wanders on long cuts.',
  },
  {
    category: 'Workshop',
    assignee: 'daniel',
    title: 'Touch up a display table',
    description: 'One corner has a scuff.',
  },
  {
    category: 'Workshop',
    assignee: 'owen',
    title: 'Change the spray booth filters',
    description: 'The airflow has dropped.',
  },
  { category: 'Workshop', assignee: 'owen', title: 'Restock hardwax oil', description: 'There is one tin left.' },
  { category: 'Workshop', assignee: 'owen', title: 'Recalibrate the panel saw', description: 'It cuts 1 mm short.' },
  { category: 'Facilities', assignee: 'owen', title: 'Offcut skip is full', description: 'Please book a collection.' },
  {
    category: 'Facilities',
    assignee: 'maya',
    title: 'Window spotlight is out',
    description: 'It is the one above the desk.',
  },
  { category: 'Facilities', assignee: 'maya', title: 'Kitchen tap drips', description: 'It needs a new washer.' },
  {
    category: 'People',
    assignee: 'elena',
    title: 'Swap a Saturday shift',
    description: 'A colleague has agreed to cover.',
  },
  {
    category: 'People',
    assignee: 'elena',
    title: 'Check my holiday balance',
    description: 'I would like to book two days.',
  },
  { category: 'People', assignee: 'maya', title: 'Refund for parking', description: 'I paid during a customer visit.' },
];
