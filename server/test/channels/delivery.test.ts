import { describe, expect, it } from 'vitest';
import { listNotifications } from '../factories/notification.factory.ts';
import { createWhatsappScenario, listOpenConversations } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, START_TIME } from '../support/test-server.ts';

const RATE_LIMIT_CODE = 130429;
const UNDELIVERABLE_CODE = 131026;
const EXPIRED_TOKEN_CODE = 190;

async function createPendingReply() {
  const scenario = await createWhatsappScenario();
  return { ...scenario, reply: (await scenario.sendReply({ body: 'First' })).body };
}

async function createRefusedReply(code) {
  const scenario = await createPendingReply();
  scenario.cloudApi.failNextRequest(code);
  await runDueJobs();
  return scenario;
}

async function createSentReply() {
  const scenario = await createPendingReply();
  await runDueJobs();
  return { ...scenario, acceptedMessage: scenario.cloudApi.messages[0] };
}

/** The fake accepts the message, but the connection closes before its response. */
async function createUnconfirmedReply() {
  const scenario = await createPendingReply();
  const { fake, interceptNextRequest } = scenario.cloudApi;
  interceptNextRequest((request, response, next) => {
    fake.once('message', () => request.socket.destroy());
    fake.router(request, response, next);
  });
  await runDueJobs();
  return scenario;
}

async function runJobsAfter(duration) {
  clock.advanceTime(duration);
  await runDueJobs();
}

function listSentTexts(cloudApi) {
  return cloudApi.messages.map(({ payload }) => payload.text.body);
}

describe('sending', () => {
  it('stores a reply as pending', async () => {
    const { reply } = await createPendingReply();

    expect(reply.deliveryState).toBe('pending');
  });

  it("lists a refused reply's reason with its conversation", async () => {
    const { company } = await createRefusedReply(UNDELIVERABLE_CODE);

    expect(await listOpenConversations(company)).toMatchObject([{ lastMessageFailureReason: 'recipient_unreachable' }]);
  });

  it('marks an accepted reply as sent', async () => {
    const { getLastMessage } = await createSentReply();

    expect(await getLastMessage()).toMatchObject({ deliveryState: 'sent', failureReason: null, deliveredAt: null });
  });

  it('records the reason of a permanent refusal', async () => {
    const { getLastMessage } = await createRefusedReply(UNDELIVERABLE_CODE);

    expect(await getLastMessage()).toMatchObject({ deliveryState: 'failed', failureReason: 'recipient_unreachable' });
  });

  it('sends the reply behind a failed one', async () => {
    const { cloudApi, sendReply } = await createPendingReply();
    await sendReply({ body: 'Second' });
    cloudApi.failNextRequest(UNDELIVERABLE_CODE);

    await runDueJobs();

    expect(listSentTexts(cloudApi)).toEqual(['Second']);
  });

  it('notifies the author of a failure', async () => {
    const { company, conversation } = await createRefusedReply(UNDELIVERABLE_CODE);

    expect(await listNotifications(company.agent, 'delivery_failed')).toMatchObject([{ entityId: conversation.id }]);
  });

  it('fails a pending reply when its channel is disconnected', async () => {
    const { company, channel, getLastMessage } = await createPendingReply();
    await company.admin.client.post(`${channel.path}/disconnect`);

    await runDueJobs();

    expect((await getLastMessage()).failureReason).toBe('channel_disconnected');
  });
});

describe('a temporary refusal', () => {
  it('holds later replies during the backoff', async () => {
    const { cloudApi, sendReply } = await createRefusedReply(RATE_LIMIT_CODE);
    await sendReply({ body: 'Second' });

    await runJobsAfter({ seconds: 3 });

    expect(listSentTexts(cloudApi)).toEqual([]);
  });

  it('keeps the order of replies after the backoff', async () => {
    const { cloudApi, sendReply } = await createRefusedReply(RATE_LIMIT_CODE);
    await sendReply({ body: 'Second' });

    await runJobsAfter({ seconds: 4 });

    expect(listSentTexts(cloudApi)).toEqual(['First', 'Second']);
  });

  it('fails the reply when the service stays unreachable', async () => {
    const { cloudApi, getLastMessage } = await createPendingReply();
    cloudApi.stopListening();

    for (let attemptCount = 0; attemptCount < 7; attemptCount += 1) await runJobsAfter({ hours: 2 });

    expect((await getLastMessage()).failureReason).toBe('service_unavailable');
  });

  it('is retried when it arrives as a status', async () => {
    const { cloudApi, acceptedMessage, reportStatus } = await createSentReply();

    await reportStatus(acceptedMessage, 'failed', { errors: [{ code: RATE_LIMIT_CODE }] });
    await runJobsAfter({ seconds: 4 });

    expect(listSentTexts(cloudApi)).toEqual(['First', 'First']);
  });
});

describe('an unknown outcome', () => {
  it('marks the reply as unconfirmed', async () => {
    const { getLastMessage } = await createUnconfirmedReply();

    expect(await getLastMessage()).toMatchObject({ deliveryState: 'failed', failureReason: 'unconfirmed' });
  });

  it('is never repeated automatically', async () => {
    const { cloudApi } = await createUnconfirmedReply();

    await runJobsAfter({ hours: 6 });

    expect(listSentTexts(cloudApi)).toEqual(['First']);
  });

  it('is resolved by a later status', async () => {
    const { cloudApi, reportStatus, getLastMessage } = await createUnconfirmedReply();

    await reportStatus(cloudApi.messages[0], 'sent');

    expect(await getLastMessage()).toMatchObject({ deliveryState: 'sent', failureReason: null });
  });

  it('is assumed for an attempt whose worker never finishes', async () => {
    const { company, conversation, cloudApi, sendReply } = await createPendingReply();
    const stalledRequest = new Promise((resolve) => cloudApi.interceptNextRequest(resolve));
    const stalledWorker = runDueJobs();
    const { socket } = await stalledRequest;
    await sendReply({ body: 'Second' });

    await runJobsAfter({ minutes: 3 });

    const { items } = (await company.agent.client.get(`${conversation.path}/messages`)).body;
    socket.destroy();
    await stalledWorker;
    expect(items[1]).toMatchObject({ body: 'First', failureReason: 'unconfirmed' });
    expect(listSentTexts(cloudApi)).toEqual(['Second']);
  });
});

describe('POST /messages/:messageId/retry', () => {
  it('sends a failed reply once, however often it is called', async () => {
    const { cloudApi, reply, retryReply } = await createRefusedReply(UNDELIVERABLE_CODE);

    await retryReply(reply);
    await runDueJobs();
    await retryReply(reply);
    await runDueJobs();

    expect(listSentTexts(cloudApi)).toEqual(['First']);
  });

  it('ignores a repeated failure status of the earlier attempt', async () => {
    const { reply, acceptedMessage, reportStatus, retryReply, getLastMessage } = await createSentReply();
    await reportStatus(acceptedMessage, 'failed');
    await retryReply(reply);
    await runDueJobs();

    await reportStatus(acceptedMessage, 'failed');

    expect((await getLastMessage()).deliveryState).toBe('sent');
  });
});

describe('statuses', () => {
  it.each([
    [['sent', 'delivered'], { deliveryState: 'sent', deliveredAt: START_TIME, readAt: null }],
    [['read', 'delivered', 'sent'], { deliveryState: 'sent', deliveredAt: START_TIME, readAt: START_TIME }],
    [['played'], { deliveryState: 'sent', readAt: START_TIME }],
    [['delivered', 'failed'], { deliveryState: 'sent', failureReason: null }],
    [['failed', 'sent'], { deliveryState: 'failed', failureReason: 'rejected' }],
  ])('only move forward: %j', async (statuses, expected) => {
    const { acceptedMessage, reportStatus, getLastMessage } = await createSentReply();

    for (const status of statuses) await reportStatus(acceptedMessage, status);

    expect(await getLastMessage()).toMatchObject(expected);
  });

  it("end the customer's wait when a receipt follows a failure", async () => {
    const { acceptedMessage, reportStatus, company } = await createSentReply();
    await reportStatus(acceptedMessage, 'failed');
    await runDueJobs();

    await reportStatus(acceptedMessage, 'delivered');
    await runDueJobs();

    expect(await listOpenConversations(company)).toMatchObject([{ waitingSince: null }]);
  });

  it("cannot change another company's reply", async () => {
    const { acceptedMessage, getLastMessage } = await createSentReply();
    const otherScenario = await createWhatsappScenario();

    await otherScenario.reportStatus(acceptedMessage, 'failed');

    expect((await getLastMessage()).deliveryState).toBe('sent');
  });
});

describe('an expired token', () => {
  it('shows agents the channel as broken', async () => {
    const { company, channel } = await createRefusedReply(EXPIRED_TOKEN_CODE);

    const { items } = (await company.agent.client.get('/channels/summaries')).body;

    expect(items.find(({ id }) => id === channel.id)).toMatchObject({
      status: 'broken',
      fault: 'credentials_rejected',
    });
  });

  it('notifies admins once per outage', async () => {
    const { company, cloudApi, sendReply } = await createRefusedReply(EXPIRED_TOKEN_CODE);
    cloudApi.failNextRequest(EXPIRED_TOKEN_CODE);

    await sendReply();
    await runDueJobs();

    expect(await listNotifications(company.admin, 'channel_broken')).toMatchObject([{ subject: 'Sales number' }]);
  });

  it('stops counting as a fault after a successful send', async () => {
    const { company, channel, reply, retryReply } = await createRefusedReply(EXPIRED_TOKEN_CODE);

    await retryReply(reply);
    await runDueJobs();

    expect((await company.admin.client.get(channel.path)).body.status).toBe('connected');
  });
});
