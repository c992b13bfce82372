import { beforeEach, describe, expect, it } from 'vitest';
import { callTestTool, getTestAnswer, postQuestion, spyOnModel } from '../factories/assistant.factory.ts';
import { createTestSession } from '../factories/attendance.factory.ts';
import { createTestEvent } from '../factories/calendar-event.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createAssignedCourse } from '../factories/course.factory.ts';
import { createRestrictedDocument } from '../factories/document.factory.ts';
import { createTestTicket } from '../factories/ticket.factory.ts';

const TODAY_TIMES = { start: '2027-01-12T11:00:00.000Z', end: '2027-01-12T12:00:00.000Z' };

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

describe('answers from records', () => {
  it("lists the member's own events only", async () => {
    const event = await createTestEvent(company.member, TODAY_TIMES);
    await createTestEvent(company.agent, TODAY_TIMES);

    const { cards } = await getTestAnswer(company.member, 'Plan my day');

    expect(cards).toMatchObject([{ type: 'event', id: event.id, ...TODAY_TIMES }]);
  });

  it("gives the model times in the company's time zone", async () => {
    const { member } = await createTestCompany({ timeZone: 'America/New_York' });
    await createTestEvent(member, TODAY_TIMES);

    const { output } = await callTestTool(member, 'get_schedule', { fromDate: '2027-01-12', toDate: '2027-01-12' });

    expect(output.items).toMatchObject([{ start: '2027-01-12 06:00', end: '2027-01-12 07:00' }]);
  });

  it("omits tomorrow's all-day event west of UTC", async () => {
    const { member } = await createTestCompany({ timeZone: 'America/New_York' });
    await createTestEvent(member, { isAllDay: true, start: '2027-01-13T00:00:00Z', end: '2027-01-14T00:00:00Z' });

    const { cards } = await getTestAnswer(member, 'Plan my day');

    expect(cards).toEqual([]);
  });

  it("sums the week's hours", async () => {
    await createTestSession(company.member, '2027-01-12T09:00', '2027-01-12T16:30');

    const { cards } = await getTestAnswer(company.member, 'How many hours have I worked?');

    expect(cards).toEqual([{ type: 'hours', fromDate: '2027-01-11', workedMinutes: 450 }]);
  });

  it('lists follow-ups', async () => {
    const conversation = await createTestConversation(company);
    const followUp = { dueAt: '2027-01-13T10:00:00.000Z', isConditional: false };
    await company.agent.client.patch(conversation.path, { followUp });

    const { cards } = await getTestAnswer(company.agent, 'Who do I need to follow up with?');

    expect(cards).toMatchObject([{ type: 'follow_up', conversationId: conversation.id, dueAt: followUp.dueAt }]);
  });

  it('lists the tickets that the member raised', async () => {
    const ticket = await createTestTicket(company.member);
    await createTestTicket(company.agent);

    const { cards } = await getTestAnswer(company.member, 'Show my requests');

    expect(cards).toMatchObject([{ type: 'ticket', id: ticket.id, status: 'new' }]);
  });

  it('lists unfinished courses', async () => {
    await createAssignedCourse(company);

    const { cards } = await getTestAnswer(company.member, 'Which courses are due?');

    expect(cards).toMatchObject([{ type: 'course', title: 'Handling returns', progressPct: 0 }]);
  });

  it.each([
    { role: 'agent', expectedCardTypes: ['document'] },
    { role: 'member', expectedCardTypes: [] },
  ])("applies a document's team restriction to the $role", async ({ role, expectedCardTypes }) => {
    await createRestrictedDocument(company);

    const { cards } = await getTestAnswer(company[role], 'Find documents about salaries');

    expect(cards.map(({ type }) => type)).toEqual(expectedCardTypes);
  });

  it("finds contacts of the member's company only", async () => {
    const contact = await createTestContact(company, { name: 'Hiro Sato' });
    await createTestContact(await createTestCompany(), { name: 'Hiro Sato' });

    const { cards } = await getTestAnswer(company.agent, 'Who is Hiro?');

    expect(cards).toMatchObject([{ type: 'contact', id: contact.id }]);
  });

  it('tells the model when a list is truncated', async () => {
    for (let index = 0; index < 9; index += 1) await createTestContact(company, { name: `Hiro ${index}` });

    const { output } = await callTestTool(company.agent, 'find_contacts', { search: 'Hiro' });

    expect({ itemCount: output.items.length, hasMore: output.hasMore }).toEqual({ itemCount: 8, hasMore: true });
  });
});

describe('tool loop', () => {
  it.each(['find_contacts', 'list_follow_ups', 'list_waiting_customers', 'draft_reply', 'propose_note', 'send_reply'])(
    'refuses %s for a member without inbox access',
    async (toolName) => {
      const { output } = await callTestTool(company.member, toolName);

      expect(output.error).toBe('forbidden');
    },
  );

  it.each([null, { date: 'tomorrow' }, { date: '0000-01-01' }])('reports the input %j to the model', async (input) => {
    const { output } = await callTestTool(company.member, 'get_hours', input);

    expect(output.error).toBe('invalid_input');
  });

  it('returns 502 when the model never stops calling tools', async () => {
    spyOnModel().mockResolvedValue({ text: '', toolCalls: [{ id: 'call_1', name: 'list_courses', input: {} }] });

    const response = await postQuestion(company.member);

    expect(response.status).toBe(502);
  });

  it('returns 502 for an empty completion', async () => {
    spyOnModel().mockResolvedValue({ text: '', toolCalls: [] });

    const response = await postQuestion(company.member);

    expect(response.status).toBe(502);
  });
});

describe('rule-based stand-in', () => {
  it.each(['en', 'es'])('understands every example that it lists in %s', async (language) => {
    const help = await getTestAnswer(company.agent, 'xyz', { language });
    const examples = help.text.split('\n• ').slice(1);

    const answers = await Promise.all(examples.map((example) => getTestAnswer(company.agent, example, { language })));

    expect(answers.filter(({ text }) => text !== help.text)).toHaveLength(13);
  });
});
