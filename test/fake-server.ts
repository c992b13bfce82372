import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { attachFakeSocketServer } from './fake-socket-server';

class ErrorResponse {
  constructor(status, code, details) {
    Object.assign(this, { status, body: { code, message: code, details } });
  }
}

/** Return this from a handler to refuse the request. */
export function createErrorResponse(status, code, details?) {
  return new ErrorResponse(status, code, details);
}

/** Return this from a handler to close the connection without a response. */
export const DROPPED_CONNECTION = Symbol('dropped connection');

/** An HTTP and Socket.IO server on loopback. Routes are named like "GET /conversations"; unknown ones give 404. */
export async function startFakeServer() {
  const handlers = new Map();
  const requests = [];

  const httpServer = createServer(async (httpRequest, response) => {
    const url = new URL(httpRequest.url, 'http://127.0.0.1');
    const request = {
      route: `${httpRequest.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: JSON.parse((await readText(httpRequest).catch(() => '')) || 'null'),
      token: httpRequest.headers.authorization?.replace('Bearer ', ''),
    };
    requests.push(request);

    const handler = handlers.has(request.route) ? handlers.get(request.route) : createErrorResponse(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result === DROPPED_CONNECTION) return response.destroy();

    const { status, body } = result instanceof ErrorResponse ? result : { status: result ? 200 : 204, body: result };
    response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' }).end(JSON.stringify(body));
  });
  const sockets = attachFakeSocketServer(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    sockets,
    /** `handler` is the response body, or a function from `{ query, body, token }` to it. No body gives 204. */
    respondTo: (route, handler?) => handlers.set(route, handler),
    listRequests: (route) => requests.filter((request) => request.route === route),
    close: async () => {
      const closing = sockets.close();
      httpServer.closeAllConnections();
      await closing;
    },
  };
}
