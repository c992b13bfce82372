import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { listNotifications, listPushMessages, registerTestDevice } from '../factories/notification.factory.ts';
import { createTestTicket, createTicketScenario, postTestComment } from '../factories/ticket.factory.ts';
import { runBufferedJobsAsBatch, runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

/** Runs the due jobs, and returns those of the scenario's members who have a notification of `type`. */
async function listRecipients(scenario, type) {
  await runDueJobs();
  const recipients = [];
  for (const actor of ['manager', 'assignee', 'raiser']) {
    if ((await listNotifications(scenario[actor], type)).length > 0) recipients.push(actor);
  }
  return recipients;
}

describe('ticket notifications', () => {
  it('tells managers about a new, unassigned ticket', async () => {
    const { manager, member } = await createTestCompany();

    await createTestTicket(member);
    await runDueJobs();

    expect(await listNotifications(manager)).toMatchObject([
      { type: 'ticket_created', subject: '#1 Card reader is offline', actorName: 'Jonas Meyer' },
    ]);
  });

  it('tells the assignee about the assignment', async () => {
    expect(await listRecipients(await createTicketScenario(), 'ticket_assigned')).toEqual(['assignee']);
  });

  it.each([
    ['in_progress', 'waiting', 'manager', 'ticket_waiting', ['raiser']],
    ['new', 'resolved', 'manager', 'ticket_resolved', ['assignee', 'raiser']],
    ['resolved', 'in_progress', 'raiser', 'ticket_reopened', ['assignee']],
    ['new', 'closed', 'raiser', 'ticket_closed', ['assignee']],
    ['resolved', 'closed', 'manager', 'ticket_closed', []],
  ])('%s to %s by the %s sends %s to %j', async (previousStatus, status, actor, type, expected) => {
    const scenario = await createTicketScenario({ status: previousStatus });

    await scenario[actor].client.patch(scenario.ticket.path, { status });

    expect(await listRecipients(scenario, type)).toEqual(expected);
  });

  it.each([
    ['manager', { visibility: 'public' }, 'ticket_comment', ['assignee', 'raiser']],
    ['manager', { visibility: 'internal' }, 'ticket_note', ['assignee']],
    ['assignee', { visibility: 'internal', body: '@Maya Ortiz @Jonas Meyer' }, 'ticket_mention', ['manager']],
  ])("the %s's comment %j sends %s to %j", async (actor, comment, type, expected) => {
    const scenario = await createTicketScenario();

    await postTestComment(scenario[actor], scenario.ticket, comment);

    expect(await listRecipients(scenario, type)).toEqual(expected);
  });

  it.each([
    [45, 'ticket_deadline_near', ['assignee']],
    [60, 'ticket_deadline_missed', ['manager', 'assignee']],
  ])('after %i minutes of a one-hour target sends %s to %j', async (minutes, type, expected) => {
    const scenario = await createTicketScenario({ priority: 'high' });

    clock.advanceTime({ minutes });

    expect(await listRecipients(scenario, type)).toEqual(expected);
  });

  it("collapses a ticket's two missed deadlines into one unread notification", async () => {
    const { assignee } = await createTicketScenario({ priority: 'high' });

    clock.advanceTime({ hours: 8 });
    await runDueJobs();

    expect(await listNotifications(assignee, 'ticket_deadline_missed')).toMatchObject([{ eventCount: 2 }]);
  });

  it('tells the raiser of a duplicate when the original is resolved', async () => {
    const { company, manager, ticket: original } = await createTicketScenario();
    const duplicate = await createTestTicket(company.agent);
    await manager.client.post(`${duplicate.path}/duplicate`, { originalTicketId: original.id });

    await manager.client.patch(original.path, { status: 'resolved' });
    await runDueJobs();

    expect(await listNotifications(company.agent, 'ticket_original_resolved')).toMatchObject([
      { entityId: duplicate.id },
    ]);
  });

  it('tells the raiser of a duplicate when the original is withdrawn', async () => {
    const { company, manager, raiser, ticket: original } = await createTicketScenario();
    const duplicate = await createTestTicket(company.agent);
    await manager.client.post(`${duplicate.path}/duplicate`, { originalTicketId: original.id });

    await raiser.client.patch(original.path, { status: 'closed' });
    await runDueJobs();

    expect(await listNotifications(company.agent, 'ticket_original_closed')).toMatchObject([
      { entityId: duplicate.id },
    ]);
  });

  it('removes the notification of a deleted comment', async () => {
    const scenario = await createTicketScenario();
    const { body: comment } = await postTestComment(scenario.manager, scenario.ticket);
    await runDueJobs();

    await scenario.manager.client.delete(`${scenario.ticket.path}/comments/${comment.id}`);

    expect(await listRecipients(scenario, 'ticket_comment')).toEqual([]);
  });

  it("removes an internal note's notification from a raiser who is no longer the assignee", async () => {
    const scenario = await createTicketScenario();
    const { manager, raiser, ticket } = scenario;
    await manager.client.patch(ticket.path, { assigneeId: raiser.id });
    await postTestComment(manager, ticket, { visibility: 'internal' });
    expect(await listRecipients(scenario, 'ticket_note')).toEqual(['raiser']);

    await manager.client.patch(ticket.path, { assigneeId: null });

    expect(await listRecipients(scenario, 'ticket_note')).toEqual([]);
  });

  it("removes an internal note's notification from a demoted manager", async () => {
    const scenario = await createTicketScenario();
    await postTestComment(scenario.assignee, scenario.ticket, { visibility: 'internal', body: '@Maya Ortiz' });
    await runDueJobs();

    await scenario.company.admin.client.patch(`/members/${scenario.manager.id}`, { role: 'agent' });

    expect(await listRecipients(scenario, 'ticket_mention')).toEqual([]);
  });
});

describe('two comments on a ticket in one job batch', () => {
  it("pushes only the first comment to the second comment's author", async () => {
    const { manager, raiser, assignee, ticket } = await createTicketScenario();
    // A push is built from the row of the recipient with the lowest id.
    const author = raiser.id > assignee.id ? raiser : assignee;
    await registerTestDevice(author);
    await postTestComment(manager, ticket, { body: 'Is it fixed?' });
    await postTestComment(author, ticket, { body: 'Not yet.' });

    await runBufferedJobsAsBatch('notifications.ticket_commented');

    expect(listPushMessages(author)).toMatchObject([{ actorName: 'Maya Ortiz', preview: 'Is it fixed?' }]);
  });

  it('previews the second comment when the first mentions a member', async () => {
    const { manager, raiser, assignee, ticket } = await createTicketScenario();
    await postTestComment(assignee, ticket, { body: '@Maya Ortiz may I order a new one?' });
    clock.advanceTime({ seconds: 1 });
    await postTestComment(manager, ticket, { body: 'Go ahead.' });

    await runBufferedJobsAsBatch('notifications.ticket_commented');

    expect(await listNotifications(raiser, 'ticket_comment')).toMatchObject([
      { actorName: 'Maya Ortiz', preview: 'Go ahead.', eventCount: 2 },
    ]);
  });
});

describe("Home's priority items", () => {
  it.each([
    ['assignee', 44, []],
    ['assignee', 45, ['ticket_first_response']],
    ['manager', 45, []],
    ['raiser', 45, []],
  ])('for the %s after %i minutes of a one-hour target are %j', async (actor, minutes, expected) => {
    const scenario = await createTicketScenario({ priority: 'high' });
    clock.advanceTime({ minutes });

    const { priorityItems } = (await scenario[actor].client.get('/home')).body;

    expect(priorityItems.map(({ type }) => type)).toEqual(expected);
  });

  it('include an overdue, unassigned ticket for a manager', async () => {
    const { manager, member } = await createTestCompany();
    const ticket = await createTestTicket(member, { priority: 'urgent' });
    clock.advanceTime({ hours: 1 });

    expect((await manager.client.get('/home')).body.priorityItems).toMatchObject([{ entityId: ticket.id }]);
  });
});
