import path from 'node:path';
import express from 'express';
import { SERVER_DIRECTORY } from '../../infrastructure/config.ts';
import type { ServerModule } from '../../infrastructure/server-module.ts';
import { visitorMessageEvent, visitorMessageUpdateEvent } from './webchat.events.ts';
import * as routes from './webchat.routes.ts';
import { attachVisitorSockets } from './webchat.sockets.ts';
import * as fileRoutes from './webchat-files.routes.ts';

const WIDGET_BUILD_DIRECTORY = path.join(SERVER_DIRECTORY, 'build/widget');

export const webchatModule: ServerModule = {
  routes: [...Object.values(routes), ...Object.values(fileRoutes)],
  mountHandlers: (app) => app.get('/widget.js', express.static(WIDGET_BUILD_DIRECTORY)),
  socketEvents: [visitorMessageEvent, visitorMessageUpdateEvent],
  attachSockets: attachVisitorSockets,
};
