import { beforeEach, describe, expect, it } from 'vitest';
import { checkIn } from '../factories/attendance.factory.ts';
import { buildStep, createTestAutomation, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

describe.each(['checked_in_round_robin', 'checked_in_least_open'])('the assignment strategy %s', (strategy) => {
  let company;
  let conversation;

  async function getAssigneeIdAfterRun() {
    await runDueJobs();
    return (await company.agent.client.get(conversation.path)).body.assigneeId;
  }

  beforeEach(async () => {
    company = await createTestCompany();
    await createTestAutomation(company, {
      actions: [buildStep('conversation.assign_in_team', { teamId: 'any', strategy })],
    });
    conversation = await createTestConversation(company);
  });

  it('picks the agent who is checked in', async () => {
    await checkIn(company.agent);

    expect(await getAssigneeIdAfterRun()).toBe(company.agent.id);
  });

  it('replaces an assignee who is not checked in', async () => {
    await company.manager.client.patch(conversation.path, { assigneeId: company.manager.id });
    await checkIn(company.agent);

    expect(await getAssigneeIdAfterRun()).toBe(company.agent.id);
  });

  it('is skipped, not failed, while nobody is checked in', async () => {
    expect(await listRunsAfter(company)).toMatchObject([{ status: 'skipped' }]);
  });
});
