import type { NewContact } from '../../src/modules/contacts/contacts.schemas.ts';
import type { MemberKey } from './members.data.ts';

export const SAMPLE_FIELDS = [
  { name: 'Payment terms', type: 'choice', choices: ['On order', '14 days', '30 days'] },
  { name: 'Trade discount (%)', type: 'number', choices: [] },
  { name: 'First order', type: 'date', choices: [] },
  { name: 'Preferred timber', type: 'text', choices: [] },
] as const;

/** Updates the contact of the sample conversation with this name, or else creates a contact. */
export interface SampleContact extends Omit<NewContact, 'id' | 'ownerId' | 'customFields'> {
  owner?: MemberKey;
  tagNames?: string[];
  fieldValues?: Partial<Record<(typeof SAMPLE_FIELDS)[number]['name'], string | number>>;
  state?: 'blocked' | 'deleted';
}

export const SAMPLE_CONTACTS: SampleContact[] = [
  {
    name: 'Lucía Fernández',
    stage: 'customer',
    owner: 'maya',
    tagNames: ['VIP', 'Hospitality'],
    fieldValues: { 'Payment terms': '30 days', 'Trade discount (%)': 12.5, 'First order': '2024-03-18' },
  },
  { name: 'Amara Okafor', owner: 'priya', fieldValues: { 'Preferred timber': 'Oak or walnut' } },
  {
    name: 'Eva Walner',
    stage: 'customer',
    owner: 'maya',
    tagNames: ['Trade'],
    fieldValues: { 'Payment terms': '14 days' },
  },
  { name: 'Duncan Fraser', stage: 'customer', owner: 'priya', tagNames: ['Hospitality'] },
  { name: 'Margaret Ashworth', stage: 'customer', owner: 'maya', tagNames: ['VIP'] },
  ...[
    'Anika Sharma',
    'Arthur Pemberton',
    'Beatrice Holloway',
    'Hannah Moore',
    'Hiro Sato',
    'Oliver Wright',
    'Sofia Rossi',
  ].map((name): SampleContact => ({ name, stage: 'customer' })),
  {
    name: 'Aisha Bello',
    org: 'Bello Interiors',
    stage: 'customer',
    tagNames: ['VIP', 'Trade'],
    emails: [{ value: 'aisha@bellointeriors.example', label: 'work' }],
  },
  { name: 'Aisha Bello', org: 'Bello Interiors', phones: [{ value: '+447700900412', label: 'mobile' }] },
  {
    name: 'Beatriz Ramos',
    org: 'Casa Verde Hotels',
    stage: 'customer',
    tagNames: ['Hospitality'],
    phones: [
      { value: '+447700900673', label: 'mobile' },
      { value: '+442079460944', label: 'work' },
    ],
    emails: [{ value: 'accounts@casaverde.example', label: 'work' }],
  },
  {
    name: 'Thomas Becker',
    stage: 'customer',
    phones: [{ value: '+447700900527', label: 'mobile' }],
    emails: [{ value: 'tom.becker@example.com', label: 'home' }],
  },
  { name: 'Rank Booster SEO', emails: [{ value: 'offers@rankbooster.example', label: null }], state: 'blocked' },
  { name: 'Colin Pryce', org: 'Pryce Lettings', state: 'deleted' },
];
