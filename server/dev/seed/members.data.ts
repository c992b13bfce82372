import type { MemberRole } from '../../src/infrastructure/database/schema.generated.ts';

export const TEAM_NAMES = ['Office', 'Showroom', 'Sales', 'Workshop', 'Delivery'] as const;

export type TeamName = (typeof TEAM_NAMES)[number];

export const SAMPLE_MEMBERS = [
  { key: 'elena', name: 'Elena Alder', role: 'admin', teamNames: ['Office'] },
  { key: 'maya', name: 'Maya Ortiz', role: 'manager', teamNames: ['Showroom', 'Sales'] },
  { key: 'priya', name: 'Priya Nair', role: 'agent', teamNames: ['Sales'] },
  { key: 'daniel', name: 'Daniel Kim', role: 'agent', teamNames: ['Workshop'] },
  { key: 'grace', name: 'Grace Adeyemi', role: 'agent', teamNames: ['Showroom', 'Sales'] },
  { key: 'owen', name: 'Owen Price', role: 'manager', teamNames: ['Workshop'] },
  { key: 'jonas', name: 'Jonas Meyer', role: 'member', teamNames: ['Workshop'] },
  { key: 'ines', name: 'Inês Carvalho', role: 'member', teamNames: ['Workshop'] },
  { key: 'marek', name: 'Marek Nowak', role: 'member', teamNames: ['Delivery'] },
  { key: 'leila', name: 'Leila Rahman', role: 'member', teamNames: ['Office'] },
  { key: 'callum', name: 'Callum Reid', role: 'member', teamNames: ['Delivery'] },
  { key: 'sam', name: 'Sam Brooks', role: 'manager', teamNames: ['Office'] },
] as const satisfies { key: string; name: string; role: MemberRole; teamNames: TeamName[] }[];

export type MemberKey = (typeof SAMPLE_MEMBERS)[number]['key'];

export const DISABLED_MEMBER_KEY: MemberKey = 'sam';
