import { server } from '../support/test-server.ts';

export async function createTestShift(
  company,
  member,
  { start = '2027-01-13T08:00:00.000Z', end = '2027-01-13T16:00:00.000Z' } = {},
) {
  const values = { companyId: company.id, memberId: member.id, startAt: start, endAt: end };
  await server.runtime.database.insertInto('shifts').values(values).execute();
}
