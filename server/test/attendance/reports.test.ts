import { describe, expect, it } from 'vitest';
import {
  advanceTo,
  checkIn,
  createTestSession,
  createTestShift,
  postCorrection,
} from '../factories/attendance.factory.ts';
import { createTestTeam } from '../factories/automation.factory.ts';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { downloadTestFile } from '../factories/file.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { listTablesContaining } from '../support/table-search.ts';

async function listTeam({ manager }, query = '') {
  return (await manager.client.get(`/attendance/team?${query}`)).body;
}

async function findMemberRow(company, query = '') {
  return (await listTeam(company, query)).items.find(({ id }) => id === company.member.id);
}

async function exportTimesheet({ manager }, overrides = {}) {
  const filter = { fromDate: '2027-01-11', toDate: '2027-01-17', ...overrides };
  return (await manager.client.post('/attendance/timesheets', filter)).body;
}

async function downloadTimesheet(company, overrides = {}) {
  const { storageKey } = await exportTimesheet(company, overrides);
  const response = await downloadTestFile(company.manager, storageKey);
  return response.text();
}

async function listTimesheetLines(company, overrides = {}) {
  return (await downloadTimesheet(company, overrides)).trim().split('\r\n').slice(1);
}

describe('the Team tab', () => {
  it.each([
    { time: '10:05', expectedStatus: 'off' },
    { time: '10:06', expectedStatus: 'late' },
    { time: '10:59', expectedStatus: 'late' },
    { time: '11:00', expectedStatus: 'absent' },
  ])('shows $expectedStatus at $time for a 10:00 shift without a check-in', async ({ time, expectedStatus }) => {
    const company = await createTestCompany();
    await createTestShift(company);

    await advanceTo(`2027-01-12T${time}`);

    expect((await findMemberRow(company)).status).toBe(expectedStatus);
  });

  it.each([
    { time: '09:40', expectedRow: { status: 'in', lateMinutes: 0 } },
    { time: '10:05', expectedRow: { status: 'in', lateMinutes: 0 } },
    { time: '10:06', expectedRow: { status: 'late', lateMinutes: 6 } },
    { time: '11:30', expectedRow: { status: 'late', lateMinutes: 90 } },
  ])('shows $expectedRow after a check-in at $time for a 10:00 shift', async ({ time, expectedRow }) => {
    const company = await createTestCompany();
    await createTestShift(company);

    await checkIn(company.member, `2027-01-12T${time}`);

    expect(await findMemberRow(company)).toMatchObject(expectedRow);
  });

  it('does not count the return from a break as late', async () => {
    const company = await createTestCompany();
    await createTestShift(company);
    await createTestSession(company.member, '2027-01-12T10:00', '2027-01-12T13:00');

    await checkIn(company.member, '2027-01-12T14:00');

    expect((await findMemberRow(company)).status).toBe('in');
  });

  it('shows a member as absent from the second half of a split shift', async () => {
    const company = await createTestCompany();
    await createTestShift(company, { endTime: '13:00' });
    await createTestShift(company, { startTime: '16:00', endTime: '20:00' });
    await createTestSession(company.member, '2027-01-12T10:00', '2027-01-12T13:00');

    await advanceTo('2027-01-12T17:00');

    expect(await findMemberRow(company)).toMatchObject({ status: 'absent', shiftStart: '2027-01-12T16:00:00.000Z' });
  });

  it('shows a member on a night shift as in after midnight', async () => {
    const company = await createTestCompany();
    await createTestShift(company, { startTime: '22:00', endTime: '06:00' });
    await checkIn(company.member, '2027-01-12T22:00');

    await advanceTo('2027-01-13T02:00');

    expect((await findMemberRow(company)).status).toBe('in');
  });

  it.each([
    { time: '2027-01-12T18:00', expectedStatus: 'off' },
    { time: '2027-01-13T09:00', expectedStatus: 'in' },
  ])("shows Tuesday's finished session as $expectedStatus at $time", async ({ time, expectedStatus }) => {
    const company = await createTestCompany();
    await createTestSession(company.member, '2027-01-12T09:00', '2027-01-12T17:00');

    await advanceTo(time);

    expect(await findMemberRow(company, 'date=2027-01-12')).toMatchObject({
      status: expectedStatus,
      workedMinutes: 480,
    });
  });

  it('counts the members in each status', async () => {
    const company = await createTestCompany();
    await checkIn(company.member);
    await checkIn(company.agent, '2027-01-13T09:00');

    expect((await company.manager.client.get('/attendance/team/counts')).body.items).toEqual([
      { status: 'in', count: 1 },
      { status: 'missing_check_out', count: 1 },
      { status: 'off', count: 2 },
    ]);
  });

  it('lists problems first across pages', async () => {
    const company = await createTestCompany();
    await createTestShift(company, { memberId: company.agent.id });
    await checkIn(company.manager, '2027-01-12T12:00');

    const firstPage = await listTeam(company, 'limit=3');
    const secondPage = await listTeam(company, `cursor=${firstPage.nextCursor}`);

    const names = [...firstPage.items, ...secondPage.items].map(({ name }) => name);
    expect(names).toEqual(['Priya Nair', 'Maya Ortiz', 'Elena Alder', 'Jonas Meyer']);
  });

  it('filters by status', async () => {
    const company = await createTestCompany();
    await checkIn(company.agent);

    expect((await listTeam(company, 'status=in')).items).toMatchObject([{ name: 'Priya Nair' }]);
  });

  it('filters by team', async () => {
    const company = await createTestCompany();
    const teamId = (await createTestTeam(company, [company.member])).id;

    expect((await listTeam(company, `teamId=${teamId}`)).items).toMatchObject([{ name: 'Jonas Meyer' }]);
  });
});

describe('the timesheet', () => {
  it("has a line per session in the company's time and number format", async () => {
    const company = await createTestCompany({ country: 'ES', timeZone: 'Europe/Madrid' });
    await createTestSession(company.member, '2027-01-12T09:00', '2027-01-12T10:30');

    expect(await listTimesheetLines(company)).toEqual([
      `"Jonas Meyer";"${company.member.email}";"2027-01-12";"2027-01-12 10:00";"2027-01-12 11:30";"90";"1,50";"";"Complete";""`,
    ]);
  });

  it.each([
    { language: 'en', expectedHeader: '"Check-in (Europe/London)"' },
    { language: 'es', expectedHeader: '"Entrada (Europe/London)"' },
  ])('has the header $expectedHeader for the language $language', async ({ language, expectedHeader }) => {
    expect(await downloadTimesheet(await createTestCompany(), { language })).toContain(expectedHeader);
  });

  it('writes a status in the requested language', async () => {
    const company = await createTestCompany();
    await checkIn(company.member);

    expect((await listTimesheetLines(company, { language: 'es' }))[0]).toContain('"Dentro"');
  });

  it('gives a flagged session no minutes', async () => {
    const company = await createTestCompany();
    await createTestSession(company.member, '2027-01-12T09:00', '2027-01-13T09:00');

    expect((await listTimesheetLines(company))[0]).toContain('"2027-01-13 09:00","","","","Missing check-out"');
  });

  it('keeps a name from becoming a formula', async () => {
    const company = await createTestCompany();
    await checkIn(await addTestMember(company, { name: '=1+1' }));

    expect((await listTimesheetLines(company))[0]).toMatch(/^"'=1\+1"/);
  });

  it("leaves out other teams' sessions", async () => {
    const company = await createTestCompany();
    await checkIn(company.agent);

    expect(await listTimesheetLines(company, { teamId: (await createTestTeam(company, [company.member])).id })).toEqual(
      [],
    );
  });

  it.each(['2027-01-10', '2028-01-12'])('refuses a period from 2027-01-11 to %s', async (toDate) => {
    expect((await exportTimesheet(await createTestCompany(), { toDate })).code).toBe('invalid_input');
  });
});

describe('member erasure', () => {
  it("removes the member's shifts, sessions and corrections", async () => {
    const company = await createTestCompany();
    const shift = await createTestShift(company);
    const session = await createTestSession(company.member, '2027-01-12T11:00', '2027-01-12T18:00');
    await postCorrection(company.member, { sessionId: session.id, reason: 'Saw the cardiologist.' });

    await eraseTestMember(company, company.member);

    expect(await listTablesContaining([shift.id, session.id, 'cardiologist'])).toEqual([]);
  });

  it('deletes the exported timesheets', async () => {
    const company = await createTestCompany();
    const { storageKey } = await exportTimesheet(company);

    await eraseTestMember(company, company.member);

    expect((await company.manager.client.get(`/files/${storageKey}`)).status).toBe(404);
  });
});
