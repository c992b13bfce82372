import { beforeEach, describe, expect, it } from 'vitest';
import { listTestRecords } from '../factories/analytics.factory.ts';
import { createWhatsappScenario, listOpenConversations } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, START_TIME } from '../support/test-server.ts';

const UNDELIVERABLE_ERROR_CODE = 131_026;

describe('a first reply whose delivery failed', () => {
  let scenario;
  let failedReply;

  beforeEach(async () => {
    scenario = await createWhatsappScenario();
    await runDueJobs();
    scenario.cloudApi.failNextRequest(UNDELIVERABLE_ERROR_CODE);
    failedReply = (await scenario.sendReply()).body;
    await runDueJobs();
    clock.advanceTime({ minutes: 5 });
  });

  async function listWaits() {
    await runDueJobs();
    return (await listTestRecords(scenario.company, 'first_reply_time')).map(([, value]) => value);
  }

  it('does not count', async () => {
    expect(await listWaits()).toEqual([]);
  });

  it('leaves the customer waiting since their message', async () => {
    expect(await listOpenConversations(scenario.company)).toMatchObject([{ waitingSince: START_TIME }]);
  });

  it('is replaced by the next reply', async () => {
    await scenario.sendReply();

    expect(await listWaits()).toEqual([5]);
  });

  it('counts at the time of its retry', async () => {
    await scenario.retryReply(failedReply);

    expect(await listWaits()).toEqual([5]);
  });

  it('ends the wait with its retry', async () => {
    await scenario.retryReply(failedReply);
    await runDueJobs();

    expect(await listOpenConversations(scenario.company)).toMatchObject([{ waitingSince: null }]);
  });
});

describe('a later reply whose delivery failed', () => {
  let scenario;

  beforeEach(async () => {
    scenario = await createWhatsappScenario();
    await scenario.sendReply();
    await runDueJobs();
    clock.advanceTime({ minutes: 5 });
  });

  async function sendFailingReply() {
    await runDueJobs();
    clock.advanceTime({ minutes: 1 });
    scenario.cloudApi.failNextRequest(UNDELIVERABLE_ERROR_CODE);
    const { body: reply } = await scenario.sendReply();
    await runDueJobs();
    return reply;
  }

  it('leaves the customer waiting since their unanswered message', async () => {
    await scenario.channel.receiveMessage();

    await sendFailingReply();

    expect(await listOpenConversations(scenario.company)).toMatchObject([{ waitingSince: '2027-01-12T09:05:00.000Z' }]);
  });

  it('starts no wait when every customer message has an answer', async () => {
    await sendFailingReply();

    expect(await listOpenConversations(scenario.company)).toMatchObject([{ waitingSince: null }]);
  });

  it('ends the wait with its retry', async () => {
    await scenario.channel.receiveMessage();
    const failedReply = await sendFailingReply();

    await scenario.retryReply(failedReply);
    await runDueJobs();

    expect(await listOpenConversations(scenario.company)).toMatchObject([{ waitingSince: null }]);
  });
});
