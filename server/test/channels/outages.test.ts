import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { sendTestReply } from '../factories/conversation.factory.ts';
import { createTestEmailChannel, createTestEmailConversation, listThreads } from '../factories/email.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { createWhatsappScenario } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { suspendListener } from '../support/listener-outage.ts';
import { clock, server } from '../support/test-server.ts';

async function createEmailService() {
  const company = await createTestCompany();
  const channel = await createTestEmailChannel(company);
  const conversation = await createTestEmailConversation(company, channel);
  const listSentTexts = () => channel.smtp.emails.map(({ text }) => text.trim());
  return { company, channel, conversation, listSentTexts, listener: channel.smtp.listener };
}

async function createWhatsappService() {
  const { company, channel, conversation, cloudApi } = await createWhatsappScenario();
  const listSentTexts = () => cloudApi.messages.map(({ payload }) => payload.text.body);
  return { company, channel, conversation, listSentTexts, listener: cloudApi.listener };
}

async function runJobsAfterDelays(delaysSeconds) {
  for (const seconds of delaysSeconds) {
    clock.advanceTime({ seconds });
    await runDueJobs();
  }
}

describe.each([
  ['SMTP server', createEmailService],
  ['Cloud API', createWhatsappService],
])('an unreachable %s', (_name, createService) => {
  const getFault = async () => (await service.company.admin.client.get(service.channel.path)).body.fault;
  let service;
  let resumeListener;

  beforeEach(async () => {
    service = await createService();
    resumeListener = await suspendListener(service.listener);
    for (const body of ['First', 'Second']) await sendTestReply(service.company.agent, service.conversation, { body });
    await runJobsAfterDelays([0, 4, 16]);
  });

  it('is no fault after 20 seconds', async () => {
    expect(await getFault()).toBeNull();
  });

  describe('after 84 seconds', () => {
    beforeEach(() => runJobsAfterDelays([64]));

    it('gives the channel the fault host_unreachable', async () => {
      expect(await getFault()).toBe('host_unreachable');
    });

    it('is reported to admins', async () => {
      expect(await listNotifications(service.company.admin, 'channel_broken')).toHaveLength(1);
    });

    it('receives the replies in order once it is back', async () => {
      await resumeListener();

      await runJobsAfterDelays([256]);

      expect(service.listSentTexts()).toEqual(['First', 'Second']);
    });

    it('is no fault once it is back', async () => {
      await resumeListener();

      await runJobsAfterDelays([256]);

      expect(await getFault()).toBeNull();
    });
  });
});

it('sends a WhatsApp reply whose recipient could not be loaded at first', async () => {
  const { cloudApi, sendReply } = await createWhatsappScenario();
  await sendReply();
  await sql`alter table whatsapp_users rename to unavailable_users`.execute(server.runtime.database);
  await runDueJobs();
  await sql`alter table unavailable_users rename to whatsapp_users`.execute(server.runtime.database);

  await runJobsAfterDelays([4]);

  expect(cloudApi.messages).toHaveLength(1);
});

describe('a channel with 10 attempts in progress', () => {
  let scenario;

  function updateStalledReplies(values) {
    const query = server.runtime.database.updateTable('customerMessages').set(values);
    return query.where('channelId', '=', scenario.channel.id).where('body', '=', 'Stalled').execute();
  }

  beforeEach(async () => {
    scenario = await createWhatsappScenario();
    for (let index = 0; index < 10; index += 1) await scenario.sendReply({ body: 'Stalled' });
    await updateStalledReplies({ attemptStartedAt: clock.now() });
    await scenario.channel.receiveMessage({ from: '447700900456' });
    const conversation = (await listThreads(scenario.company)).find(({ id }) => id !== scenario.conversation.id);
    await sendTestReply(scenario.company.agent, conversation);
    await runDueJobs();
  });

  it('starts no further attempt', () => {
    expect(scenario.cloudApi.messages).toEqual([]);
  });

  it('sends the waiting reply after they end', async () => {
    await updateStalledReplies({ deliveryState: 'sent' });

    await runJobsAfterDelays([2]);

    expect(scenario.cloudApi.messages).toHaveLength(1);
  });
});
