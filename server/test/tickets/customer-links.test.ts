import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { createTestContact, mergeTestContacts } from '../factories/contact.factory.ts';
import { createTestConversation, listConversationIds } from '../factories/conversation.factory.ts';
import { countStoredObjects, downloadTestFile, PDF_CONTENT, uploadTestFile } from '../factories/file.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { createTestTicket, getTestTicket, postTestComment, postTestTicket } from '../factories/ticket.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

describe('a ticket linked to a conversation', () => {
  let company, conversation, storageKey, ticket;

  beforeEach(async () => {
    company = await createTestCompany();
    conversation = await createTestConversation(company);
    storageKey = await uploadTestFile(conversation.visitor);
    const storageKeys = [storageKey];
    await conversation.visitor.client.post('/webchat/messages', { id: randomUUID(), body: 'See this.', storageKeys });
    ticket = await createTestTicket(company.agent, {
      link: { conversationId: conversation.id, excerpt: 'The hinge is loose.', storageKeys },
    });
    await company.manager.client.patch(ticket.path, { assigneeId: company.member.id });
  });

  async function resolveTicket() {
    await company.member.client.patch(ticket.path, { status: 'resolved' });
    await runDueJobs();
  }

  async function getConversation() {
    return (await company.agent.client.get(conversation.path)).body;
  }

  async function eraseContact() {
    await company.manager.client.post(`/contacts/${conversation.contactId}/erase`);
    await runDueJobs();
  }

  it('shows an assignee without inbox access only the excerpt and the files', async () => {
    expect((await getTestTicket(company.member, ticket)).link).toMatchObject({
      customer: null,
      excerpt: 'The hinge is loose.',
      attachments: [{ name: 'Quote.pdf' }],
    });
  });

  it("includes the link in an update's response", async () => {
    const response = await company.manager.client.patch(ticket.path, { priority: 'high' });

    expect(response.body).toMatchObject({ priority: 'high', link: { excerpt: 'The hinge is loose.' } });
  });

  it('lets that assignee download the copy', async () => {
    const response = await downloadTestFile(company.member, ticket.link.attachments[0].storageKey);

    expect(await response.text()).toBe(PDF_CONTENT);
  });

  it("keeps the message's own file from that assignee", async () => {
    expect((await company.member.client.get(`/files/${storageKey}`)).status).toBe(404);
  });

  it('lets another agent follow it without managing it', async () => {
    const otherAgent = await addTestMember(company);

    expect(await getTestTicket(otherAgent, ticket)).toMatchObject({
      canManage: false,
      transitions: [],
      link: { customer: { contactName: 'Tom Becker' } },
    });
  });

  it('refuses a link from a member without inbox access', async () => {
    const response = await postTestTicket(company.member, { link: { conversationId: conversation.id } });

    expect(response.status).toBe(403);
  });

  it("refuses to copy another conversation's file", async () => {
    const { id: conversationId } = await createTestConversation(company);

    const response = await postTestTicket(company.agent, { link: { conversationId, storageKeys: [storageKey] } });

    expect(response.status).toBe(404);
  });

  it('shows on the conversation', async () => {
    expect((await getConversation()).linkedTicket).toEqual({ id: ticket.id, number: 1, status: 'new' });
  });

  it("shows on the contact's timeline", async () => {
    const { body } = await company.agent.client.get(`/contacts/${conversation.contactId}/timeline`);

    expect(body.items).toContainEqual(expect.objectContaining({ kind: 'ticket', id: ticket.id, number: 1 }));
  });

  it('reopens a closed conversation with a due follow-up when it is resolved', async () => {
    await company.agent.client.patch(conversation.path, { status: 'closed' });

    await resolveTicket();

    expect(await listConversationIds(company.agent, 'filter=follow_up_due&status=open')).toEqual([conversation.id]);
  });

  it('keeps a follow-up that is already set when it is resolved', async () => {
    const followUp = { dueAt: '2027-01-15T09:00:00.000Z', isConditional: false };
    await company.agent.client.patch(conversation.path, { status: 'snoozed', followUp });

    await resolveTicket();

    expect(await getConversation()).toMatchObject({ status: 'open', followUpAt: followUp.dueAt });
  });

  it("notifies the conversation's assignee when it is resolved", async () => {
    await company.agent.client.patch(conversation.path, { assigneeId: company.manager.id });

    await resolveTicket();

    expect(await listNotifications(company.manager, 'linked_ticket_resolved')).toMatchObject([
      { entityId: conversation.id, preview: '#1 Card reader is offline' },
    ]);
  });

  it('makes a follow-up due when the ticket that it duplicates is resolved', async () => {
    const original = await createTestTicket(company.manager);
    await company.manager.client.post(`${ticket.path}/duplicate`, { originalTicketId: original.id });

    await company.manager.client.patch(original.path, { status: 'resolved' });
    await runDueJobs();

    expect(await listConversationIds(company.agent, 'filter=follow_up_due&status=open')).toEqual([conversation.id]);
  });

  it('hides its copied files while the contact is deleted', async () => {
    await company.manager.client.delete(`/contacts/${conversation.contactId}`);

    const response = await company.member.client.get(`/files/${ticket.link.attachments[0].storageKey}`);

    expect(response.status).toBe(404);
  });

  it('keeps its public notifications for an agent who is no longer the assignee', async () => {
    const otherAgent = await addTestMember(company);
    await company.manager.client.patch(ticket.path, { assigneeId: otherAgent.id });
    await postTestComment(company.manager, ticket);
    await runDueJobs();

    await company.manager.client.patch(ticket.path, { assigneeId: null });
    await runDueJobs();

    expect(await listNotifications(otherAgent, 'ticket_comment')).toHaveLength(1);
  });

  it('stays without its excerpt when the contact is erased', async () => {
    await eraseContact();

    expect(await getTestTicket(company.manager, ticket)).toMatchObject({ number: 1, link: null });
  });

  it('loses its copied files when the contact is erased', async () => {
    expect(await countStoredObjects(company)).toBe(2);

    await eraseContact();

    expect(await countStoredObjects(company)).toBe(0);
  });
});

describe('a ticket linked to a contact', () => {
  it('follows the contact into a merge', async () => {
    const company = await createTestCompany();
    const [target, source] = [await createTestContact(company), await createTestContact(company, { name: 'Lucía' })];
    const ticket = await createTestTicket(company.agent, { link: { contactId: source.id } });

    await mergeTestContacts(company, target, source);

    expect((await getTestTicket(company.agent, ticket)).link.customer.contactId).toBe(target.id);
  });
});
