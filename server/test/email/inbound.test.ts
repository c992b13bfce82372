import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact, editTestContact } from '../factories/contact.factory.ts';
import { createTestEmailChannel, createTestEmailConversation, listThreads } from '../factories/email.factory.ts';
import { server } from '../support/test-server.ts';
import {
  createBrokenEmail,
  createDeliveryReport,
  createMultipartEmail,
  createRawEmail,
  CUSTOMER_ADDRESS,
  OWN_ADDRESS,
  PNG_BASE64,
} from './sample-emails.ts';

const FIRST_ID = '<first@okafor.example>';
const THIRD_PARTY_HEADERS = { 'In-Reply-To': FIRST_ID, From: 'Ben <Ben@okafor.example>' };

let company;
let channel;

beforeEach(async () => {
  company = await createTestCompany();
  channel = await createTestEmailChannel(company);
});

async function receiveMessage(raw) {
  await channel.pipeEmail(raw);
  return (await listThreads(company))[0].messages.at(-1);
}

async function listMessageCounts() {
  return (await listThreads(company)).map(({ messages }) => messages.length);
}

function listStoredEmails() {
  return server.runtime.database
    .selectFrom('inboundEmails')
    .select('raw')
    .where('channelId', '=', channel.id)
    .execute();
}

describe('the inbound email route', () => {
  it('stores the raw mail before it answers', async () => {
    const raw = createRawEmail();

    await channel.pipeEmail(raw).expect(204);

    expect(await listStoredEmails()).toEqual([{ raw }]);
  });

  it('returns 401 for a wrong secret', async () => {
    expect((await channel.pipeEmail(createRawEmail(), randomUUID())).status).toBe(401);
  });

  it('returns 401 once the channel is disconnected', async () => {
    await company.admin.client.post(`${channel.path}/disconnect`);

    expect((await channel.pipeEmail(createRawEmail())).status).toBe(401);
  });

  it('returns 400 for an empty body', async () => {
    expect((await channel.pipeEmail(Buffer.alloc(0))).status).toBe(400);
  });

  it('stores concurrent deliveries of one mail once', async () => {
    const copies = ['a', 'b', 'c'].map((host) => createRawEmail({ 'Message-ID': FIRST_ID, Received: `by ${host}` }));

    await Promise.all(copies.map((raw) => channel.pipeEmail(raw).expect(204)));

    expect(await listMessageCounts()).toEqual([1]);
  });

  it('keeps different mails that share a Message-ID', async () => {
    await channel.pipeEmail(createRawEmail({ 'Message-ID': FIRST_ID }, 'First question'));
    await channel.pipeEmail(createRawEmail({ 'Message-ID': FIRST_ID }, 'Second question'));

    expect(await listMessageCounts()).toEqual([1, 1]);
  });

  it('keeps mails that differ only in their attachment', async () => {
    const headers = { 'Message-ID': FIRST_ID, 'Content-Type': 'application/octet-stream; name=scan.bin' };

    await channel.pipeEmail(createRawEmail(headers, 'Page 1'));
    await channel.pipeEmail(createRawEmail(headers, 'Page 2'));

    expect(await listMessageCounts()).toEqual([1, 1]);
  });

  it('deletes the raw mail with its contact', async () => {
    const { contactId } = await createTestEmailConversation(company, channel);

    await server.runtime.database.deleteFrom('contacts').where('id', '=', contactId).execute();

    expect(await listStoredEmails()).toEqual([]);
  });
});

describe('threading', () => {
  beforeEach(async () => {
    await channel.pipeEmail(createRawEmail({ 'Message-ID': FIRST_ID }));
  });

  it.each([
    { 'In-Reply-To': FIRST_ID, Subject: 'Another subject' },
    { 'In-Reply-To': `<unknown@example.com> ${FIRST_ID}` },
    { 'In-Reply-To': '<unknown@example.com>', References: `${FIRST_ID} <unknown@example.com>` },
  ])('continues the conversation for %o', async (headers) => {
    await channel.pipeEmail(createRawEmail(headers));

    expect(await listMessageCounts()).toEqual([2]);
  });

  it('starts a new conversation when only the subject matches', async () => {
    await channel.pipeEmail(createRawEmail({ Subject: 'Re: Order 4821' }));

    expect(await listMessageCounts()).toEqual([1, 1]);
  });

  it("ignores a reference to another company's mail", async () => {
    const otherChannel = await createTestEmailChannel(await createTestCompany());

    await otherChannel.pipeEmail(createRawEmail({ 'In-Reply-To': FIRST_ID })).expect(204);

    expect(await listMessageCounts()).toEqual([1]);
  });

  it('starts a conversation for a third party who leaves the customer out', async () => {
    await channel.pipeEmail(createRawEmail(THIRD_PARTY_HEADERS));

    expect((await listThreads(company)).map(({ contactName }) => contactName).sort()).toEqual(['Amara Okafor', 'Ben']);
  });

  it("keeps a third party's automatic mail in the thread", async () => {
    await channel.pipeEmail(createRawEmail({ ...THIRD_PARTY_HEADERS, 'Auto-Submitted': 'auto-replied' }));

    expect(await listMessageCounts()).toEqual([2]);
  });

  it("continues the conversation from another of the contact's addresses", async () => {
    const [{ contactId }] = await listThreads(company);
    const emails = [CUSTOMER_ADDRESS, 'ben@okafor.example'].map((value) => ({ value, label: null }));
    await editTestContact(company, contactId, { emails });

    await channel.pipeEmail(createRawEmail(THIRD_PARTY_HEADERS));

    expect(await listMessageCounts()).toEqual([2]);
  });

  it('names a third party who replies to all', async () => {
    const message = await receiveMessage(createRawEmail({ ...THIRD_PARTY_HEADERS, Cc: CUSTOMER_ADDRESS }));

    expect(message).toMatchObject({
      sequence: 2,
      details: { email: { sender: { name: 'Ben', address: 'ben@okafor.example' } } },
    });
  });
});

describe('an inbound email', () => {
  it('joins the contact that has the address', async () => {
    const contact = await createTestContact(company, { email: CUSTOMER_ADDRESS });

    expect((await createTestEmailConversation(company, channel)).contactId).toBe(contact.id);
  });

  it("takes the sender from a contact form's Reply-To", async () => {
    const message = await receiveMessage(createRawEmail({ From: OWN_ADDRESS, 'Reply-To': 'Hiro <hiro@sato.example>' }));

    expect(message.details.email).toMatchObject({ sender: { address: 'hiro@sato.example' }, viaAddress: OWN_ADDRESS });
  });

  it('lists the other recipients as Cc', async () => {
    const raw = createRawEmail({ To: `${OWN_ADDRESS}, ben@okafor.example`, Cc: 'Team: eva@okafor.example;' });

    expect((await receiveMessage(raw)).details.email.cc).toEqual(['ben@okafor.example', 'eva@okafor.example']);
  });

  it('keeps quoted history out of the body', async () => {
    expect(await receiveMessage(createRawEmail({}, 'Yes.\n\n> Is Friday fine?'))).toMatchObject({
      body: 'Yes.',
      details: { email: { sections: [{ text: 'Yes.' }, { text: 'Is Friday fine?', isQuoted: true }] } },
    });
  });

  it('is flagged when it is automatic', async () => {
    expect((await receiveMessage(createRawEmail({ 'Auto-Submitted': 'auto-replied' }))).isAutomatic).toBe(true);
  });

  it('is stored without its NUL characters', async () => {
    expect((await receiveMessage(createRawEmail({ Subject: '=?utf-8?Q?a=00b?=' }, 'Hel\0lo'))).body).toBe('Hello');
  });

  it('has its inline image as an attachment', async () => {
    const raw = createMultipartEmail('related', [
      'Content-Type: text/html\n\n<img src="cid:photo">',
      `Content-Type: image/png; name=hinge.png\nContent-ID: <photo>\nContent-Transfer-Encoding: base64\n\n${PNG_BASE64}`,
    ]);

    expect((await receiveMessage(raw)).attachments).toMatchObject([{ name: 'hinge.png', kind: 'image' }]);
  });

  it('has a notice in place of an attachment over the limit', async () => {
    const sizeBytes = 50 * 1024 * 1024 + 1;
    const raw = createRawEmail(
      { 'Content-Type': 'video/mp4; name=tour.mp4' },
      Buffer.alloc(sizeBytes, `${'x'.repeat(998)}\n`),
    );

    expect((await receiveMessage(raw)).details.notices).toEqual([
      { type: 'attachment_too_large', fileName: 'tour.mp4', sizeBytes },
    ]);
  });

  it.each([
    ['a broken structure', createBrokenEmail()],
    ['no headers', Buffer.from([0xff, 0x00, 0x01])],
  ])('is shown with its original when it has %s', async (_name, raw) => {
    expect(await receiveMessage(raw)).toMatchObject({
      attachments: [{ name: 'original.eml' }],
      details: { notices: [{ type: 'unparsed_content' }] },
    });
  });

  it('creates no contact when it is a bounce', async () => {
    await channel.pipeEmail(createDeliveryReport('Message-ID: <unknown@alder.example>')).expect(204);

    expect((await company.agent.client.get('/contacts')).body.items).toEqual([]);
  });
});
