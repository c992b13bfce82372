import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendReply } from '../../src/modules/messages/replies.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { sendTestReply } from '../factories/conversation.factory.ts';
import { createTestEmailChannel, createTestEmailConversation, listThreads } from '../factories/email.factory.ts';
import { uploadTestFile } from '../factories/file.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';
import { createDeliveryReport, createRawEmail, CUSTOMER_ADDRESS, OWN_ADDRESS } from './sample-emails.ts';

const CC_ADDRESS = 'ben@okafor.example';
const REPLY_WITH_CC = { details: { email: { subject: '', cc: [CC_ADDRESS] } } };

let company;
let channel;
let smtp;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  channel = await createTestEmailChannel(company, { settings: { signature: 'Alder & Oak, Bristol' } });
  smtp = channel.smtp;
  const headers = { 'Message-ID': '<second@okafor.example>', References: '<first@okafor.example>' };
  conversation = await createTestEmailConversation(company, channel, headers);
});

/** Returns the mail that the SMTP server accepted last. */
async function deliverReply(overrides = {}) {
  await sendTestReply(company.agent, conversation, overrides);
  await runDueJobs();
  return smtp.emails.at(-1);
}

async function getLastMessage() {
  return (await listThreads(company))[0].messages.at(-1);
}

async function retryLastMessage() {
  await company.agent.client.post(`/messages/${(await getLastMessage()).id}/retry`);
  await runDueJobs();
}

function bounceEmail(email, options?) {
  return channel.pipeEmail(createDeliveryReport(`Message-ID: ${email.messageId}`, options));
}

describe('an email reply', () => {
  it('goes from the channel to the customer', async () => {
    expect(await deliverReply()).toMatchObject({
      from: { value: [{ name: 'Alder & Oak', address: OWN_ADDRESS }] },
      to: { text: CUSTOMER_ADDRESS },
    });
  });

  it('is marked as sent', async () => {
    await deliverReply();

    expect((await getLastMessage()).deliveryState).toBe('sent');
  });

  it('ends with the signature', async () => {
    expect((await deliverReply()).text.trim()).toBe('It ships today.\n\n-- \nAlder & Oak, Bristol');
  });

  it('starts with the message that the agent quoted', async () => {
    const email = await deliverReply({ body: 'It is.', quotedSequence: 1 });

    expect(email.text).toMatch(/^> Is the order ready\?\n\nIt is\./);
  });

  it('has threading headers', async () => {
    const email = await deliverReply();

    expect(email).toMatchObject({
      inReplyTo: '<second@okafor.example>',
      references: ['<first@okafor.example>', '<second@okafor.example>', email.messageId],
    });
  });

  it('answers our previous reply when the customer has not written since', async () => {
    const firstEmail = await deliverReply();

    expect((await deliverReply()).inReplyTo).toBe(firstEmail.messageId);
  });

  it.each([
    ['', 'Re: Order 4821'],
    ['RE: Re: Order 4821', 'Re: Order 4821'],
    ['Factura número 7', 'Factura número 7'],
    ['Invoice\r\nBcc: eva@example.com', 'Invoice Bcc: eva@example.com'],
  ])('sends the subject %j as %j', async (subject, expectedSubject) => {
    expect((await deliverReply({ details: { email: { subject, cc: [] } } })).subject).toBe(expectedSubject);
  });

  it('keeps a line break in the subject from starting another header', async () => {
    const email = await deliverReply({ details: { email: { subject: `Offer\r\nCc: ${CC_ADDRESS}`, cc: [] } } });

    expect(email.subject).toBe(`Offer Cc: ${CC_ADDRESS}`);
    expect(email.cc).toBeUndefined();
  });

  it('has the chosen Cc', async () => {
    expect((await deliverReply(REPLY_WITH_CC)).cc.text).toBe(CC_ADDRESS);
  });

  it('is refused with a malformed Cc', async () => {
    const details = { email: { subject: '', cc: ['ben'] } };

    expect((await sendTestReply(company.agent, conversation, { details })).status).toBe(400);
  });

  it('carries its attachments', async () => {
    const content = Buffer.from('12 tables');
    const storageKey = await uploadTestFile(company.agent, { name: 'Quote.txt', mime: 'text/plain', content });

    const email = await deliverReply({ storageKeys: [storageKey] });

    expect(email.attachments).toMatchObject([{ filename: 'Quote.txt', content }]);
  });

  it('has no Auto-Submitted header when an agent wrote it', async () => {
    expect((await deliverReply()).headers.has('auto-submitted')).toBe(false);
  });

  it('is marked as auto-replied when no member wrote it', async () => {
    await runAsSystem(company, (context) => sendReply(context, conversation.id, { id: randomUUID(), body: 'Closed.' }));

    await runDueJobs();

    expect(smtp.emails[0].headers.get('auto-submitted')).toBe('auto-replied');
  });

  it("threads the customer's answer after a provider replaced its Message-ID", async () => {
    const email = await deliverReply();

    await channel.pipeEmail(createRawEmail({ 'In-Reply-To': '<new@provider.example>', References: email.messageId }));

    expect((await listThreads(company)).map(({ lastSequence }) => lastSequence)).toEqual([3]);
  });

  it('is ignored when it arrives in our own mailbox', async () => {
    const email = await deliverReply();

    await channel.pipeEmail(createRawEmail({ From: OWN_ADDRESS, 'Message-ID': email.messageId }));

    expect((await listThreads(company)).map(({ lastSequence }) => lastSequence)).toEqual([2]);
  });
});

describe('the defaults of a reply', () => {
  async function getDefaults() {
    return (await company.agent.client.get(`${conversation.path}/email-defaults`)).body;
  }

  function receiveAnswer(headers) {
    return channel.pipeEmail(createRawEmail({ 'In-Reply-To': '<second@okafor.example>', ...headers }));
  }

  it('copy a third party who wrote last', async () => {
    await receiveAnswer({ From: CC_ADDRESS, Cc: CUSTOMER_ADDRESS });

    expect(await getDefaults()).toEqual({ to: CUSTOMER_ADDRESS, subject: 'Re: Order 4821', cc: [CC_ADDRESS] });
  });

  it('omit a Cc that an agent removed', async () => {
    await receiveAnswer({ Cc: CC_ADDRESS });

    await deliverReply({ details: { email: { subject: 'Re: Order 4821', cc: [] } } });

    expect((await getDefaults()).cc).toEqual([]);
  });

  it('ignore the subject of an automatic mail', async () => {
    await receiveAnswer({ Subject: 'Out of office: back on Monday' });

    expect((await getDefaults()).subject).toBe('Re: Order 4821');
  });
});

describe('an SMTP failure', () => {
  it.each([
    [{ recipientReplies: { [CUSTOMER_ADDRESS]: '550 No such user' } }, 'recipient_unreachable'],
    [{ recipientReplies: { [CUSTOMER_ADDRESS]: '552 5.2.2 Quota' } }, 'mailbox_full'],
    [{ dataReply: '552 5.3.4 Limit exceeded' }, 'message_too_large'],
    [{ dataReply: '554 Spam' }, 'rejected'],
    [{ password: randomUUID() }, 'channel_broken'],
    [{ isDroppingAfterData: true }, 'unconfirmed'],
  ])('%# gives the reply its reason', async (behaviour, failureReason) => {
    Object.assign(smtp, behaviour);

    await deliverReply();

    expect(await getLastMessage()).toMatchObject({ deliveryState: 'failed', failureReason });
  });

  it('is retried after a temporary refusal', async () => {
    smtp.dataReply = '451 Try again later';
    await deliverReply();
    smtp.dataReply = undefined;

    clock.advanceTime({ minutes: 1 });
    await runDueJobs();

    expect(smtp.emails).toHaveLength(1);
  });

  it('leaves the reply pending when the connection closes before the message', async () => {
    smtp.listener.on('connection', (socket) => socket.destroy());

    await deliverReply();

    expect((await getLastMessage()).deliveryState).toBe('pending');
  });

  it('is not repeated when its outcome is unknown', async () => {
    smtp.isDroppingAfterData = true;
    await deliverReply();

    clock.advanceTime({ hours: 2 });
    await runDueJobs();

    expect(smtp.emails).toHaveLength(1);
  });

  it('leaves the reply sent when only a Cc is refused', async () => {
    smtp.recipientReplies[CC_ADDRESS] = '550 No such user';

    await deliverReply(REPLY_WITH_CC);

    expect(await getLastMessage()).toMatchObject({
      deliveryState: 'sent',
      details: { email: { undeliveredCc: [CC_ADDRESS] } },
    });
  });
});

describe('a bounce', () => {
  it('marks the reply as failed', async () => {
    await bounceEmail(await deliverReply());

    expect(await getLastMessage()).toMatchObject({ deliveryState: 'failed', failureReason: 'recipient_unreachable' });
  });

  it('is followed by a mail with a new Message-ID on Retry', async () => {
    await bounceEmail(await deliverReply());

    await retryLastMessage();

    expect(new Set(smtp.emails.map(({ messageId }) => messageId)).size).toBe(2);
  });

  it('is ignored when it describes an attempt before Retry', async () => {
    const firstEmail = await deliverReply();
    await bounceEmail(firstEmail);
    await retryLastMessage();

    await bounceEmail(firstEmail);

    expect((await getLastMessage()).deliveryState).toBe('sent');
  });

  it('is ignored when it only reports a delay', async () => {
    await bounceEmail(await deliverReply(), { action: 'delayed' });

    expect(await getLastMessage()).toMatchObject({ direction: 'out', deliveryState: 'sent' });
  });

  it('leaves the reply sent when only a Cc failed', async () => {
    await bounceEmail(await deliverReply(REPLY_WITH_CC), { recipient: CC_ADDRESS });

    expect(await getLastMessage()).toMatchObject({
      deliveryState: 'sent',
      details: { email: { undeliveredCc: [CC_ADDRESS] } },
    });
  });
});
