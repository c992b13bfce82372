import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMultipartEmail } from '../email/sample-emails.ts';
import { buildStep, createTestAutomation } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  createTestContact,
  createTestContactField,
  getTestContact,
  mergeTestContacts,
} from '../factories/contact.factory.ts';
import { createTestConversation, createTestVisitor } from '../factories/conversation.factory.ts';
import { createTestEmailChannel } from '../factories/email.factory.ts';
import { countStoredObjects, uploadTestFile } from '../factories/file.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';
import { createTestTicket } from '../factories/ticket.factory.ts';
import { createTestWhatsappChannel } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { listTablesContaining } from '../support/table-search.ts';
import { clock } from '../support/test-server.ts';

const SURNAME = 'Quillfeather';
const EMAIL = 'zq@personal.example';
const PHONE_DIGITS = '447700900871';

async function addMergedWebchatVisitor(company, contact) {
  const { id, contactId, visitor } = await createTestConversation(company, { name: `Z. ${SURNAME}`, email: EMAIL });
  const storageKeys = [await uploadTestFile(visitor, { name: `${SURNAME} plan.pdf` })];
  await visitor.client.post('/webchat/messages', { id: randomUUID(), body: `Regards, ${SURNAME}`, storageKeys });
  await uploadTestFile(visitor, { name: `${SURNAME} unsent.pdf` });
  await createTestNote(company.agent, { conversationId: id, body: `@Maya Ortiz, ${SURNAME} wants a quote.` });
  await createTestNote(company.agent, {
    contactId,
    body: `@Maya Ortiz, call ${SURNAME} after 5.`,
    storageKeys: [await uploadTestFile(company.agent)],
  });
  await createTestTicket(company.agent, { link: { conversationId: id, excerpt: `Regards, ${SURNAME}`, storageKeys } });
  await mergeTestContacts(company, contact, await getTestContact(company, contactId));
  return contactId;
}

async function addEmail(company) {
  const channel = await createTestEmailChannel(company);
  const parts = [
    `Content-Type: text/plain\n\nThis is ${SURNAME}.`,
    `Content-Type: text/csv\nContent-Disposition: attachment; filename="${SURNAME}.csv"\n\nwidth,height`,
  ];
  await channel.pipeEmail(createMultipartEmail('mixed', parts, { From: `Zara ${SURNAME} <${EMAIL}>` }));
}

async function addAutomations(company) {
  await createTestAutomation(company, { conditions: [{ type: 'conversation.message_text', operator: 'is_set' }] });
  await createTestAutomation(company, { trigger: buildStep('conversation.no_agent_reply', { minutes: 60 }) });
}

describe('erasing a contact', () => {
  let company, client, contact, personalTerms;

  beforeEach(async () => {
    company = await createTestCompany();
    client = company.manager.client;
    await addAutomations(company);
    const field = await createTestContactField(company);
    contact = await createTestContact(company, {
      name: `Zara ${SURNAME}`,
      email: EMAIL,
      phone: `+${PHONE_DIGITS}`,
      customFields: { [field.id]: `Invoice ${SURNAME} Ltd` },
    });
    const mergedContactId = await addMergedWebchatVisitor(company, contact);
    await createTestVisitor(company, { name: SURNAME, email: EMAIL });
    await addEmail(company);
    const whatsappChannel = await createTestWhatsappChannel(company);
    await whatsappChannel.receiveMessage({ from: PHONE_DIGITS, text: { body: `${SURNAME} here.` } });
    await runDueJobs();

    const conversations = (await client.get(`${contact.path}/conversations`)).body.items;
    personalTerms = [SURNAME, EMAIL, PHONE_DIGITS, contact.id, mergedContactId, ...conversations.map(({ id }) => id)];
    // The tests share a database, so each leaves no copy behind for the next.
    return eraseContact;
  });

  async function eraseContact() {
    await client.post(`${contact.path}/erase`);
    await runDueJobs();
  }

  async function purgeContact() {
    await client.delete(contact.path);
    clock.advanceTime({ days: 30 });
    await runDueJobs();
  }

  it('starts from copies in every module', async () => {
    expect(await listTablesContaining([SURNAME, PHONE_DIGITS])).toEqual(
      expect.arrayContaining([
        'automation_runs',
        'contact_addresses',
        'contact_merges',
        'contacts',
        'customer_messages',
        'files',
        'inbound_emails',
        'notes',
        'notifications',
        'ticket_links',
        'webchat_sessions',
        'whatsapp_users',
      ]),
    );
  });

  describe.each([
    ['at once', eraseContact],
    ['30 days after its deletion', purgeContact],
  ])('%s', (_description, removeContact) => {
    it('leaves no copy in any table', async () => {
      await removeContact();

      expect(await listTablesContaining(personalTerms)).toEqual([]);
    });

    it('leaves no file in the storage', async () => {
      await removeContact();

      expect(await countStoredObjects(company)).toBe(0);
    });
  });

  it("keeps another contact's conversation", async () => {
    const { visitor } = await createTestConversation(company);

    await eraseContact();

    expect((await visitor.client.get('/webchat/messages')).body.items).toHaveLength(1);
  });
});
