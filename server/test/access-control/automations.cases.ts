import { randomUUID } from 'node:crypto';
import { buildRule, createTestAutomation, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';

function createAutomationCase(body?) {
  return async (owner) => ({ params: { automationId: (await createTestAutomation(owner)).id }, body });
}

async function createRunId(owner) {
  await createTestAutomation(owner);
  await createTestConversation(owner);
  return (await listRunsAfter(owner))[0].id;
}

async function createRunCase(owner) {
  return { params: { runId: await createRunId(owner) } };
}

export const accessCases = {
  getAutomationCatalogue: (owner) => ({ privateText: owner.agent.id }),
  listAutomations: async (owner) => ({ privateText: (await createTestAutomation(owner)).id }),
  createAutomation: 'no_record_id',
  replaceAutomationRule: createAutomationCase(buildRule()),
  updateAutomation: createAutomationCase({ enabled: false }),
  deleteAutomation: createAutomationCase(),
  getAutomationWebhookSecret: createAutomationCase(),
  dryRunAutomation: async (owner) => ({
    body: { automation: { id: randomUUID(), ...buildRule() } },
    privateText: (await createTestConversation(owner)).id,
  }),
  listAutomationRuns: async (owner) => ({ privateText: await createRunId(owner) }),
  getAutomationRun: createRunCase,
  retryAutomationRun: createRunCase,
};
