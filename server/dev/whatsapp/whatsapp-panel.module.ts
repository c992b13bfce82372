import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import express, { type Express } from 'express';
import { z } from 'zod';
import { parseInput, requireRecord } from '../../src/infrastructure/http/api-error.ts';
import type { Runtime } from '../../src/infrastructure/runtime.ts';
import type { ServerModule } from '../../src/infrastructure/server-module.ts';
import { whatsappSettingsSchema } from '../../src/modules/whatsapp/whatsapp-channel.schemas.ts';
import { devPagePolicy, renderDevPage } from '../dev-page/dev-page.ts';
import { getSampleChannel } from '../dev-page/sample-channel.ts';
import { CustomerSimulator } from './customer-simulator.ts';
import { FakeCloudApi } from './fake-cloud-api.ts';

const PANEL_PATH = '/dev/whatsapp';
const CHAT_PATH = '/dev/whatsapp/chats/:phoneNumberId/:waId';

const customerMessageSchema = z.object({ name: z.string(), text: z.string(), message: z.looseObject({}) });

function mountPage(app: Express, runtime: Runtime): void {
  app.use(`${PANEL_PATH}/assets`, express.static(path.join(import.meta.dirname, 'assets')));
  app.get(PANEL_PATH, devPagePolicy, async (request, response) => {
    if (request.query.phoneNumberId) {
      response.send(renderDevPage(PANEL_PATH, await readFile(path.join(import.meta.dirname, 'panel.html'), 'utf8')));
    } else {
      const { settings } = await getSampleChannel(runtime, 'whatsapp');
      response.redirect(`${PANEL_PATH}?phoneNumberId=${whatsappSettingsSchema.parse(settings).phoneNumberId}`);
    }
  });
}

function mountChatRoutes(app: Express, simulator: CustomerSimulator): void {
  app.get(CHAT_PATH, async (request, response) => {
    response.json(await simulator.readChat(request.params));
  });
  app.post(CHAT_PATH, express.json(), async (request, response) => {
    await simulator.sendMessage(request.params, parseInput(customerMessageSchema, request.body));
    response.status(204).end();
  });
}

function mountMediaRoutes(app: Express, cloudApi: FakeCloudApi): void {
  app.post('/dev/whatsapp/media', async (request, response) => {
    const media = new Blob([new Uint8Array(await buffer(request))], { type: request.get('content-type') });
    response.json({ id: cloudApi.addMedia(media) });
  });
  app.get('/dev/whatsapp/media/:mediaId', async (request, response) => {
    const media = requireRecord(cloudApi.mediaById.get(request.params.mediaId), 'Media');
    response.type(media.type).send(Buffer.from(await media.arrayBuffer()));
  });
}

/** Serves the fake Cloud API that the dev WHATSAPP_API_URL names, and the page for writing as a customer. */
export const whatsappPanelModule: ServerModule = {
  mountHandlers: (app, runtime) => {
    const cloudApi = new FakeCloudApi();
    const simulator = new CustomerSimulator(runtime);
    cloudApi.on('message', (message) => {
      simulator.receiveMessage(message).catch((error: unknown) => {
        runtime.logger.warn({ err: error }, 'The fake Cloud API could not report a status');
      });
    });

    app.use('/dev/cloud-api', cloudApi.router);
    mountPage(app, runtime);
    mountChatRoutes(app, simulator);
    mountMediaRoutes(app, cloudApi);
  },
};
