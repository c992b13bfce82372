import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { contentSecurityPolicy } from 'helmet';
import { z } from 'zod';
import { parseInput, requireRecord } from '../../src/infrastructure/http/api-error.ts';
import type { Runtime } from '../../src/infrastructure/runtime.ts';
import type { ServerModule } from '../../src/infrastructure/server-module.ts';
import logins from '../logins.json' with { type: 'json' };

// The key is inserted into HTML; a UUID has no character that needs escaping.
const shopQuerySchema = z.object({ widgetKey: z.uuid().optional() });

async function getSampleWidgetKey({ database }: Runtime): Promise<string> {
  const channel = await database
    .selectFrom('channels')
    .innerJoin('members', 'members.companyId', 'channels.companyId')
    .select('channels.widgetKey')
    .where('members.email', '=', String(logins[0]?.email))
    .where('channels.type', '=', 'webchat')
    .orderBy('channels.createdAt')
    .executeTakeFirst();
  return requireRecord(channel?.widgetKey ?? undefined, 'Sample web chat channel');
}

/** A customer-facing page with the real widget. `?widgetKey=` connects it to another channel. */
export const shopModule: ServerModule = {
  mountHandlers: (app, runtime) => {
    // A phone on the same network loads the page over plain HTTP, which the default policy upgrades to HTTPS.
    const allowPlainHttp = contentSecurityPolicy({ directives: { upgradeInsecureRequests: null } });

    app.get(['/', '/dev'], (_request, response) => response.redirect('/dev/shop'));
    app.use('/dev/shop/assets', express.static(path.join(import.meta.dirname, 'assets')));
    app.get('/dev/shop', allowPlainHttp, async (request, response) => {
      const widgetKey = parseInput(shopQuerySchema, request.query).widgetKey ?? (await getSampleWidgetKey(runtime));
      const template = await readFile(path.join(import.meta.dirname, 'shop.html'), 'utf8');
      response.type('html').send(template.replace('{{widgetKey}}', widgetKey));
    });
  },
};
