import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { uploadTestFile } from '../factories/file.factory.ts';
import {
  advanceTestTicket,
  createTestTicket,
  createTicketScenario,
  getTestTicket,
  postTestTicket,
} from '../factories/ticket.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

describe('creating a ticket', () => {
  it('numbers tickets per company', async () => {
    const [company, otherCompany] = [await createTestCompany(), await createTestCompany()];

    const tickets = [
      await createTestTicket(company.member),
      await createTestTicket(otherCompany.member),
      await createTestTicket(company.agent),
    ];

    expect(tickets.map(({ number }) => number)).toEqual([1, 1, 2]);
  });

  it('creates one ticket for concurrent retries', async () => {
    const { member } = await createTestCompany();
    const id = randomUUID();

    const tickets = await Promise.all([1, 2, 3].map(() => createTestTicket(member, { id })));

    expect(tickets.map(({ number }) => number)).toEqual([1, 1, 1]);
  });

  it("refuses the id of another member's ticket", async () => {
    const { company, ticket } = await createTicketScenario();

    expect((await postTestTicket(company.agent, { id: ticket.id })).body.code).toBe('id_conflict');
  });

  it.each([{ title: '  ' }, { title: 'x'.repeat(201) }, { description: 'x'.repeat(10_001) }, { priority: 'top' }])(
    'returns 400 for invalid input %#',
    async (values) => {
      const { member } = await createTestCompany();

      expect((await postTestTicket(member, values)).status).toBe(400);
    },
  );

  it.each([
    ['manager', 200],
    ['agent', 404],
  ])("answers the %s's download of its attachment with %i", async (role, expected) => {
    const company = await createTestCompany();
    const storageKey = await uploadTestFile(company.member);
    await createTestTicket(company.member, { storageKeys: [storageKey] });

    expect((await company[role].client.get(`/files/${storageKey}`)).status).toBe(expected);
  });

  it('links to the closed ticket that it continues', async () => {
    const { raiser, ticket } = await createTicketScenario({ status: 'closed' });

    const nextTicket = await createTestTicket(raiser, { previousTicketId: ticket.id });

    expect(nextTicket.previousTicket).toEqual({ id: ticket.id, number: 1, status: 'closed', canView: true });
  });

  it('refuses to continue a ticket that the member cannot see', async () => {
    const { company, ticket } = await createTicketScenario({ status: 'closed' });

    expect((await postTestTicket(company.agent, { previousTicketId: ticket.id })).status).toBe(404);
  });
});

describe('changing a ticket', () => {
  it.each([
    ['assignee', { priority: 'high' }, 200],
    ['raiser', { priority: 'high' }, 403],
    ['assignee', { assigneeId: null }, 403],
    ['manager', { assigneeId: null }, 200],
  ])("answers the %s's %j with %i", async (actor, changes, expected) => {
    const scenario = await createTicketScenario();

    expect((await scenario[actor].client.patch(scenario.ticket.path, changes)).status).toBe(expected);
  });

  it('refuses a change to a closed ticket', async () => {
    const { manager, ticket } = await createTicketScenario({ status: 'closed' });

    expect((await manager.client.patch(ticket.path, { priority: 'high' })).body.code).toBe('ticket_closed');
  });

  it('hides the ticket from its former assignee', async () => {
    const { manager, assignee, ticket } = await createTicketScenario();

    await manager.client.patch(ticket.path, { assigneeId: manager.id });

    expect((await assignee.client.get(ticket.path)).status).toBe(404);
  });

  it('refuses a disabled assignee', async () => {
    const { company, manager, ticket } = await createTicketScenario();
    await company.admin.client.patch(`/members/${company.agent.id}`, { status: 'disabled' });

    const response = await manager.client.patch(ticket.path, { assigneeId: company.agent.id });

    expect(response.body.code).toBe('assignee_unavailable');
  });

  it('unassigns the open tickets of a member who is disabled', async () => {
    const { company, manager, assignee, ticket } = await createTicketScenario();

    await company.admin.client.patch(`/members/${assignee.id}`, { status: 'disabled' });
    await runDueJobs();

    expect((await getTestTicket(manager, ticket)).assigneeId).toBeNull();
  });

  it('lists every change in the history, newest first', async () => {
    const { raiser, assignee, ticket } = await createTicketScenario();

    await assignee.client.patch(ticket.path, { priority: 'high', status: 'in_progress' });

    expect((await raiser.client.get(`${ticket.path}/activity`)).body.items).toMatchObject([
      { type: 'status_changed', actorName: 'Daniel Kim', data: { status: 'in_progress' } },
      { type: 'priority_changed', actorName: 'Daniel Kim', data: { priority: 'high' } },
      { type: 'assigned', actorName: 'Maya Ortiz', subjectName: 'Daniel Kim' },
    ]);
  });

  it('skips the tickets whose status forbids a bulk change', async () => {
    const { manager, raiser, ticket } = await createTicketScenario({ status: 'in_progress' });
    const newTicket = await createTestTicket(raiser);

    const response = await manager.client.patch('/tickets', {
      ticketIds: [ticket.id, newTicket.id],
      changes: { status: 'waiting' },
    });

    expect(response.body.skippedIds).toEqual([newTicket.id]);
    expect((await getTestTicket(manager, ticket)).status).toBe('waiting');
  });
});

describe('rating', () => {
  const RATING = { score: 5, comment: 'Quick work.' };

  it('closes the resolved ticket', async () => {
    const { raiser, ticket } = await createTicketScenario({ status: 'resolved' });

    const response = await raiser.client.post(`${ticket.path}/rating`, RATING);

    expect(response.body).toMatchObject({ status: 'closed', closeReason: 'completed', rating: RATING });
  });

  it('accepts a repeat of the same rating', async () => {
    const { raiser, ticket } = await createTicketScenario({ status: 'resolved' });
    await raiser.client.post(`${ticket.path}/rating`, RATING);

    expect((await raiser.client.post(`${ticket.path}/rating`, RATING)).status).toBe(200);
  });

  it.each([
    ['manager', 'resolved', 403],
    ['raiser', 'in_progress', 409],
  ])('by the %s of a ticket that is %s returns %i', async (actor, status, expected) => {
    const scenario = await createTicketScenario({ status });

    expect((await scenario[actor].client.post(`${scenario.ticket.path}/rating`, RATING)).status).toBe(expected);
  });
});

describe('closing as a duplicate', () => {
  function postDuplicate(member, ticket, original) {
    return member.client.post(`${ticket.path}/duplicate`, { originalTicketId: original.id });
  }

  it("shows the raiser the original's number without granting access to it", async () => {
    const { company, manager, ticket: original } = await createTicketScenario();
    const duplicate = await createTestTicket(company.agent);

    await postDuplicate(manager, duplicate, original);

    expect(await getTestTicket(company.agent, duplicate)).toMatchObject({
      status: 'closed',
      closeReason: 'duplicate',
      duplicateOf: { number: 1, canView: false },
    });
  });

  it('refuses the ticket itself as the original', async () => {
    const { manager, ticket } = await createTicketScenario();

    expect((await postDuplicate(manager, ticket, ticket)).body.code).toBe('ticket_original_invalid');
  });

  it('refuses a finished original', async () => {
    const { manager, raiser, ticket } = await createTicketScenario();
    const original = await createTestTicket(raiser);
    await advanceTestTicket(manager, original, 'resolved');

    expect((await postDuplicate(manager, ticket, original)).body.code).toBe('ticket_original_invalid');
  });

  it('leaves one of two tickets open when each is closed as a duplicate of the other', async () => {
    const { manager, raiser, ticket } = await createTicketScenario();
    const other = await createTestTicket(raiser);

    const responses = await Promise.all([postDuplicate(manager, ticket, other), postDuplicate(manager, other, ticket)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("moves a ticket's duplicates to its own original", async () => {
    const { manager, raiser, ticket: first } = await createTicketScenario();
    const [second, third] = [await createTestTicket(raiser), await createTestTicket(raiser)];
    await postDuplicate(manager, first, second);

    await postDuplicate(manager, second, third);

    expect((await getTestTicket(raiser, first)).duplicateOf.id).toBe(third.id);
  });
});
