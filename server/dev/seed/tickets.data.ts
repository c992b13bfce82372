import type { Duration } from 'date-fns';
import type { TicketPriority, TicketStatus } from '../../src/infrastructure/database/schema.generated.ts';
import type { TicketRating } from '../../src/modules/tickets/tickets.schemas.ts';
import type { MemberKey } from './members.data.ts';

/** What one member did, `delayMinutes` after the ticket was raised. */
export interface SampleTicketStep {
  delayMinutes: number;
  actor: MemberKey;
  assignee?: MemberKey;
  comment?: string;
  note?: string;
  status?: TicketStatus;
  rating?: TicketRating;
}

export interface SampleTicket {
  number: number;
  title: string;
  description: string;
  category: 'IT' | 'Workshop' | 'Facilities' | 'People';
  priority: TicketPriority;
  raiser: MemberKey;
  age: Duration;
  /** Links the ticket to the contact's latest conversation. */
  customer?: { contactName: string; excerpt: string };
  steps?: SampleTicketStep[];
}

export const SAMPLE_TICKETS: SampleTicket[] = [
  {
    number: 131,
    title: 'Card reader at the till is offline',
    description: 'It has shown “No connection” since we opened. I restarted it twice.',
    category: 'IT',
    priority: 'urgent',
    raiser: 'grace',
    age: { minutes: 29 },
  },
  {
    number: 128,
    title: 'Replace hinge on Nadia Haddad’s cabinet',
    description: 'The left hinge came loose a week after delivery. She is home on Thursdays.',
    category: 'Workshop',
    priority: 'high',
    raiser: 'maya',
    age: { hours: 20, minutes: 40 },
    customer: { contactName: 'Nadia Haddad', excerpt: 'One of the doors has started to catch.' },
    steps: [
      { delayMinutes: 18, actor: 'daniel', status: 'in_progress' },
      { delayMinutes: 1186, actor: 'daniel', note: 'Third one from this batch. I’ll tell the supplier.' },
    ],
  },
  {
    number: 126,
    title: 'December payslip is missing overtime',
    description: 'I worked two Saturdays before Christmas, and neither is on the payslip.',
    category: 'People',
    priority: 'normal',
    raiser: 'jonas',
    age: { hours: 22 },
    steps: [
      { delayMinutes: 12, actor: 'maya', assignee: 'priya' },
      { delayMinutes: 35, actor: 'priya', status: 'in_progress', note: 'Payroll closed early, on the 17th.' },
      { delayMinutes: 50, actor: 'priya', comment: 'Sorry, Jonas. Which dates were they?', status: 'waiting' },
    ],
  },
  {
    number: 125,
    title: 'Loading bay light flickers',
    description: 'The one above the roller door. It is hard to read labels before sunrise.',
    category: 'Facilities',
    priority: 'normal',
    raiser: 'marek',
    age: { hours: 23 },
    steps: [
      { delayMinutes: 40, actor: 'maya', assignee: 'maya', status: 'in_progress' },
      { delayMinutes: 45, actor: 'maya', comment: 'The electrician is coming this week.' },
    ],
  },
  {
    number: 123,
    title: 'Dust extractor on bench 2 has lost suction',
    description: 'I emptied the bag and checked the hose. It still barely pulls.',
    category: 'Workshop',
    priority: 'high',
    raiser: 'jonas',
    age: { days: 2 },
    steps: [
      { delayMinutes: 25, actor: 'daniel', status: 'in_progress' },
      {
        delayMinutes: 310,
        actor: 'daniel',
        comment: 'The filter was clogged. I fitted a new one.',
        status: 'resolved',
      },
    ],
  },
  {
    number: 121,
    title: 'Laptop for the new sales hire',
    description: 'Rosa starts next month and needs the quoting software.',
    category: 'IT',
    priority: 'low',
    raiser: 'leila',
    age: { days: 4 },
    steps: [
      { delayMinutes: 60, actor: 'maya', assignee: 'priya' },
      { delayMinutes: 95, actor: 'priya', comment: 'Ordered. It should arrive in a week.', status: 'in_progress' },
    ],
  },
  {
    number: 119,
    title: 'Sharpen the planer blades',
    description: 'They are leaving ridges on the walnut.',
    category: 'Workshop',
    priority: 'low',
    raiser: 'ines',
    age: { days: 5 },
    steps: [
      { delayMinutes: 30, actor: 'owen', assignee: 'jonas' },
      {
        delayMinutes: 70,
        actor: 'jonas',
        comment: 'I’ll send them off once the spares are in.',
        status: 'in_progress',
      },
    ],
  },
  {
    number: 117,
    title: 'Book the first aid refresher',
    description: 'Three certificates run out next month.',
    category: 'People',
    priority: 'low',
    raiser: 'owen',
    age: { days: 9 },
    steps: [
      { delayMinutes: 120, actor: 'maya', assignee: 'maya', status: 'in_progress' },
      { delayMinutes: 1500, actor: 'maya', comment: '@Owen Price which morning suits you?', status: 'waiting' },
    ],
  },
  {
    number: 114,
    title: 'Key fob does not open the side door',
    description: 'It works on the main entrance.',
    category: 'Facilities',
    priority: 'normal',
    raiser: 'jonas',
    age: { days: 12 },
    steps: [
      { delayMinutes: 20, actor: 'owen', assignee: 'leila' },
      { delayMinutes: 85, actor: 'leila', comment: 'I added the side door to your fob.', status: 'resolved' },
      { delayMinutes: 200, actor: 'jonas', rating: { score: 5, comment: 'Sorted before lunch. Thank you!' } },
    ],
  },
  {
    number: 112,
    title: 'Van tablet will not charge',
    description: 'The battery is flat by the third delivery.',
    category: 'IT',
    priority: 'high',
    raiser: 'callum',
    age: { days: 19 },
    steps: [
      { delayMinutes: 95, actor: 'maya', assignee: 'priya', status: 'in_progress' },
      {
        delayMinutes: 1320,
        actor: 'priya',
        comment: 'The cable was broken. The van has a new one.',
        status: 'resolved',
      },
      { delayMinutes: 1800, actor: 'callum', rating: { score: 4, comment: '' } },
    ],
  },
];
