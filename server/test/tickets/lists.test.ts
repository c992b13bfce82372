import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  advanceTestTicket,
  createTestTicket,
  createTicketScenario,
  getTestTicket,
  listTestCategories,
  listTicketIds,
  postTestComment,
} from '../factories/ticket.factory.ts';
import { clock } from '../support/test-server.ts';

async function getCounts(member) {
  return (await member.client.get('/tickets/counts')).body;
}

/** Reads every page, one item at a time. */
async function fetchAllItems(member, path) {
  const items = [];
  let cursor = null;
  do {
    const { body } = await member.client.get(`${path}&limit=1${cursor ? `&cursor=${cursor}` : ''}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

/** Creates one ticket per title, a minute apart, and lets the urgent one become overdue. */
async function createListScenario() {
  const company = await createTestCompany();
  const { manager, member, agent } = company;
  for (const [title, raiser, priority, status, assigneeId] of [
    ['Urgent', member, 'urgent', 'new', null],
    ['Waiting', agent, 'high', 'waiting', member.id],
    ['Low', agent, 'low', 'in_progress', manager.id],
    ['Resolved', member, 'normal', 'resolved', null],
    ['Own', manager, 'normal', 'new', agent.id],
  ]) {
    const ticket = await createTestTicket(raiser, { title, priority });
    await manager.client.patch(ticket.path, { assigneeId });
    await advanceTestTicket(manager, ticket, status);
    clock.advanceTime({ minutes: 1 });
  }
  clock.advanceTime({ minutes: 30 });
  return company;
}

describe('lists', () => {
  it.each([
    ['manager', 'filter=open', ['Own', 'Low', 'Waiting', 'Urgent']],
    ['manager', 'filter=assigned', ['Low']],
    ['manager', 'filter=unassigned', ['Urgent']],
    ['manager', 'filter=overdue', ['Urgent']],
    ['manager', 'filter=raised', ['Own']],
    ['manager', 'filter=finished', ['Resolved']],
    ['manager', 'status=waiting', ['Waiting']],
    ['manager', 'priority=low', ['Low']],
    ['manager', 'sort=deadline', ['Urgent', 'Own', 'Low', 'Waiting']],
    ['member', 'filter=open', ['Resolved', 'Waiting', 'Urgent']],
    ['agent', 'filter=finished', []],
  ])("the %s's list for %s is %j", async (role, query, expected) => {
    const company = await createListScenario();

    const tickets = await fetchAllItems(company[role], `/tickets?${query}`);

    expect(tickets.map(({ title }) => title)).toEqual(expected);
  });

  it("counts a manager's lists", async () => {
    const { manager } = await createListScenario();

    expect(await getCounts(manager)).toMatchObject({ open: 4, assigned: 1, unassigned: 1, overdue: 1, raised: 1 });
  });

  it('filters by assignee', async () => {
    const { manager, raiser, assignee, ticket } = await createTicketScenario();
    await createTestTicket(raiser);

    expect(await listTicketIds(manager, `assigneeId=${assignee.id}`)).toEqual([ticket.id]);
  });

  it('filters by category', async () => {
    const { manager, raiser } = await createTicketScenario();
    const [, { id: categoryId }] = await listTestCategories(raiser);
    const ticket = await createTestTicket(raiser, { categoryId });

    expect(await listTicketIds(manager, `categoryId=${categoryId}`)).toEqual([ticket.id]);
  });
});

describe('read state', () => {
  function markAsRead(member, ticket, lastReadPublicSequence = 0) {
    return member.client.post(`${ticket.path}/read`, { lastReadPublicSequence, lastReadInternalSequence: 0 });
  }

  it.each([
    ['raiser', 1],
    ['assignee', 3],
  ])('counts the comments of others that the %s may read', async (actor, expected) => {
    const scenario = await createTicketScenario();
    await postTestComment(scenario.raiser, scenario.ticket);
    await postTestComment(scenario.manager, scenario.ticket);
    await postTestComment(scenario.manager, scenario.ticket, { visibility: 'internal' });

    expect((await getTestTicket(scenario[actor], scenario.ticket)).unreadCount).toBe(expected);
  });

  it("counts a status change in the raiser's badge", async () => {
    const { raiser } = await createTicketScenario({ status: 'resolved' });

    expect((await getCounts(raiser)).unread).toBe(1);
  });

  it("counts a new, unassigned ticket in a manager's badge", async () => {
    const { manager, member } = await createTestCompany();
    await createTestTicket(member);

    expect((await getCounts(manager)).unread).toBe(1);
  });

  it('clears the badge when the ticket is read', async () => {
    const { raiser, assignee, ticket } = await createTicketScenario({ status: 'resolved' });
    await postTestComment(assignee, ticket);

    await markAsRead(raiser, ticket, 1);

    expect((await getCounts(raiser)).unread).toBe(0);
  });

  it('does not mark a later comment as read in advance', async () => {
    const { raiser, assignee, ticket } = await createTicketScenario();
    await markAsRead(raiser, ticket, 99);

    await postTestComment(assignee, ticket);

    expect((await getTestTicket(raiser, ticket)).unreadCount).toBe(1);
  });
});

describe('search', () => {
  async function searchNumbers(member, term) {
    const { body } = await member.client.get(`/tickets/search?term=${encodeURIComponent(term)}`);
    return body.items.map(({ ticket }) => ticket.number);
  }

  it.each([
    ['raiser', '#1', [1]],
    ['raiser', 'CAFE', [1]],
    ['raiser', 'grinder', [1]],
    ['raiser', 'descale', [1]],
    ['raiser', 'warranty', []],
    ['raiser', '%', []],
    ['assignee', 'warranty', [1]],
    ['manager', 'warranty', [1]],
    ['outsider', '1', []],
    ['outsider', 'grinder', []],
    ['outsider', 'descale', []],
  ])("the %s's search for %s finds %j", async (actor, term, expected) => {
    const scenario = await createTicketScenario({ title: 'Café machine leaks', description: 'Near the grinder.' });
    await postTestComment(scenario.assignee, scenario.ticket, { body: 'I will descale it.' });
    await postTestComment(scenario.assignee, scenario.ticket, { body: 'No warranty left.', visibility: 'internal' });

    expect(await searchNumbers({ ...scenario, outsider: scenario.company.agent }[actor], term)).toEqual(expected);
  });

  it('lists a ticket once when its title and a comment match', async () => {
    const { raiser, ticket } = await createTicketScenario({ title: 'Printer jam' });
    await postTestComment(raiser, ticket, { body: 'The printer beeps.' });

    expect(await searchNumbers(raiser, 'printer')).toEqual([1]);
  });

  it("gives a ticket's matches on different pages the same id, by which a client drops the repeat", async () => {
    const { raiser, ticket } = await createTicketScenario({ title: 'Printer jam' });
    await postTestComment(raiser, ticket, { body: 'The printer beeps.' });

    const matches = await fetchAllItems(raiser, '/tickets/search?term=printer');

    expect(matches.map(({ id }) => id)).toEqual([ticket.id, ticket.id]);
  });

  it('pages through title and comment matches, newest first', async () => {
    const { raiser, ticket } = await createTicketScenario();
    await createTestTicket(raiser, { title: 'Printer jam' });
    clock.advanceTime({ minutes: 1 });
    await postTestComment(raiser, ticket, { body: 'The printer too.' });
    clock.advanceTime({ minutes: 1 });
    await createTestTicket(raiser, { title: 'Printer toner' });

    const matches = await fetchAllItems(raiser, '/tickets/search?term=printer');

    expect(matches.map((match) => match.ticket.number)).toEqual([3, 1, 2]);
  });
});
