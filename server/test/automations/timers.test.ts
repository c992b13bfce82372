import { describe, expect, it } from 'vitest';
import { deleteExpiredRows } from '../../src/modules/retention/retention.service.ts';
import { buildRule, buildStep, createNotifyingAutomation, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server } from '../support/test-server.ts';

describe('timers', () => {
  async function createWaitingScenario() {
    const company = await createTestCompany();
    const automation = await createNotifyingAutomation(company, 'conversation.no_agent_reply', { minutes: 30 });
    const conversation = await createTestConversation(company);
    await listRunsAfter(company, { minutes: 10 });
    return { company, automation, conversation };
  }

  it("stops at an agent's reply", async () => {
    const { company, conversation } = await createWaitingScenario();

    await sendTestReply(company.agent, conversation);

    expect(await listRunsAfter(company, { hours: 1 })).toEqual([]);
  });

  it('fires once per wait, however often the customer writes', async () => {
    const { company, conversation } = await createWaitingScenario();
    await listRunsAfter(company, { minutes: 20 });

    await conversation.visitor.sendMessage('Hello?');

    expect(await listRunsAfter(company, { hours: 1 })).toHaveLength(1);
  });

  it('stays cancelled when the automation is turned off and on again', async () => {
    const { company, automation } = await createWaitingScenario();

    for (const enabled of [false, true]) await company.manager.client.patch(automation.path, { enabled });

    expect(await listRunsAfter(company, { hours: 1 })).toEqual([]);
  });

  it('waits for a duration that was made longer', async () => {
    const { company, automation } = await createWaitingScenario();
    const trigger = buildStep('conversation.no_agent_reply', { minutes: 60 });

    await company.manager.client.put(automation.path, buildRule({ trigger }));

    expect(await listRunsAfter(company, { minutes: 49 })).toEqual([]);
    expect(await listRunsAfter(company, { minutes: 1 })).toHaveLength(1);
  });

  it('follows a duration that was made shorter', async () => {
    const { company, automation } = await createWaitingScenario();
    const trigger = buildStep('conversation.no_agent_reply', { minutes: 15 });

    await company.manager.client.put(automation.path, buildRule({ trigger }));

    expect(await listRunsAfter(company, { minutes: 4 })).toEqual([]);
    expect(await listRunsAfter(company, { minutes: 1 })).toHaveLength(1);
  });

  it('restarts the wait for a customer when a person reopens the conversation', async () => {
    const company = await createTestCompany();
    await createNotifyingAutomation(company, 'conversation.no_customer_reply', { minutes: 30 });
    const conversation = await createTestConversation(company);
    await sendTestReply(company.agent, conversation);
    await company.agent.client.patch(conversation.path, { status: 'closed' });
    await listRunsAfter(company, { hours: 1 });

    await company.agent.client.patch(conversation.path, { status: 'open' });

    expect(await listRunsAfter(company, { minutes: 29 })).toEqual([]);
    expect(await listRunsAfter(company, { minutes: 1 })).toHaveLength(1);
  });

  it('serves automations with different durations', async () => {
    const company = await createTestCompany();
    for (const minutes of [60, 30])
      await createNotifyingAutomation(company, 'conversation.no_agent_reply', { minutes });

    await createTestConversation(company);

    expect(await listRunsAfter(company, { minutes: 30 })).toHaveLength(1);
    expect(await listRunsAfter(company, { minutes: 30 })).toHaveLength(2);
  });

  it('does not repeat a run that retention has deleted', async () => {
    const company = await createTestCompany();
    await createNotifyingAutomation(company, 'conversation.no_agent_reply', { minutes: 30 });
    const { id } = await createNotifyingAutomation(company, 'conversation.no_agent_reply', { minutes: 100 * 24 * 60 });
    await createTestConversation(company);
    await listRunsAfter(company, { minutes: 30 });
    clock.advanceTime({ days: 100 });
    await deleteExpiredRows(server.runtime);

    await runDueJobs();

    const runQuery = server.runtime.database.selectFrom('automationRuns').where('companyId', '=', company.id);
    expect(await runQuery.select('automationId').execute()).toEqual([{ automationId: id }]);
  });
});
