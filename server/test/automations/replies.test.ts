import { describe, expect, it } from 'vitest';
import { createRawEmail } from '../email/sample-emails.ts';
import { buildStep, createTestAutomation, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestEmailChannel } from '../factories/email.factory.ts';
import { createWhatsappScenario } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

async function createReplyingCompany(body = 'Thanks, {{contact.firstName}}, from {{company.name}}.') {
  const company = await createTestCompany();
  await createTestAutomation(company, { name: 'Thank you', actions: [buildStep('conversation.send_reply', { body })] });
  return company;
}

async function getLastMessage({ agent }, { path }) {
  await runDueJobs();
  return (await agent.client.get(`${path}/messages`)).body.items[0];
}

describe('an automatic reply', () => {
  it('has its variables filled in', async () => {
    const company = await createReplyingCompany();

    const reply = await getLastMessage(company, await createTestConversation(company));

    expect(reply.body).toBe('Thanks, Tom, from Alder & Oak.');
  });

  it('drops the separator before a missing value', async () => {
    const company = await createReplyingCompany('Regards, {{agent.firstName}}.');

    expect((await getLastMessage(company, await createTestConversation(company))).body).toBe('Regards.');
  });

  it('names its automation', async () => {
    const company = await createReplyingCompany();

    const reply = await getLastMessage(company, await createTestConversation(company));

    expect(reply).toMatchObject({ authorId: null, details: { automation: { name: 'Thank you' } } });
  });

  it('leaves the customer waiting for a person', async () => {
    const company = await createReplyingCompany();
    const { path } = await createTestConversation(company);

    await runDueJobs();

    const { body: conversation } = await company.agent.client.get(path);
    expect(conversation).toMatchObject({ assigneeId: null, waitingSince: '2027-01-12T09:00:00.000Z' });
  });

  it.each([
    [{ hours: 23, minutes: 59 }, 'skipped'],
    [{ hours: 24 }, 'ok'],
  ])('repeated after %j has the result %s', async (duration, expectedStatus) => {
    const company = await createReplyingCompany();
    const { visitor } = await createTestConversation(company);
    await listRunsAfter(company, duration);

    await visitor.sendMessage('Hello again');

    expect((await listRunsAfter(company))[0].status).toBe(expectedStatus);
  });

  it('goes once to a contact who starts two conversations', async () => {
    const channel = await createTestEmailChannel(await createReplyingCompany());

    for (const Subject of ['Order', 'Invoice']) await channel.pipeEmail(createRawEmail({ Subject }));
    await runDueJobs();

    expect(channel.smtp.emails).toHaveLength(1);
  });

  it('does not answer automatic mail', async () => {
    const channel = await createTestEmailChannel(await createReplyingCompany());

    await channel.pipeEmail(createRawEmail({ 'Auto-Submitted': 'auto-replied' }));
    await runDueJobs();

    expect(channel.smtp.emails).toEqual([]);
  });

  it('does not go to a blocked contact', async () => {
    const company = await createReplyingCompany();
    const conversation = await createTestConversation(company);

    await company.manager.client.put(`/contacts/${conversation.contactId}/block`, { isBlocked: true });

    expect((await getLastMessage(company, conversation)).direction).toBe('in');
  });
});

describe("after WhatsApp's reply window", () => {
  async function runActionAfterWindow(action) {
    const { company, channel, cloudApi } = await createWhatsappScenario();
    await company.agent.client.get(`${channel.path}/whatsapp-templates`);
    const trigger = buildStep('conversation.no_agent_reply', { minutes: 25 * 60 });
    await createTestAutomation(company, { trigger, actions: [action] });
    await channel.receiveMessage();
    const [run] = await listRunsAfter(company, { hours: 25 });
    return { run, cloudApi };
  }

  it('skips a text reply', async () => {
    const { run } = await runActionAfterWindow(buildStep('conversation.send_reply', { body: 'Sorry for the wait.' }));

    expect(run.status).toBe('skipped');
  });

  it('sends a template with its variables filled in', async () => {
    const template = { name: 'order_update', language: 'en_GB', values: ['{{contact.firstName}}', '4102'] };

    const { cloudApi } = await runActionAfterWindow(buildStep('conversation.send_whatsapp_template', { template }));

    expect(cloudApi.messages[0].payload.template.components[0].parameters[0].text).toBe('Lucía');
  });
});
