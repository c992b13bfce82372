import { getUnixTime } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { parseMessageContent } from '../../src/modules/whatsapp/message-content.ts';
import { downloadTestFile, PDF_CONTENT } from '../factories/file.factory.ts';
import { createWhatsappScenario, listLatestMessages } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, START_TIME } from '../support/test-server.ts';

describe('parseMessageContent', () => {
  it.each([
    ['image', { id: '7', caption: 'The crack' }, 'The crack', { type: 'media', mediaType: 'image' }],
    ['sticker', { id: '7', animated: true }, '', { type: 'media', mediaType: 'sticker' }],
    ['location', { latitude: 51.4, longitude: -2.6 }, '51.4, -2.6', { type: 'location', latitude: 51.4 }],
    ['contacts', [{ name: { formatted_name: 'Rafael' } }], 'Rafael', { contacts: [{ name: 'Rafael', phones: [] }] }],
    ['button', { payload: 'book', text: 'Book it' }, 'Book it', { type: 'choice' }],
    ['interactive', { button_reply: { id: '1', title: 'Yes' } }, 'Yes', { type: 'choice' }],
    ['interactive', { list_reply: { id: '1', title: 'Oak', description: 'Oiled' } }, 'Oak\nOiled', { type: 'choice' }],
    [
      'interactive',
      { nfm_reply: { response_json: '{"flow_token":"x","seats":6}' } },
      '6',
      { type: 'form', fields: [{ name: 'seats', value: '6' }] },
    ],
    ['interactive', undefined, '', { type: 'unsupported' }],
    [
      'order',
      { product_items: [{ product_retailer_id: 'stool', quantity: '2', item_price: '95', currency: 'GBP' }] },
      '',
      { type: 'order', items: [{ productId: 'stool', quantity: 2, price: 95, currency: 'GBP' }] },
    ],
    ['request_welcome', undefined, '', { type: 'welcome_request' }],
    ['hologram', { id: '7' }, '', { type: 'unsupported' }],
  ])('reads %s %j', (type, source, body, content) => {
    expect(parseMessageContent({ type, [type]: source })).toMatchObject({ body, content });
  });
});

describe('references to an earlier message', () => {
  function buildReaction({ id }, emoji) {
    return { type: 'reaction', reaction: { message_id: id, emoji } };
  }

  function buildEdit({ id }, body) {
    return { type: 'edit', edit: { original_message_id: id, message: { type: 'text', text: { body } } } };
  }

  it('quotes the message that the customer answered', async () => {
    const { channel, firstMessage, getLastMessage } = await createWhatsappScenario();

    await channel.receiveMessage({ text: { body: 'Any news?' }, context: { id: firstMessage.id } });

    expect((await getLastMessage()).quote).toMatchObject({ preview: 'Is the order ready?' });
  });

  it('puts a reaction on its message', async () => {
    const { company, channel, firstMessage } = await createWhatsappScenario();

    await channel.receiveMessage(buildReaction(firstMessage, '👍'));

    expect(await listLatestMessages(company)).toMatchObject([{ details: { whatsapp: { reaction: { emoji: '👍' } } } }]);
  });

  it('keeps a reaction removed when it is delivered again', async () => {
    const { channel, firstMessage, getLastMessage } = await createWhatsappScenario();
    await channel.receiveMessage(buildReaction(firstMessage, undefined));

    await channel.receiveMessage({ ...buildReaction(firstMessage, '👍'), timestamp: getUnixTime(START_TIME) - 5 });

    expect((await getLastMessage()).details.whatsapp.reaction.emoji).toBe('');
  });

  it('replaces the text of an edited message', async () => {
    const { company, channel, firstMessage } = await createWhatsappScenario();

    await channel.receiveMessage(buildEdit(firstMessage, 'Is order 4102 ready?'));

    expect(await listLatestMessages(company)).toMatchObject([{ body: 'Is order 4102 ready?' }]);
  });

  it('keeps an edit that arrives before its original', async () => {
    const { channel, getLastMessage } = await createWhatsappScenario();
    await channel.receiveMessage(buildEdit({ id: 'wamid.late' }, 'Six chairs'));

    await channel.receiveMessage({ id: 'wamid.late', text: { body: 'Four chairs' } });

    expect(await getLastMessage()).toMatchObject({ sequence: 2, body: 'Six chairs' });
  });

  it('erases a message that the customer deleted', async () => {
    const { company, channel, firstMessage } = await createWhatsappScenario();

    await channel.receiveMessage({ type: 'revoke', revoke: { original_message_id: firstMessage.id } });

    expect(await listLatestMessages(company)).toMatchObject([{ body: '', deletedAt: START_TIME }]);
  });
});

describe('inbound media', () => {
  async function receiveDocument() {
    const scenario = await createWhatsappScenario();
    const id = scenario.cloudApi.fake.addMedia(new Blob([PDF_CONTENT], { type: 'application/pdf' }));
    await scenario.channel.receiveMessage({ type: 'document', document: { id, filename: 'Plan.pdf' } });
    return scenario;
  }

  it('is copied to the file storage', async () => {
    const { company, getLastMessage } = await receiveDocument();

    await runDueJobs();

    const [attachment] = (await getLastMessage()).attachments;
    expect(attachment.name).toBe('Plan.pdf');
    expect(await (await downloadTestFile(company.agent, attachment.storageKey)).text()).toBe(PDF_CONTENT);
  });

  it('is downloaded again after an outage', async () => {
    const { cloudApi, getLastMessage } = await receiveDocument();
    cloudApi.failNextRequest(2, 503);
    await runDueJobs();

    clock.advanceTime({ seconds: 5 });
    await runDueJobs();

    expect((await getLastMessage()).attachments).toHaveLength(1);
  });

  it('leaves a notice when it exceeds 50 MB', async () => {
    const { cloudApi, getLastMessage } = await receiveDocument();
    cloudApi.interceptNextRequest((request, response) =>
      response.json({ url: `http://${request.host}/large`, mime_type: 'application/pdf', file_size: 60_000_000 }),
    );

    await runDueJobs();

    expect((await getLastMessage()).details.notices).toEqual([
      { type: 'attachment_too_large', fileName: 'Plan.pdf', sizeBytes: 60_000_000 },
    ]);
  });

  it('leaves a notice when Meta no longer has it', async () => {
    const { cloudApi, getLastMessage } = await receiveDocument();
    cloudApi.fake.mediaById.clear();

    await runDueJobs();

    expect((await getLastMessage()).details.notices).toEqual([
      { type: 'attachment_unavailable', fileName: 'Plan.pdf' },
    ]);
  });
});
