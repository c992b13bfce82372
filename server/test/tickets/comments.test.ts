import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTicketComment } from '../../src/modules/ticket-comments/ticket-comments.service.ts';
import { postTestCannedResponse } from '../factories/canned-response.factory.ts';
import { runAsSystem } from '../factories/company.factory.ts';
import { uploadTestFile } from '../factories/file.factory.ts';
import { createTicketScenario, postTestComment } from '../factories/ticket.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { waitForEvent } from '../support/sockets.ts';
import { clock } from '../support/test-server.ts';

const INTERNAL_NOTE = { visibility: 'internal', body: 'The supplier sent a faulty batch.' };

describe('comments', () => {
  it('returns a new comment as it is stored', async () => {
    const { raiser, ticket } = await createTicketScenario();
    const values = { id: randomUUID().toUpperCase(), storageKeys: [await uploadTestFile(raiser)] };

    const response = await postTestComment(raiser, ticket, values);

    expect((await raiser.client.get(`${ticket.path}/comments?visibility=public`)).body.items).toEqual([response.body]);
  });

  it('returns the first result for a retry after the ticket closed', async () => {
    const { raiser, ticket } = await createTicketScenario();
    const id = randomUUID();
    await postTestComment(raiser, ticket, { id });
    await raiser.client.patch(ticket.path, { status: 'closed' });

    expect((await postTestComment(raiser, ticket, { id })).body).toMatchObject({ id, sequence: 1 });
  });

  it('refuses a new comment on a closed ticket', async () => {
    const { raiser, ticket } = await createTicketScenario({ status: 'closed' });

    expect((await postTestComment(raiser, ticket)).body.code).toBe('ticket_closed');
  });

  it('gives concurrent comments consecutive sequences', async () => {
    const { raiser, assignee, manager, ticket } = await createTicketScenario();

    const responses = await Promise.all([raiser, assignee, manager].map((member) => postTestComment(member, ticket)));

    expect(responses.map(({ body }) => body.sequence).sort()).toEqual([1, 2, 3]);
  });

  it('removes the content of a deleted comment', async () => {
    const { raiser, ticket } = await createTicketScenario();
    const storageKey = await uploadTestFile(raiser);
    const { body: comment } = await postTestComment(raiser, ticket, { storageKeys: [storageKey] });

    const response = await raiser.client.delete(`${ticket.path}/comments/${comment.id}`);

    expect(response.body).toMatchObject({ body: '', attachments: [], version: 2 });
  });

  it("stops serving a deleted comment's file", async () => {
    const { raiser, ticket } = await createTicketScenario();
    const storageKey = await uploadTestFile(raiser);
    const { body: comment } = await postTestComment(raiser, ticket, { storageKeys: [storageKey] });

    await raiser.client.delete(`${ticket.path}/comments/${comment.id}`);

    expect((await raiser.client.get(`/files/${storageKey}`)).status).toBe(404);
  });

  it.each([
    ['manager', 200],
    ['assignee', 403],
    ['raiser', 403],
  ])("answers the %s's deletion of an automation's old comment with %i", async (actor, expectedStatus) => {
    const { company, ticket, ...members } = await createTicketScenario();
    const comment = { id: randomUUID(), visibility: 'public', body: 'We are on it.' };
    await runAsSystem(company, (context) => createTicketComment(context, ticket.id, comment));
    clock.advanceTime({ days: 2 });

    const response = await members[actor].client.delete(`${ticket.path}/comments/${comment.id}`);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['raiser', 24, 200],
    ['raiser', 25, 409],
    ['manager', 0, 403],
  ])("answers the %s's deletion of the raiser's comment after %i hours with %i", async (actor, hours, expected) => {
    const scenario = await createTicketScenario();
    const { body: comment } = await postTestComment(scenario.raiser, scenario.ticket);
    clock.advanceTime({ hours });

    const response = await scenario[actor].client.delete(`${scenario.ticket.path}/comments/${comment.id}`);

    expect(response.status).toBe(expected);
  });
});

describe('internal notes', () => {
  it.each([
    ['manager', 200],
    ['assignee', 200],
    ['raiser', 403],
  ])("answers the %s's request for them with %i", async (actor, expected) => {
    const scenario = await createTicketScenario();

    const response = await scenario[actor].client.get(`${scenario.ticket.path}/comments?visibility=internal`);

    expect(response.status).toBe(expected);
  });

  it('refuses one from the raiser', async () => {
    const { raiser, ticket } = await createTicketScenario();

    expect((await postTestComment(raiser, ticket, INTERNAL_NOTE)).status).toBe(403);
  });

  it('changes no response that the raiser gets', async () => {
    const { raiser, assignee, ticket } = await createTicketScenario();
    const paths = [
      ...['', '/comments', '/activity'].map((suffix) => ticket.path + suffix),
      ...['/tickets', '/tickets/counts', '/tickets/search?term=supplier', '/notifications', '/home'],
    ];
    const fetchResponses = () => Promise.all(paths.map(async (path) => (await raiser.client.get(path)).body));
    await runDueJobs();
    const expectedResponses = await fetchResponses();
    clock.advanceTime({ minutes: 5 });

    await postTestComment(assignee, ticket, { ...INTERNAL_NOTE, body: '@Jonas Meyer blames the supplier.' });
    await runDueJobs();

    expect(await fetchResponses()).toEqual(expectedResponses);
  });

  it('leaves no gap in the public sequence', async () => {
    const { assignee, ticket } = await createTicketScenario();
    await postTestComment(assignee, ticket);
    await postTestComment(assignee, ticket, INTERNAL_NOTE);

    expect((await postTestComment(assignee, ticket)).body.sequence).toBe(2);
  });

  it.each([
    ['manager', 200],
    ['raiser', 404],
  ])("answers the %s's download of a note's file with %i", async (actor, expected) => {
    const scenario = await createTicketScenario();
    const storageKey = await uploadTestFile(scenario.assignee);
    await postTestComment(scenario.assignee, scenario.ticket, { ...INTERNAL_NOTE, storageKeys: [storageKey] });

    expect((await scenario[actor].client.get(`/files/${storageKey}`)).status).toBe(expected);
  });

  it.each([
    ['manager', 'ticket_comments'],
    ['raiser', 'ticket'],
  ])("after a note and a priority change, the %s's first socket event is about %s", async (actor, resource) => {
    const scenario = await createTicketScenario();
    const firstEvent = waitForEvent(await scenario[actor].connectSocket(), 'resource:changed');

    await postTestComment(scenario.assignee, scenario.ticket, INTERNAL_NOTE);
    await scenario.assignee.client.patch(scenario.ticket.path, { priority: 'high' });

    expect(await firstEvent).toEqual({ resource, id: scenario.ticket.id });
  });
});

describe('saved replies', () => {
  it('gives an assignee without inbox access only the shared ones', async () => {
    const { manager, assignee } = await createTicketScenario();
    await postTestCannedResponse(manager, { shortcut: 'shared', isShared: true });
    await postTestCannedResponse(manager, { shortcut: 'private', isShared: false });

    expect((await assignee.client.get('/canned-responses')).body.items).toMatchObject([{ shortcut: 'shared' }]);
  });
});
