import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

const RESPONSE_LOSS_PROBABILITY = 0.02;

function formatRequestHead({ method, url, headers }) {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return `${method} ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`;
}

/** A load balancer without sticky sessions, which loses some responses after the instance has sent them. */
export async function startFaultyProxy(instances, random) {
  const webSockets = new Set();

  function pickInstanceUrl() {
    const urls = instances.flatMap(({ url }) => url ?? []);
    return urls.length > 0 ? new URL(random.pickItem(urls)) : undefined;
  }

  function forwardRequest(request, response) {
    const closeConnection = () => response.destroy();
    const instanceUrl = pickInstanceUrl();
    if (!instanceUrl) return closeConnection();

    const options = { path: request.url, method: request.method, headers: request.headers };
    const upstreamRequest = sendRequest(instanceUrl, options, (upstreamResponse) => {
      upstreamResponse.on('error', closeConnection);
      if (random.getNumber(0, 1) < RESPONSE_LOSS_PROBABILITY) upstreamResponse.resume().on('end', closeConnection);
      else upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
    });
    request.pipe(upstreamRequest).on('error', closeConnection);
  }

  function forwardWebSocket(request, socket) {
    const instanceUrl = pickInstanceUrl();
    if (!instanceUrl) return socket.destroy();

    const upstreamSocket = connect(Number(instanceUrl.port), instanceUrl.hostname);
    upstreamSocket.write(formatRequestHead(request));
    webSockets.add(socket);
    pipeline(socket, upstreamSocket, socket, () => {
      webSockets.delete(socket);
      socket.destroy();
    });
  }

  const httpServer = createServer(forwardRequest).on('upgrade', forwardWebSocket).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  function dropConnections() {
    httpServer.closeAllConnections();
    for (const socket of webSockets) socket.destroy();
  }

  function closeProxy() {
    httpServer.close();
    dropConnections();
  }

  return { url: `http://127.0.0.1:${httpServer.address().port}`, dropConnections, closeProxy };
}
