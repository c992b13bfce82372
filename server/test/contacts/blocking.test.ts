import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { receiveCustomerMessage } from '../../src/modules/messages/inbound-messages.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { editTestContact } from '../factories/contact.factory.ts';
import { createTestConversation, listConversationIds } from '../factories/conversation.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { deletePendingJobs, runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

describe('a blocked contact', () => {
  let company, conversation;

  function setBlocked(isBlocked) {
    return company.agent.client.put(`/contacts/${conversation.contactId}/block`, { isBlocked });
  }

  async function receiveFromNewIdentity() {
    await editTestContact(company, conversation.contactId, { emails: [{ value: 'tom@example.com' }] });
    const sender = { externalId: randomUUID(), name: 'Tom', email: 'tom@example.com' };
    const message = { id: randomUUID(), externalId: randomUUID(), body: 'Hello?', sentAt: clock.now() };
    return runAsSystem(company, (context) =>
      receiveCustomerMessage(context, { ...message, sender, channel: company.webchatChannel }),
    );
  }

  beforeEach(async () => {
    company = await createTestCompany();
    conversation = await createTestConversation(company);
    await company.agent.client.patch(conversation.path, { assigneeId: company.agent.id });
    await setBlocked(true);
    await deletePendingJobs();
  });

  it('is listed under status=blocked', async () => {
    const response = await company.agent.client.get('/contacts?status=blocked');

    expect(response.body.items).toMatchObject([{ id: conversation.contactId }]);
  });

  it('has its message stored in the closed conversation', async () => {
    await conversation.visitor.sendMessage('Hello?');

    expect((await company.agent.client.get(conversation.path)).body).toMatchObject({
      status: 'closed',
      lastMessagePreview: 'Hello?',
    });
  });

  it('notifies nobody', async () => {
    await conversation.visitor.sendMessage('Hello?');
    await runDueJobs();

    expect(await listNotifications(company.agent)).toEqual([]);
  });

  it('is not asked for a rating', async () => {
    const response = await conversation.visitor.client.get('/webchat/rating');

    expect(response.body).toEqual({ state: 'not_requested' });
  });

  it('opens no conversation from a new identity', async () => {
    await receiveFromNewIdentity();

    expect(await listConversationIds(company.agent)).toEqual([]);
  });

  it('records no event for subscribers to act on', async () => {
    const { conversationId } = await receiveFromNewIdentity();

    expect(await listDomainEvents(conversationId)).toEqual([]);
  });

  it('reopens its conversation with a message after it is unblocked', async () => {
    await setBlocked(false);

    await conversation.visitor.sendMessage('Hello?');

    expect(await listConversationIds(company.agent)).toEqual([conversation.id]);
  });
});
