import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, createTestVisitor, sendTestReply } from '../factories/conversation.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { runDueJobs } from '../support/jobs.ts';
import { waitForEvent } from '../support/sockets.ts';

describe('rating a closed web chat', () => {
  let company;
  let conversation;

  function setStatus(status) {
    return company.agent.client.patch(conversation.path, { status });
  }

  function submitRating(overrides = {}, visitor = conversation.visitor) {
    return visitor.client.post('/webchat/rating', { id: randomUUID(), score: 4, ...overrides });
  }

  async function listRatings() {
    return (await company.agent.client.get(`${conversation.path}/ratings`)).body.items;
  }

  beforeEach(async () => {
    company = await createTestCompany();
    conversation = await createTestConversation(company);
    await sendTestReply(company.agent, conversation);
    await setStatus('closed');
  });

  it('is requested over the socket', async () => {
    const event = waitForEvent(await conversation.visitor.connectSocket(), 'rating:changed');

    await runDueJobs();

    expect(await event).toEqual({ state: 'requested' });
  });

  it.each([
    { description: 'closing', act: () => setStatus('closed'), expected: 'requested' },
    { description: 'a rating', act: () => submitRating(), expected: 'submitted' },
    { description: 'reopening', act: () => setStatus('open'), expected: 'not_requested' },
  ])('has the state $expected after $description', async ({ act, expected }) => {
    await act();

    expect((await conversation.visitor.client.get('/webchat/rating')).body.state).toBe(expected);
  });

  it('is listed for agents', async () => {
    await submitRating({ score: 5, comment: ' Very quick. ' });

    expect(await listRatings()).toMatchObject([{ score: 5, comment: 'Very quick.' }]);
  });

  it('records conversation.rated without the comment', async () => {
    const ratingId = randomUUID();

    await submitRating({ id: ratingId, score: 2, comment: 'Slow.' });

    expect((await listDomainEvents(conversation.id)).at(-1)).toEqual({
      type: 'conversation.rated',
      actorType: 'contact',
      actorId: conversation.contactId,
      data: { ratingId, score: 2, assigneeId: company.agent.id },
    });
  });

  it('succeeds when repeated with the same id', async () => {
    const id = randomUUID();
    await submitRating({ id });

    expect((await submitRating({ id })).status).toBe(204);
  });

  it('is possible again after the customer writes again', async () => {
    await submitRating({ score: 2 });
    await conversation.visitor.sendMessage('One more thing');
    await setStatus('closed');

    await submitRating({ score: 5 });

    expect(await listRatings()).toMatchObject([{ score: 5 }, { score: 2 }]);
  });

  it.each([
    { description: 'a second rating', act: () => submitRating() },
    { description: 'an open conversation', act: () => setStatus('open') },
  ])('returns rating_not_requested for $description', async ({ act }) => {
    await act();

    expect((await submitRating()).body.code).toBe('rating_not_requested');
  });

  it('returns 409 for a visitor without a conversation', async () => {
    expect((await submitRating({}, await createTestVisitor(company))).status).toBe(409);
  });

  it.each([
    { description: 'the score 0', overrides: { score: 0 } },
    { description: 'the score 6', overrides: { score: 6 } },
    { description: 'a comment of 1,001 characters', overrides: { comment: 'a'.repeat(1001) } },
  ])('returns 400 for $description', async ({ overrides }) => {
    expect((await submitRating(overrides)).status).toBe(400);
  });
});
