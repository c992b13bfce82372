import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express, { type Express } from 'express';
import { sql } from 'kysely';
import { type ParsedMail, simpleParser } from 'mailparser';
import { z } from 'zod';
import { parseInput, requireRecord } from '../../src/infrastructure/http/api-error.ts';
import type { Runtime } from '../../src/infrastructure/runtime.ts';
import type { ServerModule } from '../../src/infrastructure/server-module.ts';
import { findActiveChannel } from '../../src/modules/channels/channels.repository.ts';
import { listAddresses } from '../../src/modules/email/mime/headers.ts';
import { devPagePolicy, renderDevPage } from '../dev-page/dev-page.ts';
import { getSampleChannel } from '../dev-page/sample-channel.ts';
import { sendCustomerEmail } from './customer-email.ts';
import { getSmtpSink, SAMPLE_MAILBOX_ADDRESS, SINK_HOST } from './smtp-sink.ts';

const PANEL_PATH = '/dev/email';

const customerEmailSchema = z.object({
  channelId: z.uuid(),
  from: z.object({ name: z.string(), address: z.email() }),
  cc: z.string().optional(),
  subject: z.string(),
  text: z.string(),
  references: z.array(z.string()).default([]),
  isAutomatic: z.boolean().default(false),
  attachments: z
    .array(z.object({ filename: z.string(), content: z.base64(), encoding: z.literal('base64') }))
    .default([]),
});

function describeEmail(email: ParsedMail): object {
  return {
    from: email.from?.text,
    cc: listAddresses(email.cc).map(({ address }) => address),
    subject: email.subject ?? '',
    date: email.date,
    text: email.text?.trim() ?? '',
    threadIds: [...new Set([email.references ?? [], email.messageId ?? []].flat())],
    fileNames: email.attachments.map(({ filename }) => filename),
  };
}

function hasParticipant(email: ParsedMail, address: string): boolean {
  return [email.from, email.to, email.cc].flatMap(listAddresses).some((entry) => entry.address === address);
}

function mountPanel(app: Express, runtime: Runtime): void {
  app.use(`${PANEL_PATH}/assets`, express.static(path.join(import.meta.dirname, 'assets')));
  app.get(PANEL_PATH, devPagePolicy, async (request, response) => {
    const bodyHtml = await readFile(path.join(import.meta.dirname, 'panel.html'), 'utf8');
    if (request.query.channelId) response.send(renderDevPage(PANEL_PATH, bodyHtml));
    else response.redirect(`${PANEL_PATH}?channelId=${(await getSampleChannel(runtime, 'email')).id}`);
  });

  app.get('/dev/email/mailboxes/:address', async (request, response) => {
    const { emails } = await getSmtpSink();
    const address = request.params.address.toLowerCase();
    response.json(emails.filter((email) => hasParticipant(email, address)).map(describeEmail));
  });

  app.post(`${PANEL_PATH}/messages`, express.json({ limit: '100mb' }), async (request, response) => {
    const { channelId, isAutomatic, ...mail } = parseInput(customerEmailSchema, request.body);
    const channel = requireRecord(await findActiveChannel(runtime, 'email', channelId), 'Channel');
    const headers = { 'Auto-Submitted': isAutomatic ? 'auto-replied' : 'no' };
    const { raw } = await sendCustomerEmail(runtime, channel, { ...mail, headers, inReplyTo: mail.references.at(-1) });
    (await getSmtpSink()).emails.push(await simpleParser(raw));
    response.status(204).end();
  });
}

/** The sink has a new port at each start, while the sample channel stays in the database. */
async function updateSampleChannelPort({ database }: Runtime): Promise<void> {
  const { port } = await getSmtpSink();
  await sql`
    update channels set settings = jsonb_set(settings, '{smtp,port}', to_jsonb(${port}::integer))
    where settings ->> 'address' = ${SAMPLE_MAILBOX_ADDRESS} and settings #>> '{smtp,host}' = ${SINK_HOST}
  `.execute(database);
}

/** Serves the page for writing as an email customer and reading the answers. */
export const emailPanelModule: ServerModule = {
  mountHandlers: mountPanel,
  runBackgroundService: updateSampleChannelPort,
};
