import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';
import { FakeCloudApi } from '../../dev/whatsapp/fake-cloud-api.ts';
import { server } from './test-server.ts';

/** Serves a fake Cloud API on a loopback port until the test ends, and points the real client at it. */
export async function startCloudApi() {
  const fake = new FakeCloudApi();
  const messages = [];
  const interceptors = [];
  fake.on('message', (message) => messages.push(message));

  const app = express();
  app.use((request, response, next) => (interceptors.shift() ?? fake.router)(request, response, next));
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  server.runtime.config.WHATSAPP_API_URL = `http://127.0.0.1:${httpServer.address().port}`;

  function stopListening() {
    httpServer.close();
    httpServer.closeAllConnections();
  }
  onTestFinished(stopListening);

  return {
    fake,
    messages,
    listener: httpServer,
    stopListening,
    interceptNextRequest: (handler) => interceptors.push(handler),
    failNextRequest: (code, status = 400) =>
      interceptors.push((_request, response) => response.status(status).json({ error: { code } })),
  };
}
