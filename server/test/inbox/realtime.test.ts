import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, createTestVisitor, sendTestReply } from '../factories/conversation.factory.ts';
import { connectSocket, recordEventNames, waitForEvent } from '../support/sockets.ts';
import { startSecondInstance } from '../support/test-server.ts';

describe('inbox socket events', () => {
  let company;

  beforeEach(async () => {
    company = await createTestCompany();
  });

  it('delivers a customer message to agents', async () => {
    const event = waitForEvent(await company.agent.connectSocket(), 'inbox:new');

    await createTestConversation(company, { body: 'Hello' });

    expect(await event).toMatchObject({ direction: 'in', body: 'Hello', sequence: 1 });
  });

  it('delivers a reply to the visitor', async () => {
    const conversation = await createTestConversation(company);
    const event = waitForEvent(await conversation.visitor.connectSocket(), 'message:new');

    await sendTestReply(company.agent, conversation, { body: 'It is ready.' });

    expect(await event).toMatchObject({ direction: 'out', body: 'It is ready.' });
  });

  it('delivers a 10,000-character message to an agent on another instance', async () => {
    const instance = await startSecondInstance();
    const event = waitForEvent(await connectSocket(await company.agent.getAccessToken(), instance.url), 'inbox:new');

    await createTestConversation(company, { body: 'a'.repeat(10_000) });

    expect((await event).body).toHaveLength(10_000);
  });

  it.each([
    { description: 'a member without inbox access', createListener: () => company.member },
    { description: "another company's agent", createListener: async () => (await createTestCompany()).agent },
    { description: 'another visitor', createListener: () => createTestVisitor(company) },
  ])('delivers nothing to $description', async ({ createListener }) => {
    const eventNames = recordEventNames(await (await createListener()).connectSocket());
    const agentEvent = waitForEvent(await company.agent.connectSocket(), 'inbox:new');

    await sendTestReply(company.agent, await createTestConversation(company));
    await agentEvent;

    expect(eventNames).toEqual([]);
  });
});
