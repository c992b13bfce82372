import { getUnixTime } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildWebhookBody, FAKE_CREDENTIALS, postSignedWebhook } from '../../dev/whatsapp/fake-webhook.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import {
  buildWebhookMessage,
  createTestWhatsappChannel,
  listLatestMessages,
  listOpenConversations,
} from '../factories/whatsapp.factory.ts';
import { createClient } from '../support/http-client.ts';
import { server, START_TIME } from '../support/test-server.ts';

const START_SECONDS = getUnixTime(START_TIME);

let company;
let channel;

beforeEach(async () => {
  company = await createTestCompany();
  channel = await createTestWhatsappChannel(company);
});

function buildTextWebhookBody(body, { phoneNumberId } = channel.settings) {
  return buildWebhookBody(phoneNumberId, { messages: [buildWebhookMessage({ text: { body } })] });
}

async function listBodies() {
  return (await listLatestMessages(company)).map(({ body }) => body).reverse();
}

describe('the handshake', () => {
  function requestHandshake(verifyToken) {
    const query = `hub.mode=subscribe&hub.challenge=1158201444&hub.verify_token=${verifyToken}`;
    return createClient().get(`${channel.path}/whatsapp-webhook?${query}`);
  }

  it('echoes the challenge as plain text', async () => {
    const response = await requestHandshake(FAKE_CREDENTIALS.verifyToken);

    expect(response).toMatchObject({ status: 200, type: 'text/plain', text: '1158201444' });
  });

  it('returns 403 for another token', async () => {
    expect((await requestHandshake('other')).status).toBe(403);
  });
});

describe('the signature', () => {
  it('is checked on the raw bytes', async () => {
    const escapedBody = buildTextWebhookBody('Sí').replace('í', '\\u00ed');

    await postSignedWebhook(server.url, channel.id, escapedBody);

    expect(await listBodies()).toEqual(['Sí']);
  });

  it('must come from the app secret', async () => {
    const response = await postSignedWebhook(server.url, channel.id, buildTextWebhookBody('Hello'), 'other-secret');

    expect(response.status).toBe(403);
    expect(await listOpenConversations(company)).toEqual([]);
  });
});

describe('deliveries', () => {
  it('stores a batch in the order of its timestamps', async () => {
    const [first, second, third] = ['One', 'Two', 'Three'].map((body, index) =>
      buildWebhookMessage({ text: { body }, timestamp: String(START_SECONDS - 10 + index) }),
    );

    await channel.postChanges({ messages: [second, first] }, { messages: [third] });

    expect(await listBodies()).toEqual(['One', 'Two', 'Three']);
  });

  it('stores concurrent repeats once', async () => {
    const value = { messages: [buildWebhookMessage()] };

    const responses = await Promise.all([1, 2, 3].map(() => channel.postChanges(value)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listBodies()).toEqual(['Is the order ready?']);
  });

  it('keeps the reply window when an older message arrives late', async () => {
    await channel.receiveMessage();

    await channel.receiveMessage({ timestamp: String(START_SECONDS - 3600) });

    expect(await listOpenConversations(company)).toMatchObject([{ replyWindowEndsAt: '2027-01-13T09:00:00.000Z' }]);
  });

  it('keeps a malformed message without blocking the next', async () => {
    const malformedMessage = buildWebhookMessage({ text: { content: 'Hello' } });

    await channel.postChanges({ messages: [malformedMessage, null, buildWebhookMessage()] });

    expect(await listLatestMessages(company)).toMatchObject([
      { body: 'Is the order ready?' },
      {
        details: { notices: [{ type: 'unparsed_content' }], whatsapp: { content: { source: '{"content":"Hello"}' } } },
      },
    ]);
  });

  it('stores text with characters that PostgreSQL refuses', async () => {
    await channel.receiveMessage({ type: 'location', location: { latitude: 1, longitude: 2, name: 'A\0B\ud83d' } });

    expect(await listBodies()).toEqual(['AB\ufffd']);
  });

  it("routes a change to the company's channel for its number", async () => {
    const secondChannel = await createTestWhatsappChannel(company);

    await postSignedWebhook(server.url, channel.id, buildTextWebhookBody('Hello', secondChannel.settings));

    expect(await listOpenConversations(company)).toMatchObject([{ channelId: secondChannel.id }]);
  });

  it("ignores a change for another company's number", async () => {
    const otherCompany = await createTestCompany();
    const otherChannel = await createTestWhatsappChannel(otherCompany);

    await postSignedWebhook(server.url, channel.id, buildTextWebhookBody('Hello', otherChannel.settings));

    expect(await listOpenConversations(otherCompany)).toEqual([]);
  });

  it.each([
    ['another field', '{"entry":[{"changes":[{"field":"account_update","value":{}}]}]}', 200],
    ['invalid JSON', '{', 400],
    ['more than 4 MB', ' '.repeat(4 * 1024 * 1024 + 1), 413],
  ])('answers a body with %s', async (_description, body, expectedStatus) => {
    expect((await postSignedWebhook(server.url, channel.id, body)).status).toBe(expectedStatus);
  });
});

describe('senders', () => {
  it('names a customer without a phone number after their profile', async () => {
    await channel.receiveMessage({ from: '', from_user_id: 'ES.1349' });

    expect(await listOpenConversations(company)).toMatchObject([{ contactName: 'Lucía Fernández' }]);
  });

  it.each([
    ['appears', { from: undefined, from_user_id: 'ES.1' }, { from_user_id: 'ES.1' }],
    ['disappears', { from_user_id: 'ES.1' }, { from: undefined, from_user_id: 'ES.1' }],
  ])('keeps one conversation when the phone number %s', async (_change, firstSender, secondSender) => {
    await channel.receiveMessage(firstSender);

    await channel.receiveMessage(secondSender);

    expect(await listOpenConversations(company)).toMatchObject([{ lastSequence: 2 }]);
  });

  it('follows a customer to a new number', async () => {
    await channel.receiveMessage();
    await channel.receiveMessage({
      type: 'system',
      system: { type: 'user_changed_number', body: 'Lucía changed number', wa_id: '447700900999' },
    });

    await channel.receiveMessage({ from: '447700900999' });

    expect(await listOpenConversations(company)).toMatchObject([{ lastSequence: 3 }]);
  });

  it.each([
    ['551187654321', '+5511987654321', true],
    ['551133334444', '+5511933334444', false],
    ['5215512345678', '+525512345678', true],
    ['5491123456789', '+541123456789', true],
    ['541123456789', '+5491123456789', false],
  ])('matches wa_id %s to a contact with %s: %s', async (from, phone, isMatchExpected) => {
    const contact = await createTestContact(company, { phone });

    await channel.receiveMessage({ from });

    const [{ contactId }] = await listOpenConversations(company);
    expect(contactId === contact.id).toBe(isMatchExpected);
  });
});
