import type { MemberKey } from './members.data.ts';

export interface SampleEvent {
  title: string;
  location?: string;
  owner: MemberKey;
  attendees: MemberKey[];
  /** `dayOffset` counts from today, in company time. */
  schedule: { dayOffset: number } & (
    { dayCount: number } | { hours: number; minutes?: number; durationMinutes: number }
  );
  isInvitationUnread?: boolean;
}

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    title: 'Sales catch-up',
    location: 'Office',
    owner: 'maya',
    attendees: ['priya', 'grace', 'elena'],
    schedule: { dayOffset: -2, hours: 9, minutes: 30, durationMinutes: 60 },
  },
  {
    title: 'Timber delivery',
    location: 'Rear yard',
    owner: 'owen',
    attendees: ['jonas', 'marek', 'maya'],
    schedule: { dayOffset: -1, hours: 12, durationMinutes: 90 },
  },
  {
    title: 'Weekly workshop review',
    location: 'Showroom',
    owner: 'maya',
    attendees: ['owen', 'daniel', 'jonas', 'ines'],
    schedule: { dayOffset: 0, hours: 11, durationMinutes: 45 },
  },
  {
    title: 'Casa Verde visit',
    location: 'Old Town',
    owner: 'priya',
    attendees: ['maya'],
    schedule: { dayOffset: 0, hours: 13, durationMinutes: 90 },
  },
  {
    title: 'Supplier call',
    owner: 'elena',
    attendees: ['maya', 'leila'],
    schedule: { dayOffset: 0, hours: 13, minutes: 30, durationMinutes: 60 },
  },
  {
    title: 'Spring photo shoot',
    location: 'Showroom',
    owner: 'grace',
    attendees: ['maya', 'priya', 'callum'],
    schedule: { dayOffset: 1, hours: 10, durationMinutes: 150 },
    isInvitationUnread: true,
  },
  {
    title: 'First aid refresher',
    location: 'Workshop',
    owner: 'leila',
    attendees: ['maya', 'jonas', 'ines', 'marek', 'callum', 'daniel'],
    schedule: { dayOffset: 2, hours: 14, durationMinutes: 120 },
  },
  {
    title: 'Stocktake',
    owner: 'owen',
    attendees: ['maya', 'daniel', 'jonas', 'ines', 'leila'],
    schedule: { dayOffset: 3, dayCount: 1 },
  },
  {
    title: 'Dentist',
    owner: 'jonas',
    attendees: [],
    schedule: { dayOffset: 5, hours: 16, minutes: 30, durationMinutes: 45 },
  },
  {
    title: 'Furniture trade fair',
    location: 'Birmingham',
    owner: 'elena',
    attendees: ['maya', 'priya'],
    schedule: { dayOffset: 12, dayCount: 3 },
  },
];
