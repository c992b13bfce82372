import { beforeEach, describe, expect, it } from 'vitest';
import { createTestEvent } from '../factories/calendar-event.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { listTablesContaining } from '../support/table-search.ts';

describe('events in a member erasure', () => {
  let company;
  let event;

  beforeEach(async () => {
    company = await createTestCompany();
    event = await createTestEvent(company.member, { title: 'Physiotherapy', attendeeIds: [company.agent.id] });
    await runDueJobs();
  });

  it("leaves no copy of the owner's event", async () => {
    await eraseTestMember(company, company.member);

    expect(await listTablesContaining(['Physiotherapy'])).toEqual([]);
  });

  it("removes an attendee from a colleague's event", async () => {
    await eraseTestMember(company, company.agent);

    expect((await company.member.client.get(event.path)).body.attendeeIds).toEqual([]);
  });
});
