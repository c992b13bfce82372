import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { z } from 'zod';
import { parseInput } from '../../src/infrastructure/http/api-error.ts';
import type { ServerModule } from '../../src/infrastructure/server-module.ts';
import { devPagePolicy } from '../dev-page/dev-page.ts';
import { getSampleChannel } from '../dev-page/sample-channel.ts';

// The key is inserted into HTML; a UUID has no character that needs escaping.
const shopQuerySchema = z.object({ widgetKey: z.uuid().optional() });

/** A customer-facing page with the real widget. `?widgetKey=` connects it to another channel. */
export const shopModule: ServerModule = {
  mountHandlers: (app, runtime) => {
    app.use('/dev/shop/assets', express.static(path.join(import.meta.dirname, 'assets')));
    app.get('/dev/shop', devPagePolicy, async (request, response) => {
      const widgetKey =
        parseInput(shopQuerySchema, request.query).widgetKey ??
        String((await getSampleChannel(runtime, 'webchat')).widgetKey);
      const template = await readFile(path.join(import.meta.dirname, 'shop.html'), 'utf8');
      response.type('html').send(template.replace('{{widgetKey}}', widgetKey));
    });
  },
};
