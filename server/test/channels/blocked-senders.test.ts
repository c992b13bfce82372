import { beforeEach, describe, expect, it } from 'vitest';
import { createRawEmail, CUSTOMER_ADDRESS } from '../email/sample-emails.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestEmailChannel } from '../factories/email.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { createTestWhatsappChannel, listOpenConversations } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
  const contact = await createTestContact(company, { email: CUSTOMER_ADDRESS, phone: '+442079460231' });
  await company.agent.client.put(`${contact.path}/block`, { isBlocked: true });
});

async function receiveEmail() {
  await (await createTestEmailChannel(company)).pipeEmail(createRawEmail()).expect(204);
}

async function receiveWhatsappMessage() {
  await (await createTestWhatsappChannel(company)).receiveMessage({ from: '442079460231' });
}

describe.each([
  ['email', receiveEmail],
  ['WhatsApp message', receiveWhatsappMessage],
])("a blocked contact's %s", (_name, receiveMessage) => {
  it('opens no conversation', async () => {
    await receiveMessage();

    expect(await listOpenConversations(company)).toEqual([]);
  });

  it('notifies nobody', async () => {
    await receiveMessage();
    await runDueJobs();

    expect(await listNotifications(company.agent)).toEqual([]);
  });
});

it("keeps a blocked contact's reply to all out of another customer's conversation", async () => {
  const channel = await createTestEmailChannel(company);
  await channel.pipeEmail(createRawEmail({ From: 'hiro@sato.example', 'Message-ID': '<first@sato.example>' }));

  await channel.pipeEmail(createRawEmail({ Cc: 'hiro@sato.example', 'In-Reply-To': '<first@sato.example>' }));

  expect(await listOpenConversations(company)).toMatchObject([{ lastSequence: 1 }]);
});
