import { expect, it } from 'vitest';
import { getMessagePreview } from '../../src/modules/messages/message-preview.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { createWhatsappScenario } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

it("omits the formatting marks from a WhatsApp message's notification", async () => {
  const { company, channel } = await createWhatsappScenario();

  await channel.receiveMessage({ text: { body: 'I need it *today*.' } });
  await runDueJobs();

  expect(await listNotifications(company.agent)).toMatchObject([{ preview: 'I need it today.' }]);
});

it.each([
  ['whatsapp', '*_Very_ urgent*, ~Monday~', 'Very urgent, Monday'],
  ['whatsapp', '2*3*4 in price_list_2027', '2*3*4 in price_list_2027'],
  ['webchat', 'I need it *today*.', 'I need it *today*.'],
] as const)('previews the %s message %j as %j', (channel, body, expected) => {
  expect(getMessagePreview(channel, body)).toBe(expected);
});
