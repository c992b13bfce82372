import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTicketComment } from '../../src/modules/ticket-comments/ticket-comments.service.ts';
import { setTicketStatus } from '../../src/modules/tickets/ticket-status.service.ts';
import { getTicketForUpdate } from '../../src/modules/tickets/tickets.service.ts';
import { runAsSystem } from '../factories/company.factory.ts';
import { createTestTicket, createTicketScenario, getTestTicket, postTestComment } from '../factories/ticket.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

async function runTimersAfter(duration) {
  clock.advanceTime(duration);
  await runDueJobs();
}

async function listAlerts(ticket) {
  const events = await listDomainEvents(ticket.id);
  return events.filter(({ data }) => data.deadline).map(({ type, data }) => `${type} ${data.deadline}`);
}

describe('deadlines', () => {
  it("sets both from the priority's default targets", async () => {
    const { ticket } = await createTicketScenario({ priority: 'urgent' });

    expect(ticket.firstResponse.dueAt).toBe('2027-01-12T09:15:00.000Z');
    expect(ticket.resolution.dueAt).toBe('2027-01-12T13:00:00.000Z');
  });

  it("uses a manager's edited targets for a new ticket", async () => {
    const { manager, raiser } = await createTicketScenario();
    const { body: policies } = await manager.client.get('/sla-policies');
    const normal = { firstResponseTargetMinutes: 30, resolutionTargetMinutes: 60 };
    await manager.client.put('/sla-policies', { ...policies, normal });

    expect((await createTestTicket(raiser)).dueAt).toBe('2027-01-12T09:30:00.000Z');
  });

  it('refuses a first response target that is longer than the resolution target', async () => {
    const { manager } = await createTicketScenario();
    const { body: policies } = await manager.client.get('/sla-policies');
    const normal = { firstResponseTargetMinutes: 61, resolutionTargetMinutes: 60 };

    expect((await manager.client.put('/sla-policies', { ...policies, normal })).status).toBe(400);
  });

  it('moves a running deadline when the business hours change', async () => {
    const { manager, ticket } = await createTicketScenario();
    const intervals = [2, 3].map((weekday) => ({ weekday, startMinute: 9 * 60, endMinute: 12 * 60 }));

    await manager.client.put('/business-hours', {
      isAlwaysOpen: false,
      intervals,
      holidays: [],
      replyTargetMinutes: 60,
    });
    await runDueJobs();

    expect((await getTestTicket(manager, ticket)).dueAt).toBe('2027-01-13T10:00:00.000Z');
  });

  it('has no running deadline while waiting', async () => {
    const { manager, ticket } = await createTicketScenario({ status: 'waiting' });

    expect((await getTestTicket(manager, ticket)).dueAt).toBeNull();
  });

  it.each(['waiting', 'resolved'])('postpones the resolution by the time spent in %s', async (status) => {
    const { manager, ticket } = await createTicketScenario({ priority: 'urgent', status });
    clock.advanceTime({ hours: 2 });

    const response = await manager.client.patch(ticket.path, { status: 'in_progress' });

    expect(response.body.dueAt).toBe('2027-01-12T15:00:00.000Z');
  });

  it('recalculates from the creation time when the priority changes', async () => {
    const { manager, ticket } = await createTicketScenario();
    clock.advanceTime({ minutes: 20 });

    const response = await manager.client.patch(ticket.path, { priority: 'high' });

    expect(response.body.dueAt).toBe('2027-01-12T10:00:00.000Z');
  });

  it('keeps the target of a first response that was given before the priority changed', async () => {
    const { manager, ticket } = await createTicketScenario({ status: 'in_progress' });

    const response = await manager.client.patch(ticket.path, { priority: 'urgent' });

    expect(response.body.firstResponse.dueAt).toBe('2027-01-12T13:00:00.000Z');
  });

  it('keeps the target of a resolution that was reached before the priority changed', async () => {
    const { manager, ticket } = await createTicketScenario({ priority: 'urgent' });
    clock.advanceTime({ hours: 5 });
    await manager.client.patch(ticket.path, { status: 'resolved' });

    const response = await manager.client.patch(ticket.path, { priority: 'low' });

    expect(response.body.resolution.dueAt).toBe('2027-01-12T13:00:00.000Z');
  });
});

describe('the first response', () => {
  it.each([
    ['assignee', 'public', 18],
    ['assignee', 'internal', null],
    ['raiser', 'public', null],
  ])("after the %s's %s comment has elapsedMinutes %s", async (actor, visibility, expected) => {
    const scenario = await createTicketScenario();
    clock.advanceTime({ minutes: 18 });

    await postTestComment(scenario[actor], scenario.ticket, { visibility });

    expect((await getTestTicket(scenario.raiser, scenario.ticket)).firstResponse.elapsedMinutes).toBe(expected);
  });

  it("is not the raiser's comment that ends an automatic waiting status", async () => {
    const { company, raiser, ticket } = await createTicketScenario();
    await runAsSystem(company, async (context) => {
      const startedTicket = await setTicketStatus(context, await getTicketForUpdate(context, ticket.id), 'in_progress');
      await setTicketStatus(context, startedTicket, 'waiting');
    });

    await postTestComment(raiser, ticket);

    expect(await getTestTicket(raiser, ticket)).toMatchObject({
      status: 'in_progress',
      firstResponse: { completedAt: null },
    });
  });

  it('is never an automatic comment', async () => {
    const { company, raiser, ticket } = await createTicketScenario();
    const comment = { id: randomUUID(), visibility: 'public', body: 'We have your request.' };

    await runAsSystem(company, (context) => createTicketComment(context, ticket.id, comment));

    expect((await getTestTicket(raiser, ticket)).firstResponse.completedAt).toBeNull();
  });
});

describe('deadline alerts', () => {
  it('records a warning at three quarters of the target, then the breach', async () => {
    const { ticket } = await createTicketScenario({ priority: 'high' });

    await runTimersAfter({ minutes: 45 });
    await runTimersAfter({ minutes: 15 });

    expect(await listAlerts(ticket)).toEqual([
      'ticket.deadline_near first_response',
      'ticket.deadline_missed first_response',
    ]);
  });

  it('records none while waiting', async () => {
    const { ticket } = await createTicketScenario({ priority: 'urgent', status: 'waiting' });

    await runTimersAfter({ days: 2 });

    expect(await listAlerts(ticket)).toEqual([]);
  });

  it('does not repeat a breach after a pause', async () => {
    const { manager, ticket } = await createTicketScenario({ priority: 'urgent', status: 'in_progress' });
    await runTimersAfter({ hours: 5 });

    await manager.client.patch(ticket.path, { status: 'waiting' });
    await manager.client.patch(ticket.path, { status: 'in_progress' });
    await runDueJobs();

    expect(await listAlerts(ticket)).toEqual(['ticket.deadline_missed resolution']);
  });

  it('records a second breach when a lower priority had moved the deadline', async () => {
    const { manager, ticket } = await createTicketScenario({ priority: 'urgent', status: 'in_progress' });
    await runTimersAfter({ hours: 5 });

    await manager.client.patch(ticket.path, { priority: 'high' });
    await runTimersAfter({ hours: 3 });

    expect(await listAlerts(ticket)).toEqual([
      'ticket.deadline_missed resolution',
      'ticket.deadline_missed resolution',
    ]);
  });
});
