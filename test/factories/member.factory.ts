import { randomUUID } from 'node:crypto';

const COMPANY_ID = '00000000-0000-4000-8000-0000000000c1';
export const CURRENT_MEMBER_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildMember(overrides = {}) {
  return {
    id: randomUUID(),
    companyId: COMPANY_ID,
    name: 'Daniel Kim',
    email: 'daniel@example.com',
    role: 'agent',
    status: 'active',
    teamIds: [],
    ...overrides,
  };
}

export function buildProfile({ role = 'manager' } = {}) {
  return {
    member: buildMember({ id: CURRENT_MEMBER_ID, name: 'Maya Ortiz', email: 'maya@example.com', role }),
    company: {
      id: COMPANY_ID,
      name: 'Alder & Oak',
      plan: 'standard',
      country: 'GB',
      timeZone: 'Europe/London',
      createdAt: '2026-01-01T00:00:00.000Z',
    },
    companies: [{ id: COMPANY_ID, name: 'Alder & Oak', memberId: CURRENT_MEMBER_ID, role }],
  };
}
