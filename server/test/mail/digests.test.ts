import { describe, expect, it } from 'vitest';
import { enqueueDueDigests } from '../../src/modules/digests/digests.service.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNotification } from '../factories/notification.factory.ts';
import { createTestTicket } from '../factories/ticket.factory.ts';
import { createClient } from '../support/http-client.ts';
import { runDueJobs } from '../support/jobs.ts';
import { receiveMails } from '../support/mail.ts';
import { clock, server } from '../support/test-server.ts';

/** An agent with one unread notification of a customer message. */
async function createUnreadScenario() {
  const company = await createTestCompany();
  const conversation = await createTestConversation(company);
  await runDueJobs();
  return { company, conversation, agent: company.agent };
}

async function receiveDigestsAfter(member, minutes) {
  await runDueJobs();
  clock.advanceTime({ minutes });
  await enqueueDueDigests(server.runtime);
  return receiveMails(member.email);
}

describe('the timing of digests', () => {
  it.each([
    { minutes: 9, expectedCount: 0 },
    { minutes: 10, expectedCount: 1 },
  ])('sends $expectedCount after $minutes unread minutes', async ({ minutes, expectedCount }) => {
    const { agent } = await createUnreadScenario();

    expect(await receiveDigestsAfter(agent, minutes)).toHaveLength(expectedCount);
  });

  it.each([
    { minutes: 59, expectedCount: 1 },
    { minutes: 60, expectedCount: 2 },
  ])('has sent $expectedCount in total $minutes minutes after the first', async ({ minutes, expectedCount }) => {
    const { agent, conversation } = await createUnreadScenario();
    await receiveDigestsAfter(agent, 10);

    await conversation.visitor.sendMessage('Hello?');

    expect(await receiveDigestsAfter(agent, minutes)).toHaveLength(expectedCount);
  });

  it('is not postponed by further messages', async () => {
    const { agent, conversation } = await createUnreadScenario();
    clock.advanceTime({ minutes: 8 });

    await conversation.visitor.sendMessage('Hello?');

    expect(await receiveDigestsAfter(agent, 2)).toHaveLength(1);
  });

  it('mails a notification only once', async () => {
    const { agent } = await createUnreadScenario();
    await receiveDigestsAfter(agent, 10);

    expect(await receiveDigestsAfter(agent, 120)).toHaveLength(1);
  });

  it('sends one digest when two instances poll at once', async () => {
    const { agent } = await createUnreadScenario();
    clock.advanceTime({ minutes: 10 });

    await Promise.all([enqueueDueDigests(server.runtime), enqueueDueDigests(server.runtime)]);

    expect(await receiveMails(agent.email)).toHaveLength(1);
  });
});

describe('the recipients of digests', () => {
  it.each([
    ['has read the notification', ({ agent }) => agent.client.post('/notifications/read', {})],
    ['turned the digest off', ({ agent }) => agent.client.put('/me/digest', { isEnabled: false })],
    ['turned the category off', ({ agent }) => agent.client.patch('/me/notification-prefs', { inbox: false })],
    ['lost inbox access', ({ admin, agent }) => admin.client.patch(`/members/${agent.id}`, { role: 'member' })],
    ['is disabled', ({ admin, agent }) => admin.client.patch(`/members/${agent.id}`, { status: 'disabled' })],
  ])('skips a member who %s', async (_description, applyChange) => {
    const { company, agent } = await createUnreadScenario();

    await applyChange(company);

    expect(await receiveDigestsAfter(agent, 10)).toEqual([]);
  });

  it('mails no backlog when the digest is turned on again', async () => {
    const { agent } = await createUnreadScenario();
    await agent.client.put('/me/digest', { isEnabled: false });
    await receiveDigestsAfter(agent, 10);

    await agent.client.put('/me/digest', { isEnabled: true });

    expect(await receiveDigestsAfter(agent, 10)).toEqual([]);
  });
});

describe('the content of a digest', () => {
  it('links to each conversation and request', async () => {
    const { company, conversation } = await createUnreadScenario();
    clock.advanceTime({ minutes: 1 });
    const ticket = await createTestTicket(company.member);

    const [digest] = await receiveDigestsAfter(company.manager, 10);

    expect(digest.links.map((link) => new URL(link).pathname)).toEqual([
      `/open/requests/${ticket.id}`,
      `/open/conversations/${conversation.id}`,
      '/open/notifications',
    ]);
  });

  it('omits other categories', async () => {
    const { company, conversation, agent } = await createUnreadScenario();
    await createTestNotification(company, conversation, { type: 'automation_reminder' });

    const [digest] = await receiveDigestsAfter(agent, 10);

    expect(digest.subject).toBe('1 unread notification · Alder & Oak');
  });

  it("is in the language of the member's app", async () => {
    const { agent } = await createUnreadScenario();
    await agent.client.put('/me/session', { name: null, platform: 'ios', language: 'es' });

    const [digest] = await receiveDigestsAfter(agent, 10);

    expect(digest.text).toContain('Tom Becker\nMensaje nuevo: Is the order ready?');
  });
});

describe('GET /open/*', () => {
  it('forwards to the app', async () => {
    const response = await createClient().get('/open/requests/42');

    expect(response.headers.refresh).toBe('0; url=kontor://requests/42');
  });

  it('refuses a path with markup', async () => {
    expect((await createClient().get('/open/%22%3E%3Cb%3E')).status).toBe(400);
  });
});
