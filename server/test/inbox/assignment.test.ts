import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

describe('conversation assignment', () => {
  let company;
  let conversation;

  function assignTo(assigneeId) {
    return company.manager.client.patch(conversation.path, { assigneeId });
  }

  async function getAssigneeName() {
    return (await company.manager.client.get(conversation.path)).body.assigneeName;
  }

  beforeEach(async () => {
    company = await createTestCompany();
    conversation = await createTestConversation(company);
  });

  it('assigns to an agent', async () => {
    await assignTo(company.agent.id);

    expect(await getAssigneeName()).toBe('Priya Nair');
  });

  it('returns 409 for a member without inbox access', async () => {
    expect(await assignTo(company.member.id)).toMatchObject({ status: 409, body: { code: 'assignee_unavailable' } });
  });

  it("returns 404 for another company's agent", async () => {
    const foreignCompany = await createTestCompany();

    expect((await assignTo(foreignCompany.agent.id)).status).toBe(404);
  });

  it('assigns an unassigned conversation to the member who replies', async () => {
    await sendTestReply(company.agent, conversation);

    expect(await getAssigneeName()).toBe('Priya Nair');
  });

  it('keeps the assignee when a colleague replies', async () => {
    await assignTo(company.manager.id);

    await sendTestReply(company.agent, conversation);

    expect(await getAssigneeName()).toBe('Maya Ortiz');
  });

  it.each([{ status: 'disabled' }, { role: 'member' }])(
    'unassigns when the assignee changes to %o',
    async (changes) => {
      await assignTo(company.agent.id);

      await company.admin.client.patch(`/members/${company.agent.id}`, changes);
      await runDueJobs();

      expect(await getAssigneeName()).toBeNull();
    },
  );

  it('unassigns a reopened conversation whose assignee was disabled', async () => {
    await company.agent.client.patch(conversation.path, { assigneeId: company.agent.id, status: 'closed' });
    await company.admin.client.patch(`/members/${company.agent.id}`, { status: 'disabled' });
    await runDueJobs();

    await conversation.visitor.sendMessage('Hello again');

    expect(await getAssigneeName()).toBeNull();
  });
});
