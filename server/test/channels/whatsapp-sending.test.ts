import { describe, expect, it } from 'vitest';
import { buildTemplatePayload, parseTemplate } from '../../src/modules/whatsapp/template-format.ts';
import { sendTestReply } from '../factories/conversation.factory.ts';
import { createTestImage, PDF_CONTENT, uploadTestFile } from '../factories/file.factory.ts';
import { createWhatsappScenario, listOpenConversations } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

describe('a WhatsApp reply', () => {
  it("goes to the customer's number", async () => {
    const { cloudApi, sendReply } = await createWhatsappScenario();

    await sendReply({ body: 'It ships today.' });
    await runDueJobs();

    expect(cloudApi.messages).toMatchObject([{ payload: { to: '+447700900123', text: { body: 'It ships today.' } } }]);
  });

  it('goes to the user id of a customer without a number', async () => {
    const { company, channel, cloudApi } = await createWhatsappScenario();
    clock.advanceTime({ minutes: 1 });
    await channel.receiveMessage({ from: undefined, from_user_id: 'ES.1349' });
    const [{ id }] = await listOpenConversations(company);

    await sendTestReply(company.agent, { path: `/conversations/${id}` });
    await runDueJobs();

    const [{ payload }] = cloudApi.messages;
    expect([payload.recipient, payload.to]).toEqual(['ES.1349', undefined]);
  });

  it('carries its quote', async () => {
    const { cloudApi, firstMessage, sendReply } = await createWhatsappScenario();

    await sendReply({ quotedSequence: 1 });
    await runDueJobs();

    expect(cloudApi.messages[0].payload.context).toEqual({ message_id: firstMessage.id });
  });

  it('uploads its file', async () => {
    const { company, cloudApi, sendReply } = await createWhatsappScenario();

    await sendReply({ body: 'Your quote', storageKeys: [await uploadTestFile(company.agent)] });
    await runDueJobs();

    const { document } = cloudApi.messages[0].payload;
    expect(document).toMatchObject({ filename: 'Quote.pdf', caption: 'Your quote' });
    expect(await cloudApi.fake.mediaById.get(document.id).text()).toBe(PDF_CONTENT);
  });
});

describe("WhatsApp's limits", () => {
  it.each([
    [4096, undefined],
    [4097, 'whatsapp_text_too_long'],
  ])('answers %i characters with the error code %s', async (length, expectedCode) => {
    const { sendReply } = await createWhatsappScenario();

    expect((await sendReply({ body: 'a'.repeat(length) })).body.code).toBe(expectedCode);
  });

  it.each([
    [1024, undefined],
    [1025, 'whatsapp_text_too_long'],
  ])('answers a caption of %i characters with the error code %s', async (length, expectedCode) => {
    const { company, sendReply } = await createWhatsappScenario();

    const response = await sendReply({ body: 'a'.repeat(length), storageKeys: [await uploadTestFile(company.agent)] });

    expect(response.body.code).toBe(expectedCode);
  });

  it.each([
    ['gif', 0, 'whatsapp_file_unsupported'],
    ['jpeg', 5 * 1024 * 1024, 'whatsapp_file_too_large'],
  ])('refuses a %s padded with %i bytes', async (format, paddingBytes, expectedCode) => {
    const { company, sendReply } = await createWhatsappScenario();
    const content = Buffer.concat([
      await createTestImage(8, 8).toFormat(format).toBuffer(),
      Buffer.alloc(paddingBytes),
    ]);
    const storageKey = await uploadTestFile(company.agent, { content, name: `a.${format}`, mime: `image/${format}` });

    expect((await sendReply({ storageKeys: [storageKey] })).body.code).toBe(expectedCode);
  });
});

describe('the reply window', () => {
  it("refuses text 24 hours after the customer's message", async () => {
    const { sendReply } = await createWhatsappScenario();
    clock.advanceTime({ hours: 24 });

    expect((await sendReply()).body.code).toBe('whatsapp_window_closed');
  });

  it('opens again when the customer writes', async () => {
    const { channel, sendReply } = await createWhatsappScenario();
    clock.advanceTime({ hours: 30 });

    await channel.receiveMessage();

    expect((await sendReply()).status).toBe(200);
  });

  it('fails a reply that is still pending when it ends', async () => {
    const { sendReply, getLastMessage } = await createWhatsappScenario();
    await sendReply();

    clock.advanceTime({ hours: 24 });
    await runDueJobs();

    expect((await getLastMessage()).failureReason).toBe('window_closed');
  });
});

describe('templates', () => {
  const orderUpdate = { name: 'order_update', language: 'en_GB', values: ['Lucía', '41\n02'] };

  async function createTemplateScenario() {
    const scenario = await createWhatsappScenario();
    const listTemplates = () => scenario.company.agent.client.get(`${scenario.channel.path}/whatsapp-templates`);
    const templates = (await listTemplates()).body.items;
    clock.advanceTime({ days: 2 });
    return { ...scenario, templates, listTemplates };
  }

  function buildSource(...components) {
    return { name: 'offer', language: 'en', status: 'APPROVED', category: 'MARKETING', components };
  }

  it('lists every page of approved templates', async () => {
    const { templates } = await createTemplateScenario();

    expect(templates.map(({ name }) => name)).toEqual(['order_update', 'delivery_slot', 'follow_up', 'follow_up']);
  });

  it('lists the stored templates during an outage', async () => {
    const { cloudApi, listTemplates } = await createTemplateScenario();
    cloudApi.stopListening();

    expect((await listTemplates()).body.items).toHaveLength(4);
  });

  it('stores the text that the customer sees', async () => {
    const { sendReply } = await createTemplateScenario();

    const response = await sendReply({ template: orderUpdate });

    expect(response.body.body).toMatch(/^\*Your order\*\nHello Lucía, we have news about order 41 02\./);
  });

  it('sends named values outside the reply window', async () => {
    const { cloudApi, sendReply } = await createTemplateScenario();

    await sendReply({ template: orderUpdate });
    await runDueJobs();

    expect(cloudApi.messages[0].payload.template.components).toEqual([
      {
        type: 'body',
        parameters: [
          { type: 'text', parameter_name: 'customer_name', text: 'Lucía' },
          { type: 'text', parameter_name: 'order_number', text: '41 02' },
        ],
      },
    ]);
  });

  it.each([{ name: 'unknown' }, { language: 'fr' }, { values: ['Lucía'] }])('refuses %j', async (changes) => {
    const { sendReply } = await createTemplateScenario();

    expect((await sendReply({ template: { ...orderUpdate, ...changes } })).body.code).toBe('whatsapp_template_invalid');
  });

  it('orders positional values by number within each component', () => {
    const { variables } = parseTemplate(
      buildSource(
        { type: 'HEADER', format: 'TEXT', text: '{{1}}' },
        { type: 'BODY', text: '{{2}} then {{1}} and {{2}}' },
        { type: 'BUTTONS', buttons: [{ type: 'URL', text: 'Track', url: 'https://shop.example/{{1}}' }] },
      ),
    );
    const parameters = variables.map((variable, index) => ({ ...variable, value: 'ABCD'[index] }));

    expect(buildTemplatePayload({ name: 'offer', language: 'en', parameters }).components).toMatchObject([
      { type: 'header', parameters: [{ text: 'A' }] },
      { type: 'body', parameters: [{ text: 'C' }, { text: 'B' }] },
      { type: 'button', sub_type: 'url', index: '0', parameters: [{ text: 'D' }] },
    ]);
  });

  it('omits a template with a media header', () => {
    expect(parseTemplate(buildSource({ type: 'HEADER', format: 'IMAGE' }))).toBeUndefined();
  });
});
