import { beforeEach, describe, expect, it } from 'vitest';
import { callTestTool, createTestProposal, getTestAnswer } from '../factories/assistant.factory.ts';
import { createTestEvent, getTestCalendar } from '../factories/calendar-event.factory.ts';
import { listTestChatMessages, openTestDirectThread } from '../factories/chat.factory.ts';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function confirmProposal(member, proposal) {
  return member.client.post(`${proposal.path}/confirm`);
}

describe('proposing', () => {
  it('creates no event before the confirmation', async () => {
    await createTestProposal(company.member);

    expect((await getTestCalendar(company.member)).events).toEqual([]);
  });

  it("reads the time in the company's time zone", async () => {
    const { member } = await createTestCompany({ timeZone: 'Europe/Madrid' });

    const { action } = await createTestProposal(member, 'Schedule a fitting on Thursday at 2');

    expect(action).toMatchObject({ start: '2027-01-14T13:00:00.000Z', end: '2027-01-14T14:00:00.000Z' });
  });

  it('proposes nothing in the past', async () => {
    const { proposals } = await getTestAnswer(company.member, 'Schedule a fitting today at 8');

    expect(proposals).toEqual([]);
  });

  it('proposes nothing for an ambiguous name', async () => {
    await addTestMember(company, { name: 'Maya Lindqvist' });

    const answer = await getTestAnswer(company.member, 'Tell Maya that the van is here');

    expect(answer).toMatchObject({ text: 'Several people match. Use the full name.', proposals: [] });
  });

  it('lists the valid categories for an unknown one', async () => {
    const { output } = await callTestTool(company.member, 'propose_request', { title: 'Printer', category: 'Devices' });

    expect(output.message).toContain('"Facilities"');
  });

  it("removes NUL from the model's text", async () => {
    const { answer } = await callTestTool(company.member, 'propose_message', { colleague: 'Maya', text: 'Hel\0lo' });

    expect(answer.proposals[0].action.text).toBe('Hello');
  });
});

describe('confirming', () => {
  it('creates the event with its attendees', async () => {
    const input = { title: 'Fitting', date: '2027-01-14', time: '14:00', durationMinutes: 30, colleagues: ['Maya'] };
    const { answer } = await callTestTool(company.member, 'propose_event', input);

    await company.member.client.post(`/assistant/proposals/${answer.proposals[0].id}/confirm`);

    const { events } = await getTestCalendar(company.manager);
    expect(events).toMatchObject([{ title: 'Fitting', end: '2027-01-14T14:30:00.000Z', ownerId: company.member.id }]);
  });

  it('raises the ticket', async () => {
    const proposal = await createTestProposal(company.member, 'Raise a request: the printer is jammed');

    await confirmProposal(company.member, proposal);

    const { body: ticket } = await company.member.client.get(`/tickets/${proposal.id}`);
    expect(ticket).toMatchObject({ title: 'The printer is jammed', category: 'IT', raisedBy: company.member.id });
  });

  it('sets the follow-up', async () => {
    const conversation = await createTestConversation(company);
    const proposal = await createTestProposal(company.agent, 'Follow up with Tom on Friday at 10');

    await confirmProposal(company.agent, proposal);

    expect((await company.agent.client.get(conversation.path)).body.followUpAt).toBe('2027-01-15T10:00:00.000Z');
  });

  it('adds the note', async () => {
    const { contactId } = await createTestConversation(company);
    const proposal = await createTestProposal(company.agent, 'Add a note to Tom: prefers mornings');

    await confirmProposal(company.agent, proposal);

    const { body: notePage } = await company.agent.client.get(`/notes?contactId=${contactId}`);
    expect(notePage.items).toMatchObject([{ body: 'Prefers mornings', authorId: company.agent.id }]);
  });

  it('sends the chat message once for concurrent confirmations', async () => {
    const proposal = await createTestProposal(company.member, 'Tell Maya that the van is here');

    await Promise.all([confirmProposal(company.member, proposal), confirmProposal(company.member, proposal)]);

    const thread = await openTestDirectThread(company.manager, company.member);
    expect(await listTestChatMessages(company.manager, thread)).toMatchObject([{ body: 'The van is here' }]);
  });

  it("returns 404 for a colleague's proposal", async () => {
    const proposal = await createTestProposal(company.member);

    const response = await confirmProposal(company.admin, proposal);

    expect(response.status).toBe(404);
  });

  it('returns 403 for a note after the member lost inbox access', async () => {
    await createTestConversation(company);
    const proposal = await createTestProposal(company.agent, 'Add a note to Tom: prefers mornings');
    await company.admin.client.patch(`/members/${company.agent.id}`, { role: 'member' });

    const response = await confirmProposal(company.agent, proposal);

    expect(response.status).toBe(403);
  });

  it('refuses a dismissed proposal', async () => {
    const proposal = await createTestProposal(company.member);
    await company.member.client.post(`${proposal.path}/dismiss`);

    const response = await confirmProposal(company.member, proposal);

    expect(response.body.code).toBe('proposal_decided');
  });

  it('refuses a proposal whose time has passed', async () => {
    const proposal = await createTestProposal(company.member);
    clock.advanceTime({ days: 3 });

    const response = await confirmProposal(company.member, proposal);

    expect(response.body.code).toBe('proposal_expired');
  });

  it("marks a proposal as confirmed when an event is saved under the proposal's id", async () => {
    const proposal = await createTestProposal(company.member);

    await createTestEvent(company.member, { id: proposal.id });
    await runDueJobs();

    const { body: history } = await company.member.client.get('/assistant/messages');
    expect(history.items[0].proposals[0].status).toBe('confirmed');
  });
});
