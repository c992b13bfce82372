import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildStep, createTestAutomation, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestInvitation } from '../factories/invitation.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

const SETTINGS = { name: 'Alder & Oak', country: 'GB', timeZone: 'Europe/London' };

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function updateCompany(changes) {
  return company.admin.client.put('/company', { ...SETTINGS, ...changes });
}

async function getOverview() {
  return (await company.admin.client.get('/company/overview')).body;
}

describe('company settings', () => {
  it('reach the profile of every member', async () => {
    const changes = { name: 'Aliso y Roble', country: 'ES', timeZone: 'Europe/Madrid' };

    await updateCompany(changes);

    expect((await company.member.client.get('/me')).body.company).toMatchObject(changes);
  });

  it('move a scheduled automation to the new time zone', async () => {
    await createTestAutomation(company, {
      trigger: buildStep('schedule.daily', { minuteOfDay: 18 * 60 }),
      actions: [buildStep('company.notify', { recipients: ['managers'] })],
    });

    await updateCompany({ timeZone: 'Europe/Madrid' });
    await runDueJobs();

    expect(await listRunsAfter(company, { hours: 8 })).toMatchObject([{ ranAt: '2027-01-12T17:00:00.000Z' }]);
  });

  it.each([
    { name: ' ' },
    { country: 'XX' },
    { timeZone: 'Mars/Olympus' },
    { timeZone: '+01:00' },
    { timeZone: 'BST' },
  ])('return 400 for %o', async (changes) => {
    expect((await updateCompany(changes)).status).toBe(400);
  });
});

describe('company overview', () => {
  it("counts only the company's own records", async () => {
    await createTestConversation(await createTestCompany());
    await createTestInvitation(company);

    expect(await getOverview()).toEqual({
      activeMemberCount: 4,
      pendingInvitationCount: 1,
      teamCount: 0,
      channelCount: 1,
      brokenChannelCount: 0,
      hasConversation: false,
      hasReply: false,
    });
  });

  it('omits an expired invitation', async () => {
    await createTestInvitation(company);
    clock.advanceTime({ days: 7 });

    expect((await getOverview()).pendingInvitationCount).toBe(0);
  });

  it('omits a disconnected channel', async () => {
    await company.admin.client.post(`/channels/${company.webchatChannel.id}/disconnect`);

    expect((await getOverview()).channelCount).toBe(0);
  });

  it('reports an unanswered first conversation', async () => {
    await createTestConversation(company);
    await runDueJobs();

    expect(await getOverview()).toMatchObject({ hasConversation: true, hasReply: false });
  });

  it("reports a member's first reply", async () => {
    const conversation = await createTestConversation(company);

    await company.agent.client.post(`/conversations/${conversation.id}/messages`, { id: randomUUID(), body: 'Yes.' });

    expect((await getOverview()).hasReply).toBe(true);
  });
});
